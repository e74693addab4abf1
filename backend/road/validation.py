"""Rules that the road file, the feed and the desk share.

Each `clean_*` function takes values by model field name, returns them normalised, and raises
ValidationError keyed by model field name.
"""

from datetime import datetime, timedelta
from typing import Any

from django.core.exceptions import ValidationError
from django.utils import timezone
from django.utils.translation import gettext as _

from road.carriageways import Carriageway, Carriageways
from road.geometry import KM_DECIMALS, MAX_LATITUDE, MeasuredLine, Position
from road.models import MAIN_LINE

MAX_CLOCK_SKEW = timedelta(minutes=2)
MAX_DISTANCE_FROM_ROAD_M = 200
MAX_KM_DISAGREEMENT_KM = 0.5
# Operators round the last km post, so a km this close to an end of the road means that end.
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
        raise ValidationError({end_field: _("The end time must be later than the start time.")})


def clean_branch(name: str | None, carriageways: Carriageways) -> str:
    """Return the road's own spelling of the branch `name`, or MAIN_LINE if it is empty."""
    if not name:
        return MAIN_LINE
    for branch in carriageways.branch_names:
        if branch.casefold() == name.casefold():
            return branch
    expected = " or ".join([*map(repr, carriageways.branch_names), "none for the main line"])
    raise ValidationError({"branch": f"The road has no branch {name!r}. Expected {expected}."})


def select_carriageway(values: FieldValues, carriageways: Carriageways) -> Carriageway:
    """Return the carriageway of `direction` and the optional `branch` in `values`."""
    return carriageways[clean_branch(values.get("branch"), carriageways), values["direction"]]


def describe_line(branch: str) -> str:
    return _("the %(branch)s branch") % {"branch": branch} if branch else _("the road")


def clean_km(km: float, carriageway: Carriageway, *, field: str) -> float:
    clamped_km = min(max(km, carriageway.min_km), carriageway.max_km)
    if abs(km - clamped_km) > ROAD_END_TOLERANCE_KM:
        message = _("km %(km)g is outside %(line)s (km %(min_km)g to %(max_km)g).") % {
            "km": km,
            "line": describe_line(carriageway.branch),
            "min_km": carriageway.min_km,
            "max_km": carriageway.max_km,
        }
        raise ValidationError({field: message})
    return round(clamped_km, KM_DECIMALS)


def project_to_km(position: Position, carriageway: Carriageway, *, field: str) -> float:
    """Return the km of `position`, which must be near `carriageway`."""
    match = carriageway.project(position)
    if match.distance_m > MAX_DISTANCE_FROM_ROAD_M:
        message = describe_distant_position(position, carriageway.line, carriageway.branch)
        raise ValidationError({field: message})
    return match.km


def is_near_line(position: Position, line: MeasuredLine) -> bool:
    return (
        abs(position.lat) <= MAX_LATITUDE
        and line.project(position).distance_m <= MAX_DISTANCE_FROM_ROAD_M
    )


def describe_distant_position(position: Position, line: MeasuredLine, branch: str) -> str:
    if is_near_line(position.swap_axes(), line):
        return "Latitude and longitude are swapped."
    return (
        f"The point is {line.project(position).distance_m:.0f} m from {describe_line(branch)}; "
        f"the maximum is {MAX_DISTANCE_FROM_ROAD_M} m."
    )


def clean_road_point(values: FieldValues, carriageways: Carriageways) -> FieldValues:
    """Complete `branch`, `km`, `lat` and `lng` from `direction` and the km, coordinates or both.

    Without `branch`, a km is on the main line, and coordinates alone are on the nearest line.
    A stated km is kept.
    """
    km, lat, lng = values.get("km"), values.get("lat"), values.get("lng")
    position = None if lat is None or lng is None else Position(lat, lng)
    carriageway = select_carriageway(values, carriageways)
    if km is not None:
        km = clean_km(km, carriageway, field="km")
        if position is None:
            position = carriageway.line.interpolate(km)
        else:
            _validate_position_at_km(position, km, carriageway, carriageways)
    elif position is not None:
        if not carriageway.branch:
            carriageway = select_line(position, carriageway, carriageways)
        km = project_to_km(position, carriageway, field="lat")
    else:
        raise ValidationError({"km": "Either km, or both lat and lng, are required."})
    return {**values, "branch": carriageway.branch, "km": km, **position.round()._asdict()}


def select_line(
    position: Position, default: Carriageway, carriageways: Carriageways
) -> Carriageway:
    """Return the line that `position` is on in the direction of `default`, or else `default`."""
    match = carriageways.find_nearest(position, direction=default.direction)
    return match.carriageway if match.distance_m <= MAX_DISTANCE_FROM_ROAD_M else default


def _validate_position_at_km(
    position: Position, km: float, carriageway: Carriageway, carriageways: Carriageways
) -> None:
    if not carriageway.branch and not is_near_line(position, carriageway.line):
        branch = select_line(position, carriageway, carriageways).branch
        if branch:
            raise ValidationError({"branch": f"lat and lng are on the {branch} branch: name it."})
    projected_km = project_to_km(position, carriageway, field="lat")
    if abs(km - projected_km) > MAX_KM_DISAGREEMENT_KM:
        raise ValidationError({"km": f"km is {km:g}, but lat and lng are at km {projected_km:g}."})


def clean_checkpoint(values: FieldValues, carriageways: Carriageways) -> FieldValues:
    validate_time_window(values.get("active_from"), values.get("active_to"), end_field="active_to")
    return clean_road_point(values, carriageways)
