from collections.abc import Mapping
from datetime import timedelta
from typing import Any, Self
from uuid import UUID

from django.contrib.auth.models import User
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import Throttled

from core.errors import Conflict
from desk.models import Submission, SubmissionT
from desk.serializers import StatusEventSerializer
from devices.realtime import emit_on_commit

RATE_LIMIT_WINDOW = timedelta(hours=1)
# The app keeps the update with the newest time, and JavaScript dates resolve milliseconds.
MIN_STATUS_INTERVAL = timedelta(milliseconds=1)


class ActionRefusedError(Exception):
    """A desk action changed nothing. The message tells the user why."""

    @classmethod
    def for_status(cls, submission: Submission) -> Self:
        values = {"submission": submission, "status": submission.get_status_display().lower()}
        return cls(_("Nothing was changed. %(submission)s is now: %(status)s.") % values)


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


def lock_revision(submission: Submission, revision: int) -> None:
    """Lock `submission`, and refuse the action if the driver has changed it since `revision`."""
    lock_submission(submission)
    if submission.get_revision() != revision:
        message = _(
            "Nothing was changed. The driver has just changed %(submission)s: read it again."
        )
        raise ActionRefusedError(message % {"submission": submission})


@transaction.atomic
def change_status_from_desk(
    submission: Submission, *, expected_status: str, status: str, user: User, revision: int = 0
) -> None:
    """Set `status`, unless `expected_status` or `revision`, which `user` saw, is outdated."""
    lock_revision(submission, revision)
    if submission.status != expected_status or status not in submission.get_desk_transitions():
        raise ActionRefusedError.for_status(submission)
    save_status(submission, status=status, user=user)


@transaction.atomic
def add_note(submission: Submission, *, text: str, user: User) -> None:
    """Append a note, unless it repeats the last one, as a double click or a retry does."""
    lock_submission(submission)
    if submission.erased_at:
        raise ActionRefusedError.for_status(submission)
    last_note = submission.notes.last()
    if last_note is None or (last_note.text, last_note.author_id) != (text, user.pk):
        submission.notes.create(text=text, author=user)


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
