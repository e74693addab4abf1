"""Pushes the differences between the stored road data and the latest pushes."""

from collections.abc import Callable, Mapping
from datetime import datetime

from django.db import transaction
from django.utils import timezone

from core.persistence import upsert_rows
from core.public_reads import clear_read_cache_on_commit
from devices.realtime import emit_on_commit
from road.carriageways import load_carriageways
from road.models import Checkpoint, RoadSegment, lock_road
from road.serializers import CheckpointSerializer
from traffic.deferral import State, can_defer_push
from traffic.models import Broadcast, BroadcastKind, SpeedState, TrafficEvent, TravelTime
from traffic.selectors import list_current_travel_times
from traffic.serializers import MINUTES_DECIMALS, TrafficEventSerializer, TravelTimeSerializer
from traffic.travel_times import TRAVEL_TIME_MAX_AGE

MIN_WARNED_DELAY_MINUTES = 10


@transaction.atomic
def broadcast_changes() -> None:
    """Emit, after commit, each change of an event, a checkpoint or a delay since the last call."""
    lock_road()
    now = timezone.now()
    clear_read_cache_on_commit()
    _broadcast_events(now)
    _broadcast_checkpoints(now)
    _broadcast_delays(now)


def has_due_events() -> bool:
    """Whether an event has started or ended since the last broadcast. Takes no lock."""
    active_ids = TrafficEvent.objects.filter_active(timezone.now()).values_list("id", flat=True)
    sent_ids = Broadcast.objects.filter(kind=BroadcastKind.EVENT).values_list(
        "object_id", flat=True
    )
    return set(active_ids) != set(sent_ids)


def _broadcast_events(now: datetime) -> None:
    event_by_id = TrafficEvent.objects.filter_active(now).in_bulk()
    states = TrafficEventSerializer(list(event_by_id.values()), many=True).data
    state_by_id = {state["id"]: state for state in states}
    carriageways = load_carriageways()

    def can_defer(sent: Broadcast, state: State) -> bool:
        return can_defer_push(event_by_id[sent.object_id], state, sent, carriageways, now)

    changed_ids, removed_ids = _record_states(
        BroadcastKind.EVENT, state_by_id, now, can_defer=can_defer
    )
    for event_id in changed_ids:
        emit_on_commit("road:alert", state_by_id[event_id])
    if removed_ids:
        emit_on_commit("road:clear", {"eventIds": removed_ids})


def _broadcast_checkpoints(now: datetime) -> None:
    checkpoints = CheckpointSerializer(Checkpoint.objects.exclude_expired(now), many=True).data
    checkpoint_by_id = {checkpoint["id"]: checkpoint for checkpoint in checkpoints}
    changed_ids, removed_ids = _record_states(BroadcastKind.CHECKPOINT, checkpoint_by_id, now)
    if changed_ids or removed_ids:
        changed = [checkpoint_by_id[checkpoint_id] for checkpoint_id in changed_ids]
        emit_on_commit("road:checkpoints", {"checkpoints": changed, "removedIds": removed_ids})


def _broadcast_delays(now: datetime) -> None:
    time_by_segment_id = {row.segment_id: row for row in list_current_travel_times(now)}
    state_by_segment_id = {
        segment_id: {"isClosed": row.speed_state == SpeedState.CLOSED}
        for segment_id, row in time_by_segment_id.items()
        if row.speed_state == SpeedState.CLOSED or _is_delayed(row, now)
    }
    changed_ids, removed_ids = _record_states(BroadcastKind.DELAY, state_by_segment_id, now)
    for segment in RoadSegment.objects.defer("polyline").filter(id__in=changed_ids + removed_ids):
        travel_time = time_by_segment_id.get(segment.id) or _build_unknown_time(segment, now)
        emit_on_commit("road:delay", TravelTimeSerializer(travel_time).data)


def _is_delayed(travel_time: TravelTime, now: datetime) -> bool:
    """Compares the rounded values, as the app does."""
    minutes = round(travel_time.minutes, MINUTES_DECIMALS)
    free_flow_minutes = round(travel_time.effective_free_flow_minutes, MINUTES_DECIMALS)
    delay_minutes = round(minutes - free_flow_minutes, MINUTES_DECIMALS)
    is_current = now - travel_time.updated_at <= TRAVEL_TIME_MAX_AGE
    return is_current and delay_minutes >= MIN_WARNED_DELAY_MINUTES


def _build_unknown_time(segment: RoadSegment, now: datetime) -> TravelTime:
    """For a reopened segment without data: not closed, and too old to be shown as free."""
    return TravelTime(
        segment=segment,
        minutes=segment.free_flow_minutes,
        speed_state=SpeedState.FREE,
        updated_at=now - 2 * TRAVEL_TIME_MAX_AGE,
    )


def _record_states(
    kind: BroadcastKind,
    state_by_id: Mapping[str, State],
    now: datetime,
    *,
    can_defer: Callable[[Broadcast, State], bool] = lambda sent, state: False,
) -> tuple[list[str], list[str]]:
    """Store the states as sent, and return the new or changed ids and the removed ids."""
    sent_by_id = {row.object_id: row for row in Broadcast.objects.filter(kind=kind)}
    changed = []
    for object_id, state in state_by_id.items():
        sent = sent_by_id.pop(object_id, None)
        if sent is None or (sent.state != state and not can_defer(sent, state)):
            changed.append(Broadcast(kind=kind, object_id=object_id, state=state, sent_at=now))
    upsert_rows(Broadcast, changed, unique_fields=["kind", "object_id"])
    Broadcast.objects.filter(kind=kind, object_id__in=sent_by_id).delete()
    return [row.object_id for row in changed], sorted(sent_by_id)
