from celery import shared_task

from health.heartbeats import store_heartbeat


@shared_task
def store_worker_heartbeat() -> None:
    store_heartbeat("celery")


@shared_task
def store_mail_heartbeat() -> None:
    store_heartbeat("mail")
