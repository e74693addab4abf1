from functools import partial

import pytest
from django.core.management import CommandError, call_command

from feed.tests.road_files import build_point, get_coordinates, get_vertices, swap_axes
from road.models import Source
from road.tests.factories import CheckpointFactory
from traffic.tests.factories import TrafficEventFactory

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
        ("area", {"coordinates": [678000.0, 4848000.0]}, "'Meadow'.*ogr2ogr .*EPSG:4326"),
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
        ("checkpoint", {"kind": "mobile"}, "'12'.*kind: .*through the feed or the desk"),
        ("area", {"km": 11.6}, "'Meadow'.*km is 11.6, but lat and lng are at km 11"),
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


@pytest.mark.parametrize("source", [Source.FEED, Source.DESK])
def test_refuses_the_id_of_a_checkpoint_from_another_source(run_import, features, source):
    CheckpointFactory(id="12", source=source)

    with pytest.raises(CommandError, match=f"'12'.*from the {source} has this id"):
        run_import(features)


def split_westbound_carriageway(features, *pieces, **second_properties):
    west = features["west"]
    features["second piece"] = {"properties": west["properties"] | second_properties}
    for name, piece in zip(["west", "second piece"], pieces, strict=True):
        coordinates = [get_coordinates(km) for km in piece]
        features[name]["geometry"] = {"type": "LineString", "coordinates": coordinates}


@pytest.mark.parametrize(
    ("second_piece", "properties", "pattern"),
    [
        ([5.04, 15], {}, r"form 2 lines.*gap of 40.0 m at \[9.93"),
        ([15, 5], {}, r"At \[9.93.*drawn against the traffic"),
        ([5, 15], {"destination": "Zulu"}, "destination is 'Zulu', but .* has 'Charlie'"),
    ],
)
def test_refuses_pieces_that_do_not_join(run_import, features, second_piece, properties, pattern):
    split_westbound_carriageway(features, [0, 5], second_piece, **properties)

    with pytest.raises(CommandError, match=pattern):
        run_import(features)


@pytest.mark.parametrize(
    "create_record",
    [partial(TrafficEventFactory, start_km=9, end_km=10), partial(CheckpointFactory, km=9)],
    ids=["event", "checkpoint"],
)
def test_refuses_to_leave_a_current_record_beyond_the_road(run_import, features, create_record):
    run_import(features)
    create_record(id="live", source=Source.FEED)
    for name in ("Charlie", "camera", "area"):
        del features[name]

    with pytest.raises(CommandError, match=r"'live'\): In the file, the road has only km 0 to 6"):
        run_import(features)


def test_groups_a_repeated_error(run_import, features):
    for index in range(500):
        features[index] = build_point("street_lamp", 1, id=index)

    with pytest.raises(CommandError, match="Likewise 499 more") as error:
        run_import(features)

    assert len(str(error.value).splitlines()) == 2


@pytest.mark.parametrize("content", [b"<kml/>", b"SQLite format 3\x00\xff", b"[]"])
def test_another_format_names_the_conversion_command(tmp_path, content):
    path = tmp_path / "road.gpkg"
    path.write_bytes(content)

    with pytest.raises(CommandError, match=r"road\.gpkg is not .*ogr2ogr -f GeoJSON"):
        call_command("import_road", path)


def test_refuses_missing_provinces(run_import, features):
    with pytest.raises(CommandError, match=r"provinces: .*--province"):
        run_import(features, provinces=None)


def test_refuses_missing_file(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_road", tmp_path / "absent.geojson")
