"""Import of an operator's CSV of past travel times. A file has up to millions of rows."""

import math
import reprlib
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, time

from django.utils import timezone
from django.utils.dateparse import parse_datetime

from core.input_errors import InputError, format_input_errors
from core.tables import TableError, normalize_decimal, read_table
from history.services import Sample, get_oldest_date, store_samples
from road.models import RoadSegment
from road.validation import MAX_CLOCK_SKEW
from traffic.travel_times import MAX_MINUTES, MIN_MINUTES

COLUMNS = ["segmentId", "updatedAt", "minutes"]


@dataclass
class HistoryImport:
    imported_count: int = 0
    too_old_count: int = 0
    no_minutes_count: int = 0
    # Rows whose time has no UTC offset.
    local_time_count: int = 0
    errors: list[InputError] = field(default_factory=list)


def import_history(content: bytes) -> HistoryImport:
    """Raises TableError, and changes nothing, if any row is invalid."""
    result = HistoryImport()
    store_samples(_read_samples(content, result))
    return result


def _read_samples(content: bytes, result: HistoryImport) -> Iterator[Sample]:
    """Yield the samples to store, and count every row in `result`."""
    segment_ids = set(RoadSegment.objects.values_list("id", flat=True))
    time_zone = timezone.get_current_timezone()
    oldest_time = datetime.combine(get_oldest_date(), time.min, time_zone)
    latest_time = timezone.now() + MAX_CLOCK_SKEW

    for line_number, cells in read_table(content, required=COLUMNS):
        try:
            segment_id = _parse_segment_id(cells.get("segmentId", ""), segment_ids)
            updated_at = _parse_time(cells.get("updatedAt", ""))
            if updated_at.tzinfo is None:
                result.local_time_count += 1
                updated_at = updated_at.replace(tzinfo=time_zone)
            if updated_at > latest_time:
                raise ValueError(f"updatedAt: {cells['updatedAt']!r} is in the future.")
            minutes = _parse_minutes(cells["minutes"]) if "minutes" in cells else None
        except ValueError as error:
            result.errors.append(InputError(f"line {line_number}", str(error)))
            continue
        if minutes is None:
            result.no_minutes_count += 1
        elif updated_at < oldest_time:
            result.too_old_count += 1
        else:
            result.imported_count += 1
            yield Sample(segment_id, updated_at, minutes)
    if result.errors:
        raise TableError("\n".join(format_input_errors(result.errors)))


def _parse_segment_id(text: str, segment_ids: set[str]) -> str:
    segment_id = text.lower()
    if segment_id not in segment_ids:
        raise ValueError(f"segmentId: No segment has the id {text!r}. GET /static lists them.")
    return segment_id


def _parse_time(text: str) -> datetime:
    try:
        # parse_datetime reads a date alone as midnight.
        updated_at = parse_datetime(text) if ":" in text else None
    except ValueError:
        updated_at = None
    if updated_at is None:
        raise ValueError(
            "updatedAt: Expected an ISO 8601 date and time, such as 2030-05-17T08:30:00+02:00; "
            f"received {reprlib.repr(text)}."
        )
    return updated_at


def _parse_minutes(text: str) -> float:
    try:
        minutes = float(normalize_decimal(text))
    except ValueError:
        minutes = math.nan
    if not MIN_MINUTES <= minutes <= MAX_MINUTES:
        raise ValueError(
            f"minutes: Expected a number from {MIN_MINUTES} to {MAX_MINUTES}; "
            f"received {reprlib.repr(text)}."
        )
    return minutes
