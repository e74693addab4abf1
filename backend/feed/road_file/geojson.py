import json
import reprlib
from typing import Any

import shapely
from rest_framework.exceptions import ValidationError

from road.geometry import MAX_LATITUDE, MAX_LONGITUDE, Position


def parse_positions(geometry: Any, *, expected_type: str) -> list[Position]:
    """Return the vertices of a GeoJSON Point or LineString, without their elevation.

    GIS tools promote geometries to their Multi type; one is accepted if it forms a single part.
    """
    try:
        shape = shapely.from_geojson(json.dumps(geometry))
    except shapely.errors.GEOSException as error:
        raise _create_error(f"{reprlib.repr(geometry)} is not a GeoJSON geometry.") from error
    if shape.geom_type == "MultiLineString":
        shape = shapely.line_merge(shape, directed=True)

    parts = shapely.get_parts(shape)
    if len(parts) != 1 or parts[0].is_empty:
        raise _create_error(f"Expected one continuous {expected_type}, found {len(parts)} parts.")
    if parts[0].geom_type != expected_type:
        raise _create_error(f"Expected a {expected_type}, found a {parts[0].geom_type}.")

    positions = [Position(lat, lng) for lng, lat in shapely.get_coordinates(parts[0]).tolist()]
    for lat, lng in positions:
        if abs(lat) > MAX_LATITUDE or abs(lng) > MAX_LONGITUDE:
            raise _create_error(
                f"[{lng}, {lat}] is not [longitude, latitude] in degrees. Export as EPSG:4326."
            )
    return positions


def _create_error(message: str) -> ValidationError:
    return ValidationError({"geometry": message})
