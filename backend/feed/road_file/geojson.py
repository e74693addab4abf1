"""Reading of a GeoJSON FeatureCollection, as GIS tools export it."""

from collections.abc import Mapping
from typing import Any

from rest_framework.exceptions import ParseError, ValidationError

from core.input_errors import InputError
from core.parsers import parse_json
from core.tables import normalize_name
from feed.parsing import omit_empty_values
from feed.road_file.features import Feature, RoadFileError, format_label, list_input_errors
from feed.road_file.geometries import CONVERSION_HINT, parse_line_parts, parse_point
from feed.road_file.serializers import PROPERTY_NAMES, validate_properties

SHAPEFILE_NAME_LENGTH = 10
NAME_BY_ALIAS = {
    normalize_name(alias): name
    for name in PROPERTY_NAMES
    for alias in (name, name[:SHAPEFILE_NAME_LENGTH])
}


def parse_collection(content: bytes, *, file_name: str) -> dict[str, Any]:
    try:
        collection = parse_json(content)
    except ParseError as error:
        raise RoadFileError(f"{file_name} is not GeoJSON. {error} {CONVERSION_HINT}") from error
    if not isinstance(collection, dict) or not isinstance(collection.get("features"), list):
        raise RoadFileError(f"{file_name} is not a GeoJSON FeatureCollection. {CONVERSION_HINT}")
    return collection


def parse_features(
    collection: Mapping[str, Any], *, label_prefix: str
) -> tuple[list[Feature], list[InputError]]:
    features = []
    errors = []
    for index, item in enumerate(collection["features"]):
        properties = _get_properties(item)
        label = format_label(f"{label_prefix}features[{index}]", properties)
        try:
            features.append(_parse_feature(label, properties, item))
        except ValidationError as error:
            errors += list_input_errors(label, error)
    return features, errors


def _get_properties(item: Any) -> dict[str, Any]:
    if not isinstance(item, dict) or not isinstance(item.get("properties"), dict):
        return {}
    properties = omit_empty_values(item["properties"])
    # In a converted KML file, `id` is the Placemark's own, and GDAL renames the data field.
    if "tessellate" in properties and "id2" in properties:
        properties["id"] = properties["id2"]
    aliased = {NAME_BY_ALIAS.get(normalize_name(key), key): properties[key] for key in properties}
    # Some exporters move the id property to the feature itself.
    return {**omit_empty_values({"id": item.get("id")}), **aliased, **properties}


def _parse_feature(label: str, properties: dict[str, Any], item: Any) -> Feature:
    feature_type, values = validate_properties(properties)
    geometry = item.get("geometry")
    if feature_type == "carriageway":
        parts = parse_line_parts(geometry)
    elif geometry is None and feature_type != "junction" and "km" in values:
        parts = []
    else:
        parts = [[parse_point(geometry)]]
    return Feature(label, feature_type, values, parts)
