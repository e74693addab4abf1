"""The server's settings, with a Socket.IO channel that no other server on this Redis shares."""

from config.settings import *  # noqa: F403
from config.settings.database import DATABASES

SOCKETIO_CHANNEL = f"corsia-socketio-{DATABASES['default']['NAME']}"
