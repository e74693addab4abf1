from config.settings.environment import env

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {
        # Removes Django's own handlers and level, so that its records follow the root logger.
        "django": {"handlers": [], "level": "NOTSET"},
        # Below WARNING, these log feed and camera URLs, which can contain credentials.
        "httpcore": {"level": "WARNING"},
        "httpx": {"level": "WARNING"},
    },
}
