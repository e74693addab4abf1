from config.settings.environment import env

OPERATOR_FEED_URL = env.str("OPERATOR_FEED_URL", default="")
OPERATOR_FEED_AUTHORIZATION = env.str("OPERATOR_FEED_AUTHORIZATION", default="")
OPERATOR_FEED_INTERVAL_SECONDS = env.int("OPERATOR_FEED_INTERVAL_SECONDS", default=60)
OPERATOR_FEED_TIMEOUT_SECONDS = env.float("OPERATOR_FEED_TIMEOUT_SECONDS", default=10)
OPERATOR_FEED_MAX_BYTES = env.int("OPERATOR_FEED_MAX_BYTES", default=10 * 1024 * 1024)

CAMERA_SNAPSHOT_INTERVAL_SECONDS = env.int("CAMERA_SNAPSHOT_INTERVAL_SECONDS", default=60)
CAMERA_SNAPSHOT_TIMEOUT_SECONDS = env.float("CAMERA_SNAPSHOT_TIMEOUT_SECONDS", default=5)
CAMERA_SNAPSHOT_MAX_BYTES = env.int("CAMERA_SNAPSHOT_MAX_BYTES", default=10 * 1024 * 1024)

ROAD_ALERT_INTERVAL_SECONDS = 5

_TASK_INTERVALS_SECONDS = {
    "feed.tasks.pull_feed": OPERATOR_FEED_INTERVAL_SECONDS,
    "cameras.tasks.pull_snapshots": CAMERA_SNAPSHOT_INTERVAL_SECONDS,
    "traffic.tasks.broadcast_scheduled_alerts": ROAD_ALERT_INTERVAL_SECONDS,
}

# Each run expires when the next is due, so that a worker outage leaves no backlog.
FEED_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval_seconds, "options": {"expires": interval_seconds}}
    for task, interval_seconds in _TASK_INTERVALS_SECONDS.items()
}

FEED_ENUM_NAME_OVERRIDES = {
    "CheckpointKind": "road.models.CheckpointKind",
    "Direction": "road.models.Direction",
    "EventStatus": "traffic.models.EventStatus",
    "EventType": "traffic.models.EventType",
    "ForecastIcon": "weather.models.ForecastIcon",
    "Fuel": "road.models.Fuel",
    "SpeedState": "traffic.models.SpeedState",
    "Trend": "traffic.models.Trend",
}
