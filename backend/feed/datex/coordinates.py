"""Reads the coordinates of one location, in whichever way it gives them."""

import re

from feed.datex.elements import (
    Element,
    find_descendant,
    find_text,
    list_descendants,
)
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE, Position

GEOGRAPHIC_SYSTEM_PATTERN = re.compile(
    r"(.*\D)?(4326|4258|4937|4979)|(.*\W)?CRS:?84|(WGS.?84|ETRS.?89)(-LatLonh?)?|", re.IGNORECASE
)
SYSTEM_NAME_MAX_LENGTH = 60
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


def read_positions(element: Element) -> list[Position]:
    """Return a line in driving order, one point, or nothing. Raises ValueError for a bad number."""
    positions = _read_gml_line(element) or _read_point_line(element) or _read_point(element)
    if not all(abs(lat) <= MAX_LATITUDE and abs(lng) <= MAX_LONGITUDE for lat, lng in positions):
        raise UnusableLocationError("coordinates that are not in degrees")
    return positions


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
