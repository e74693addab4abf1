"""Placement of checkpoints, cameras and service areas on the carriageways."""

from django.core.exceptions import ValidationError

from core.input_errors import InputError
from feed.road_file.features import Feature, RoadFile, raise_input_errors, require_unique
from feed.road_file.serializers import POINT_TYPES
from road.carriageways import Carriageways
from road.geometry import Position
from road.validation import MAX_DISTANCE_FROM_ROAD_M, FieldValues, clean_road_point


def locate_points(road_file: RoadFile, carriageways: Carriageways) -> dict[str, list[FieldValues]]:
    """Return, by feature type, each point's values with its branch, km and coordinates."""
    points_by_type: dict[str, list[FieldValues]] = {name: [] for name in POINT_TYPES}
    errors = []
    for feature_type, points in points_by_type.items():
        features = road_file.filter_features(feature_type)
        require_unique(features, "id")
        for feature in features:
            try:
                points.append(_locate_point(feature, carriageways))
            except ValidationError as error:
                errors.append(InputError(feature.label, error.messages[0]))
    raise_input_errors(errors)
    return points_by_type


def _locate_point(feature: Feature, carriageways: Carriageways) -> FieldValues:
    coordinates = feature.positions[0]._asdict() if feature.parts else {}
    point = clean_road_point(feature.values | coordinates, carriageways)
    if "km" in feature.values:
        return point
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
