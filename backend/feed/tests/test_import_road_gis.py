"""The forms in which GIS tools export the same road."""

import pytest

from core.tests.helpers import read_json
from feed.tests.road_files import build_carriageway, get_vertices
from road.models import RoadSegment

pytestmark = pytest.mark.django_db


def add_elevations(features):
    for feature in features.values():
        for vertex in get_vertices(feature):
            vertex.append(35.5)


def add_table_columns(features):
    for feature in features.values():
        feature["properties"] = {"fid": 1, "km": None, "snapshotUrl": "", **feature["properties"]}


def promote_to_multi_geometries(features):
    for feature in features.values():
        geometry = feature["geometry"]
        geometry.update(type=f"Multi{geometry['type']}", coordinates=[geometry["coordinates"]])


def split_a_carriageway_into_parts(features):
    vertices = get_vertices(features["west"])
    features["west"]["geometry"] = {
        "type": "MultiLineString",
        "coordinates": [vertices[4:], vertices[:5]],
    }


def split_a_carriageway_into_features(features):
    west = features.pop("west")
    vertices = get_vertices(west)
    for index, piece in enumerate([vertices[9:], vertices[:5], vertices[4:10], vertices[:5]]):
        features[index] = west | {"geometry": {"type": "LineString", "coordinates": piece}}


def write_coordinates_as_strings(features):
    for feature in features.values():
        for vertex in get_vertices(feature):
            vertex[:] = map(str, vertex)


def use_shapefile_field_names(features):
    for feature in features.values():
        properties = feature["properties"]
        feature["properties"] = {name[:10].upper(): properties[name] for name in properties}


def convert_from_kml(features):
    properties = features["camera"]["properties"]
    properties.update(Name=properties.pop("name"), id="Road.7", id2=properties["id"], tessellate=-1)


def write_a_km_as_on_its_post(features):
    features["Bravo"]["properties"]["km"] = "6+000"


def repeat_a_vertex(features):
    get_vertices(features["west"]).insert(0, get_vertices(features["west"])[0])


def reverse_the_feature_order(features):
    for name in reversed(list(features)):
        features[name] = features.pop(name)


def change_the_value_types(features):
    features["checkpoint"]["properties"].update(id=12.0, limitKmh="90", type="Checkpoint")


def move_an_id_to_its_feature(features):
    features["camera"]["id"] = features["camera"]["properties"].pop("id")


class TestFileFromGisTools:
    @pytest.mark.parametrize(
        "edit",
        [
            add_elevations,
            add_table_columns,
            promote_to_multi_geometries,
            split_a_carriageway_into_parts,
            split_a_carriageway_into_features,
            write_coordinates_as_strings,
            use_shapefile_field_names,
            convert_from_kml,
            write_a_km_as_on_its_post,
            repeat_a_vertex,
            reverse_the_feature_order,
            change_the_value_types,
            move_an_id_to_its_feature,
        ],
    )
    def test_gives_the_same_road(self, run_import, features, edit):
        run_import(features)
        expected = read_json("/static")
        edit(features)

        run_import(features)

        assert read_json("/static") == expected

    def test_each_piece_has_its_own_free_flow_speed(self, run_import, features):
        features["west"] = build_carriageway("W", "Charlie", [0, 3], offset_m=5)
        features["slow piece"] = build_carriageway("W", "Charlie", [3, 15], offset_m=5)
        features["slow piece"]["properties"]["freeFlowSpeedKmh"] = 60

        run_import(features)

        segments = RoadSegment.objects.filter(direction="W")
        assert [segment.free_flow_minutes for segment in segments] == [2 + 3, 9]

    def test_may_start_with_a_byte_order_mark(self, run_import, features):
        run_import(features, encoding="utf-8-sig")

        assert RoadSegment.objects.count() == 4
