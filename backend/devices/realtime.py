"""Publishes Socket.IO events from any process: web worker, Celery worker or command."""

from collections.abc import Mapping
from functools import cache

import socketio
from django.conf import settings
from django.db import transaction


@cache
def get_publisher() -> socketio.RedisManager:
    return socketio.RedisManager(
        settings.REDIS_URL,
        channel=settings.SOCKETIO_CHANNEL,
        write_only=True,
        redis_options=settings.REDIS_TIMEOUT_OPTIONS,
    )


def emit_on_commit(event: str, payload: Mapping[str, object], *, room: str | None = None) -> None:
    """Emit `event` to `room`, or to every client, after the current transaction commits.

    Delivery is best effort: a Redis failure is logged, and clients recover by polling.
    """

    def emit_event() -> None:
        get_publisher().emit(event, dict(payload), room=room)

    transaction.on_commit(emit_event, robust=True)
