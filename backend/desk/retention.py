"""RETENTION_DAYS. Only a closed submission is erased, so an inactive one is closed first."""

from collections.abc import Callable
from datetime import timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from desk.models import CLOSED_STATUS, QueuedMail, Submission
from desk.services import lock_submission, save_status

# However short the retention period, no request that may still need help is closed.
MIN_INACTIVITY = timedelta(days=30)


def apply_retention(period: timedelta) -> None:
    now = timezone.now()
    QueuedMail.objects.filter(created_at__lt=now - period).delete()
    for model in Submission.__subclasses__():
        submissions = model._default_manager.all()
        is_closed = Q(status__in=model.CLOSED_STATUSES)
        expired = submissions.filter(is_closed, status_updated_at__lt=now - period, erased_at=None)
        _update_each(expired, model.erase_personal_data)
        is_active = model.build_activity_condition(since=now - max(period, MIN_INACTIVITY))
        _update_each(submissions.exclude(is_closed | is_active), _close_submission)


def _close_submission(submission: Submission) -> None:
    save_status(submission, status=CLOSED_STATUS, user=None)


def _update_each(submissions: QuerySet[Submission], update: Callable[[Submission], None]) -> None:
    """Check the filter again under each row's lock: the desk or the driver may have acted since."""
    for submission in submissions:
        with transaction.atomic():
            lock_submission(submission)
            if submissions.filter(id=submission.id).exists():
                update(submission)
