FEED_BEAT_SCHEDULE: dict[str, dict[str, object]] = {}
FEED_ENUM_NAME_OVERRIDES: dict[str, str] = {}
