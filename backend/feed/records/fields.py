from datetime import MAXYEAR, UTC, datetime
from typing import Any

from core.fields import NumberField, TimestampField
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


class LatitudeField(NumberField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE, **kwargs)


class LongitudeField(NumberField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE, **kwargs)


class StartTimeField(TimestampField):
    """Gives only times that every time zone can show, which those of year 1 or 9999 are not."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.year == MAXYEAR:
            self.fail("overflow")
        return max(super().enforce_timezone(value), UNIX_EPOCH)


class EndTimeField(TimestampField):
    """A time in year 9999, as databases write "never", is None."""

    def enforce_timezone(self, value: datetime) -> Any:
        return None if value.year == MAXYEAR else super().enforce_timezone(value)
