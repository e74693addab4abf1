"""Joining of a carriageway that was exported in pieces."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate, pairwise, permutations

import shapely

from feed.road_file.features import Feature, RoadFileError
from feed.road_file.geometries import list_positions
from road.geometry import METERS_PER_KM, MINUTES_PER_HOUR, Position, get_distance_m

# Limits the search for the gap that an error names.
MAX_COMPARED_PART_COUNT = 50


def join_pieces(pieces: Sequence[Feature]) -> Feature:
    """Return one carriageway from the features of one branch and direction, in any order.

    Its `free_flow_minutes` value has the time from its start to each vertex.
    """
    first = pieces[0]
    for piece in pieces:
        if piece.values["destination"] != first.values["destination"]:
            raise RoadFileError(
                f"{piece.label}: destination is {piece.values['destination']!r}, but "
                f"{first.label}, a piece of the same carriageway, has "
                f"{first.values['destination']!r}. Give the pieces one value, or a `branch` if "
                "they are different lines."
            )
    # A set, because overlapping exports repeat a piece.
    parts = {tuple(map(Position.swap_axes, part)) for piece in pieces for part in piece.parts}
    merged = shapely.line_merge(shapely.MultiLineString(sorted(parts)), directed=True)
    lines = [list_positions(line) for line in shapely.get_parts(merged)]
    if not lines:
        raise RoadFileError(f"{first.label}: geometry: The line has no length.")
    if len(lines) > 1:
        raise RoadFileError(
            f"{first.label}: The carriageway's pieces form {len(lines)} lines instead of one. "
            f"{_describe_break(lines[:MAX_COMPARED_PART_COUNT])}"
        )
    values = {**first.values, "free_flow_minutes": _compute_cumulative_minutes(lines[0], pieces)}
    return replace(first, values=values, parts=lines)


def _compute_cumulative_minutes(line: list[Position], pieces: Sequence[Feature]) -> list[float]:
    """Each edge of `line` has the free-flow speed of the piece that it comes from."""
    speed_kmh_by_edge = {
        edge: piece.values["free_flow_speed_kmh"]
        for piece in pieces
        for part in piece.parts
        for edge in pairwise(part)
    }
    edge_minutes = [
        MINUTES_PER_HOUR * get_distance_m(*edge) / METERS_PER_KM / speed_kmh_by_edge[edge]
        for edge in pairwise(line)
    ]
    return list(accumulate(edge_minutes, initial=0.0))


def _describe_break(lines: Sequence[list[Position]]) -> str:
    ends = [
        (get_distance_m(end, other_end), end)
        for line, other in permutations(lines, 2)
        for end in (line[0], line[-1])
        for other_end in (other[0], other[-1])
    ]
    gap_m, (lat, lng) = min(ends)
    if gap_m == 0:
        return f"At [{lng}, {lat}], a piece is drawn against the traffic, or a ramp is included."
    return f"There is a gap of {gap_m:.1f} m at [{lng}, {lat}]."
