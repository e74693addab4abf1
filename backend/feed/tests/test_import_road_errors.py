import pytest
from django.core.management import CommandError, call_command

from feed.tests.road_files import build_point, get_coordinates, get_vertices, swap_axes

pytestmark = pytest.mark.django_db


def test_refuses_missing_carriageway(run_import, features):
    del features["east"]

    with pytest.raises(CommandError, match="carriageway with direction E is missing"):
        run_import(features)


def test_refuses_carriageway_drawn_backwards(run_import, features):
    get_vertices(features["east"]).reverse()

    with pytest.raises(CommandError, match="both start at 'Alpha'"):
        run_import(features)


def test_refuses_carriageways_that_start_at_their_destinations(run_import, features):
    get_vertices(features["east"]).reverse()
    get_vertices(features["west"]).reverse()

    with pytest.raises(CommandError, match=r"'W'\) starts at its destination, 'Charlie'"):
        run_import(features)


def test_refuses_carriageways_against_their_compass_directions(run_import, features):
    for name in ["east", "west"]:
        get_vertices(features[name]).reverse()
        features[name]["properties"]["destination"] = f"A city in the {name}"

    with pytest.raises(CommandError, match=r"'W'\) runs against its compass direction"):
        run_import(features)


def test_refuses_single_junction(run_import, features):
    del features["Bravo"], features["Charlie"]

    with pytest.raises(CommandError, match="At least two junctions"):
        run_import(features)


@pytest.mark.parametrize(
    ("name", "label"),
    [
        ("camera", "camera 'Overpass'"),
        ("Bravo", "junction 'Bravo'"),
        ("east", "carriageway 'E'"),
    ],
)
def test_refuses_swapped_axes_in_one_feature(run_import, features, name, label):
    swap_axes(features[name])

    with pytest.raises(CommandError, match=f"{label}.*longitude are swapped"):
        run_import(features)


def test_refuses_swapped_axes_in_the_whole_file(run_import, features):
    for feature in features.values():
        swap_axes(feature)

    with pytest.raises(CommandError, match="latitude and longitude are swapped in the file"):
        run_import(features)


@pytest.mark.parametrize(
    ("name", "geometry", "pattern"),
    [
        ("area", {"coordinates": get_coordinates(11, 305)}, "'Meadow'.* 300 m from the road"),
        ("area", {"coordinates": [678000.0, 4848000.0]}, "'Meadow'.*EPSG:4326"),
        ("area", {"coordinates": "10,45"}, "'Meadow'.*not a GeoJSON geometry"),
        ("area", {"coordinates": []}, "'Meadow'.*geometry"),
        ("west", {"type": "Point", "coordinates": [10, 45]}, "'W'.*Expected a LineString"),
    ],
)
def test_refuses_wrong_geometry(run_import, features, name, geometry, pattern):
    features[name]["geometry"].update(geometry)

    with pytest.raises(CommandError, match=pattern):
        run_import(features)


@pytest.mark.parametrize(
    ("name", "properties", "pattern"),
    [
        ("Charlie", {"km": 17.5}, "'Bravo'.*'Charlie'.*9.0 km apart along the road, not 11.5"),
        ("Bravo", {"name": "Alpha"}, "name: .*'Alpha'.* has the same value"),
        ("checkpoint", {"limitKmh": None}, r"features\[5\] \(checkpoint '12'\): limitKmh"),
        ("camera", {"type": "webcam"}, "'Overpass'.*type: .*received 'webcam'"),
        ("camera", {"id": "a/b"}, "'Overpass'.*id: "),
        ("camera", {"snapshotUrl": "rtsp://camera7"}, "'Overpass'.*http or https URL"),
    ],
)
def test_refuses_wrong_property(run_import, features, name, properties, pattern):
    features[name]["properties"].update(properties)

    with pytest.raises(CommandError, match=pattern):
        run_import(features)


def test_refuses_junctions_out_of_order(run_import, features):
    features["Delta"] = build_point("junction", 10, name="Delta", km=4)

    with pytest.raises(CommandError, match=r"'Delta'.* and .*'Bravo'.* are out of order"):
        run_import(features)


def test_refuses_repeated_id(run_import, features):
    features["second camera"] = features["camera"]

    with pytest.raises(CommandError, match=r"features\[8\].*id: features\[6\]"):
        run_import(features)


def test_refuses_missing_provinces(run_import, features):
    with pytest.raises(CommandError, match=r"provinces: .*--province"):
        run_import(features, provinces=None)


def test_refuses_missing_file(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_road", tmp_path / "absent.geojson")
