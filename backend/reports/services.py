import logging
from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import APIException

from desk.mail import queue_desk_mail
from desk.models import MailPriority
from desk.services import get_or_create_submission, lock_submission, save_status
from reports.address_limit import record_address_usage
from reports.models import Report, ReportPhoto, ReportStatus, get_photo_path
from reports.storage import delete_photo_file, has_space_for_photos

logger = logging.getLogger(__name__)


class StorageUnavailable(APIException):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    default_detail = "Photos cannot be stored. Retry later."


@transaction.atomic
def create_report(
    *,
    report_id: UUID,
    device_id: UUID,
    address: str,
    fields: Mapping[str, Any],
    photos: Sequence[bytes],
) -> tuple[Report, bool]:
    """Return the report and whether it is new. A repeat of `report_id` adds only awaited photos.

    If `photos` cannot be stored, a report of a danger (one with a `subtype`) is stored without
    them, because it cannot wait. Any other raises StorageUnavailable: release 1.0.0 of the app,
    which sends no `subtype`, retries only after an error.
    """
    report, is_created = get_or_create_submission(
        Report,
        submission_id=report_id,
        device_id=device_id,
        fields={**fields, "unsaved_photo_count": len(photos)},
        max_per_hour=settings.MAX_REPORTS_PER_HOUR,
    )
    if is_created:
        record_address_usage(address)
        queue_desk_mail(
            report,
            subject_format=_("New report #%(number)s: %(title)s"),
            priority=MailPriority.URGENT if report.is_wrong_way_driver else MailPriority.NORMAL,
        )
    if report.awaits_photos:
        try:
            save_photos(report, photos)
        except Exception as error:
            # Each storage backend has its own exception types.
            logger.error("Cannot store the photos of report %s: %r", report.number, error)
            if report.subtype is None:
                raise StorageUnavailable from error
        else:
            report.unsaved_photo_count = 0
            report.save(update_fields=["unsaved_photo_count"])
    return report, is_created


def save_photos(report: Report, photos: Sequence[bytes]) -> None:
    """Save every photo, or raise and leave no row and no file, even a partial one."""
    if photos and not has_space_for_photos():
        raise OSError(f"Less than MIN_FREE_DISK_MB ({settings.MIN_FREE_DISK_MB}) is free.")
    with transaction.atomic(), ExitStack() as cleanup:
        for index, content in enumerate(photos):
            photo = ReportPhoto(report=report, index=index)
            name = default_storage.get_available_name(get_photo_path(photo, "photo.jpg"))
            cleanup.callback(delete_photo_file, name)
            photo.file = default_storage.save(name, ContentFile(content))
            photo.save()
        cleanup.pop_all()


@transaction.atomic
def withdraw_report(report: Report) -> None:
    """Reload `report`, and withdraw it if it is still pending."""
    lock_submission(report)
    if report.status == ReportStatus.PENDING:
        save_status(report, status=ReportStatus.WITHDRAWN, user=None)
