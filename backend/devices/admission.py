import logging
import time

from starlette.types import ASGIApp, Receive, Scope, Send

LOG_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


class SocketLimitMiddleware:
    """Refuses a WebSocket while `max_count` are open. The app retries, and polls meanwhile."""

    def __init__(self, application: ASGIApp, max_count: int) -> None:
        self.application = application
        self.max_count = max_count
        self.open_count = 0
        self.next_log_time = time.monotonic()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            await self.application(scope, receive, send)
        elif self.open_count >= self.max_count:
            self.log_refusal()
            await send({"type": "websocket.close"})
        else:
            self.open_count += 1
            try:
                await self.application(scope, receive, send)
            finally:
                self.open_count -= 1

    def log_refusal(self) -> None:
        if time.monotonic() >= self.next_log_time:
            self.next_log_time = time.monotonic() + LOG_INTERVAL_SECONDS
            logger.error(
                "Refusing sockets: %d are open. Raise the limit on open files, or add workers.",
                self.open_count,
            )
