"""Places a record's locations on the road."""

from collections.abc import Iterable
from dataclasses import replace

import shapely

from feed.datex.line_matching import MAX_ANGLE_DEGREES, MAX_DISTANCE_M, match_line
from feed.datex.locations import Location, RoadPart
from feed.datex.spans import Span, create_span, join_spans
from road.carriageways import Carriageways, RoadMatch, get_match_cost
from road.geometry import (
    MeasuredLine,
    Position,
    get_angle_degrees,
    get_bearing_degrees,
    get_cumulative_lengths_m,
)
from road.models import Direction
from traffic.models import EventScope

# More than MAX_RAMP_DISTANCE_M in longitude, up to latitude 75.
CORRIDOR_DEGREES = 0.004
MAX_RAMP_DISTANCE_M = 100
# A ramp's heading is measured over this length, at the end where it meets the road.
RAMP_HEADING_LENGTH_M = 50
MAX_RAMP_LENGTH_KM = 1
# "Eastbound" names a road's general direction, from which a bend departs by up to this angle.
MAX_COMPASS_ANGLE_DEGREES = 70
MAX_ITINERARY_GAP_KM = 0.1


class RoadMatcher:
    def __init__(self, carriageways: Carriageways) -> None:
        self._carriageways = carriageways
        lines = shapely.MultiLineString([item.line.positions for item in carriageways])
        self._corridor = lines.buffer(CORRIDOR_DEGREES)
        shapely.prepare(self._corridor)
        # The records of a situation usually repeat one location.
        self._spans_by_location: dict[Location, list[Span]] = {}

    def match_locations(self, locations: Iterable[Location]) -> list[Span]:
        spans = []
        for location in filter(None, map(self._find_in_corridor, locations)):
            if location not in self._spans_by_location:
                self._spans_by_location[location] = self._match_location(location)
            spans += self._spans_by_location[location]
        return join_spans(spans, max_gap_km=MAX_ITINERARY_GAP_KM)

    def _find_in_corridor(self, location: Location) -> Location | None:
        """Return `location` with latitude first, if it is near the road in either axis order."""
        lats, lngs = zip(*location.positions, strict=True)
        if shapely.contains_xy(self._corridor, lats, lngs).any():
            return location
        if shapely.contains_xy(self._corridor, lngs, lats).any():
            return replace(location, positions=tuple(map(Position.swap_axes, location.positions)))
        return None

    def _match_location(self, location: Location) -> list[Span]:
        positions = location.positions
        if location.part == RoadPart.OTHER:
            return []
        is_point = len(positions) == 1
        if location.part != RoadPart.MAIN:
            return self._match_ramp_point(location) if is_point else self._match_ramp_line(location)
        if is_point:
            return self._match_point(location)
        spans = match_line(positions, self._carriageways)
        if location.is_both_directions:
            spans += match_line(positions[::-1], self._carriageways)
        return spans

    def _match_point(self, location: Location) -> list[Span]:
        """A point without a direction is on both carriageways: their gap is within map error."""
        position = location.positions[0]
        matches = [
            self._carriageways.find_nearest(position, direction=item) for item in Direction.values
        ]
        if min(match.distance_m for match in matches) > MAX_DISTANCE_M:
            return []
        matches = [match for match in matches if match.distance_m <= MAX_RAMP_DISTANCE_M]
        if location.is_both_directions:
            return [_create_point_span(match) for match in matches]
        if location.bearing_degrees is not None:
            aligned = _filter_aligned(matches, location.bearing_degrees, MAX_ANGLE_DEGREES)
            return [_create_point_span(match) for match in aligned]
        if location.compass_degrees is not None and (
            aligned := _filter_aligned(matches, location.compass_degrees, MAX_COMPASS_ANGLE_DEGREES)
        ):
            return [_create_point_span(match) for match in aligned]
        return [_create_point_span(match)._replace(is_directed=False) for match in matches]

    def _match_ramp_point(self, location: Location) -> list[Span]:
        """A ramp can curve to any bearing, but it lies on its own carriageway's side."""
        if location.part == RoadPart.RAMP:
            return []
        ramp = EventScope.EXIT if location.part == RoadPart.EXIT else EventScope.ENTRY
        position, bearing = location.positions[0], location.bearing_degrees
        match = None if bearing is None else self._find_aligned(position, bearing)
        match = match or self._carriageways.find_nearest(position)
        return [_create_point_span(match, ramp)] if match.distance_m <= MAX_RAMP_DISTANCE_M else []

    def _match_ramp_line(self, location: Location) -> list[Span]:
        """An exit starts on the road, and an entry ends on it, heading the same way."""
        positions = location.positions
        line = MeasuredLine(positions, get_cumulative_lengths_m(positions))
        length_m = line.measures[-1]
        heading_length_m = min(RAMP_HEADING_LENGTH_M, length_m)
        first, last = positions[0], positions[-1]
        if location.part != RoadPart.ENTRY:
            bearing = get_bearing_degrees(first, line.interpolate(heading_length_m))
            if match := self._find_aligned(first, bearing):
                return [_create_ramp_span(match, last, EventScope.EXIT)]
        if location.part != RoadPart.EXIT:
            bearing = get_bearing_degrees(line.interpolate(length_m - heading_length_m), last)
            if match := self._find_aligned(last, bearing):
                return [_create_ramp_span(match, first, EventScope.ENTRY)]
        return []

    def _find_aligned(self, position: Position, bearing_degrees: float) -> RoadMatch | None:
        matches = [carriageway.project(position) for carriageway in self._carriageways]
        near = [match for match in matches if match.distance_m <= MAX_DISTANCE_M]
        aligned = _filter_aligned(near, bearing_degrees, MAX_ANGLE_DEGREES)
        return min(aligned, key=get_match_cost, default=None)


def _filter_aligned(
    matches: list[RoadMatch], bearing_degrees: float, max_angle_degrees: float
) -> list[RoadMatch]:
    return [
        match
        for match in matches
        if get_angle_degrees(bearing_degrees, match.carriageway.get_bearing_degrees(match.km))
        <= max_angle_degrees
    ]


def _create_point_span(match: RoadMatch, ramp: EventScope | None = None) -> Span:
    return Span(match.carriageway, match.km, match.km, ramp)


def _create_ramp_span(match: RoadMatch, far_end: Position, ramp: EventScope) -> Span:
    """From where the ramp meets the road to the km beside its other end."""
    far_km = match.carriageway.project(far_end).km
    far_km = min(max(far_km, match.km - MAX_RAMP_LENGTH_KM), match.km + MAX_RAMP_LENGTH_KM)
    return create_span(match.carriageway, match.km, far_km, ramp)
