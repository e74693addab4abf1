from typing import Any

import socketio
from django.conf import settings

from devices.identity import parse_device_id

# Clients send only the connection packet and heartbeats.
MAX_MESSAGE_BYTES = 4096


def create_socket_server() -> socketio.AsyncServer:
    client_manager = socketio.AsyncRedisManager(
        settings.REDIS_URL,
        channel=settings.SOCKETIO_CHANNEL,
        # With a read timeout, the listener would reconnect, and lose events, whenever it is idle.
        redis_options={"socket_timeout": None, "socket_keepalive": True},
    )
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        # No origin check: the credential is in the connection packet, not in a cookie.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
    )

    async def join_device_room(sid: str, environ: dict[str, Any], auth: object = None) -> None:
        device_id = parse_device_id(auth.get("deviceId")) if isinstance(auth, dict) else None
        if device_id is None:
            raise socketio.exceptions.ConnectionRefusedError("auth.deviceId must be a UUID.")
        await server.enter_room(sid, str(device_id))

    server.on("connect", join_device_room)
    return server
