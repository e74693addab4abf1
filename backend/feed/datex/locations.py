"""Reads a situation record's location as lines and points in WGS 84."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from enum import Enum, auto

from feed.datex.coordinates import UnusableLocationError, read_positions
from feed.datex.elements import (
    Element,
    find_descendant,
    find_text,
    get_name,
    get_text,
    list_children,
    list_texts,
)
from road.geometry import Position

BOTH_DIRECTION_VALUES = {"both", "bothWays", "allDirections"}
COMPASS_DIRECTIONS = [
    *("northBound", "northEastBound", "eastBound", "southEastBound"),
    *("southBound", "southWestBound", "westBound", "northWestBound"),
]


class RoadPart(Enum):
    MAIN = auto()
    EXIT = auto()
    ENTRY = auto()
    # An exit or an entry, as its geometry shows.
    RAMP = auto()
    OTHER = auto()


PART_BY_CARRIAGEWAY = {
    "exitSlipRoad": RoadPart.EXIT,
    "entrySlipRoad": RoadPart.ENTRY,
    "slipRoads": RoadPart.RAMP,
    "connectingCarriageway": RoadPart.RAMP,
    "onConnector": RoadPart.RAMP,
    **dict.fromkeys(
        [
            *("parallelCarriageway", "leftHandParallelCarriageway", "rightHandParallelCarriageway"),
            *("leftHandFeederRoad", "rightHandFeederRoad", "serviceRoad", "roundabout"),
            *("cycleTrack", "footpath", "atRestArea", "atServiceArea"),
        ],
        RoadPart.OTHER,
    ),
}


@dataclass(frozen=True)
class Location:
    """A point, or a line in driving order."""

    positions: tuple[Position, ...]
    part: RoadPart
    is_both_directions: bool
    # Of a point: measured, or else the general direction of its road, such as "eastbound".
    bearing_degrees: float | None = None
    compass_degrees: float | None = None


def find_location_element(record: Element) -> Element | None:
    """A diversion's `alternativeRoute` is not the record's location."""
    return next(iter(list_children(record, "locationReference", "groupOfLocations")), None)


def read_locations(record: Element) -> list[Location]:
    """Return the locations that have coordinates. Raises UnusableLocationError if none has."""
    root = find_location_element(record)
    if root is None:
        raise UnusableLocationError("no coordinates")
    is_both_directions = _has_both_directions(
        list_children(record, "applicableForTrafficDirection")
    )
    try:
        locations = [_read_location(item, is_both_directions) for item in _iterate_members(root)]
    except ValueError as error:
        raise UnusableLocationError("invalid coordinates") from error
    if located := [location for location in locations if location.positions]:
        return located
    has_alert_c = find_descendant(root, "alertCPoint", "alertCLinear", "alertCArea") is not None
    raise UnusableLocationError("only ALERT-C codes" if has_alert_c else "no coordinates")


def _iterate_members(element: Element) -> Iterator[Element]:
    """Flatten groups and itineraries."""
    members = list_children(
        element, "locationContainedInGroup", "locationContainedInItinerary", "location"
    )
    if not members:
        yield element
    for member in members:
        yield from _iterate_members(member)


def _read_location(element: Element, is_both_directions: bool) -> Location:
    bearing = find_text(element, "bearing")
    compass = find_text(element, "tpegDirection", "directionBoundAtPoint", "directionAtPoint")
    location = Location(
        # Without repeats, a line of zero length is a point.
        positions=tuple(dict.fromkeys(read_positions(element))),
        part=_read_part(element),
        is_both_directions=is_both_directions or _has_both_directions(list(element.iter())),
        bearing_degrees=float(bearing) if bearing else None,
        compass_degrees=(
            360 * COMPASS_DIRECTIONS.index(compass) / len(COMPASS_DIRECTIONS)
            if compass in COMPASS_DIRECTIONS
            else None
        ),
    )
    return _apply_opposite_carriageway(location, list_texts(element, "carriageway"))


def _apply_opposite_carriageway(location: Location, carriageways: list[str]) -> Location:
    if "oppositeCarriageway" not in carriageways:
        return location
    if "mainCarriageway" in carriageways:
        return replace(location, is_both_directions=True)
    return replace(
        location,
        positions=location.positions[::-1],
        bearing_degrees=_reverse_bearing(location.bearing_degrees),
        compass_degrees=_reverse_bearing(location.compass_degrees),
    )


def _reverse_bearing(degrees: float | None) -> float | None:
    return None if degrees is None else (degrees + 180) % 360


def _has_both_directions(elements: list[Element]) -> bool:
    """Each referencing method has its own element for the direction, with the same values."""
    return any(
        get_text(element) in BOTH_DIRECTION_VALUES and "direction" in get_name(element).lower()
        for element in elements
    )


def _read_part(element: Element) -> RoadPart:
    carriageways = list_texts(element, "carriageway")
    if "mainCarriageway" in carriageways:
        return RoadPart.MAIN
    names = carriageways + list_texts(element, "locationDescriptor", "infrastructureDescriptor")
    parts = (PART_BY_CARRIAGEWAY[name] for name in names if name in PART_BY_CARRIAGEWAY)
    return next(parts, RoadPart.MAIN)
