"""Keeps one event for each queue that the measurements show."""

from collections.abc import Sequence
from datetime import datetime, timedelta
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
# Each change is pushed to every phone on the road. Only a tail that moves upstream endangers a
# driver, so other changes of the range are limited to one in this interval.
MIN_RESIZE_INTERVAL = timedelta(minutes=3)


def update_queues() -> None:
    """Create, move and clear the queue events. The caller locks the road and broadcasts."""
    now = timezone.now()
    carriageways = load_carriageways()
    ranges_by_carriageway = detect_queues(carriageways, now)
    events = list(
        TrafficEvent.objects.filter(feed_source=QUEUE_SOURCE_NAME).exclude(feed_digest="")
    )

    records = []
    resized_ids = []
    for carriageway in carriageways:
        key = (carriageway.branch, carriageway.direction)
        ranges = ranges_by_carriageway[key]
        event_by_range = _match_ranges(
            ranges, [event for event in events if (event.branch, event.direction) == key]
        )
        for km_range in ranges:
            event = event_by_range.get(km_range)
            if event and _is_resize(event, km_range, ranges, carriageway):
                if event.resized_at and now - event.resized_at < MIN_RESIZE_INTERVAL:
                    km_range = _get_range(event)
                else:
                    resized_ids.append(event.id)
            records.append(_build_record(carriageway, km_range, event, now))
    apply_event_snapshot(records, source_name=QUEUE_SOURCE_NAME)
    TrafficEvent.objects.filter(id__in=resized_ids).update(resized_at=now)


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


def _is_resize(
    event: TrafficEvent, km_range: KmRange, ranges: Sequence[KmRange], carriageway: Carriageway
) -> bool:
    """Whether the range changed, other than by a split or by its tail moving upstream."""
    if carriageway.is_km_descending:
        is_tail_upstream = km_range.high_km > event.start_km
    else:
        is_tail_upstream = km_range.low_km < event.start_km
    is_split = any(_get_overlap_km(other, event) > 0 for other in ranges if other != km_range)
    return km_range != _get_range(event) and not is_tail_upstream and not is_split


def _get_range(event: TrafficEvent) -> KmRange:
    return KmRange(*sorted((event.start_km, event.end_km)))


def _get_overlap_km(km_range: KmRange, event: TrafficEvent) -> float:
    """A gap between the ranges is a negative overlap."""
    event_range = _get_range(event)
    return min(km_range.high_km, event_range.high_km) - max(km_range.low_km, event_range.low_km)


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
