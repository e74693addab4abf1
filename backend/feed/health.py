import logging

import redis
from django.conf import settings
from django.db import OperationalError

from feed.models import get_feed_age_seconds

logger = logging.getLogger(__name__)


def check_health() -> dict[str, bool | int | None]:
    health: dict[str, bool | int | None] = {"redis": _is_redis_reachable()}
    try:
        return {**health, "database": True, "feedAgeSeconds": get_feed_age_seconds()}
    except OperationalError as error:
        logger.warning("The database is unreachable: %s", error)
        return {**health, "database": False, "feedAgeSeconds": None}


def _is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except redis.RedisError as error:
        logger.warning("Redis is unreachable: %s", error)
        return False
