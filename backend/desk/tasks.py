from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from desk.models import QueuedMail, Submission


@shared_task
def send_queued_mail() -> None:
    """Send the queued mail, and stop at the first failure; Celery beat runs the task again.

    Mail that has failed least goes first, so that a rejected message blocks no other.
    """
    queue = QueuedMail.objects.order_by("failure_count", "id")
    for mail_id in queue.values_list("id", flat=True):
        try:
            send_and_delete_mail(mail_id)
        except Exception:
            queue.filter(id=mail_id).update(failure_count=F("failure_count") + 1)
            raise


@transaction.atomic
def send_and_delete_mail(mail_id: int) -> None:
    mail = QueuedMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
    if mail is None:
        # Another worker has it.
        return
    send_mail(mail.subject, mail.body, from_email=None, recipient_list=settings.DESK_EMAILS)
    mail.delete()


@shared_task
def erase_expired_data() -> None:
    """Erase the personal data of submissions that were closed over RETENTION_DAYS ago."""
    if settings.RETENTION_DAYS is None:
        return

    cutoff = timezone.now() - timedelta(days=settings.RETENTION_DAYS)
    QueuedMail.objects.filter(created_at__lt=cutoff).delete()
    for model in Submission.__subclasses__():
        expired = model._default_manager.filter(
            status__in=model.CLOSED_STATUSES, status_updated_at__lt=cutoff, erased_at=None
        )
        for submission_id in expired.values_list("id", flat=True):
            with transaction.atomic():
                # The filter is checked again under the lock: the desk may have reopened it.
                for submission in expired.select_for_update().filter(id=submission_id):
                    submission.erase_personal_data()
