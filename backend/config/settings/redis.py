from urllib.parse import urlsplit

from config.settings.environment import env

REDIS_URL = env.str("REDIS_URL")

# Bounds the delay that an unresponsive Redis adds to an HTTP request.
REDIS_TIMEOUT_SECONDS = 0.25
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}

# Pub/sub ignores the database index, so the channel name separates installations.
SOCKETIO_CHANNEL = f"corsia-socketio-{urlsplit(REDIS_URL).path.strip('/') or 0}"
