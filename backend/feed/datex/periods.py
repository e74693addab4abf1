"""Expands a valid or exception period, which can recur, to intervals."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from django.utils import timezone

from feed.datex.elements import Element, find_text, list_children, list_texts
from feed.datex.times import MIDNIGHT, Interval, parse_time_of_day, read_time
from traffic.models import PLANNING_HORIZON

DAY = timedelta(days=1)
DAYS_PER_WEEK = 7
DAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
MONTH_NAMES = [
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
]
ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth"]


def expand_period(period: Element, overall: Interval, now: datetime) -> Iterator[Interval]:
    """Yield the period's intervals within `overall`. Public holidays are unknown, so have none."""
    start = max(read_time(period, "startOfPeriod") or overall.start, overall.start)
    end = min(read_time(period, "endOfPeriod") or overall.end, overall.end)
    hours = list_children(period, "recurringTimePeriodOfDay")
    calendars = list_children(period, "recurringDayWeekMonthPeriod")
    if not calendars and list_children(period, "recurringSpecialDay"):
        return
    occurrences = [Interval(start, end)]
    if hours or calendars:
        first_day = timezone.localdate(now) - DAY
        days = [first_day + index * DAY for index in range(PLANNING_HORIZON.days + 3)]
        days = [
            day for day in days if not calendars or any(_has_day(item, day) for item in calendars)
        ]
        daily_times = [
            (find_text(item, "startTimeOfPeriod"), find_text(item, "endTimeOfPeriod"))
            for item in hours
        ] or [(MIDNIGHT, MIDNIGHT)]
        occurrences = [_get_occurrence(day, *times) for day in days for times in daily_times]
    for occurrence in occurrences:
        if max(occurrence.start, start) < min(occurrence.end, end):
            yield Interval(max(occurrence.start, start), min(occurrence.end, end))


def _has_day(calendar: Element, day: date) -> bool:
    """An absent list allows every value."""
    instance = ORDINALS[(day.day - 1) // DAYS_PER_WEEK]
    calendar_week = ORDINALS[(day.day - 1 + day.replace(day=1).weekday()) // DAYS_PER_WEEK]
    is_last_instance = (day + DAYS_PER_WEEK * DAY).month != day.month
    is_last_week = (day + (DAYS_PER_WEEK - day.weekday()) * DAY).month != day.month
    values_by_name = {
        "applicableDay": {DAY_NAMES[day.weekday()]},
        "applicableMonth": {MONTH_NAMES[day.month - 1]},
        "applicableWeek": {f"{instance}WeekOfMonth"},
        "applicableInstanceOfDayWithinMonth": {f"{instance}Instance"}
        | ({"lastInstance"} if is_last_instance else set()),
        "applicableCalenderWeekWithinMonth": {f"{calendar_week}Week"}
        | ({"lastWeek"} if is_last_week else set()),
    }
    return all(
        not (allowed := list_texts(calendar, name)) or not values.isdisjoint(allowed)
        for name, values in values_by_name.items()
    )


def _get_occurrence(day: date, start_text: str, end_text: str) -> Interval:
    """An end that is not after the start is on the next day."""
    start = datetime.combine(day, parse_time_of_day(start_text))
    end = datetime.combine(day, parse_time_of_day(end_text))
    return Interval(start, end if end > start else end + DAY)
