"""A real HTTP server on loopback, for behaviour that a mocked transport cannot show."""

import asyncio
import threading
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


@contextmanager
def serve_http(handle_get, tls_context=None):
    """Yield the server's origin. `handle_get` receives the BaseHTTPRequestHandler."""

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            with suppress(ConnectionError):
                handle_get(self)

        def log_message(self, *arguments):
            pass

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        if tls_context:
            server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        threading.Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        try:
            yield f"{'https' if tls_context else 'http'}://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


async def never_reply(request):
    """A respx side effect."""
    await asyncio.Event().wait()
