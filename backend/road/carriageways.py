"""The road's carriageways: two on the main line, and two on each branch."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator
from functools import cached_property, lru_cache
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from road.geometry import (
    KM_DECIMALS,
    MeasuredLine,
    Position,
    get_bearing_degrees,
    get_cumulative_lengths_m,
)
from road.models import Road, RoadSegment

# A bearing is measured over this distance on each side of its km.
BEARING_RADIUS_KM = 0.025
# Lines coincide at a fork. There, a branch must be nearer than the main line by this distance.
MAIN_LINE_PREFERENCE_M = 3


class Carriageway:
    """The segments of one direction of the main line or a branch, in ascending km order."""

    def __init__(self, segments: Iterable[RoadSegment]) -> None:
        self.segments = sorted(segments, key=lambda segment: segment.km_range)
        self.branch = self.segments[0].branch
        self.direction = self.segments[0].direction
        self.min_km = self.segments[0].km_range[0]
        self.max_km = self.segments[-1].km_range[1]
        self.is_km_descending = self.segments[0].start_km > self.segments[0].end_km
        # In driving order.
        self.start_km, self.end_km = sorted(
            (self.min_km, self.max_km), reverse=self.is_km_descending
        )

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

    def project(self, position: Position) -> "RoadMatch":
        projection = self.line.project(position)
        return RoadMatch(self, round(projection.measure, KM_DECIMALS), projection.distance_m)

    def find_segment(self, km: float) -> RoadSegment | None:
        """Return the segment that contains `km`; at a junction, the one with the lower km."""
        if not self.min_km <= km <= self.max_km:
            return None
        index = bisect_left(self.segments, km, key=lambda segment: segment.km_range[1])
        return self.segments[index]

    def get_bearing_degrees(self, km: float) -> float:
        """Return the driving direction at `km`, clockwise from north, from 0 to 360."""
        start = self.line.interpolate(max(km - BEARING_RADIUS_KM, self.min_km))
        end = self.line.interpolate(min(km + BEARING_RADIUS_KM, self.max_km))
        if self.is_km_descending:
            start, end = end, start
        return get_bearing_degrees(start, end)


class RoadMatch(NamedTuple):
    """The point of `carriageway` that is nearest to a position."""

    carriageway: Carriageway
    km: float
    distance_m: float


class Carriageways:
    """Iterates over the main line first. Indexed by (branch, direction)."""

    def __init__(self, segments: Iterable[RoadSegment]) -> None:
        get_key = attrgetter("branch", "direction")
        self._carriageway_by_key = {
            key: Carriageway(group)
            for key, group in groupby(sorted(segments, key=get_key), get_key)
        }
        self.branch_names = sorted({branch for branch, _ in self._carriageway_by_key if branch})

    def __getitem__(self, key: tuple[str, str]) -> Carriageway:
        return self._carriageway_by_key[key]

    def __contains__(self, key: tuple[str, str]) -> bool:
        return key in self._carriageway_by_key

    def __iter__(self) -> Iterator[Carriageway]:
        return iter(self._carriageway_by_key.values())

    def find_nearest(self, position: Position, *, direction: str | None = None) -> RoadMatch:
        """Return the nearest point of any line, however distant. The road must be imported."""
        matches = [item.project(position) for item in self if direction in {None, item.direction}]
        return min(matches, key=get_match_cost)


def get_match_cost(match: RoadMatch) -> float:
    return match.distance_m + (MAIN_LINE_PREFERENCE_M if match.carriageway.branch else 0)


def load_carriageways() -> Carriageways:
    """Return the stored carriageways, which each process builds once for each import."""
    revision = Road.objects.values_list("revision", flat=True).first()
    return Carriageways([]) if revision is None else _load_revision(revision)


@lru_cache(maxsize=1)
def _load_revision(revision: UUID) -> Carriageways:
    """`revision` is the cache key."""
    return Carriageways(RoadSegment.objects.all())
