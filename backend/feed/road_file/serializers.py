"""Validation of a road file's header and of each feature type's properties."""

import unicodedata
from collections.abc import Mapping, Sequence
from typing import Any

from django.core.validators import validate_slug
from rest_framework import serializers

from cameras.models import SNAPSHOT_URL_MAX_LENGTH
from core.fields import CaseInsensitiveChoiceField, NumberField
from core.tables import normalize_decimal
from road.fields import BranchField, IdField, SpeedLimitField
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE
from road.km_text import normalize_km
from road.models import (
    MAIN_LINE,
    NAME_MAX_LENGTH,
    SPEED_LIMIT_MAX_KMH,
    SPEED_LIMIT_MIN_KMH,
    CheckpointKind,
    Direction,
)
from road.validation import FieldValues


class NameField(serializers.CharField):
    """Composes accents, so that a fork's name is equal on both of its lines."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=NAME_MAX_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", super().to_internal_value(data))


class DecimalCommaField(NumberField):
    def to_internal_value(self, data: Any) -> float:
        return super().to_internal_value(normalize_decimal(data) if isinstance(data, str) else data)


class KmField(NumberField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        return super().to_internal_value(normalize_km(data) if isinstance(data, str) else data)


class HeaderSerializer(serializers.Serializer):
    name = serializers.CharField(
        max_length=NAME_MAX_LENGTH,
        error_messages={"required": "Add this member to the file, or pass --name."},
    )
    attribution = serializers.CharField(default="")
    provinces = serializers.ListField(
        child=serializers.CharField(max_length=NAME_MAX_LENGTH),
        allow_empty=False,
        error_messages={"required": "Add this member to the file, or pass --province."},
    )


class CoordinatesSerializer(serializers.Serializer):
    lat = DecimalCommaField(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE)
    lng = DecimalCommaField(min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE)


class FeatureSerializer(serializers.Serializer):
    branch = BranchField(default=MAIN_LINE)


class CarriagewaySerializer(FeatureSerializer):
    direction = CaseInsensitiveChoiceField(Direction.choices)
    destination = NameField()
    freeFlowSpeedKmh = DecimalCommaField(
        source="free_flow_speed_kmh", min_value=SPEED_LIMIT_MIN_KMH, max_value=SPEED_LIMIT_MAX_KMH
    )


class JunctionSerializer(FeatureSerializer):
    name = NameField()
    km = KmField()


class PointSerializer(FeatureSerializer):
    id = IdField()
    direction = CaseInsensitiveChoiceField(Direction.choices)
    km = KmField(required=False)


class CheckpointSerializer(PointSerializer):
    kind = CaseInsensitiveChoiceField(CheckpointKind.choices)
    limitKmh = SpeedLimitField(source="limit_kmh")

    def validate_kind(self, kind: str) -> str:
        if kind == CheckpointKind.MOBILE:
            raise serializers.ValidationError(
                "A mobile checkpoint needs a time window. Publish it through the feed or the desk."
            )
        return kind


class ServiceAreaSerializer(PointSerializer):
    name = NameField()
    stationId = IdField(source="station_id", required=False)


class CameraSerializer(PointSerializer):
    # A camera's id is part of its URLs.
    id = IdField(validators=[validate_slug])
    name = NameField()
    # Not a URLField, which rejects the single-label host names of a private network.
    snapshotUrl = serializers.RegexField(
        r"^https?://\S+$",
        source="snapshot_url",
        max_length=SNAPSHOT_URL_MAX_LENGTH,
        required=False,
        error_messages={"invalid": "Expected an http or https URL."},
    )


SERIALIZER_BY_FEATURE_TYPE = {
    "carriageway": CarriagewaySerializer(),
    "junction": JunctionSerializer(),
    "checkpoint": CheckpointSerializer(),
    "camera": CameraSerializer(),
    "service_area": ServiceAreaSerializer(),
}
FEATURE_TYPES = list(SERIALIZER_BY_FEATURE_TYPE)
POINT_TYPES = ["checkpoint", "camera", "service_area"]
PROPERTY_NAMES = {"type"}.union(*(item.fields for item in SERIALIZER_BY_FEATURE_TYPE.values()))


def validate_properties(
    properties: Mapping[str, Any], *, feature_types: Sequence[str] = FEATURE_TYPES
) -> tuple[str, FieldValues]:
    """Return a feature's type, and its values by model field name."""
    try:
        type_field = CaseInsensitiveChoiceField(feature_types)
        feature_type = type_field.run_validation(properties.get("type", serializers.empty))
    except serializers.ValidationError as error:
        raise serializers.ValidationError({"type": error.detail}) from error
    return feature_type, SERIALIZER_BY_FEATURE_TYPE[feature_type].run_validation(properties)
