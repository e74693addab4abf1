"""Splitting of the carriageways at the junctions, with the checks that span features."""

from collections.abc import Sequence
from itertools import groupby, pairwise
from typing import NamedTuple

from django.utils.text import slugify

from feed.road_file.directions import check_directions
from feed.road_file.features import Feature, RoadFile, RoadFileError, require_unique
from road.geometry import (
    KM_DECIMALS,
    MINUTES_PER_HOUR,
    MeasuredLine,
    Position,
    get_cumulative_lengths_m,
)
from road.models import Direction, RoadSegment
from road.validation import describe_distant_position, is_near_line

MIN_SEGMENT_LENGTH_M = 10
# A segment's length may differ from the difference of its km markers by the larger of these.
LENGTH_TOLERANCE_KM = 0.5
LENGTH_TOLERANCE_RATIO = 0.2
METERS_PER_KM = 1000


class Cut(NamedTuple):
    """A junction's distance from the start of one carriageway."""

    junction: Feature
    measure_m: float


def build_segments(road_file: RoadFile) -> list[RoadSegment]:
    carriageways = road_file.filter_features("carriageway")
    require_unique(carriageways, "direction")
    for direction in Direction.values:
        if all(feature.values["direction"] != direction for feature in carriageways):
            raise RoadFileError(f"The carriageway with direction {direction} is missing.")

    junctions = sorted(road_file.filter_features("junction"), key=lambda item: item.values["km"])
    if len(junctions) < 2:
        raise RoadFileError("At least two junctions are required: one at each end of the road.")
    require_unique(junctions, "name")
    require_unique(junctions, "km")

    segments = [
        segment for feature in carriageways for segment in _split_carriageway(feature, junctions)
    ]
    check_directions(carriageways, segments)
    if len({segment.id for segment in segments}) < len(segments):
        raise RoadFileError("Junction names must differ in their Latin letters or digits.")
    return segments


def _split_carriageway(carriageway: Feature, junctions: Sequence[Feature]) -> list[RoadSegment]:
    """Return the segments in driving order. `junctions` are in ascending km order."""
    line = MeasuredLine(carriageway.positions, get_cumulative_lengths_m(carriageway.positions))
    _check_junctions_are_near(carriageway, line, junctions)
    cuts = [Cut(item, line.project(item.positions[0]).measure) for item in junctions]
    if cuts[0].measure_m > cuts[-1].measure_m:
        cuts.reverse()
    for start, end in pairwise(cuts):
        if end.measure_m - start.measure_m < MIN_SEGMENT_LENGTH_M:
            raise RoadFileError(
                f"{_describe_cut(start)} and {_describe_cut(end)} are out of order: their km "
                f"values disagree with their positions along {carriageway.label}."
            )
    return [_build_segment(carriageway, line, start, end) for start, end in pairwise(cuts)]


def _check_junctions_are_near(
    carriageway: Feature, line: MeasuredLine, junctions: Sequence[Feature]
) -> None:
    distant = [item for item in junctions if not is_near_line(item.positions[0], line)]
    if len(distant) == len(junctions):
        cause = describe_distant_position(junctions[0].positions[0], line, "")
        raise RoadFileError(f"{carriageway.label} is near none of the junctions. {cause}")
    if distant:
        messages = [
            f"{item.label}: {describe_distant_position(item.positions[0], line, '')}"
            for item in distant
        ]
        raise RoadFileError(*messages)


def _build_segment(carriageway: Feature, line: MeasuredLine, start: Cut, end: Cut) -> RoadSegment:
    positions = line.extract(start.measure_m, end.measure_m)
    _check_length(positions, start, end)
    direction = carriageway.values["direction"]
    from_junction, to_junction = start.junction.values, end.junction.values
    length_km = (end.measure_m - start.measure_m) / METERS_PER_KM
    return RoadSegment(
        id=slugify(f"{direction} {from_junction['name']} {to_junction['name']}"),
        direction=direction,
        from_junction=from_junction["name"],
        to_junction=to_junction["name"],
        start_km=round(from_junction["km"], KM_DECIMALS),
        end_km=round(to_junction["km"], KM_DECIMALS),
        # groupby drops the consecutive duplicates that rounding creates.
        polyline=[list(vertex) for vertex, _ in groupby(map(Position.round, positions))],
        free_flow_minutes=MINUTES_PER_HOUR * length_km / carriageway.values["free_flow_speed_kmh"],
    )


def _check_length(positions: Sequence[Position], start: Cut, end: Cut) -> None:
    """Detect a mistyped km, and also a file whose every coordinate has its axes swapped."""
    expected_km = abs(end.junction.values["km"] - start.junction.values["km"])
    tolerance_km = max(LENGTH_TOLERANCE_KM, LENGTH_TOLERANCE_RATIO * expected_km)
    length_km = (end.measure_m - start.measure_m) / METERS_PER_KM
    if abs(length_km - expected_km) <= tolerance_km:
        return
    swapped_positions = [position.swap_axes() for position in positions]
    swapped_length_km = get_cumulative_lengths_m(swapped_positions)[-1] / METERS_PER_KM
    hint = "Check their km values."
    if abs(swapped_length_km - expected_km) <= tolerance_km:
        hint = "Check their km values, and whether latitude and longitude are swapped in the file."
    raise RoadFileError(
        f"{_describe_cut(start)} and {_describe_cut(end)} are {length_km:.1f} km apart along the "
        f"road, not {expected_km:.1f} km. {hint}"
    )


def _describe_cut(cut: Cut) -> str:
    return f"{cut.junction.label} at km {cut.junction.values['km']:g}"
