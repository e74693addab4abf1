"""Serializer fields for road data."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from road.models import (
    ID_MAX_LENGTH,
    MAIN_LINE,
    NAME_MAX_LENGTH,
    SPEED_LIMIT_MAX_KMH,
    SPEED_LIMIT_MIN_KMH,
)


class IdField(serializers.CharField):
    """A string or a number. Spreadsheet and GIS exports write the id 12 as 12.0."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=ID_MAX_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        if isinstance(data, float) and data.is_integer():
            data = int(data)
        return super().to_internal_value(data)


class BranchField(serializers.CharField):
    """A branch name. MAIN_LINE is written as null, and read from null or a blank string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=NAME_MAX_LENGTH, allow_null=True, allow_blank=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return super().run_validation(data) or MAIN_LINE

    def to_representation(self, value: str) -> Any:
        return value or None


class SpeedLimitField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=SPEED_LIMIT_MIN_KMH, max_value=SPEED_LIMIT_MAX_KMH, **kwargs)


POSITION_SCHEMA = {
    "type": "array",
    "prefixItems": [{"type": "number"}, {"type": "number"}],
    "minItems": 2,
    "maxItems": 2,
}


@extend_schema_field({"type": "array", "items": POSITION_SCHEMA})
class PolylineField(serializers.JSONField):
    """[lat, lng] pairs."""
