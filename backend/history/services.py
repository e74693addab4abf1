from collections.abc import Iterable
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


class Slot(NamedTuple):
    segment_id: str
    date: date
    # The quarter of an hour, counted from midnight in the road's time zone.
    slot_index: int


def get_oldest_date() -> date:
    return timezone.localdate() - RETENTION


def store_samples(samples: Iterable[Sample]) -> None:
    """Store the latest of `samples` in each slot, and delete the days beyond RETENTION."""
    latest_by_slot: dict[Slot, Sample] = {}
    time_zone = timezone.get_current_timezone()
    for sample in samples:
        time = sample.updated_at.astimezone(time_zone)
        slot = Slot(sample.segment_id, time.date(), (time.hour * 60 + time.minute) // SLOT_MINUTES)
        if sample.updated_at >= latest_by_slot.get(slot, sample).updated_at:
            latest_by_slot[slot] = sample
    _write_slots(latest_by_slot)


@transaction.atomic
def _write_slots(sample_by_slot: dict[Slot, Sample]) -> None:
    # Keeps a concurrent writer from losing a day's other slots, or deleting a segment.
    lock_road()
    segment_ids = set(RoadSegment.objects.values_list("id", flat=True))
    stored_days = DailyTravelTimes.objects.filter(date__in={slot.date for slot in sample_by_slot})
    stored_minutes = {(day.segment_id, day.date): day.minutes for day in stored_days}

    minutes_by_day: dict[tuple[str, date], list[float | None]] = {}
    for (segment_id, day, slot_index), sample in sample_by_slot.items():
        key = (segment_id, day)
        if key not in minutes_by_day:
            minutes_by_day[key] = stored_minutes.get(key) or [None] * SLOTS_PER_DAY
        minutes_by_day[key][slot_index] = round(sample.minutes, MINUTES_DECIMALS)

    days = [
        DailyTravelTimes(segment_id=segment_id, date=day, minutes=minutes)
        for (segment_id, day), minutes in minutes_by_day.items()
        if segment_id in segment_ids
    ]
    upsert_rows(DailyTravelTimes, days, unique_fields=["date", "segment"])
    DailyTravelTimes.objects.filter(date__lt=get_oldest_date()).delete()
