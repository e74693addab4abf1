"""The checks that /health reports and the desk shows. One that cannot be run counts as failed."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from tempfile import TemporaryFile

from django.core.files.storage import FileSystemStorage, storages
from django.db import InterfaceError, OperationalError
from django.utils import timezone
from django.utils.translation import gettext

from desk.models import QueuedMail
from feed.freshness import list_stale_sections
from health.heartbeats import list_active_queues
from reports.storage import has_space_for_photos

MAX_MAIL_DELAY = timedelta(minutes=3)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Check:
    # The field of /health.
    name: str
    label: str
    is_ok: bool


def run_checks() -> list[Check]:
    active_queues = list_active_queues()
    try:
        is_mail_overdue = _is_mail_overdue()
        is_feed_fresh = not list_stale_sections()
        is_database_ok = True
    except (InterfaceError, OperationalError) as error:
        logger.warning("The database is unreachable: %s", error)
        is_database_ok, is_mail_overdue, is_feed_fresh = False, True, False

    return [
        Check("database", gettext("Database"), is_database_ok),
        Check("redis", gettext("Live updates to phones"), active_queues is not None),
        Check("worker", gettext("Pulls and scheduled events"), "celery" in (active_queues or [])),
        Check("mail", gettext("Mail"), "mail" in (active_queues or []) and not is_mail_overdue),
        Check("storage", gettext("Disk space"), _is_storage_ok()),
        Check("feed", gettext("Road data"), is_feed_fresh),
    ]


def _is_mail_overdue() -> bool:
    return QueuedMail.objects.filter(due_at__lt=timezone.now() - MAX_MAIL_DELAY).exists()


def _is_storage_ok() -> bool:
    """Only local storage is checked."""
    storage = storages["default"]
    if not isinstance(storage, FileSystemStorage):
        return True
    try:
        has_space = has_space_for_photos()
        # Fails on a read-only file system, or one without free inodes.
        TemporaryFile(dir=storage.location).close()
    except OSError as error:
        logger.warning("MEDIA_ROOT is not writable: %s", error)
        return False
    return has_space
