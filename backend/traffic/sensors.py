"""Sensor readings, and the travel times that derive from them."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import timedelta
from itertools import pairwise
from operator import attrgetter
from typing import NamedTuple

from django.utils import timezone

from core.persistence import upsert_rows
from road.carriageways import Carriageway, Carriageways
from road.geometry import MINUTES_PER_HOUR
from road.models import RoadSegment
from traffic.models import SensorReading, TravelTime
from traffic.travel_times import (
    QUEUE_END_SPEED_RATIO,
    SLOW_MIN_SPEED_RATIO,
    get_speed_state,
    store_travel_times,
)

# Stopped traffic counts as moving at this speed, so that the travel time is finite.
MIN_SPEED_KMH = 5
# A sensor whose latest reading is older than this is considered offline.
MAX_READING_AGE = timedelta(minutes=5)
READING_RETENTION = timedelta(days=1)
SENSOR_KEY_FIELDS = ["branch", "direction", "km"]


class KmRange(NamedTuple):
    low_km: float
    high_km: float


def store_sensor_readings(readings: Iterable[SensorReading], carriageways: Carriageways) -> None:
    """Keep each sensor's newest reading, and update the derived travel times."""
    SensorReading.objects.filter(measured_at__lt=timezone.now() - READING_RETENTION).delete()
    get_key = attrgetter(*SENSOR_KEY_FIELDS)
    latest_by_key = {get_key(reading): reading for reading in SensorReading.objects.all()}
    updated_by_key = {}
    for reading in sorted(readings, key=attrgetter("measured_at")):
        previous = latest_by_key.get(get_key(reading))
        if previous is None or reading.measured_at >= previous.measured_at:
            carriageway = carriageways[reading.branch, reading.direction]
            reading.is_queued = _is_queued(reading, previous, carriageway)
            latest_by_key[get_key(reading)] = updated_by_key[get_key(reading)] = reading
    upsert_rows(SensorReading, updated_by_key.values(), unique_fields=SENSOR_KEY_FIELDS)

    travel_times = [
        derive_travel_time(segment, segment_readings)
        for segment, segment_readings in group_by_segment(latest_by_key.values(), carriageways)
        if segment_readings
    ]
    store_travel_times(travel_times, is_derived=True)


def _is_queued(
    reading: SensorReading, previous: SensorReading | None, carriageway: Carriageway
) -> bool:
    segment = carriageway.find_segment(reading.km)
    if segment is None:
        return False
    low_km, high_km = segment.km_range
    free_flow_speed_kmh = MINUTES_PER_HOUR * (high_km - low_km) / segment.free_flow_minutes
    speed_ratio = reading.speed_kmh / free_flow_speed_kmh
    if (
        previous
        and previous.is_queued
        and reading.measured_at - previous.measured_at < MAX_READING_AGE
    ):
        return speed_ratio <= QUEUE_END_SPEED_RATIO
    return speed_ratio < SLOW_MIN_SPEED_RATIO


def group_by_segment(
    readings: Iterable[SensorReading], carriageways: Carriageways
) -> Iterator[tuple[RoadSegment, list[SensorReading]]]:
    """Yield each segment with the readings inside it. Both are in ascending km order."""
    get_km = attrgetter("km")
    readings_by_carriageway = defaultdict(list)
    for reading in sorted(readings, key=get_km):
        readings_by_carriageway[reading.branch, reading.direction].append(reading)
    for carriageway in carriageways:
        sensors = readings_by_carriageway[carriageway.branch, carriageway.direction]
        for segment in carriageway.segments:
            low_km, high_km = segment.km_range
            first_index = bisect_left(sensors, low_km, key=get_km)
            yield segment, sensors[first_index : bisect_right(sensors, high_km, key=get_km)]


def assign_km_ranges(
    segment: RoadSegment, readings: Sequence[SensorReading]
) -> Iterator[tuple[SensorReading, KmRange]]:
    """Pair each reading with its km range, which extends halfway to its neighbours.

    `readings` are at least one of those inside `segment`, in ascending km order.
    """
    low_km, high_km = segment.km_range
    midpoints_km = [(first.km + second.km) / 2 for first, second in pairwise(readings)]
    km_ranges = [KmRange(*bounds) for bounds in pairwise([low_km, *midpoints_km, high_km])]
    return zip(readings, km_ranges, strict=True)


def derive_travel_time(segment: RoadSegment, readings: Sequence[SensorReading]) -> TravelTime:
    """Sum the time to cross each sensor's km range, without the sensors that lag the newest."""
    updated_at = max(reading.measured_at for reading in readings)
    recent = [row for row in readings if updated_at - row.measured_at <= MAX_READING_AGE]
    minutes = MINUTES_PER_HOUR * sum(
        (km_range.high_km - km_range.low_km) / max(reading.speed_kmh, MIN_SPEED_KMH)
        for reading, km_range in assign_km_ranges(segment, recent)
    )
    return TravelTime(
        segment=segment,
        minutes=minutes,
        speed_state=get_speed_state(minutes=minutes, free_flow_minutes=segment.free_flow_minutes),
        updated_at=updated_at,
    )
