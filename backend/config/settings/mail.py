from config.settings.environment import env

DESK_EMAILS = env.list("DESK_EMAILS", default=[])
