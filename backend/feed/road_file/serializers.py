"""Validation of a road file's header and of each feature type's properties."""

from django.core.validators import validate_slug
from rest_framework import serializers

from cameras.models import SNAPSHOT_URL_MAX_LENGTH
from core.fields import CaseInsensitiveChoiceField, NumberField
from road.fields import BranchField, IdField, SpeedLimitField
from road.models import (
    MAIN_LINE,
    NAME_MAX_LENGTH,
    SPEED_LIMIT_MAX_KMH,
    SPEED_LIMIT_MIN_KMH,
    CheckpointKind,
    Direction,
)


class HeaderSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=NAME_MAX_LENGTH)
    attribution = serializers.CharField(default="")
    provinces = serializers.ListField(
        child=serializers.CharField(max_length=NAME_MAX_LENGTH),
        allow_empty=False,
        error_messages={"required": "Add this member to the file, or pass --province."},
    )


class FeatureSerializer(serializers.Serializer):
    branch = BranchField(default=MAIN_LINE)


class CarriagewaySerializer(FeatureSerializer):
    direction = CaseInsensitiveChoiceField(Direction.choices)
    destination = serializers.CharField(max_length=NAME_MAX_LENGTH)
    freeFlowSpeedKmh = NumberField(
        source="free_flow_speed_kmh", min_value=SPEED_LIMIT_MIN_KMH, max_value=SPEED_LIMIT_MAX_KMH
    )


class JunctionSerializer(FeatureSerializer):
    name = serializers.CharField(max_length=NAME_MAX_LENGTH)
    km = NumberField(min_value=0)


class CheckpointSerializer(FeatureSerializer):
    id = IdField()
    kind = CaseInsensitiveChoiceField(CheckpointKind.choices)
    direction = CaseInsensitiveChoiceField(Direction.choices)
    limitKmh = SpeedLimitField(source="limit_kmh")


class ServiceAreaSerializer(FeatureSerializer):
    id = IdField()
    name = serializers.CharField(max_length=NAME_MAX_LENGTH)
    direction = CaseInsensitiveChoiceField(Direction.choices)


class CameraSerializer(ServiceAreaSerializer):
    # A camera's id is part of its URLs.
    id = IdField(validators=[validate_slug])
    # Not a URLField, which rejects the single-label host names of a private network.
    snapshotUrl = serializers.RegexField(
        r"^https?://\S+$",
        source="snapshot_url",
        max_length=SNAPSHOT_URL_MAX_LENGTH,
        required=False,
        error_messages={"invalid": "Expected an http or https URL."},
    )


SERIALIZER_BY_FEATURE_TYPE = {
    "carriageway": CarriagewaySerializer,
    "junction": JunctionSerializer,
    "checkpoint": CheckpointSerializer,
    "camera": CameraSerializer,
    "service_area": ServiceAreaSerializer,
}


class FeatureTypeSerializer(serializers.Serializer):
    type = CaseInsensitiveChoiceField(list(SERIALIZER_BY_FEATURE_TYPE))
