"""Converts a DATEX II SituationPublication to the event records of a feed document."""

from collections import Counter
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any

from django.utils.text import Truncator

from core.digests import compute_json_digest
from feed.datex.classification import classify_record, is_public, read_comments
from feed.datex.coordinates import UnusableLocationError
from feed.datex.elements import Element, find_descendant, list_children
from feed.datex.locations import read_locations
from feed.datex.matching import RoadMatcher
from feed.datex.merging import EventCandidate, merge_candidates
from feed.datex.spans import Span
from feed.datex.times import NO_END, Interval, InvalidTimeError
from feed.datex.validity import list_intervals
from road.carriageways import Carriageways
from traffic.models import DESCRIPTION_MAX_LENGTH

SITUATION_ID_MAX_LENGTH = 60
ID_DIGEST_LENGTH = 8


class SkippedRecordError(Exception):
    """The message is the reason under which the record is counted."""


class PublicationConverter:
    """Collects the events of one publication, one situation at a time."""

    def __init__(self, carriageways: Carriageways) -> None:
        self._matcher = RoadMatcher(carriageways)
        self.events: list[dict[str, Any]] = []
        self.record_count = 0
        self.unlocated_count = 0
        self.skipped_counts: Counter[str] = Counter()
        self._unlocated_id_prefixes: set[str] = set()

    def add_situation(
        self, situation: Element, *, language: str, now: datetime, time_shift: timedelta
    ) -> None:
        """Add its events as they are at `now`, with `time_shift` added to their times."""
        records = list_children(situation, "situationRecord")
        candidates = []
        unlocated_count = 0
        for record in records:
            try:
                candidates += self._read_record(situation, record, language, now)
            except UnusableLocationError as error:
                unlocated_count += 1
                self.skipped_counts[str(error)] += 1
            except SkippedRecordError as error:
                self.skipped_counts[str(error)] += 1
        self.events += [
            _build_event(situation, candidate, time_shift)
            for candidate in merge_candidates(candidates, now)
        ]
        self.record_count += len(records)
        self.unlocated_count += unlocated_count
        if 0 < unlocated_count == len(records):
            self._unlocated_id_prefixes.add(_get_id_prefix(situation))

    def is_unlocated(self, event_id: str) -> bool:
        """Whether the situation of an earlier event is listed without any usable coordinates."""
        return event_id.rpartition("-")[0] in self._unlocated_id_prefixes

    def _read_record(
        self, situation: Element, record: Element, language: str, now: datetime
    ) -> list[EventCandidate]:
        spans = self._matcher.match_locations(read_locations(record))
        if not spans:
            raise SkippedRecordError("elsewhere")
        if not is_public(situation, record):
            raise SkippedRecordError("not public")
        comments = read_comments(record, language)
        kind = classify_record(record, has_comment=bool(comments))
        if kind is None:
            raise SkippedRecordError("no event for drivers")

        candidates = [
            EventCandidate(key, kind, span, Interval(now, NO_END), comments)
            for key, span in _assign_keys(record, spans)
        ]
        try:
            intervals = list_intervals(record, now)
        except InvalidTimeError:
            # The feed's validation reports these records, and keeps their previous values.
            self.events += [
                {**_build_event(situation, candidate, timedelta()), "startedAt": "invalid"}
                for candidate in candidates
            ]
            return []
        if not intervals:
            raise SkippedRecordError("not valid within seven days")
        has_periods = find_descendant(record, "validPeriod", "exceptionPeriod") is not None
        return [
            replace(
                candidate,
                interval=interval,
                key=[*candidate.key, interval.start.isoformat()] if has_periods else candidate.key,
            )
            for candidate in candidates
            for interval in intervals
        ]


def _assign_keys(record: Element, spans: list[Span]) -> list[tuple[list[str], Span]]:
    """A key has no km, so that an event keeps its id when it moves."""
    counts: Counter[tuple[str, str]] = Counter()
    keyed_spans = []
    for span in spans:
        line = (span.carriageway.branch, span.carriageway.direction)
        counts[line] += 1
        keyed_spans.append(([record.get("id", ""), *line, str(counts[line])], span))
    return keyed_spans


def _get_id_prefix(situation: Element) -> str:
    return situation.get("id", "")[:SITUATION_ID_MAX_LENGTH]


def _build_event(
    situation: Element, candidate: EventCandidate, time_shift: timedelta
) -> dict[str, Any]:
    digest = compute_json_digest([situation.get("id", ""), candidate.key])[:ID_DIGEST_LENGTH]
    kind, span, (start, end) = candidate.kind, candidate.span, candidate.interval
    description = " ".join(dict.fromkeys(candidate.comments))
    return {
        "id": f"{_get_id_prefix(situation)}-{digest}",
        "type": kind.type,
        "subtype": kind.subtype,
        "scope": span.ramp or kind.scope,
        "branch": span.carriageway.branch,
        "direction": span.carriageway.direction,
        "startKm": span.low_km,
        "endKm": span.high_km,
        "description": Truncator(description).chars(DESCRIPTION_MAX_LENGTH),
        "startedAt": (start + time_shift).isoformat(),
        "endsAt": None if end == NO_END else (end + time_shift).isoformat(),
    }
