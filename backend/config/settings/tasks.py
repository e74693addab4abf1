from config.settings.feed import FEED_BEAT_SCHEDULE
from config.settings.redis import REDIS_URL

MAIL_RETRY_INTERVAL_SECONDS = 30
RETENTION_INTERVAL_SECONDS = 60 * 60

CELERY_BROKER_URL = REDIS_URL
# Retry without limit, so that a worker outlives any Redis outage.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# Mail has its own queue, so that a worker for it never waits behind slow cameras.
CELERY_TASK_QUEUES = {"celery": {"routing_key": "celery"}, "mail": {"routing_key": "mail"}}
CELERY_TASK_ROUTES = {"desk.tasks.send_queued_mail": {"queue": "mail"}}
# Keeps the redacting formatter of LOGGING.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

CELERY_BEAT_SCHEDULE = {
    **FEED_BEAT_SCHEDULE,
    "send-queued-mail": {
        "task": "desk.tasks.send_queued_mail",
        "schedule": MAIL_RETRY_INTERVAL_SECONDS,
        "options": {"expires": MAIL_RETRY_INTERVAL_SECONDS},
    },
    "erase-expired-data": {
        "task": "desk.tasks.erase_expired_data",
        "schedule": RETENTION_INTERVAL_SECONDS,
    },
}
