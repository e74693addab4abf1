from config.settings.environment import env

DATABASE_TIMEOUT_SECONDS = 5

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        # Makes the pool replace connections that broke while PostgreSQL was unreachable.
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": DATABASE_TIMEOUT_SECONDS,
    "pool": {
        "min_size": 2,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": DATABASE_TIMEOUT_SECONDS,
    },
    **DATABASES["default"].get("OPTIONS", {}),
}

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
