"""Derivation of travel times from the speeds that roadside sensors measure."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from datetime import timedelta
from itertools import pairwise
from operator import attrgetter

from django.utils import timezone

from core.persistence import upsert_newest_rows
from road.carriageways import Carriageways
from road.geometry import MINUTES_PER_HOUR
from road.models import MAIN_LINE, Direction, RoadSegment
from traffic.models import SensorReading, TravelTime
from traffic.travel_times import get_speed_state, store_travel_times

# Stopped traffic counts as moving at this speed, so that the travel time is finite.
MIN_SPEED_KMH = 5
# A sensor that lags its segment's newest reading by more than this is considered offline.
MAX_READING_LAG = timedelta(minutes=5)
READING_RETENTION = timedelta(days=1)


def store_sensor_readings(readings: Iterable[SensorReading], carriageways: Carriageways) -> None:
    """Keep each sensor's newest reading, and update the derived travel times."""
    SensorReading.objects.filter(measured_at__lt=timezone.now() - READING_RETENTION).delete()
    upsert_newest_rows(
        SensorReading, readings, unique_fields=["direction", "km"], time_field="measured_at"
    )

    get_km = attrgetter("km")
    travel_times = []
    for direction in Direction.values:
        carriageway = carriageways[MAIN_LINE, direction]
        sensors = list(SensorReading.objects.filter(direction=direction).order_by("km"))
        for segment in carriageway.segments:
            low_km, high_km = segment.km_range
            first_index = bisect_left(sensors, low_km, key=get_km)
            stop_index = bisect_right(sensors, high_km, key=get_km)
            if first_index < stop_index:
                travel_times.append(derive_travel_time(segment, sensors[first_index:stop_index]))
    store_travel_times(travel_times, is_derived=True)


def derive_travel_time(segment: RoadSegment, readings: Sequence[SensorReading]) -> TravelTime:
    """Sum the time to cross each sensor's stretch, which extends halfway to its neighbours.

    `readings` are those inside `segment`, in ascending km order.
    """
    updated_at = max(reading.measured_at for reading in readings)
    recent = [row for row in readings if updated_at - row.measured_at <= MAX_READING_LAG]
    low_km, high_km = segment.km_range
    midpoints_km = [(first.km + second.km) / 2 for first, second in pairwise(recent)]
    stretches_km = pairwise([low_km, *midpoints_km, high_km])
    minutes = MINUTES_PER_HOUR * sum(
        (end_km - start_km) / max(reading.speed_kmh, MIN_SPEED_KMH)
        for reading, (start_km, end_km) in zip(recent, stretches_km, strict=True)
    )
    return TravelTime(
        segment=segment,
        minutes=minutes,
        speed_state=get_speed_state(minutes=minutes, free_flow_minutes=segment.free_flow_minutes),
        updated_at=updated_at,
    )
