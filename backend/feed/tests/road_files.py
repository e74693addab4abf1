"""Road files for the test road."""

import json
from io import StringIO

from django.core.management import call_command

from road.tests.factories import (
    BRANCH,
    BRANCH_JUNCTIONS,
    JUNCTIONS,
    get_branch_position,
    get_position,
)


def get_coordinates(km, offset_m=0):
    position = get_position(km, offset_m)
    return [position.lng, position.lat]


def build_point(feature_type, position_km, **properties):
    return {
        "type": "Feature",
        "properties": {"type": feature_type, **properties},
        "geometry": {"type": "Point", "coordinates": get_coordinates(position_km)},
    }


def build_carriageway(direction, destination, vertex_kms, offset_m):
    return {
        "type": "Feature",
        "properties": {
            "type": "carriageway",
            "direction": direction,
            "destination": destination,
            "freeFlowSpeedKmh": 90,
        },
        "geometry": {
            "type": "LineString",
            "coordinates": [get_coordinates(km, offset_m) for km in vertex_kms],
        },
    }


def build_features(junctions=JUNCTIONS):
    """Return the features by a short name, so that a test can edit one."""
    vertex_kms = range(junctions[-1][1] + 1)
    return {
        "west": build_carriageway("W", junctions[-1][0], vertex_kms, offset_m=5),
        "east": build_carriageway("E", junctions[0][0], reversed(vertex_kms), offset_m=-5),
        **{name: build_point("junction", km, name=name, km=km) for name, km in junctions},
        "checkpoint": build_point(
            "checkpoint", 2.5, id="12", kind="fixed", direction="E", limitKmh=90
        ),
        "camera": build_point("camera", 7, id="camera-1", name="Overpass", direction="W"),
        "area": build_point("service_area", 11, id="area-1", name="Meadow", direction="W"),
    }


def get_branch_coordinates(km, offset_m=0):
    position = get_branch_position(km, offset_m)
    return [position.lng, position.lat]


def move_to_branch(feature, coordinates):
    feature["properties"]["branch"] = BRANCH
    feature["geometry"]["coordinates"] = coordinates
    return feature


def build_branch_features():
    """Return the features of the test road's branch, to add to `build_features()`."""
    vertex_kms = range(BRANCH_JUNCTIONS[-1][1] + 1)
    outbound = [get_branch_coordinates(km, 5) for km in vertex_kms]
    inbound = [get_branch_coordinates(km, -5) for km in reversed(vertex_kms)]
    checkpoint = build_point("checkpoint", 0, id="13", kind="fixed", direction="W", limitKmh=70)
    return {
        "outbound": move_to_branch(build_carriageway("W", "Echo", [], 0), outbound),
        "inbound": move_to_branch(build_carriageway("E", "Alpha", [], 0), inbound),
        **{
            f"branch {name}": move_to_branch(
                build_point("junction", 0, name=name, km=km), get_branch_coordinates(km)
            )
            for name, km in BRANCH_JUNCTIONS
        },
        "branch checkpoint": move_to_branch(checkpoint, get_branch_coordinates(2.5)),
    }


def import_features(directory, features, *arguments, encoding="utf-8", **header):
    collection = {
        "type": "FeatureCollection",
        "name": "Test Expressway",
        "provinces": ["Northshire", "Southshire"],
        "features": list(features.values()),
        **header,
    }
    path = directory / "road.geojson"
    path.write_text(json.dumps(collection), encoding=encoding)
    output = StringIO()
    call_command("import_road", path, *arguments, stdout=output)
    return output.getvalue()


def get_vertices(feature):
    geometry = feature["geometry"]
    return [geometry["coordinates"]] if geometry["type"] == "Point" else geometry["coordinates"]


def swap_axes(feature):
    for vertex in get_vertices(feature):
        vertex.reverse()
