from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import date, datetime, timedelta
from typing import NamedTuple

from django.db import transaction
from django.utils import timezone

from core.persistence import upsert_rows
from history.models import SLOT_MINUTES, SLOTS_PER_DAY, DailyTravelTimes
from road.models import RoadSegment, lock_road

RETENTION = timedelta(weeks=8)
MINUTES_DECIMALS = 2


class Sample(NamedTuple):
    segment_id: str
    updated_at: datetime
    minutes: float


class DaySamples:
    """The latest sample in each slot of one day."""

    def __init__(self) -> None:
        self.minutes: list[float | None] = [None] * SLOTS_PER_DAY
        self._timestamps = [0.0] * SLOTS_PER_DAY

    def add_sample(self, local_time: datetime, minutes: float) -> None:
        index = (local_time.hour * 60 + local_time.minute) // SLOT_MINUTES
        timestamp = local_time.timestamp()
        if timestamp >= self._timestamps[index]:
            self._timestamps[index] = timestamp
            self.minutes[index] = round(minutes, MINUTES_DECIMALS)


def get_oldest_date() -> date:
    return timezone.localdate() - RETENTION


def store_samples(samples: Iterable[Sample]) -> None:
    """Store the latest of `samples` in each slot, and delete the days beyond RETENTION."""
    days: dict[tuple[str, date], DaySamples] = defaultdict(DaySamples)
    time_zone = timezone.get_current_timezone()
    for segment_id, updated_at, minutes in samples:
        local_time = updated_at.astimezone(time_zone)
        days[segment_id, local_time.date()].add_sample(local_time, minutes)
    _write_days(days)


@transaction.atomic
def _write_days(days: Mapping[tuple[str, date], DaySamples]) -> None:
    # Keeps a concurrent writer from losing a day's other slots, or deleting a segment.
    lock_road()
    segment_ids = set(RoadSegment.objects.values_list("id", flat=True))
    rows = {
        (segment_id, day): DailyTravelTimes(
            segment_id=segment_id, date=day, minutes=samples.minutes
        )
        for (segment_id, day), samples in days.items()
        if segment_id in segment_ids
    }
    for stored in DailyTravelTimes.objects.filter(date__in={day for _, day in rows}):
        if row := rows.get((stored.segment_id, stored.date)):
            row.minutes = [new or old for new, old in zip(row.minutes, stored.minutes, strict=True)]
    upsert_rows(DailyTravelTimes, rows.values(), unique_fields=["date", "segment"])
    DailyTravelTimes.objects.filter(date__lt=get_oldest_date()).delete()
