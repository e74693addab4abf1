"""Linear referencing: conversion between coordinates and positions along the road."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from functools import cached_property
from itertools import accumulate, pairwise
from typing import NamedTuple

import shapely
from pyproj import Geod, Proj

from road.models import Direction, RoadSegment

COORDINATE_DECIMALS = 5  # About 1 m.
KM_DECIMALS = 3
MAX_LATITUDE = 90
MAX_LONGITUDE = 180
MINUTES_PER_HOUR = 60

WGS84 = Geod(ellps="WGS84")


class Position(NamedTuple):
    lat: float
    lng: float

    def round(self) -> "Position":
        return Position(round(self.lat, COORDINATE_DECIMALS), round(self.lng, COORDINATE_DECIMALS))

    def swap_axes(self) -> "Position":
        return Position(lat=self.lng, lng=self.lat)


class Projection(NamedTuple):
    measure: float
    distance_m: float


def get_cumulative_lengths_m(positions: Sequence[Position]) -> list[float]:
    """Return the geodesic distance along `positions` from the first to each one."""
    lats, lngs = zip(*positions, strict=True)
    return list(accumulate(WGS84.line_lengths(lngs, lats), initial=0.0))


class MeasuredLine:
    """A polyline whose vertices carry non-decreasing measures, such as metres or km markers."""

    def __init__(self, positions: Sequence[Position], measures: Sequence[float]) -> None:
        self.positions = positions
        self.measures = measures

    def project(self, position: Position) -> Projection:
        """Return the measure of the line's nearest point to `position`, and their distance."""
        point = shapely.Point(self._to_plane(position.lng, position.lat))
        index = int(self._edge_index.nearest(point))
        edge = self._edge_index.geometries[index]
        fraction = edge.project(point) / edge.length if edge.length else 0.0
        start, end = self.measures[index], self.measures[index + 1]
        return Projection(start + fraction * (end - start), edge.distance(point))

    def interpolate(self, measure: float) -> Position:
        """Return the position at `measure`, which must be within the line's measures."""
        index = bisect_left(self.measures, measure, lo=1, hi=len(self.measures) - 1)
        start, end = self.positions[index - 1], self.positions[index]
        span = self.measures[index] - self.measures[index - 1]
        fraction = (measure - self.measures[index - 1]) / span if span else 0.0
        return Position(
            start.lat + fraction * (end.lat - start.lat),
            start.lng + fraction * (end.lng - start.lng),
        )

    def extract(self, start_measure: float, end_measure: float) -> list[Position]:
        """Return the part of the line between two ascending measures."""
        first_index = bisect_right(self.measures, start_measure)
        stop_index = bisect_left(self.measures, end_measure)
        return [
            self.interpolate(start_measure),
            *self.positions[first_index:stop_index],
            self.interpolate(end_measure),
        ]

    @cached_property
    def _to_plane(self) -> Proj:
        center = self.positions[len(self.positions) // 2]
        return Proj(proj="aeqd", lat_0=center.lat, lon_0=center.lng, ellps="WGS84")

    @cached_property
    def _edge_index(self) -> shapely.STRtree:
        lats, lngs = zip(*self.positions, strict=True)
        points = zip(*self._to_plane(lngs, lats), strict=True)
        return shapely.STRtree(shapely.linestrings(list(pairwise(points))))


class Carriageway:
    """The segments of one direction, in ascending km order."""

    def __init__(self, segments: Iterable[RoadSegment]) -> None:
        self.segments = sorted(segments, key=lambda segment: segment.km_range)
        self.min_km = self.segments[0].km_range[0]
        self.max_km = self.segments[-1].km_range[1]
        self.is_km_descending = self.segments[0].start_km > self.segments[0].end_km

    @cached_property
    def line(self) -> MeasuredLine:
        """The carriageway measured in km. Within a segment, km is proportional to length."""
        positions: list[Position] = []
        measures: list[float] = []
        for segment in self.segments:
            vertices = [Position(*vertex) for vertex in segment.polyline]
            if self.is_km_descending:
                vertices.reverse()
            lengths_m = get_cumulative_lengths_m(vertices)
            low_km, high_km = segment.km_range
            km_per_m = (high_km - low_km) / lengths_m[-1]
            positions += vertices
            measures += [low_km + length_m * km_per_m for length_m in lengths_m]
        return MeasuredLine(positions, measures)


Carriageways = dict[str, Carriageway]


def build_carriageways(segments: Sequence[RoadSegment]) -> Carriageways:
    return {
        direction: Carriageway(segment for segment in segments if segment.direction == direction)
        for direction in Direction.values
    }


def load_carriageways() -> Carriageways:
    """Return both carriageways by direction. The road must have been imported."""
    return build_carriageways(list(RoadSegment.objects.all()))
