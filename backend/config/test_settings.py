"""Settings for pytest and mypy. They need no environment, and share no state with a server."""

import os
from urllib.parse import urlsplit

TEST_REDIS_INDEX = 15

redis_url = urlsplit(os.environ.get("REDIS_URL", "redis://localhost:6379"))
os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/corsia")
os.environ.update(
    ALLOWED_HOSTS="127.0.0.1",
    DEBUG="false",
    DESK_EMAILS="desk@example.com",
    HTTPS_ONLY="false",
    REDIS_URL=redis_url._replace(path=f"/{TEST_REDIS_INDEX}").geturl(),
    SECRET_KEY=os.urandom(32).hex(),
    STORAGE_BACKEND="django.core.files.storage.FileSystemStorage",
    STORAGE_OPTIONS="{}",
)

from config.settings import *

CELERY_TASK_ALWAYS_EAGER = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
