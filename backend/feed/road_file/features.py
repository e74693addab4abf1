"""Parsing of a road file into features that are each valid on their own."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any

from rest_framework.exceptions import ParseError, ValidationError

from core.parsers import parse_json
from feed.parsing import iterate_field_errors, omit_empty_values
from feed.road_file.geojson import parse_positions
from feed.road_file.serializers import (
    SERIALIZER_BY_FEATURE_TYPE,
    FeatureTypeSerializer,
    HeaderSerializer,
)
from road.geometry import Position
from road.validation import FieldValues


class RoadFileError(Exception):
    """Each argument is one message that names a feature and a cause."""

    def __str__(self) -> str:
        return "\n".join(self.args)


@dataclass(frozen=True)
class Feature:
    label: str
    type: str
    values: FieldValues
    positions: list[Position]


@dataclass(frozen=True)
class RoadFile:
    header: FieldValues
    features: list[Feature]

    def filter_features(self, feature_type: str) -> list[Feature]:
        return [feature for feature in self.features if feature.type == feature_type]


def parse_road_file(content: bytes, header_overrides: Mapping[str, Any]) -> RoadFile:
    try:
        collection = parse_json(content)
    except ParseError as error:
        raise RoadFileError(str(error)) from error
    if not isinstance(collection, dict) or not isinstance(collection.get("features"), list):
        raise RoadFileError("Expected a GeoJSON FeatureCollection.")

    messages = []
    header = HeaderSerializer(data={**omit_empty_values(collection), **header_overrides})
    if not header.is_valid():
        messages += _format_errors("FeatureCollection", ValidationError(header.errors))
    features = []
    for index, item in enumerate(collection["features"]):
        properties = _get_properties(item)
        label = _format_label(index, properties)
        try:
            features.append(_parse_feature(label, properties, item))
        except ValidationError as error:
            messages += _format_errors(label, error)
    if messages:
        raise RoadFileError(*messages)
    return RoadFile(header.validated_data, features)


def require_unique(features: Iterable[Feature], field: str) -> None:
    feature_by_value: dict[object, Feature] = {}
    for feature in features:
        first = feature_by_value.setdefault(feature.values[field], feature)
        if first is not feature:
            raise RoadFileError(f"{feature.label}: {field}: {first.label} has the same value.")


def _get_properties(item: Any) -> dict[str, Any]:
    if not isinstance(item, dict) or not isinstance(item.get("properties"), dict):
        return {}
    # Some exporters move the id property to the feature itself.
    return {**omit_empty_values({"id": item.get("id")}), **omit_empty_values(item["properties"])}


def _format_label(index: int, properties: Mapping[str, Any]) -> str:
    identifiers = [properties[key] for key in ("name", "id", "direction") if key in properties]
    if not identifiers:
        return f"features[{index}]"
    return f"features[{index}] ({properties.get('type', 'no type')} {identifiers[0]!r})"


def _parse_feature(label: str, properties: dict[str, Any], item: Any) -> Feature:
    feature_type = FeatureTypeSerializer().run_validation(properties)["type"]
    values = SERIALIZER_BY_FEATURE_TYPE[feature_type]().run_validation(properties)
    geometry_type = "LineString" if feature_type == "carriageway" else "Point"
    positions = parse_positions(item.get("geometry"), expected_type=geometry_type)
    return Feature(label, feature_type, values, positions)


def _format_errors(label: str, error: ValidationError) -> list[str]:
    return [f"{label}: {field}: {message}" for field, message in iterate_field_errors(error)]
