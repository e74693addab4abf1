from datetime import timedelta

from celery import current_app
from django.conf import settings
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.functional import Promise

from desk.locations import LocationFormatter
from desk.models import MailPriority, QueuedMail, Submission
from desk.tasks import send_queued_mail


def queue_desk_mail(
    submission: Submission,
    *,
    subject_format: Promise,
    priority: MailPriority,
    delay: timedelta = timedelta(),
) -> None:
    """Store a mail about `submission` in the current transaction, and send it after `delay`.

    The body is the template `<app>/desk_mail.txt`. `subject_format` takes `number` and `title`.
    """
    if not settings.DESK_EMAILS:
        return

    with translation.override(settings.DESK_MAIL_LANGUAGE):
        formatter = LocationFormatter()
        context = {
            "submission": submission,
            "location": formatter.format_location(submission),
            "section": formatter.format_section(submission),
            "desk_url": settings.PUBLIC_URL + submission.get_absolute_url(),
        }
        QueuedMail.objects.create(
            submission_id=submission.id,
            subject=str(subject_format) % {"number": submission.number, "title": submission.title},
            body=render_to_string(f"{submission._meta.app_label}/desk_mail.txt", context),
            priority=priority,
            due_at=timezone.now() + delay,
        )
    transaction.on_commit(enqueue_mail_task, robust=True)


def enqueue_mail_task() -> None:
    """Start the task now if the broker answers at once. Otherwise Celery beat starts it later."""
    transport_options = {**settings.REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
    with current_app.connection_for_write(transport_options=transport_options) as connection:
        send_queued_mail.apply_async(producer=current_app.amqp.Producer(connection), retry=False)
