"""Placement of checkpoints, cameras and service areas on the carriageways."""

from collections.abc import Sequence

from django.core.exceptions import ValidationError

from feed.road_file.features import Feature, RoadFileError, require_unique
from road.carriageways import Carriageways
from road.geometry import Position
from road.validation import MAX_DISTANCE_FROM_ROAD_M, FieldValues, clean_road_point


def locate_points(features: Sequence[Feature], carriageways: Carriageways) -> list[FieldValues]:
    """Return each feature's values with its branch, km and coordinates."""
    require_unique(features, "id")
    points = []
    messages = []
    for feature in features:
        try:
            points.append(_locate_point(feature, carriageways))
        except ValidationError as error:
            messages.append(f"{feature.label}: {error.messages[0]}")
    if messages:
        raise RoadFileError(*messages)
    return points


def _locate_point(feature: Feature, carriageways: Carriageways) -> FieldValues:
    point = clean_road_point(feature.values | feature.positions[0]._asdict(), carriageways)
    return point | {"km": _get_posted_km(point, carriageways)}


def _get_posted_km(point: FieldValues, carriageways: Carriageways) -> float:
    """km posts are measured along the ascending carriageway, and repeated opposite it."""
    ascending = next(
        carriageway
        for carriageway in carriageways
        if carriageway.branch == point["branch"] and not carriageway.is_km_descending
    )
    match = ascending.project(Position(point["lat"], point["lng"]))
    return match.km if match.distance_m <= MAX_DISTANCE_FROM_ROAD_M else point["km"]
