"""Reading of a CSV of checkpoints, cameras and service areas."""

from rest_framework.exceptions import ValidationError

from core.input_errors import InputError
from core.tables import TableError, read_table, remove_zero_fraction
from feed.road_file.features import Feature, format_label, list_input_errors
from feed.road_file.serializers import (
    POINT_TYPES,
    PROPERTY_NAMES,
    CoordinatesSerializer,
    validate_properties,
)
from road.geometry import Position

REQUIRED_COLUMNS = ["type", "id", "direction"]
COLUMN_BY_ALIAS = {"latitude": "lat", "longitude": "lng", "lon": "lng"}
OPTIONAL_COLUMNS = [*PROPERTY_NAMES, "lat", "lng", *COLUMN_BY_ALIAS]


def parse_points_table(content: bytes, *, file_name: str) -> tuple[list[Feature], list[InputError]]:
    try:
        rows = list(read_table(content, required=REQUIRED_COLUMNS, optional=OPTIONAL_COLUMNS))
    except TableError as error:
        return [], [InputError(file_name, str(error))]
    features = []
    errors = []
    for line_number, cells in rows:
        properties = {
            COLUMN_BY_ALIAS.get(column, column): remove_zero_fraction(text)
            for column, text in cells.items()
        }
        label = format_label(f"{file_name} line {line_number}", properties)
        try:
            features.append(_parse_row(label, properties))
        except ValidationError as error:
            errors += list_input_errors(label, error)
    return features, errors


def _parse_row(label: str, properties: dict[str, str]) -> Feature:
    feature_type, values = validate_properties(properties, feature_types=POINT_TYPES)
    parts = []
    if "lat" in properties or "lng" in properties:
        parts = [[Position(**CoordinatesSerializer().run_validation(properties))]]
    return Feature(label, feature_type, values, parts)
