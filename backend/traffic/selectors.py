from collections.abc import Iterable
from datetime import datetime, timedelta

from django.db.models import Prefetch

from road.models import RoadSegment, Source
from traffic.models import EventScope, EventType, SpeedState, TrafficEvent, TravelTime

# Shorter than the 15 min after which the app shows a travel time as stale, so that sensors
# replace a stopped source of explicit times without a gap.
EXPLICIT_TIME_PRECEDENCE = timedelta(minutes=10)
# A closure "from a junction" can start this far before it, by rounding or on another map.
JUNCTION_TOLERANCE_KM = 0.05
# A closure "up to a junction" ends where its entry ramp joins, at most this far after it.
MAX_ENTRY_RAMP_LENGTH_KM = 0.5


def list_current_travel_times(now: datetime) -> list[TravelTime]:
    """Return the travel time to publish for each segment that has data or is closed."""
    closures = list(
        TrafficEvent.objects.filter_active(now).filter(
            type=EventType.CLOSURE, scope=EventScope.CARRIAGEWAY
        )
    )
    segments = RoadSegment.objects.defer("polyline").prefetch_related(
        Prefetch("travel_times", TravelTime.objects.defer("history"))
    )
    time_by_segment = {
        segment: _select_preferred(segment.travel_times.all()) for segment in segments
    }
    update_times = [row.updated_at for row in time_by_segment.values() if row]

    travel_times = []
    for segment, travel_time in time_by_segment.items():
        closure = next((event for event in closures if _is_closed_by(segment, event)), None)
        if closure:
            travel_time = travel_time or TravelTime(
                segment=segment, minutes=segment.free_flow_minutes
            )
            travel_time.speed_state = SpeedState.CLOSED
            # A closed segment has no traffic to measure. With the time of its own last reading,
            # the app would show it as stale instead of closed.
            travel_time.updated_at = _get_closure_time(closure, update_times, now)
        if travel_time:
            travel_times.append(travel_time)
    return travel_times


def _get_closure_time(
    closure: TrafficEvent, update_times: list[datetime], now: datetime
) -> datetime:
    """Return the latest time at which `closure` is known to have held."""
    if closure.source == Source.DESK:
        # Without any measurements, the desk is the only source, and it is never stale.
        confirmed_times = update_times or [now.replace(second=0, microsecond=0)]
    else:
        confirmed_times = [closure.updated_at, *update_times]
    return max([closure.started_at, *confirmed_times])


def _select_preferred(travel_times: Iterable[TravelTime]) -> TravelTime | None:
    by_is_derived = {travel_time.is_derived: travel_time for travel_time in travel_times}
    explicit, derived = by_is_derived.get(False), by_is_derived.get(True)
    if explicit and derived and derived.updated_at - explicit.updated_at > EXPLICIT_TIME_PRECEDENCE:
        return derived
    return explicit or derived


def _is_closed_by(segment: RoadSegment, closure: TrafficEvent) -> bool:
    """A closure that ends or starts at a junction leaves the segment on its other side open."""
    if (closure.branch, closure.direction) != (segment.branch, segment.direction):
        return False
    low_km, high_km = segment.km_range
    closure_low_km, closure_high_km = sorted((closure.start_km, closure.end_km))
    overlap_km = min(high_km, closure_high_km) - max(low_km, closure_low_km)
    center_km = (closure.start_km + closure.end_km) / 2
    contains_center = low_km < center_km < high_km or center_km == segment.start_km
    has_started_upstream = closure_low_km < segment.start_km < closure_high_km
    has_end_in_segment = low_km < closure.end_km < high_km
    is_downstream_end = has_started_upstream and has_end_in_segment
    tolerance_km = MAX_ENTRY_RAMP_LENGTH_KM if is_downstream_end else JUNCTION_TOLERANCE_KM
    return contains_center or overlap_km > tolerance_km
