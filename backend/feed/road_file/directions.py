"""Checks that each carriageway is drawn in its driving direction."""

import math
from collections.abc import Sequence

from feed.road_file.features import Feature, RoadFileError
from road.geometry import WGS84, get_cumulative_lengths_m
from road.models import Direction, RoadSegment

AZIMUTH_DEGREES_BY_DIRECTION = {Direction.EAST: 90, Direction.WEST: 270}
# The share of its length that a line may advance against its compass direction. A road that runs
# north to south, or in a ring, stays below it, and may use either label for either carriageway.
MAX_REVERSE_PROGRESS_RATIO = 0.5


def check_directions(carriageways: Sequence[Feature], segments: Sequence[RoadSegment]) -> None:
    """The `segments` of each carriageway are in the order in which its line is drawn."""
    start_junctions = [_get_start_junction(carriageway, segments) for carriageway in carriageways]
    if start_junctions[0] == start_junctions[1]:
        raise RoadFileError(
            f"{carriageways[0].label} and {carriageways[1].label} both start at "
            f"{start_junctions[0]!r}. Draw each line in its driving direction."
        )

    for carriageway, start_junction in zip(carriageways, start_junctions, strict=True):
        if start_junction.casefold() == carriageway.values["destination"].casefold():
            raise RoadFileError(
                f"{carriageway.label} starts at its destination, {start_junction!r}. "
                "Draw each line in its driving direction, or correct its destination."
            )
        if _get_progress_ratio(carriageway) < -MAX_REVERSE_PROGRESS_RATIO:
            raise RoadFileError(
                f"{carriageway.label} runs against its compass direction. "
                "Draw each line in its driving direction, or exchange E and W."
            )


def _get_start_junction(carriageway: Feature, segments: Sequence[RoadSegment]) -> str:
    direction = carriageway.values["direction"]
    return next(segment.from_junction for segment in segments if segment.direction == direction)


def _get_progress_ratio(carriageway: Feature) -> float:
    """Return how far the line advances in its compass direction, relative to its length."""
    start, end = carriageway.positions[0], carriageway.positions[-1]
    azimuth_degrees, _, distance_m = WGS84.inv(start.lng, start.lat, end.lng, end.lat)
    expected_degrees = AZIMUTH_DEGREES_BY_DIRECTION[carriageway.values["direction"]]
    progress_m = distance_m * math.cos(math.radians(azimuth_degrees - expected_degrees))
    return progress_m / get_cumulative_lengths_m(carriageway.positions)[-1]
