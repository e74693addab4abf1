"""Makes one event of the records of one situation at one location."""

from dataclasses import dataclass
from datetime import datetime

from feed.datex.kinds import EventKind
from feed.datex.spans import Span
from feed.datex.times import Interval
from traffic.models import EventScope, EventSubtype, EventType
from traffic.validation import is_incident

SAME_LOCATION_TOLERANCE_KM = 0.1


@dataclass
class EventCandidate:
    """One record on one span during one interval."""

    # Distinguishes it from the situation's other candidates, and is the same in each publication.
    key: list[str]
    kind: EventKind
    span: Span
    interval: Interval
    comments: list[str]


def merge_candidates(candidates: list[EventCandidate], now: datetime) -> list[EventCandidate]:
    """Let the most serious candidate absorb those within its span, for as long as it lasts."""
    merged: list[EventCandidate] = []
    for candidate in sorted(_remove_wrong_directions(candidates), key=_get_sort_key):
        if not _absorb_candidate(candidate, merged, now):
            merged.append(candidate)
    return merged


def _remove_wrong_directions(candidates: list[EventCandidate]) -> list[EventCandidate]:
    """A point without a direction takes that of the situation's other records at its km."""
    directed = [candidate.span for candidate in candidates if candidate.span.is_directed]

    def has_possible_direction(span: Span) -> bool:
        directions = {
            other.carriageway.direction
            for other in directed
            if other.carriageway.branch == span.carriageway.branch
            and _contains_span(other, span._replace(carriageway=other.carriageway))
        }
        return span.is_directed or not directions or span.carriageway.direction in directions

    return [candidate for candidate in candidates if has_possible_direction(candidate.span)]


def _contains_span(outer: Span, inner: Span) -> bool:
    return outer.contains(inner, tolerance_km=SAME_LOCATION_TOLERANCE_KM)


def _get_sort_key(candidate: EventCandidate) -> tuple[int, float, datetime, list[str]]:
    return (
        _get_rank(candidate.kind),
        -candidate.span.length_km,
        candidate.interval.start,
        candidate.key,
    )


def _get_rank(kind: EventKind) -> int:
    """0 is the most serious."""
    conditions = [
        kind.type == EventType.CLOSURE and kind.scope == EventScope.CARRIAGEWAY,
        kind.subtype == EventSubtype.WRONG_WAY_DRIVER,
        kind.type == EventType.ACCIDENT,
        kind.subtype is not None,
        kind.type == EventType.CLOSURE,
        kind.type == EventType.QUEUE,
        kind.type == EventType.ROADWORK,
        kind.type == EventType.WEATHER,
        True,
    ]
    return conditions.index(True)


def _absorb_candidate(
    candidate: EventCandidate, merged: list[EventCandidate], now: datetime
) -> bool:
    """Postpone `candidate` until each event that covers it ends. Return True if nothing is left."""
    for event in sorted(merged, key=lambda item: item.interval):
        start, end = max(candidate.interval.start, now), candidate.interval.end
        if (
            _contains_span(event.span, candidate.span)
            and event.interval.start <= start < event.interval.end
        ):
            event.kind = _merge_kinds(event.kind, candidate.kind)
            event.comments = [*event.comments, *candidate.comments]
            # An incident cannot be postponed. A later publication restores it if it still holds.
            if end <= event.interval.end or is_incident(candidate.kind._asdict()):
                return True
            candidate.interval = Interval(event.interval.end, end)
    return False


def _merge_kinds(kind: EventKind, absorbed: EventKind) -> EventKind:
    if kind.type == EventType.CLOSURE:
        return kind._replace(subtype=kind.subtype or absorbed.subtype)
    return kind._replace(scope=EventScope.LANE) if absorbed.scope == EventScope.LANE else kind
