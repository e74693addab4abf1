from collections.abc import Iterable
from datetime import MAXYEAR, UTC, datetime, time
from typing import NamedTuple

from django.utils import timezone

from feed.datex.elements import Element, find_text
from feed.records.fields import UNIX_EPOCH

NO_END = datetime(MAXYEAR, 1, 1, tzinfo=UTC)
MIDNIGHT = "00:00:00"


class InvalidTimeError(ValueError):
    def __init__(self, text: str) -> None:
        super().__init__(f"{text[:40]!r} is not an ISO 8601 time.")


class Interval(NamedTuple):
    start: datetime
    end: datetime


def parse_time(text: str) -> datetime:
    """A time without a UTC offset is in the road's time zone."""
    try:
        value = datetime.fromisoformat(text)
    except ValueError as error:
        raise InvalidTimeError(text) from error
    value = value if value.tzinfo else value.replace(tzinfo=timezone.get_default_timezone())
    return min(max(value, UNIX_EPOCH), NO_END)


def read_time(element: Element, name: str) -> datetime | None:
    text = find_text(element, name)
    return parse_time(text) if text else None


def parse_time_of_day(text: str) -> time:
    try:
        value = time.fromisoformat(text.replace("24:00:00", MIDNIGHT) or MIDNIGHT)
    except ValueError as error:
        raise InvalidTimeError(text) from error
    return value.replace(tzinfo=value.tzinfo or timezone.get_default_timezone())


def join_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    joined: list[Interval] = []
    for interval in sorted(intervals):
        if joined and interval.start <= joined[-1].end:
            joined[-1] = Interval(joined[-1].start, max(joined[-1].end, interval.end))
        else:
            joined.append(interval)
    return joined


def subtract_interval(interval: Interval, exception: Interval) -> list[Interval]:
    before = Interval(interval.start, min(interval.end, exception.start))
    after = Interval(max(interval.start, exception.end), interval.end)
    return [part for part in (before, after) if part.start < part.end]
