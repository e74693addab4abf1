"""Serializer fields for the operator's input and the public payloads."""

import math
import reprlib
from datetime import UTC, datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from road.models import ID_MAX_LENGTH, SPEED_LIMIT_MAX_KMH, SPEED_LIMIT_MIN_KMH


class TimestampField(serializers.DateTimeField):
    """Reads ISO 8601 with a mandatory UTC offset. Writes UTC, in whole seconds."""

    default_error_messages = {
        "invalid": "Expected an ISO 8601 time with a UTC offset, such as 2030-05-17T08:30:00+02:00."
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("invalid")
        try:
            return value.astimezone(UTC)
        except OverflowError:
            self.fail("overflow")

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="seconds").replace("+00:00", "Z")


class NumberField(serializers.FloatField):
    """A finite number, given as a JSON number or a string."""

    def to_internal_value(self, data: Any) -> float:
        try:
            number = float(data)
        except (TypeError, ValueError, OverflowError):
            number = math.nan
        if isinstance(data, bool) or not math.isfinite(number):
            raise serializers.ValidationError(
                f"Expected a number such as 12.5, received {reprlib.repr(data)}."
            )
        return number


class CaseInsensitiveChoiceField(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> str:
        for choice in self.choices:
            if str(data).strip().casefold() == choice.casefold():
                return choice
        raise serializers.ValidationError(
            f"Expected one of {', '.join(self.choices)}; received {reprlib.repr(data)}."
        )


class IdField(serializers.CharField):
    """A string or a number. Spreadsheet and GIS exports write the id 12 as 12.0."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=ID_MAX_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        if isinstance(data, float) and data.is_integer():
            data = int(data)
        return super().to_internal_value(data)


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
