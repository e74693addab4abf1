from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from road.models import lock_road
from traffic.broadcasts import broadcast_changes, has_due_events
from traffic.models import TrafficEvent
from traffic.queues import update_queues

EVENT_RETENTION = timedelta(days=30)


@shared_task
def broadcast_due_changes() -> None:
    """Broadcast the events whose start or end time has arrived."""
    if has_due_events():
        broadcast_changes()


@shared_task
@transaction.atomic
def expire_queues() -> None:
    """Clear the queues whose readings are too old, and broadcast whatever else time has changed."""
    if lock_road():
        update_queues()
        broadcast_changes()


@shared_task
@transaction.atomic
def purge_past_events() -> None:
    """Delete, with their history, the events that have been over for EVENT_RETENTION."""
    lock_road()
    TrafficEvent.objects.filter_ended_by(timezone.now() - EVENT_RETENTION).delete()
