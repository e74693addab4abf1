"""A recent heartbeat shows that beat, Redis and the queue's worker all work."""

import logging

import redis
from django.conf import settings

# Longer than the time limit of a task that the heartbeat may wait behind.
HEARTBEAT_LIFETIME_SECONDS = 90

logger = logging.getLogger(__name__)


def store_heartbeat(queue: str) -> None:
    with _create_client() as client:
        client.set(_get_key(queue), 1, ex=HEARTBEAT_LIFETIME_SECONDS)


def list_active_queues() -> list[str] | None:
    """Return the Celery queues with a recent heartbeat, or None if Redis is unreachable."""
    try:
        with _create_client() as client:
            return [
                queue for queue in settings.CELERY_TASK_QUEUES if client.exists(_get_key(queue))
            ]
    except redis.RedisError as error:
        logger.warning("Redis is unreachable: %s", error)
        return None


def _create_client() -> redis.Redis:
    return redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS)


def _get_key(queue: str) -> str:
    return f"heartbeat:{queue}"
