from celery import current_app
from django.conf import settings
from django.db import transaction
from django.template.loader import render_to_string
from django.urls import reverse

from desk.models import QueuedMail, Submission
from desk.tasks import send_queued_mail
from road.models import get_direction_choices


def queue_desk_mail(submission: Submission, *, subject: str) -> None:
    """Store a mail about `submission` in the current transaction, and send it after the commit.

    The body is the template `<app>/desk_mail.txt`. `subject` must contain no driver's text.
    """
    if not settings.DESK_EMAILS:
        return

    options = submission._meta
    desk_path = reverse(
        f"admin:{options.app_label}_{options.model_name}_change", args=[submission.pk]
    )
    context = {
        "submission": submission,
        "direction": dict(get_direction_choices()).get(submission.direction or ""),
        "desk_url": settings.PUBLIC_URL + desk_path,
    }
    body = render_to_string(f"{options.app_label}/desk_mail.txt", context)
    QueuedMail.objects.create(subject=subject, body=body)
    transaction.on_commit(enqueue_mail_task, robust=True)


def enqueue_mail_task() -> None:
    """Start the task now if the broker answers at once. Otherwise Celery beat starts it later."""
    transport_options = {**settings.REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
    with current_app.connection_for_write(transport_options=transport_options) as connection:
        send_queued_mail.apply_async(producer=current_app.amqp.Producer(connection), retry=False)
