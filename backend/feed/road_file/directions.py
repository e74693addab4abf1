"""Checks that each carriageway is drawn in its driving direction."""

import math
from collections.abc import Sequence

from feed.road_file.features import Feature, RoadFileError
from feed.road_file.lines import RoadLine, find_fork
from road.carriageways import Carriageway, Carriageways
from road.geometry import (
    get_angle_degrees,
    get_bearing_degrees,
    get_cumulative_lengths_m,
    get_distance_m,
)
from road.models import MAIN_LINE, Direction

BEARING_DEGREES_BY_DIRECTION = {Direction.EAST: 90, Direction.WEST: 270}
# The share of its length that a line may advance against its compass direction. A road that runs
# north to south, or in a ring, stays below it, and may use either label for either carriageway.
MAX_REVERSE_PROGRESS_RATIO = 0.5
# A branch's bearing is measured this far from the fork, beyond the ramps of the interchange.
FORK_BEARING_DISTANCE_KM = 1
MAX_FORK_ANGLE_DEGREES = 120


def check_directions(lines: Sequence[RoadLine], carriageways: Carriageways) -> None:
    """The segments in `carriageways` run in the direction in which their line is drawn."""
    for line in lines:
        _check_start_junctions(line, carriageways)
    main_line, *branches = lines
    for feature in main_line.carriageways:
        if _get_progress_ratio(feature) < -MAX_REVERSE_PROGRESS_RATIO:
            raise RoadFileError(
                f"{feature.label} runs against its compass direction. "
                "Draw each line in its driving direction, or exchange E and W."
            )
    for branch in branches:
        _check_fork_angle(branch, find_fork(branch, main_line), carriageways)


def _check_start_junctions(line: RoadLine, carriageways: Carriageways) -> None:
    start_junctions = [
        _get_start_junction(carriageways[line.branch, feature.values["direction"]])
        for feature in line.carriageways
    ]
    if start_junctions[0] == start_junctions[1]:
        raise RoadFileError(
            f"{line.carriageways[0].label} and {line.carriageways[1].label} both start at "
            f"{start_junctions[0]!r}. Draw each line in its driving direction."
        )
    for feature, start_junction in zip(line.carriageways, start_junctions, strict=True):
        if start_junction.casefold() == feature.values["destination"].casefold():
            raise RoadFileError(
                f"{feature.label} starts at its destination, {start_junction!r}. "
                "Draw each line in its driving direction, or correct its destination."
            )


def _check_fork_angle(branch: RoadLine, fork: Feature, carriageways: Carriageways) -> None:
    """A branch has the directions of the traffic that uses it, whatever its compass direction."""
    for feature in branch.carriageways:
        direction = feature.values["direction"]
        carriageway = carriageways[branch.branch, direction]
        if _get_start_junction(carriageway) != fork.values["name"]:
            continue
        main_carriageway = carriageways[MAIN_LINE, direction]
        fork_km = main_carriageway.project(fork.positions[0]).km
        main_bearing = main_carriageway.get_bearing_degrees(fork_km)
        if (
            get_angle_degrees(_get_start_bearing(carriageway), main_bearing)
            > MAX_FORK_ANGLE_DEGREES
        ):
            raise RoadFileError(
                f"{feature.label} leaves the main line against its traffic. Give it the direction "
                "of the carriageway that it leaves, and draw each line in its driving direction."
            )


def _get_start_junction(carriageway: Carriageway) -> str:
    return carriageway.segments[-1 if carriageway.is_km_descending else 0].from_junction


def _get_start_bearing(carriageway: Carriageway) -> float:
    """Return the bearing, in degrees, of the first FORK_BEARING_DISTANCE_KM of `carriageway`."""
    distance_km = min(FORK_BEARING_DISTANCE_KM, carriageway.max_km - carriageway.min_km)
    end_km = carriageway.start_km + (-distance_km if carriageway.is_km_descending else distance_km)
    line = carriageway.line
    return get_bearing_degrees(line.interpolate(carriageway.start_km), line.interpolate(end_km))


def _get_progress_ratio(carriageway: Feature) -> float:
    """Return how far the line advances in its compass direction, relative to its length."""
    start, end = carriageway.positions[0], carriageway.positions[-1]
    expected_degrees = BEARING_DEGREES_BY_DIRECTION[carriageway.values["direction"]]
    angle_degrees = get_angle_degrees(get_bearing_degrees(start, end), expected_degrees)
    progress_m = get_distance_m(start, end) * math.cos(math.radians(angle_degrees))
    return progress_m / get_cumulative_lengths_m(carriageway.positions)[-1]
