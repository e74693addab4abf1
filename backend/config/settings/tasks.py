from config.settings.feed import (
    CAMERA_SNAPSHOT_INTERVAL_SECONDS,
    DATEX2_INTERVAL_SECONDS,
    OPERATOR_FEED_INTERVAL_SECONDS,
)
from config.settings.redis import REDIS_URL

HEARTBEAT_INTERVAL_SECONDS = 15
FUEL_PRICES_CHECK_INTERVAL_SECONDS = 15 * 60
HISTORY_INTERVAL_SECONDS = 5 * 60
MAIL_RETRY_INTERVAL_SECONDS = 30
RETENTION_INTERVAL_SECONDS = 60 * 60
# Half of the 1 s within which an event's start or end reaches the phones.
DUE_EVENT_INTERVAL_SECONDS = 0.5
TRAFFIC_EXPIRY_INTERVAL_SECONDS = 5

CELERY_BROKER_URL = REDIS_URL
# Retry without limit, so that a worker outlives any Redis outage.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Celery 5.7 exits if Redis fails while it emulates acknowledgements. Beat repeats every task, so
# none needs redelivery.
CELERY_BROKER_TRANSPORT_OPTIONS = {"ack_emulation": False}
CELERY_TASK_IGNORE_RESULT = True
# Mail has its own queue, so that a worker for it never waits behind slow cameras.
CELERY_TASK_QUEUES = {"celery": {"routing_key": "celery"}, "mail": {"routing_key": "mail"}}
CELERY_TASK_ROUTES = {
    "desk.tasks.send_queued_mail": {"queue": "mail"},
    "health.tasks.store_mail_heartbeat": {"queue": "mail"},
}
# The soft limit raises an exception in the task. The hard one replaces its process.
CELERY_TASK_SOFT_TIME_LIMIT = 50
CELERY_TASK_TIME_LIMIT = 60
# Keeps the redacting formatter of LOGGING.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

_INTERVAL_SECONDS_BY_TASK = {
    "cameras.tasks.pull_snapshots": CAMERA_SNAPSHOT_INTERVAL_SECONDS,
    "desk.tasks.erase_expired_data": RETENTION_INTERVAL_SECONDS,
    "desk.tasks.send_queued_mail": MAIL_RETRY_INTERVAL_SECONDS,
    "feed.tasks.pull_datex2": DATEX2_INTERVAL_SECONDS,
    "feed.tasks.pull_feed": OPERATOR_FEED_INTERVAL_SECONDS,
    "health.tasks.store_mail_heartbeat": HEARTBEAT_INTERVAL_SECONDS,
    "health.tasks.store_worker_heartbeat": HEARTBEAT_INTERVAL_SECONDS,
    "feed.tasks.pull_fuel_prices": FUEL_PRICES_CHECK_INTERVAL_SECONDS,
    "history.tasks.record_travel_times": HISTORY_INTERVAL_SECONDS,
    "traffic.tasks.broadcast_due_changes": DUE_EVENT_INTERVAL_SECONDS,
    "traffic.tasks.expire_queues": TRAFFIC_EXPIRY_INTERVAL_SECONDS,
    "traffic.tasks.purge_past_events": RETENTION_INTERVAL_SECONDS,
    "reports.tasks.delete_expired_address_usage": RETENTION_INTERVAL_SECONDS,
    "reports.tasks.delete_orphan_photos": RETENTION_INTERVAL_SECONDS,
}

# Each run expires when the next is due, so that a worker outage leaves no backlog.
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval_seconds, "options": {"expires": interval_seconds}}
    for task, interval_seconds in _INTERVAL_SECONDS_BY_TASK.items()
}
