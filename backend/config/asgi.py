import os
import warnings
from typing import cast

import socketio
from django.conf import settings
from django.core.asgi import get_asgi_application
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from config.file_limit import raise_file_limit
from config.startup import configure_garbage_collector, load_lazy_modules
from devices.admission import SocketLimitMiddleware
from devices.sockets import create_socket_server

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# WhiteNoise streams the desk's small assets synchronously, and Django buffers them.
warnings.filterwarnings("ignore", message="StreamingHttpResponse must consume synchronous")

django_application = cast(ASGIApp, get_asgi_application())


def get_max_body_bytes(path: str) -> int:
    if path == "/operator/datex2":
        return settings.DATEX2_MAX_BYTES
    if path.startswith("/operator/"):
        return settings.MAX_OPERATOR_BODY_BYTES
    return settings.MAX_BODY_BYTES


async def limit_request_body(scope: Scope, receive: Receive, send: Send) -> None:
    """Django spools a whole body before any middleware runs, so the limit is outside it."""
    max_bytes = get_max_body_bytes(scope.get("path", ""))
    await RequestBodyLimitMiddleware(django_application, max_bytes)(scope, receive, send)


# Sockets may take half of the open files. The rest is for requests and database connections.
application = SocketLimitMiddleware(
    socketio.ASGIApp(create_socket_server(), limit_request_body), max_count=raise_file_limit() // 2
)

load_lazy_modules()
configure_garbage_collector()
