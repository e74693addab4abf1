from collections import defaultdict
from collections.abc import Iterable
from statistics import median

from django.utils import timezone

from history.models import DailyTravelTimes
from history.services import get_oldest_date

# The fewest days whose median is not moved by one day with an accident.
MIN_DAY_COUNT = 3
MINUTES_DECIMALS = 1
MIN_PUBLISHED_MINUTES = 0.1
# A change up to this ratio is noise. Repeating the previous value shrinks the gzipped reply.
NOISE_RATIO = 0.03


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
        segment_id: _remove_noise(map(_get_median, zip(*segment_days, strict=True)))
        for segment_id, segment_days in days_by_segment_id.items()
    }
    return {key: minutes for key, minutes in minutes_by_segment_id.items() if any(minutes)}


def _get_median(samples: Iterable[float | None]) -> float | None:
    values = [sample for sample in samples if sample is not None]
    return median(values) if len(values) >= MIN_DAY_COUNT else None


def _remove_noise(medians: Iterable[float | None]) -> list[float | None]:
    published: list[float | None] = []
    previous = None
    for minutes in medians:
        if minutes is None:
            previous = None
        elif previous is None or abs(minutes - previous) > NOISE_RATIO * minutes:
            previous = max(round(minutes, MINUTES_DECIMALS), MIN_PUBLISHED_MINUTES)
        published.append(previous)
    return published
