"""Finds the parts of the road that a line follows, in the direction in which it is drawn."""

from collections.abc import Sequence
from itertools import pairwise, product

from feed.datex.spans import Span, create_span, join_spans
from road.carriageways import Carriageway, Carriageways, RoadMatch, get_match_cost
from road.geometry import (
    METERS_PER_KM,
    Position,
    get_angle_degrees,
    get_bearing_degrees,
    get_cumulative_lengths_m,
    get_distance_m,
)
from road.validation import MAX_DISTANCE_FROM_ROAD_M

# The distance within which the app, too, takes a position to be on a carriageway.
MAX_DISTANCE_M = 40
MAX_ANGLE_DEGREES = 45
# Bounds of an edge's distance along the road, over its straight length. A crossing road is below
# them. An edge can be the chord of a bend, as when a line has only its two ends.
MIN_PROGRESS_RATIO = 0.75
MAX_PROGRESS_RATIO = 2
MAX_GAP_KM = 0.5
# A line that mostly lies elsewhere, such as a diverging road, must follow the road for this long.
MIN_PARTIAL_LENGTH_KM = 0.5
MIN_LENGTH_AT_ROAD_END_KM = 0.1


def match_line(positions: Sequence[Position], carriageways: Carriageways) -> list[Span]:
    vertices = [[item.project(position) for item in carriageways] for position in positions]
    edge_spans = []
    for (start, end), (start_matches, end_matches) in zip(
        pairwise(positions), pairwise(vertices), strict=True
    ):
        # Near a fork, an edge follows two lines. The nearer one is tried first.
        pairs = sorted(product(start_matches, end_matches), key=_get_pair_cost)
        candidates = (_match_edge(start, end, first, second) for first, second in pairs)
        edge_spans += next(filter(None, candidates), [])
    length_km = get_cumulative_lengths_m(positions)[-1] / METERS_PER_KM
    spans = join_spans(edge_spans, max_gap_km=MAX_GAP_KM)
    return [span for span in spans if span.length_km >= _get_min_length_km(span, length_km)]


def _get_pair_cost(pair: tuple[RoadMatch, RoadMatch]) -> float:
    return get_match_cost(pair[0]) + get_match_cost(pair[1])


def _get_min_length_km(span: Span, line_length_km: float) -> float:
    carriageway = span.carriageway
    is_at_end = span.low_km == carriageway.min_km or span.high_km == carriageway.max_km
    limit_km = MIN_LENGTH_AT_ROAD_END_KM if is_at_end else MIN_PARTIAL_LENGTH_KM
    return min(limit_km, line_length_km / 2)


def _match_edge(start: Position, end: Position, first: RoadMatch, second: RoadMatch) -> list[Span]:
    """Return the spans from `first` to `second`, or none if the edge does not follow them."""
    start_on_road, end_on_road = _clip_to_road(start, first), _clip_to_road(end, second)
    if not start_on_road or not end_on_road:
        return []
    if min(first.distance_m, second.distance_m) > MAX_DISTANCE_M:
        return []
    legs = _list_legs(first, second)
    progresses_km = [_get_progress_km(*leg) for leg in legs]
    chord_km = get_distance_m(start_on_road, end_on_road) / METERS_PER_KM
    is_following = (
        min(progresses_km, default=-1) >= 0
        and MIN_PROGRESS_RATIO * chord_km < sum(progresses_km) <= MAX_PROGRESS_RATIO * chord_km
    )
    return [create_span(*leg) for leg in legs] if is_following else []


def _clip_to_road(position: Position, match: RoadMatch) -> Position | None:
    """Return `position` if it is on the road, or the road's end if it is on its continuation."""
    carriageway = match.carriageway
    if match.distance_m <= MAX_DISTANCE_M:
        return position
    if match.km not in (carriageway.start_km, carriageway.end_km):
        return None
    road_end = carriageway.line.interpolate(match.km)
    edge = (position, road_end) if match.km == carriageway.start_km else (road_end, position)
    angle = get_angle_degrees(get_bearing_degrees(*edge), carriageway.get_bearing_degrees(match.km))
    return road_end if angle <= MAX_ANGLE_DEGREES else None


def _list_legs(first: RoadMatch, second: RoadMatch) -> list[tuple[Carriageway, float, float]]:
    """Return the drive between two matches as (carriageway, from km, to km), through a fork too."""
    origin, destination = first.carriageway, second.carriageway
    if origin is destination:
        return [(origin, first.km, second.km)]
    if origin.direction != destination.direction or bool(origin.branch) == bool(destination.branch):
        return []
    if origin.branch:
        leave_km = origin.end_km
        fork = destination.project(origin.line.interpolate(leave_km))
        enter_km = fork.km
    else:
        enter_km = destination.start_km
        fork = origin.project(destination.line.interpolate(enter_km))
        leave_km = fork.km
    if fork.distance_m > MAX_DISTANCE_FROM_ROAD_M:
        return []
    return [(origin, first.km, leave_km), (destination, enter_km, second.km)]


def _get_progress_km(carriageway: Carriageway, from_km: float, to_km: float) -> float:
    return from_km - to_km if carriageway.is_km_descending else to_km - from_km
