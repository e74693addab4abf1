import math
from datetime import UTC
from typing import Any

from rest_framework import serializers


class UtcDateTimeField(serializers.DateTimeField):
    """Renders in UTC, whatever the time zone of the desk."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)


class FiniteFloatField(serializers.FloatField):
    """Accepts a decimal comma. Refuses booleans, infinity and NaN, which passes range checks."""

    def to_internal_value(self, data: Any) -> float:
        if isinstance(data, bool):
            self.fail("invalid")
        if isinstance(data, str):
            data = data.replace(",", ".")
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value
