"""Applies a source's full list of events to the events that it owns."""

from collections.abc import Container, Sequence
from dataclasses import dataclass
from datetime import datetime

from django.db.models import Q
from django.utils import timezone

from core.digests import compute_json_digest
from road.models import MAIN_LINE, Source
from road.validation import FieldValues
from traffic.history import save_events
from traffic.models import EventScope, EventStatus, TrafficEvent
from traffic.record_ids import IdAllocator
from traffic.validation import is_incident

# A digest omits these fields at these values, so that it equals the stored digest of a record
# that was published without them.
OPTIONAL_VALUES = {"branch": MAIN_LINE, "scope": EventScope.CARRIAGEWAY, "subtype": None}


@dataclass(frozen=True)
class EventRecord:
    """One event as its source states it. `values` has every editable field of TrafficEvent."""

    feed_id: str
    values: FieldValues
    part: str = ""

    @property
    def preferred_id(self) -> str:
        return f"{self.feed_id}-{self.part}" if self.part else self.feed_id

    def compute_digest(self, *, ends_at: datetime | None) -> str:
        values = {**self.values, "id": self.feed_id, "ends_at": ends_at}
        return compute_json_digest(sorted(values.items() - OPTIONAL_VALUES.items()))


def apply_event_snapshot(
    records: Sequence[EventRecord], *, source_name: str, kept_feed_ids: Container[str] = ()
) -> None:
    """Write the records that changed, so that desk edits to the others survive.

    An event without a record is cleared, unless its feed id is in `kept_feed_ids`.
    """
    owned_events = TrafficEvent.objects.filter(feed_source=source_name)
    listed_or_returning = ~Q(feed_digest="") | Q(feed_id__in=[record.feed_id for record in records])
    event_by_key = {
        (event.feed_id, event.feed_part): event
        for event in owned_events.filter(listed_or_returning)
    }
    allocator = IdAllocator(TrafficEvent, source_name, (record.preferred_id for record in records))

    changed_events = []
    for record in records:
        event = event_by_key.pop((record.feed_id, record.part), None) or TrafficEvent(
            id=allocator.allocate_id(record.preferred_id),
            source=Source.FEED,
            feed_source=source_name,
            feed_id=record.feed_id,
            feed_part=record.part,
        )
        if event.feed_digest != record.compute_digest(ends_at=record.values["ends_at"]):
            _apply_record(event, record)
            changed_events.append(event)

    for event in event_by_key.values():
        if event.feed_digest and event.feed_id not in kept_feed_ids:
            event.status, event.feed_digest = EventStatus.CLEARED, ""
            changed_events.append(event)
    save_events(changed_events, author=source_name)
    owned_events.exclude(feed_digest="").update(updated_at=timezone.now())


def _apply_record(event: TrafficEvent, record: EventRecord) -> None:
    """A new end time alone does not undo the desk's edits: sources postpone it as a keep-alive."""
    ends_at = record.values["ends_at"]
    is_same_event = event.feed_digest == record.compute_digest(ends_at=event.feed_ends_at)
    if not is_same_event:
        _overwrite_values(event, record.values)
    elif event.ends_at == event.feed_ends_at:
        event.ends_at = ends_at
    event.feed_digest = record.compute_digest(ends_at=ends_at)
    event.feed_ends_at = ends_at


def _overwrite_values(event: TrafficEvent, values: FieldValues) -> None:
    now = timezone.now()
    if is_incident(values) and values["started_at"] > now:
        values = {**values, "started_at": min(event.started_at, now)}
    for name, value in values.items():
        setattr(event, name, value)
