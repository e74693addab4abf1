"""The changes that desk staff make to events. `author` names the person in the event's history."""

from collections.abc import Iterable

from django.db import transaction

from road.carriageways import load_carriageways
from road.models import Source, generate_desk_id, lock_road
from road.validation import FieldValues
from traffic.alerts import broadcast_new_alerts
from traffic.models import EventStatus, TrafficEvent
from traffic.validation import clean_event


@transaction.atomic
def publish_event(
    *, event_type: str, subtype: str | None, branch: str, direction: str, km: float, author: str
) -> TrafficEvent:
    """Publish an event at one point, from now until it is cleared.

    Raises ValidationError if the point is not on the road.
    """
    lock_road()
    event = TrafficEvent(
        id=generate_desk_id(), type=event_type, subtype=subtype, source=Source.DESK
    )
    _set_point(event, {"branch": branch, "direction": direction, "start_km": km})
    event.save()
    broadcast_new_alerts()
    return event


@transaction.atomic
def correct_event(
    *,
    event_id: str,
    event_type: str,
    subtype: str | None,
    branch: str,
    direction: str,
    km: float,
    author: str,
) -> None:
    """Give an event another type and point. A cleared event stays cleared.

    Raises ValidationError if the point is not on the road.
    """
    lock_road()
    event = TrafficEvent.objects.get(id=event_id)
    event.type, event.subtype = event_type, subtype
    _set_point(event, {"branch": branch, "direction": direction, "start_km": km})
    event.save()
    broadcast_new_alerts()


@transaction.atomic
def clear_events(*, event_ids: Iterable[str], author: str) -> int:
    """Clear the events that are not cleared yet, and return their number."""
    lock_road()
    events = TrafficEvent.objects.filter(id__in=event_ids, status=EventStatus.ACTIVE)
    cleared_count = events.update(status=EventStatus.CLEARED)
    broadcast_new_alerts()
    return cleared_count


def _set_point(event: TrafficEvent, point: FieldValues) -> None:
    values = clean_event({**point, "started_at": event.started_at}, load_carriageways())
    for name, value in values.items():
        setattr(event, name, value)
