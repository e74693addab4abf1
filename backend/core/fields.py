import math
import reprlib
from datetime import UTC, datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers


class TimestampField(serializers.DateTimeField):
    """Reads ISO 8601 with a mandatory UTC offset. Writes UTC, in whole seconds."""

    timespec = "seconds"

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
        return value.astimezone(UTC).isoformat(timespec=self.timespec).replace("+00:00", "Z")


class PreciseTimestampField(TimestampField):
    """Keeps the fraction of a second, which orders status changes."""

    timespec = "auto"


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
