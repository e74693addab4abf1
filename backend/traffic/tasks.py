from celery import shared_task

from traffic.alerts import broadcast_new_alerts


@shared_task
def broadcast_scheduled_alerts() -> None:
    """Broadcast the events that became active because their start time arrived."""
    broadcast_new_alerts()
