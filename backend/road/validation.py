"""Rules that the road file, the feed and the desk share.

Each `clean_*` function takes values by model field name, returns them normalised, and raises
ValidationError keyed by model field name.
"""

from datetime import datetime, timedelta
from typing import Any

from django.core.exceptions import ValidationError
from django.utils import timezone

from road.geometry import (
    KM_DECIMALS,
    MAX_LATITUDE,
    Carriageway,
    Carriageways,
    MeasuredLine,
    Position,
)

MAX_CLOCK_SKEW = timedelta(minutes=2)
MAX_DISTANCE_FROM_ROAD_M = 200
MAX_KM_DISAGREEMENT_KM = 0.5
# Operators round the last km marker, so a km this close to an end of the road means that end.
ROAD_END_TOLERANCE_KM = 0.5

FieldValues = dict[str, Any]


def validate_not_in_future(value: datetime) -> None:
    if value > timezone.now() + MAX_CLOCK_SKEW:
        raise ValidationError(
            f"{value.isoformat()} is more than {MAX_CLOCK_SKEW.seconds} s ahead of the server's "
            "clock. Check the sender's clock and UTC offset."
        )


def validate_time_window(start: datetime | None, end: datetime | None, *, end_field: str) -> None:
    if start and end and end <= start:
        raise ValidationError({end_field: "The end time must be later than the start time."})


def clean_km(km: float, carriageway: Carriageway, *, field: str) -> float:
    clamped_km = min(max(km, carriageway.min_km), carriageway.max_km)
    if abs(km - clamped_km) > ROAD_END_TOLERANCE_KM:
        road_range = f"km {carriageway.min_km:g} to {carriageway.max_km:g}"
        raise ValidationError({field: f"km {km:g} is outside the road ({road_range})."})
    return round(clamped_km, KM_DECIMALS)


def project_to_km(position: Position, carriageway: Carriageway, *, field: str) -> float:
    """Return the km of `position`, which must be near `carriageway`."""
    projection = carriageway.line.project(position)
    if projection.distance_m > MAX_DISTANCE_FROM_ROAD_M:
        message = describe_distant_position(position, carriageway.line)
        raise ValidationError({field: message})
    return round(projection.measure, KM_DECIMALS)


def is_near_line(position: Position, line: MeasuredLine) -> bool:
    return (
        abs(position.lat) <= MAX_LATITUDE
        and line.project(position).distance_m <= MAX_DISTANCE_FROM_ROAD_M
    )


def describe_distant_position(position: Position, line: MeasuredLine) -> str:
    if is_near_line(position.swap_axes(), line):
        return "Latitude and longitude are swapped."
    return (
        f"The point is {line.project(position).distance_m:.0f} m from the road; "
        f"the maximum is {MAX_DISTANCE_FROM_ROAD_M} m."
    )


def clean_checkpoint(values: FieldValues, carriageways: Carriageways) -> FieldValues:
    """Validate the time window, and derive km from the coordinates or the reverse."""
    validate_time_window(values.get("active_from"), values.get("active_to"), end_field="active_to")
    carriageway = carriageways[values["direction"]]
    km, lat, lng = values.get("km"), values.get("lat"), values.get("lng")
    if km is not None:
        km = clean_km(km, carriageway, field="km")

    if lat is not None and lng is not None:
        position = Position(lat, lng)
        projected_km = project_to_km(position, carriageway, field="lat")
        if km is None:
            km = projected_km
        if abs(km - projected_km) > MAX_KM_DISAGREEMENT_KM:
            raise ValidationError(
                {"km": f"km is {km:g}, but lat and lng are at km {projected_km:g}."}
            )
    elif km is not None:
        position = carriageway.line.interpolate(km)
    else:
        raise ValidationError({"km": "Either km, or both lat and lng, are required."})
    return {**values, "km": km, **position.round()._asdict()}
