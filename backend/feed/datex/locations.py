"""Reads a situation record's location as lines and points in WGS 84."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from feed.datex.elements import (
    Element,
    find_descendant,
    find_text,
    get_name,
    get_text,
    list_children,
    list_descendants,
    list_texts,
)
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE, Position

GEOGRAPHIC_SYSTEM_PATTERN = re.compile(
    r"(.*\D)?(4326|4258|4937|4979)|(.*\W)?CRS:?84|(WGS.?84|ETRS.?89)(-LatLonh?)?|", re.IGNORECASE
)
SYSTEM_NAME_MAX_LENGTH = 60
BOTH_DIRECTION_VALUES = {"both", "bothWays", "allDirections"}
COMPASS_DIRECTIONS = [
    *("northBound", "northEastBound", "eastBound", "southEastBound"),
    *("southBound", "southWestBound", "westBound", "northWestBound"),
]
# The elements that hold a line's points, for each way of giving a line without GML.
LINE_POINT_NAMES = [
    ("from", "to"),
    ("start", "intermediate", "end"),
    ("linearCoordinatesStartPoint", "linearCoordinatesEndPoint"),
]
POINT_NAMES = [
    "pointByCoordinates",
    "framedPoint",
    "point",
    "locationForDisplay",
    "coordinatesForDisplay",
]


class UnusableLocationError(Exception):
    """The message is the reason under which the record is counted."""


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
    positions = _read_gml_line(element) or _read_point_line(element) or _read_point(element)
    if not all(abs(lat) <= MAX_LATITUDE and abs(lng) <= MAX_LONGITUDE for lat, lng in positions):
        raise UnusableLocationError("coordinates that are not in degrees")
    bearing = find_text(element, "bearing")
    compass = find_text(element, "tpegDirection", "directionBoundAtPoint", "directionAtPoint")
    return Location(
        # Without repeats, a line of zero length is a point.
        positions=tuple(dict.fromkeys(positions)),
        part=_read_part(element),
        is_both_directions=is_both_directions or _has_both_directions(list(element.iter())),
        bearing_degrees=float(bearing) if bearing else None,
        compass_degrees=(
            360 * COMPASS_DIRECTIONS.index(compass) / len(COMPASS_DIRECTIONS)
            if compass in COMPASS_DIRECTIONS
            else None
        ),
    )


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


def _read_gml_line(element: Element) -> list[Position]:
    line = find_descendant(element, "gmlLineString")
    if line is None:
        return []
    system_name = (line.get("srsName") or find_text(line, "srsName")).strip()
    if not GEOGRAPHIC_SYSTEM_PATTERN.fullmatch(system_name):
        raise UnusableLocationError(f"coordinate system {system_name[:SYSTEM_NAME_MAX_LENGTH]}")
    numbers = [float(text) for text in find_text(line, "posList").replace(",", " ").split()]
    step = int(line.get("srsDimension") or 2)
    return [Position(*pair) for pair in zip(numbers[::step], numbers[1::step], strict=True)]


def _read_point_line(element: Element) -> list[Position]:
    for names in LINE_POINT_NAMES:
        # By name, because the schema puts `to` before `from`.
        points = [point for name in names for point in list_descendants(element, name)]
        positions = [position for point in points for position in _read_coordinates(point)]
        if len(positions) > 1 and find_descendant(element, "framedPoint") is None:
            return positions
    return []


def _read_point(element: Element) -> list[Position]:
    points = [point for name in POINT_NAMES for point in list_descendants(element, name)]
    return [position for point in points for position in _read_coordinates(point)][:1]


def _read_coordinates(point: Element) -> list[Position]:
    lat, lng = find_text(point, "latitude"), find_text(point, "longitude")
    return [Position(float(lat), float(lng))] if lat and lng else []
