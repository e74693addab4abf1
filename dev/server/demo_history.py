"""Write and import three weeks of synthetic travel times for the road in the database."""

import csv
import math
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.management import call_command
from django.utils import timezone

from road.models import RoadSegment

DAY_COUNT = 21
INTERVAL = timedelta(minutes=15)
SATURDAY = 6
# The hour of each daily peak, and the delay there as a share of the free-flow time.
DELAY_RATIO_BY_PEAK_HOUR = {"E": {8: 0.7, 18: 0.3}, "W": {8: 0.4, 18: 0.7}}
PEAK_WIDTH_HOURS = 0.9
WEEKEND_DELAY_FACTOR = 0.2


def get_minutes(segment: RoadSegment, local_time: datetime) -> float:
    hour = local_time.hour + local_time.minute / 60
    delay_ratio = sum(
        ratio * math.exp(-(((hour - peak_hour) / PEAK_WIDTH_HOURS) ** 2))
        for peak_hour, ratio in DELAY_RATIO_BY_PEAK_HOUR[segment.direction].items()
    )
    if local_time.isoweekday() >= SATURDAY:
        delay_ratio *= WEEKEND_DELAY_FACTOR
    return round(segment.free_flow_minutes * (1 + delay_ratio), 2)


def generate_rows() -> Iterator[tuple[str, str, float]]:
    segments = list(RoadSegment.objects.all())
    midnight = timezone.make_aware(datetime.combine(timezone.localdate(), time.min))
    local_time = midnight - timedelta(days=DAY_COUNT)
    while local_time < midnight:
        timestamp = local_time.isoformat()
        for segment in segments:
            yield segment.id, timestamp, get_minutes(segment, local_time)
        local_time += INTERVAL


def import_demo_history() -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory) / "history.csv"
        with path.open("w", newline="") as file:
            csv.writer(file).writerows([("segmentId", "updatedAt", "minutes"), *generate_rows()])
        call_command("import_travel_history", path)
