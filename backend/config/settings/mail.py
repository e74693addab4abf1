from config.settings.environment import env

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10

# A django-anymail backend replaces the one of EMAIL_URL.
if "EMAIL_BACKEND" in env:
    EMAIL_BACKEND = env.str("EMAIL_BACKEND")
ANYMAIL = env.json("ANYMAIL", default={})

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="corsia@localhost")
DESK_EMAILS = [address.strip() for address in env.list("DESK_EMAILS", default=[])]

# The origin of the links in mail.
PUBLIC_URL = env.str("PUBLIC_URL", default="").rstrip("/")
