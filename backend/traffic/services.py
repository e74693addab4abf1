"""The changes that desk staff make to events. `author` names the person in the event's history."""

from collections.abc import Iterable, Sequence
from copy import deepcopy
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from road.carriageways import load_carriageways
from road.models import Source, generate_desk_id, lock_road
from road.validation import FieldValues
from traffic.broadcasts import broadcast_changes
from traffic.history import save_events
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
    save_desk_events([event], author=author)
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
    save_desk_events([event], author=author)


@transaction.atomic
def clear_events(*, event_ids: Iterable[str], author: str) -> None:
    lock_road()
    events = list(TrafficEvent.objects.filter(id__in=event_ids, status=EventStatus.ACTIVE))
    for event in events:
        event.status = EventStatus.CLEARED
    save_desk_events(events, author=author)


@transaction.atomic
def save_desk_events(events: Sequence[TrafficEvent], *, author: str) -> None:
    """Store new or edited events, and push the changes."""
    lock_road()
    save_events(events, author=author)
    broadcast_changes()


def build_daily_copies(event: TrafficEvent, *, copy_count: int) -> list[TrafficEvent]:
    """Return unsaved copies of `event` on the following days, at the same local times."""
    copies = []
    for day_count in range(1, copy_count + 1):
        copy = deepcopy(event)
        copy.id = generate_desk_id()
        # Arithmetic on a local time keeps the clock time across a change of UTC offset.
        copy.started_at = timezone.localtime(event.started_at) + timedelta(days=day_count)
        copy.ends_at = timezone.localtime(event.ends_at) + timedelta(days=day_count)
        copies.append(copy)
    return copies


def _set_point(event: TrafficEvent, point: FieldValues) -> None:
    values = clean_event({**point, "started_at": event.started_at}, load_carriageways())
    for name, value in values.items():
        setattr(event, name, value)
