"""The two changes of an event whose push can wait, because no warning depends on them."""

from datetime import datetime, timedelta
from typing import Any

from road.carriageways import Carriageways
from traffic.models import Broadcast, TrafficEvent
from traffic.queues import QUEUE_SOURCE_NAME

MAX_END_TIME_DEFERRAL = timedelta(minutes=15)
# A later end time is pushed at least this long before the one that the phones have.
END_TIME_MARGIN = timedelta(minutes=1)
MAX_QUEUE_HEAD_DEFERRAL = timedelta(minutes=3)

State = dict[str, Any]


def can_defer_push(
    event: TrafficEvent, state: State, sent: Broadcast, carriageways: Carriageways, now: datetime
) -> bool:
    """`state` is the serialized `event`, and `sent` is its latest push."""
    changed_names = [name for name in state if state[name] != sent.state.get(name)]
    if changed_names == ["endsAt"]:
        return _is_rolling_end(event, sent, now)
    if changed_names == ["endKm"] and event.feed_source == QUEUE_SOURCE_NAME:
        is_recent = now - sent.sent_at < MAX_QUEUE_HEAD_DEFERRAL
        return is_recent and _is_head_receding_within_segment(event, sent, carriageways)
    return False


def _is_rolling_end(event: TrafficEvent, sent: Broadcast, now: datetime) -> bool:
    """Some sources keep an event's end a fixed time ahead of the clock."""
    if event.ends_at is None or sent.state["endsAt"] is None:
        return False
    sent_ends_at = datetime.fromisoformat(sent.state["endsAt"])
    elapsed = now - sent.sent_at
    return (
        timedelta() < event.ends_at - sent_ends_at <= elapsed + END_TIME_MARGIN
        and elapsed < MAX_END_TIME_DEFERRAL
        and sent_ends_at > now + END_TIME_MARGIN
    )


def _is_head_receding_within_segment(
    queue: TrafficEvent, sent: Broadcast, carriageways: Carriageways
) -> bool:
    """A driver meets the tail first, unless a junction lies between the two heads."""
    sent_end_km = sent.state["endKm"]
    if abs(queue.end_km - queue.start_km) > abs(sent_end_km - queue.start_km):
        return False
    segment = carriageways[queue.branch, queue.direction].find_segment(queue.end_km)
    return segment is not None and all(
        segment.km_range[0] < km < segment.km_range[1] for km in (queue.end_km, sent_end_km)
    )
