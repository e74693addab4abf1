"""Every write of an event goes through `save_events`, which keeps its history."""

from collections.abc import Sequence
from typing import Any

from django.utils import timezone

from core.persistence import upsert_rows
from traffic.models import EventChange, TrafficEvent

TRACKED_FIELD_NAMES = [field.name for field in TrafficEvent._meta.fields if field.editable]


def save_events(events: Sequence[TrafficEvent], *, author: str) -> None:
    """Insert or overwrite `events` in a constant number of queries. The caller locks the road."""
    now = timezone.now()
    stored_by_id = TrafficEvent.objects.in_bulk([event.id for event in events])
    changes = []
    for event in events:
        event.updated_at = now
        if values := _compare_values(stored_by_id.get(event.id), event):
            changes.append(EventChange(event=event, author=author, changed_at=now, values=values))
    upsert_rows(TrafficEvent, events)
    _merge_end_time_changes(changes)
    EventChange.objects.bulk_create(changes)


def _compare_values(old: TrafficEvent | None, new: TrafficEvent) -> dict[str, list[Any]]:
    pairs = {name: [getattr(old, name, None), getattr(new, name)] for name in TRACKED_FIELD_NAMES}
    return {name: pair for name, pair in pairs.items() if pair[0] != pair[1] and pair != [None, ""]}


def _merge_end_time_changes(changes: Sequence[EventChange]) -> None:
    """Keep one entry for a source that postpones an event's end with every snapshot."""
    change_by_event_id = {change.event_id: change for change in changes if _is_end_only(change)}
    latest_changes = (
        EventChange.objects.filter(event_id__in=change_by_event_id)
        .order_by("event_id", "-id")
        .distinct("event_id")
    )
    merged_ids = []
    for latest in latest_changes:
        change = change_by_event_id[latest.event_id]
        if _is_end_only(latest) and latest.author == change.author:
            change.values["ends_at"][0] = latest.values["ends_at"][0]
            merged_ids.append(latest.id)
    EventChange.objects.filter(id__in=merged_ids).delete()


def _is_end_only(change: EventChange) -> bool:
    return list(change.values) == ["ends_at"]
