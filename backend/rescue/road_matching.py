"""Checks the branch and km that a phone states against its coordinates.

The phone's copy of the road can be outdated, and a rescue request is never refused for that.
"""

from collections.abc import Mapping
from typing import Any

from rescue.models import FAR_FROM_ROAD_M
from road.carriageways import Carriageways, RoadMatch, load_carriageways
from road.geometry import Position
from road.models import MAIN_LINE

# Near a fork, the stated line is kept unless another one is nearer by this distance.
LINE_TOLERANCE_M = 100
# A less accurate fix gives no km.
MAX_ACCURACY_M = 500


def match_to_road(fields: Mapping[str, Any]) -> dict[str, Any]:
    """Return `fields` with `road_distance_m`, and with a branch and km that fit the coordinates."""
    carriageways = load_carriageways()
    if not any(carriageways):
        return dict(fields)

    position = Position(fields["lat"], fields["lng"])
    nearest = carriageways.find_nearest(position, direction=fields["direction"])
    matched_fields = {**fields, "road_distance_m": nearest.distance_m}
    if is_submitted_point_plausible(fields, nearest, carriageways):
        return matched_fields
    if nearest.distance_m > FAR_FROM_ROAD_M:
        return {**matched_fields, "branch": MAIN_LINE, "km": None}
    is_accurate = fields["km"] is not None or (fields["accuracy_m"] or 0) <= MAX_ACCURACY_M
    km = nearest.km if is_accurate else None
    return {**matched_fields, "branch": nearest.carriageway.branch, "km": km}


def is_submitted_point_plausible(
    fields: Mapping[str, Any], nearest: RoadMatch, carriageways: Carriageways
) -> bool:
    key = (fields["branch"], nearest.carriageway.direction)
    if fields["km"] is None or key not in carriageways:
        return False
    carriageway = carriageways[key]
    if carriageway.find_segment(fields["km"]) is None:
        return False
    distance_m = carriageway.project(Position(fields["lat"], fields["lng"])).distance_m
    return distance_m <= nearest.distance_m + LINE_TOLERANCE_M
