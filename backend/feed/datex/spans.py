from collections.abc import Iterable
from typing import NamedTuple

from road.carriageways import Carriageway
from traffic.models import EventScope


class Span(NamedTuple):
    """A km range of one carriageway, or of a ramp beside it."""

    carriageway: Carriageway
    low_km: float
    high_km: float
    ramp: EventScope | None = None
    # False for a point that states no direction, and so has a span on both carriageways.
    is_directed: bool = True

    @property
    def length_km(self) -> float:
        return self.high_km - self.low_km

    def contains(self, other: "Span", *, tolerance_km: float) -> bool:
        return (
            (self.carriageway, self.ramp) == (other.carriageway, other.ramp)
            and self.low_km - tolerance_km <= other.low_km
            and other.high_km <= self.high_km + tolerance_km
        )


def create_span(
    carriageway: Carriageway, first_km: float, second_km: float, ramp: EventScope | None = None
) -> Span:
    return Span(carriageway, min(first_km, second_km), max(first_km, second_km), ramp)


def join_spans(spans: Iterable[Span], *, max_gap_km: float) -> list[Span]:
    joined: list[Span] = []
    for span in sorted(spans, key=lambda span: (_get_line_key(span), span.low_km)):
        last = joined[-1] if joined else None
        is_same_line = last and _get_line_key(last) == _get_line_key(span)
        if last and is_same_line and span.low_km - last.high_km <= max_gap_km:
            joined[-1] = last._replace(
                high_km=max(last.high_km, span.high_km),
                is_directed=last.is_directed or span.is_directed,
            )
        else:
            joined.append(span)
    return joined


def _get_line_key(span: Span) -> tuple[str, str, str]:
    return span.carriageway.branch, span.carriageway.direction, span.ramp or ""
