"""Storage of travel times, with their speed state and trend."""

from collections.abc import Iterable
from datetime import timedelta

from core.persistence import upsert_rows
from traffic.models import SpeedState, TravelTime, Trend

# Lower bounds of each state, as the ratio of the current speed to the free-flow speed.
FREE_MIN_SPEED_RATIO = 0.7
SLOW_MIN_SPEED_RATIO = 0.35
# A queue lasts until the speed ratio exceeds this, so that stop-and-go traffic stays one queue.
QUEUE_END_SPEED_RATIO = 0.5
# The age at which the app shows a travel time as stale.
TRAVEL_TIME_MAX_AGE = timedelta(minutes=15)
# The range of a stated travel time.
MIN_MINUTES = 0.01
MAX_MINUTES = 24 * 60

TREND_LOOKBACK_SECONDS = 10 * 60
TREND_LOOKBACK_TOLERANCE_SECONDS = 5 * 60
TREND_MIN_CHANGE_RATIO = 0.1
HISTORY_SAMPLE_INTERVAL_SECONDS = 60


def get_speed_state(*, minutes: float, free_flow_minutes: float) -> SpeedState:
    speed_ratio = free_flow_minutes / minutes
    if speed_ratio >= FREE_MIN_SPEED_RATIO:
        return SpeedState.FREE
    if speed_ratio >= SLOW_MIN_SPEED_RATIO:
        return SpeedState.SLOW
    return SpeedState.QUEUED


def store_travel_times(travel_times: Iterable[TravelTime], *, is_derived: bool) -> None:
    """Store each of `travel_times` unless its segment already has a newer one of the same kind."""
    latest = {row.segment_id: row for row in TravelTime.objects.filter(is_derived=is_derived)}
    updated: dict[str, TravelTime] = {}
    for travel_time in sorted(travel_times, key=lambda row: row.updated_at):
        previous = latest.get(travel_time.segment_id)
        if previous and travel_time.updated_at < previous.updated_at:
            continue
        travel_time.is_derived = is_derived
        travel_time.history = _extend_history(previous.history if previous else [], travel_time)
        travel_time.is_queued = _is_queued(travel_time, previous)
        travel_time.trend = _get_trend(travel_time)
        latest[travel_time.segment_id] = updated[travel_time.segment_id] = travel_time
    upsert_rows(TravelTime, updated.values(), unique_fields=["segment", "is_derived"])


def _is_queued(travel_time: TravelTime, previous: TravelTime | None) -> bool:
    if travel_time.speed_state != SpeedState.SLOW:
        return travel_time.speed_state == SpeedState.QUEUED
    speed_ratio = travel_time.effective_free_flow_minutes / travel_time.minutes
    return (
        previous is not None
        and previous.is_queued
        and travel_time.updated_at - previous.updated_at <= TRAVEL_TIME_MAX_AGE
        and speed_ratio <= QUEUE_END_SPEED_RATIO
    )


def _extend_history(history: list[list[float]], travel_time: TravelTime) -> list[list[float]]:
    timestamp = travel_time.updated_at.timestamp()
    oldest_timestamp = timestamp - TREND_LOOKBACK_SECONDS - TREND_LOOKBACK_TOLERANCE_SECONDS
    samples = [sample for sample in history if oldest_timestamp <= sample[0] < timestamp]
    if not samples or timestamp - samples[-1][0] >= HISTORY_SAMPLE_INTERVAL_SECONDS:
        samples.append([timestamp, travel_time.minutes])
    return samples


def _get_trend(travel_time: TravelTime) -> Trend:
    target_timestamp = travel_time.updated_at.timestamp() - TREND_LOOKBACK_SECONDS
    timestamp, earlier_minutes = min(
        travel_time.history, key=lambda sample: abs(sample[0] - target_timestamp)
    )
    if abs(timestamp - target_timestamp) > TREND_LOOKBACK_TOLERANCE_SECONDS:
        return Trend.STABLE
    change_ratio = travel_time.minutes / earlier_minutes - 1
    if change_ratio > TREND_MIN_CHANGE_RATIO:
        return Trend.INCREASING
    if change_ratio < -TREND_MIN_CHANGE_RATIO:
        return Trend.DECREASING
    return Trend.STABLE
