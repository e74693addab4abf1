import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings
from django.core.mail import get_connection, send_mail
from django.db import transaction
from django.utils import timezone

from core.locks import try_acquire_lock
from desk.models import QueuedMail
from desk.retention import apply_retention

logger = logging.getLogger(__name__)


@shared_task
def send_queued_mail() -> None:
    """Send the mail that is due, by priority and then by age. Celery beat repeats the task.

    An unreachable mail server ends the run. A rejected message is left for the next run.
    """
    rejected_submission_ids: set[UUID] = set()
    while send_next_mail(rejected_submission_ids):
        pass


@transaction.atomic
def send_next_mail(rejected_submission_ids: set[UUID]) -> bool:
    """Return whether there was a mail to send. A rejection adds to `rejected_submission_ids`."""
    # One sender at a time, so that mail leaves in order.
    if not try_acquire_lock("desk-mail"):
        return False
    queue = QueuedMail.objects.exclude(submission_id__in=rejected_submission_ids)
    due_mail = queue.filter(due_at__lte=timezone.now()).order_by("priority", "id").first()
    if due_mail is None:
        return False

    submission_mail = queue.filter(submission_id=due_mail.submission_id)
    mail = submission_mail.latest("id")
    with get_connection() as connection:
        try:
            send_mail(mail.subject, mail.body, None, settings.DESK_EMAILS, connection=connection)
        except SoftTimeLimitExceeded:
            raise
        except Exception:
            # Each mail backend has its own exception types.
            mail.failure_count += 1
            mail.save(update_fields=["failure_count"])
            logger.exception("Attempt %s to send mail %s failed", mail.failure_count, mail.id)
            rejected_submission_ids.add(mail.submission_id)
        else:
            submission_mail.filter(id__lte=mail.id).delete()
    return True


@shared_task
def erase_expired_data() -> None:
    if settings.RETENTION_DAYS is not None:
        apply_retention(timedelta(days=settings.RETENTION_DAYS))
