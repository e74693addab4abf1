"""The photos' files. Storage does not roll back with a transaction."""

import logging
import shutil
from pathlib import Path

from django.conf import settings
from django.core.files.storage import FileSystemStorage, storages

logger = logging.getLogger(__name__)


def delete_photo_file(name: str) -> None:
    """Log a failure instead of raising it: `delete_orphan_photos` tries again."""
    try:
        storages["default"].delete(name)
    except Exception:
        # Each storage backend has its own exception types.
        logger.exception("Cannot delete photo %s", name)


def has_space_for_photos() -> bool:
    """Photos leave MIN_FREE_DISK_MB to the database, which rescue requests need."""
    storage = storages["default"]
    if not isinstance(storage, FileSystemStorage):
        return True
    Path(storage.location).mkdir(parents=True, exist_ok=True)
    return shutil.disk_usage(storage.location).free >= settings.MIN_FREE_DISK_MB * 1024 * 1024
