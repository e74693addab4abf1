"""Splitting of the carriageways at the junctions."""

from collections.abc import Sequence
from itertools import groupby, pairwise
from typing import NamedTuple

from django.utils.text import slugify

from core.input_errors import InputError
from feed.road_file.features import Feature, RoadFileError, raise_input_errors
from feed.road_file.lines import RoadLine
from road.geometry import (
    KM_DECIMALS,
    METERS_PER_KM,
    MeasuredLine,
    Position,
    get_cumulative_lengths_m,
)
from road.models import RoadSegment
from road.validation import describe_distant_position, is_near_line

MIN_SEGMENT_LENGTH_M = 10
MINUTES_DECIMALS = 3
# A segment's length may differ from the difference of its km posts by the larger of these.
LENGTH_TOLERANCE_KM = 0.5
LENGTH_TOLERANCE_RATIO = 0.2


class MeasuredJunction(NamedTuple):
    """A junction's distance and free-flow time from the start of one carriageway."""

    junction: Feature
    measure_m: float
    free_flow_minutes: float


def build_segments(lines: Sequence[RoadLine]) -> list[RoadSegment]:
    segments = [
        segment
        for road_line in lines
        for carriageway in road_line.carriageways
        for segment in _split_carriageway(carriageway, road_line)
    ]
    if len({segment.id for segment in segments}) < len(segments):
        raise RoadFileError("Junction names must differ in their Latin letters or digits.")
    return segments


def _split_carriageway(carriageway: Feature, road_line: RoadLine) -> list[RoadSegment]:
    """Return the segments in driving order."""
    line = MeasuredLine(carriageway.positions, get_cumulative_lengths_m(carriageway.positions))
    _check_junctions_are_near(carriageway, line, road_line)
    timed_line = MeasuredLine(carriageway.positions, carriageway.values["free_flow_minutes"])
    junctions = [
        MeasuredJunction(
            item,
            measure_m=line.project(item.positions[0]).measure,
            free_flow_minutes=timed_line.project(item.positions[0]).measure,
        )
        for item in road_line.junctions
    ]
    if junctions[0].measure_m > junctions[-1].measure_m:
        junctions.reverse()
    for start, end in pairwise(junctions):
        if end.measure_m - start.measure_m < MIN_SEGMENT_LENGTH_M:
            raise RoadFileError(
                f"{_describe_junction(start)} and {_describe_junction(end)} are out of order: "
                f"their km values disagree with their positions along {carriageway.label}."
            )
    return [
        _build_segment(carriageway, road_line.branch, line, start, end)
        for start, end in pairwise(junctions)
    ]


def _check_junctions_are_near(
    carriageway: Feature, line: MeasuredLine, road_line: RoadLine
) -> None:
    junctions, branch = road_line.junctions, road_line.branch
    distant = [item for item in junctions if not is_near_line(item.positions[0], line)]
    if len(distant) == len(junctions):
        cause = describe_distant_position(junctions[0].positions[0], line, branch)
        raise RoadFileError(f"{carriageway.label} is near none of the junctions. {cause}")
    raise_input_errors(
        [
            InputError(item.label, describe_distant_position(item.positions[0], line, branch))
            for item in distant
        ]
    )


def _build_segment(
    carriageway: Feature,
    branch: str,
    line: MeasuredLine,
    start: MeasuredJunction,
    end: MeasuredJunction,
) -> RoadSegment:
    positions = line.extract(start.measure_m, end.measure_m)
    _check_length(positions, start, end)
    direction = carriageway.values["direction"]
    from_junction, to_junction = start.junction.values, end.junction.values
    return RoadSegment(
        id=slugify(f"{direction} {from_junction['name']} {to_junction['name']}"),
        branch=branch,
        direction=direction,
        from_junction=from_junction["name"],
        to_junction=to_junction["name"],
        start_km=round(from_junction["km"], KM_DECIMALS),
        end_km=round(to_junction["km"], KM_DECIMALS),
        # groupby drops the consecutive duplicates that rounding creates.
        polyline=[list(vertex) for vertex, _ in groupby(map(Position.round, positions))],
        free_flow_minutes=round(end.free_flow_minutes - start.free_flow_minutes, MINUTES_DECIMALS),
    )


def _check_length(
    positions: Sequence[Position], start: MeasuredJunction, end: MeasuredJunction
) -> None:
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
        f"{_describe_junction(start)} and {_describe_junction(end)} are {length_km:.1f} km apart "
        f"along the road, not {expected_km:.1f} km. {hint}"
    )


def _describe_junction(item: MeasuredJunction) -> str:
    return f"{item.junction.label} at km {item.junction.values['km']:g}"
