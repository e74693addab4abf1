from collections import defaultdict
from collections.abc import Iterable
from statistics import median

from django.utils import timezone

from history.models import DailyTravelTimes
from history.services import get_oldest_date

# The fewest days whose median is not moved by one day with an accident.
MIN_DAY_COUNT = 3
# A change between slots is noise within this many median absolute deviations of the days, up to
# MAX_NOISE_RATIO. Publishing noise would double the gzipped reply.
NOISE_DEVIATION_COUNT = 3
MAX_NOISE_RATIO = 0.1


def get_usual_minutes(weekday: int) -> dict[str, list[float | None]]:
    """Return, by segment id, the median of each quarter of an hour on the ISO `weekday`.

    Today is excluded, so that the result changes only at midnight.
    """
    days = DailyTravelTimes.objects.filter(
        date__iso_week_day=weekday, date__gte=get_oldest_date(), date__lt=timezone.localdate()
    )
    days_by_segment_id = defaultdict(list)
    for segment_id, minutes in days.order_by("segment_id").values_list("segment_id", "minutes"):
        days_by_segment_id[segment_id].append(minutes)

    minutes_by_segment_id = {
        segment_id: _summarize_slots(segment_days)
        for segment_id, segment_days in days_by_segment_id.items()
    }
    return {key: minutes for key, minutes in minutes_by_segment_id.items() if any(minutes)}


def _summarize_slots(days: Iterable[list[float | None]]) -> list[float | None]:
    """Return each slot's median, or the previous slot's where the difference is noise."""
    usual_minutes: list[float | None] = []
    current = None
    for slot in zip(*days, strict=True):
        samples = [minutes for minutes in slot if minutes is not None]
        if len(samples) < MIN_DAY_COUNT:
            current = None
        elif current is None or not _is_within_noise(current, samples):
            current = median(samples)
        usual_minutes.append(current)
    return usual_minutes


def _is_within_noise(minutes: float, samples: list[float]) -> bool:
    center = median(samples)
    deviation = median(abs(sample - center) for sample in samples)
    return abs(minutes - center) <= min(NOISE_DEVIATION_COUNT * deviation, MAX_NOISE_RATIO * center)
