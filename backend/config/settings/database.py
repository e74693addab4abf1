from config.settings.environment import env

# Below the app's 8 s rescue timeout, so that an outage gives a 503 instead of no reply.
DATABASE_TIMEOUT_SECONDS = env.int("DATABASE_TIMEOUT_SECONDS", default=5)

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        "ENGINE": "core.postgresql",
    }
}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": DATABASE_TIMEOUT_SECONDS,
    "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000,
    "pool": {
        "min_size": 2,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": DATABASE_TIMEOUT_SECONDS,
        # By default the pool backs off for minutes, and stays empty after PostgreSQL is back.
        "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
    },
    **DATABASES["default"].get("OPTIONS", {}),
}

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
