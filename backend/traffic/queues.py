"""Keeps one event for each queue that the measurements show."""

from collections.abc import Sequence
from datetime import datetime
from itertools import product
from secrets import token_hex

from django.utils import timezone

from road.carriageways import Carriageway, load_carriageways
from traffic.models import EventScope, EventStatus, EventType, TrafficEvent
from traffic.queue_detection import detect_queues
from traffic.sensors import KmRange
from traffic.snapshots import EventRecord, apply_event_snapshot

QUEUE_SOURCE_NAME = "Sensor queues"
# A range this near to an event's previous range is the same queue, moved.
MAX_QUEUE_GAP_KM = 1


def update_queues() -> None:
    """Create, move and clear the queue events. The caller locks the road and broadcasts."""
    now = timezone.now()
    carriageways = load_carriageways()
    ranges_by_carriageway = detect_queues(carriageways, now)
    events = list(
        TrafficEvent.objects.filter(feed_source=QUEUE_SOURCE_NAME).exclude(feed_digest="")
    )

    records = []
    for carriageway in carriageways:
        key = (carriageway.branch, carriageway.direction)
        ranges = ranges_by_carriageway[key]
        event_by_range = _match_ranges(
            ranges, [event for event in events if (event.branch, event.direction) == key]
        )
        records += [
            _build_record(carriageway, km_range, event_by_range.get(km_range), now)
            for km_range in ranges
        ]
    apply_event_snapshot(records, source_name=QUEUE_SOURCE_NAME)


def _match_ranges(
    ranges: Sequence[KmRange], events: Sequence[TrafficEvent]
) -> dict[KmRange, TrafficEvent]:
    """When queues merge, the oldest event remains. When one splits, its longest part keeps it."""

    def get_rank(pair: tuple[KmRange, TrafficEvent]) -> tuple[bool, datetime, float]:
        km_range, event = pair
        overlap_km = _get_overlap_km(km_range, event)
        return overlap_km <= 0, event.started_at, -overlap_km

    event_by_range: dict[KmRange, TrafficEvent] = {}
    for km_range, event in sorted(product(ranges, events), key=get_rank):
        is_unmatched = km_range not in event_by_range and event not in event_by_range.values()
        if is_unmatched and _get_overlap_km(km_range, event) >= -MAX_QUEUE_GAP_KM:
            event_by_range[km_range] = event
    return event_by_range


def _get_overlap_km(km_range: KmRange, event: TrafficEvent) -> float:
    """A gap between the ranges is a negative overlap."""
    low_km, high_km = sorted((event.start_km, event.end_km))
    return min(km_range.high_km, high_km) - max(km_range.low_km, low_km)


def _build_record(
    carriageway: Carriageway, km_range: KmRange, event: TrafficEvent | None, now: datetime
) -> EventRecord:
    start_km, end_km = sorted(km_range, reverse=carriageway.is_km_descending)
    return EventRecord(
        feed_id=event.feed_id if event else f"queue-{token_hex(4)}",
        values={
            "type": EventType.QUEUE,
            "subtype": None,
            "scope": EventScope.CARRIAGEWAY,
            "branch": carriageway.branch,
            "direction": carriageway.direction,
            "start_km": start_km,
            "end_km": end_km,
            "description": "",
            "started_at": event.started_at if event else now,
            "ends_at": None,
            "status": EventStatus.ACTIVE,
        },
    )
