"""Turns a record's validity into time intervals."""

from datetime import datetime

from feed.datex.elements import Element, find_text, is_true, list_children, list_descendants
from feed.datex.periods import DAY, expand_period
from feed.datex.times import (
    NO_END,
    Interval,
    join_intervals,
    parse_time,
    read_time,
    subtract_interval,
)
from traffic.models import PLANNING_HORIZON


def list_intervals(record: Element, now: datetime) -> list[Interval]:
    """Return the intervals in which the record is valid, from `now` to the planning horizon."""
    status = ""
    for validity in list_children(record, "validity"):
        status = find_text(validity, "validityStatus")
    is_over = any(is_true(item, "end", "cancel") for item in list_children(record, "management"))
    if is_over or status == "suspended":
        return []

    start = parse_time(find_text(record, "overallStartTime") or _get_creation_time(record))
    overall = Interval(start, read_time(record, "overallEndTime") or NO_END)
    intervals = [overall]
    if periods := list_descendants(record, "validPeriod"):
        intervals = join_intervals(
            item for period in periods for item in expand_period(period, overall, now)
        )
    for period in list_descendants(record, "exceptionPeriod"):
        for exception in expand_period(period, overall, now):
            intervals = [rest for item in intervals for rest in subtract_interval(item, exception)]
    intervals = [item for item in intervals if max(item.start, now) < item.end]

    # These statuses override the times.
    is_current = bool(intervals) and intervals[0].start <= now
    if status == "planned":
        intervals = intervals[1:] if is_current else intervals
    elif (status == "active" and not is_current) or (
        is_true(record, "overrunning") and not intervals
    ):
        past_start = start if start <= now else parse_time(_get_creation_time(record))
        intervals = [Interval(min(past_start, now), NO_END)]
    return [item for item in intervals if item.start <= now + PLANNING_HORIZON + DAY]


def _get_creation_time(record: Element) -> str:
    return find_text(record, "situationRecordCreationTime", "overallStartTime")
