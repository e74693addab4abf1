"""Finds the queues in the latest measurements."""

from collections import defaultdict
from datetime import datetime

from road.carriageways import Carriageways
from road.geometry import KM_DECIMALS
from traffic.models import SensorReading, TravelTime
from traffic.sensors import MAX_READING_AGE, KmRange, assign_km_ranges, group_by_segment
from traffic.travel_times import TRAVEL_TIME_MAX_AGE


def detect_queues(
    carriageways: Carriageways, now: datetime
) -> dict[tuple[str, str], list[KmRange]]:
    """Return the queued ranges by (branch, direction), with adjacent ones joined."""
    readings = SensorReading.objects.filter(measured_at__gt=now - MAX_READING_AGE)
    queued_segment_ids = set(
        TravelTime.objects.filter(
            is_derived=False, is_queued=True, updated_at__gte=now - TRAVEL_TIME_MAX_AGE
        ).values_list("segment_id", flat=True)
    )
    queues: dict[tuple[str, str], list[KmRange]] = defaultdict(list)
    for segment, segment_readings in group_by_segment(readings, carriageways):
        ranges = queues[segment.branch, segment.direction]
        if segment_readings:
            for reading, km_range in assign_km_ranges(segment, segment_readings):
                if reading.is_queued:
                    _append_range(ranges, km_range)
        elif segment.id in queued_segment_ids:
            _append_range(ranges, KmRange(*segment.km_range))
    return queues


def _append_range(ranges: list[KmRange], km_range: KmRange) -> None:
    low_km, high_km = (round(km, KM_DECIMALS) for km in km_range)
    if ranges and ranges[-1].high_km == low_km:
        low_km = ranges.pop().low_km
    ranges.append(KmRange(low_km, high_km))
