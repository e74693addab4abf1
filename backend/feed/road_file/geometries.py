"""GeoJSON geometries as positions. GIS tools promote a geometry to its Multi type."""

import json
import reprlib
from typing import Any

import shapely
from rest_framework.exceptions import ValidationError

from core.tables import normalize_decimal
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE, Position

CONVERSION_HINT = (
    "Convert another format or coordinate system with: "
    "ogr2ogr -f GeoJSON -t_srs EPSG:4326 road.geojson INPUT"
)


def parse_point(geometry: Any) -> Position:
    parts = _parse_parts(geometry, expected_type="Point")
    if len(parts) > 1:
        raise _create_error(f"Expected one Point, found {len(parts)}.")
    return parts[0][0]


def parse_line_parts(geometry: Any) -> list[list[Position]]:
    return _parse_parts(geometry, expected_type="LineString")


def list_positions(shape: shapely.Geometry) -> list[Position]:
    """Return the vertices of `shape`, without their elevation."""
    return [Position(lat, lng) for lng, lat in shapely.get_coordinates(shape).tolist()]


def _parse_parts(geometry: Any, *, expected_type: str) -> list[list[Position]]:
    try:
        coordinates = _convert_strings(geometry["coordinates"])
        shape = shapely.from_geojson(json.dumps({**geometry, "coordinates": coordinates}))
    except (KeyError, RecursionError, TypeError, ValueError, shapely.errors.GEOSException) as error:
        raise _create_error(f"{reprlib.repr(geometry)} is not a GeoJSON geometry.") from error
    if shape.geom_type not in {expected_type, f"Multi{expected_type}"}:
        raise _create_error(f"Expected a {expected_type}, found a {shape.geom_type}.")
    if shape.is_empty:
        raise _create_error(f"The {expected_type} has no coordinates.")

    for lat, lng in list_positions(shape):
        if abs(lat) > MAX_LATITUDE or abs(lng) > MAX_LONGITUDE:
            raise _create_error(
                f"[{lng}, {lat}] is not [longitude, latitude] in degrees. {CONVERSION_HINT}"
            )
    return [list_positions(part) for part in shapely.get_parts(shape) if not part.is_empty]


def _convert_strings(coordinates: Any) -> Any:
    if isinstance(coordinates, list):
        return [_convert_strings(item) for item in coordinates]
    return float(normalize_decimal(coordinates)) if isinstance(coordinates, str) else coordinates


def _create_error(message: str) -> ValidationError:
    return ValidationError({"geometry": message})
