"""Linear referencing: conversion between coordinates and positions along the road."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from functools import cached_property
from itertools import accumulate, pairwise
from typing import NamedTuple

import shapely
from pyproj import Geod, Proj

COORDINATE_DECIMALS = 5  # About 1 m.
KM_DECIMALS = 3
MAX_LATITUDE = 90
MAX_LONGITUDE = 180
METERS_PER_KM = 1000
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


def get_distance_m(start: Position, end: Position) -> float:
    return WGS84.inv(start.lng, start.lat, end.lng, end.lat)[2]


def get_bearing_degrees(start: Position, end: Position) -> float:
    """Return the direction from `start` to `end`, clockwise from north, from 0 to 360."""
    return WGS84.inv(start.lng, start.lat, end.lng, end.lat)[0] % 360


def get_angle_degrees(first_bearing: float, second_bearing: float) -> float:
    """Return the angle between two bearings, from 0 to 180."""
    return abs((first_bearing - second_bearing + 180) % 360 - 180)


class MeasuredLine:
    """A polyline whose vertices carry non-decreasing measures, such as metres or km posts."""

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
