"""Grouping of the carriageways and junctions into the main line and its branches."""

from collections.abc import Sequence
from dataclasses import dataclass

from feed.road_file.features import Feature, RoadFile, RoadFileError, require_unique
from feed.road_file.pieces import join_pieces
from road.geometry import get_distance_m
from road.models import MAIN_LINE, Direction
from road.validation import describe_line

# The two lines may mark their shared junction at different ends of the interchange.
MAX_FORK_DISTANCE_M = 500


@dataclass(frozen=True)
class RoadLine:
    branch: str
    carriageways: list[Feature]
    # In ascending km order.
    junctions: list[Feature]

    @property
    def destinations(self) -> dict[str, str]:
        return {item.values["direction"]: item.values["destination"] for item in self.carriageways}


def group_lines(road_file: RoadFile) -> list[RoadLine]:
    """Return the main line, then the branches in name order."""
    features = road_file.filter_features("carriageway") + road_file.filter_features("junction")
    features_by_key: dict[str, list[Feature]] = {MAIN_LINE: []}
    for feature in features:
        features_by_key.setdefault(feature.values["branch"].casefold(), []).append(feature)
    main_line, *branches = [_build_line(features_by_key[key]) for key in sorted(features_by_key)]

    junctions = list(main_line.junctions)
    for branch in branches:
        fork = find_fork(branch, main_line)
        junctions += [junction for junction in branch.junctions if junction is not fork]
    require_unique(junctions, "name")
    return [main_line, *branches]


def find_fork(branch: RoadLine, main_line: RoadLine) -> Feature:
    """Return the junction of `branch` at which it leaves the main line."""
    main_junction_by_name = {item.values["name"]: item for item in main_line.junctions}
    forks = [item for item in branch.junctions if item.values["name"] in main_junction_by_name]
    if not forks:
        raise RoadFileError(
            f"No junction of {describe_line(branch.branch)} has the name of a main-line junction. "
            "Add the junction at which it leaves the main line to both lines, with one name."
        )
    if len(forks) > 1:
        raise RoadFileError(
            f"{forks[0].label} and {forks[1].label} both have the name of a main-line junction. "
            "A branch meets the main line once: rename one of them."
        )
    [fork] = forks
    if fork not in (branch.junctions[0], branch.junctions[-1]):
        raise RoadFileError(
            f"{fork.label} is where {describe_line(branch.branch)} leaves the main line, so it "
            "must have the branch's lowest or highest km."
        )
    main_junction = main_junction_by_name[fork.values["name"]]
    distance_m = get_distance_m(fork.positions[0], main_junction.positions[0])
    if distance_m > MAX_FORK_DISTANCE_M:
        raise RoadFileError(
            f"{fork.label} is {distance_m:.0f} m from {main_junction.label} of the main line; "
            f"the maximum is {MAX_FORK_DISTANCE_M} m."
        )
    return fork


def _build_line(features: Sequence[Feature]) -> RoadLine:
    branch = features[0].values["branch"] if features else MAIN_LINE
    pieces_by_direction: dict[str, list[Feature]] = {}
    for feature in features:
        if feature.type == "carriageway":
            pieces_by_direction.setdefault(feature.values["direction"], []).append(feature)
    for direction in Direction.values:
        if direction not in pieces_by_direction:
            suffix = (
                f" from the branch that {features[0].label} names, {branch!r}" if branch else ""
            )
            raise RoadFileError(f"The carriageway with direction {direction} is missing{suffix}.")
    carriageways = [join_pieces(pieces) for pieces in pieces_by_direction.values()]

    junctions = [feature for feature in features if feature.type == "junction"]
    if len(junctions) < 2:
        raise RoadFileError(
            f"At least two junctions are required: one at each end of {describe_line(branch)}."
        )
    require_unique(junctions, "name")
    require_unique(junctions, "km")
    return RoadLine(branch, carriageways, sorted(junctions, key=lambda item: item.values["km"]))
