"""The features of a road, each valid on its own, whichever file they come from."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any

from rest_framework.exceptions import ValidationError

from core.input_errors import InputError, format_input_errors
from feed.parsing import iterate_field_errors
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
    # The vertices of each part of its geometry. A point that has only a km has no part.
    parts: list[list[Position]]

    @property
    def positions(self) -> list[Position]:
        [positions] = self.parts
        return positions


@dataclass(frozen=True)
class RoadFile:
    header: FieldValues
    features: list[Feature]

    def filter_features(self, feature_type: str) -> list[Feature]:
        return [feature for feature in self.features if feature.type == feature_type]


def raise_input_errors(errors: list[InputError]) -> None:
    if errors:
        raise RoadFileError(*format_input_errors(errors))


def list_input_errors(label: str, error: ValidationError) -> list[InputError]:
    return [
        InputError(label, f"{field}: {message}") for field, message in iterate_field_errors(error)
    ]


def format_label(location: str, properties: Mapping[str, Any]) -> str:
    identifiers = [properties[key] for key in ("name", "id", "direction") if key in properties]
    if not identifiers:
        return location
    return f"{location} ({properties.get('type', 'no type')} {identifiers[0]!r})"


def require_unique(features: Iterable[Feature], field: str) -> None:
    feature_by_value: dict[object, Feature] = {}
    for feature in features:
        first = feature_by_value.setdefault(feature.values[field], feature)
        if first is not feature:
            raise RoadFileError(f"{feature.label}: {field}: {first.label} has the same value.")
