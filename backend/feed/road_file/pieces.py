"""Joining of a carriageway that was exported in pieces."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import permutations

import shapely

from feed.road_file.features import Feature, RoadFileError
from feed.road_file.geometries import list_positions
from road.geometry import Position, get_cumulative_lengths_m

NAME_BY_SHARED_FIELD = {"destination": "destination", "free_flow_speed_kmh": "freeFlowSpeedKmh"}
# Limits the search for the gap that an error names.
MAX_COMPARED_PART_COUNT = 50


def join_pieces(pieces: Sequence[Feature]) -> Feature:
    """Return one carriageway from the features of one branch and direction, in any order."""
    first = pieces[0]
    for piece in pieces:
        for field, name in NAME_BY_SHARED_FIELD.items():
            if piece.values[field] != first.values[field]:
                raise RoadFileError(
                    f"{piece.label}: {name} is {piece.values[field]!r}, but {first.label}, a "
                    f"piece of the same carriageway, has {first.values[field]!r}. Give the pieces "
                    "one value, or a `branch` if they are different lines."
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
    return replace(first, parts=lines)


def _describe_break(lines: Sequence[list[Position]]) -> str:
    ends = [
        (get_cumulative_lengths_m([end, other_end])[-1], end)
        for line, other in permutations(lines, 2)
        for end in (line[0], line[-1])
        for other_end in (other[0], other[-1])
    ]
    gap_m, (lat, lng) = min(ends)
    if gap_m == 0:
        return f"At [{lng}, {lat}], a piece is drawn against the traffic, or a ramp is included."
    return f"There is a gap of {gap_m:.1f} m at [{lng}, {lat}]."
