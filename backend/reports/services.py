from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction

from desk.mail import queue_desk_mail
from desk.services import get_or_create_submission, save_status
from reports.models import Report, ReportPhoto, ReportStatus


@transaction.atomic
def create_report(
    *, report_id: UUID, device_id: UUID, fields: Mapping[str, Any], photos: Sequence[bytes]
) -> tuple[Report, bool]:
    """Return the report and whether it is new. A repeat of `report_id` changes nothing."""
    report, is_created = get_or_create_submission(
        Report,
        submission_id=report_id,
        device_id=device_id,
        fields=fields,
        max_per_hour=settings.MAX_REPORTS_PER_HOUR,
    )
    if is_created:
        queue_desk_mail(report, subject=f"New report: {report.get_category_display()}")
        save_photos(report, photos)
    return report, is_created


def save_photos(report: Report, photos: Sequence[bytes]) -> None:
    """Save every photo, or leave no file: storage does not roll back with the transaction."""
    with ExitStack() as cleanup:
        for index, content in enumerate(photos):
            photo = ReportPhoto(report=report, index=index)
            photo.file.save("photo.jpg", ContentFile(content), save=False)
            cleanup.callback(photo.file.delete, save=False)
            photo.save()
        cleanup.pop_all()


@transaction.atomic
def withdraw_report(report: Report) -> None:
    """Reload `report`, and withdraw it if it is still pending."""
    report.refresh_from_db(from_queryset=Report.objects.select_for_update())
    if report.status == ReportStatus.PENDING:
        save_status(report, status=ReportStatus.WITHDRAWN, user=None)
