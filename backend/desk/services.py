from collections.abc import Mapping
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from django.contrib.auth.models import User
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import Throttled

from core.errors import Conflict
from desk.models import Submission
from desk.serializers import StatusEventSerializer
from devices.realtime import emit_on_commit

SubmissionT = TypeVar("SubmissionT", bound=Submission)

RATE_LIMIT_WINDOW = timedelta(hours=1)
# The app keeps the update with the newest time, and JavaScript dates resolve milliseconds.
MIN_STATUS_INTERVAL = timedelta(milliseconds=1)


class StatusChangeError(Exception):
    """The submission's current status does not allow the requested change."""


def get_or_create_submission(
    model: type[SubmissionT],
    *,
    submission_id: UUID,
    device_id: UUID,
    fields: Mapping[str, Any],
    max_per_hour: int,
) -> tuple[SubmissionT, bool]:
    """Return the locked row of `submission_id`, and whether this call created it.

    Requires a transaction: a concurrent repeat waits for it, and a refusal rolls it back.
    """
    submissions = model._default_manager
    submission, is_created = submissions.select_for_update().get_or_create(
        id=submission_id, defaults={**fields, "device_id": device_id}
    )
    if submission.device_id != device_id:
        raise Conflict("This id belongs to another device.")

    if is_created:
        window_start = timezone.now() - RATE_LIMIT_WINDOW
        recent_count = submissions.filter(device_id=device_id, received_at__gt=window_start).count()
        if recent_count > max(max_per_hour, 1):
            raise Throttled(detail=f"This device has reached its limit of {max_per_hour} per hour.")
    return submission, is_created


def lock_submission(submission: Submission) -> None:
    """Reload `submission`, and lock its row until the transaction ends."""
    submission.refresh_from_db(from_queryset=type(submission)._default_manager.select_for_update())


@transaction.atomic
def change_status_from_desk(
    submission: Submission, *, expected_status: str, status: str, user: User
) -> None:
    """Set `status`, unless the submission has left `expected_status`, which `user` saw."""
    lock_submission(submission)
    if submission.status != expected_status or status not in submission.get_desk_transitions():
        raise StatusChangeError(f"Cannot change status from {submission.status} to {status}.")
    save_status(submission, status=status, user=user)


def save_status(submission: Submission, *, status: str, user: User | None) -> None:
    """Save, record and announce a status change. The caller holds the row lock."""
    submission.status = status
    submission.status_updated_at = max(
        timezone.now(), submission.status_updated_at + MIN_STATUS_INTERVAL
    )
    submission.save(update_fields=["status", "status_updated_at"])
    submission.status_changes.create(
        status=status, changed_at=submission.status_updated_at, changed_by=user
    )
    emit_on_commit(
        submission.STATUS_EVENT,
        StatusEventSerializer(submission).data,
        room=str(submission.device_id),
    )
