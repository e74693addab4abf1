import pytest
from django.core.management import CommandError

from cameras.models import Camera
from cameras.tests.factories import create_frame
from core.tests.helpers import read_json
from feed.tests.road_files import get_vertices, swap_axes
from road.geometry import WGS84
from road.models import RoadSegment, Source
from road.tests.factories import ORIGIN, CheckpointFactory, FuelPriceFactory, get_position
from weather.tests.factories import ForecastFactory

pytestmark = pytest.mark.django_db


class TestValidFile:
    def test_splits_both_carriageways_at_the_junctions_in_driving_order(self, run_import, features):
        run_import(features)

        segments = read_json("/static")["segments"]

        assert {segment["id"]: (segment["startKm"], segment["endKm"]) for segment in segments} == {
            "w-alpha-bravo": (0, 6),
            "w-bravo-charlie": (6, 15),
            "e-charlie-bravo": (15, 6),
            "e-bravo-alpha": (6, 0),
        }

    def test_polyline_is_the_rounded_part_of_its_carriageway(self, run_import, features):
        run_import(features)

        polyline = RoadSegment.objects.get(id="e-bravo-alpha").polyline

        assert polyline == [list(get_position(km, offset_m=-5).round()) for km in range(6, -1, -1)]

    def test_free_flow_time_is_the_length_at_the_free_flow_speed(self, run_import, features):
        run_import(features)

        assert RoadSegment.objects.get(id="w-alpha-bravo").free_flow_minutes == pytest.approx(4)

    def test_derives_the_km_of_each_point(self, run_import, features):
        run_import(features)

        static_data = read_json("/static")

        kms = [static_data[name][0]["km"] for name in ["checkpoints", "cameras", "serviceAreas"]]
        assert kms == pytest.approx([2.5, 7, 11], abs=0.002)

    def test_keeps_a_stated_km(self, run_import, features):
        features["camera"]["properties"]["km"] = 7.25

        run_import(features)

        assert Camera.objects.get().km == 7.25

    def test_point_may_have_a_km_instead_of_a_geometry(self, run_import, features):
        features["camera"]["properties"]["km"] = 9
        features["camera"]["geometry"] = None

        run_import(features)

        assert Camera.objects.get().lng == pytest.approx(get_position(9).lng, abs=0.00005)

    def test_stores_a_snapshot_url(self, run_import, features):
        features["camera"]["properties"]["snapshotUrl"] = "http://camera7/still.jpg"

        run_import(features)

        assert Camera.objects.get().snapshot_url == "http://camera7/still.jpg"

    def test_road_that_runs_mostly_north_may_use_either_label(self, run_import, features):
        for feature in features.values():
            for vertex in get_vertices(feature):
                _, _, distance_m = WGS84.inv(ORIGIN.lng, ORIGIN.lat, *vertex)
                vertex[:] = WGS84.fwd(ORIGIN.lng, ORIGIN.lat, 25, distance_m)[:2]

        run_import(features)

        assert RoadSegment.objects.count() == 4

    def test_km_markers_may_differ_from_the_length_by_20_percent(self, run_import, features):
        features["Charlie"]["properties"]["km"] = 17.2

        run_import(features)

        assert RoadSegment.objects.get(id="w-bravo-charlie").end_km == 17.2

    def test_options_supply_the_members_that_gis_tools_drop(self, run_import, features):
        run_import(features, "--name=Ring", "--province=A", "--province=B", provinces=None)

        road = read_json("/static")["road"]
        assert (road["name"], road["provinces"]) == ("Ring", ["A", "B"])


class TestRepeatedImport:
    def test_keeps_prices_frames_and_other_checkpoints(self, run_import, features):
        run_import(features)
        FuelPriceFactory(service_area=None, service_area_id="area-1")
        create_frame(Camera.objects.get())
        CheckpointFactory(source=Source.DESK)
        CheckpointFactory(source=Source.FEED)
        expected = read_json("/static")

        run_import(features)

        assert read_json("/static") == expected

    def test_removes_what_the_file_no_longer_has(self, run_import, features):
        run_import(features)

        run_import({name: features[name] for name in ["west", "east", "Alpha", "Charlie"]})

        static_data = read_json("/static")
        names = ["segments", "checkpoints", "cameras", "serviceAreas"]
        assert [len(static_data[name]) for name in names] == [2, 0, 0, 0]

    def test_removes_the_forecasts_of_a_removed_province(self, run_import, features):
        ForecastFactory(province="Northshire")
        ForecastFactory(province="Southshire")

        run_import(features, provinces=["Southshire"])

        assert [forecast["province"] for forecast in read_json("/forecasts")] == ["Southshire"]

    def test_invalid_file_changes_nothing(self, run_import, features):
        run_import(features)
        expected = read_json("/static")
        del features["Bravo"]
        swap_axes(features["area"])

        with pytest.raises(CommandError):
            run_import(features, name="Renamed")

        assert read_json("/static") == expected


class TestOutput:
    def test_names_what_an_import_removed(self, run_import, features):
        run_import(features)
        del features["camera"]

        assert run_import(features).splitlines() == [
            "Imported segments: 4, checkpoints: 1, cameras: 0, service areas: 1.",
            "Removed cameras: camera-1.",
        ]

    def test_dry_run_names_each_change(self, run_import, features):
        run_import(features)
        features["checkpoint"]["properties"]["limitKmh"] = 70
        features["area"]["properties"]["id"] = "area-2"

        assert run_import(features, "--dry-run", name="Renamed").splitlines() == [
            "Would import segments: 4, checkpoints: 1, cameras: 1, service areas: 1.",
            "Would change the road: name.",
            "Would change checkpoints: 12 (limit_kmh).",
            "Would add service areas: area-2.",
            "Would remove service areas: area-1.",
        ]

    def test_dry_run_of_the_stored_file_reports_no_change(self, run_import, features):
        run_import(features)

        assert run_import(features, "--dry-run").splitlines()[1:] == ["No change."]

    def test_dry_run_changes_nothing(self, run_import, features):
        run_import(features)
        expected = read_json("/static")
        del features["camera"]

        run_import(features, "--dry-run", name="Renamed")

        assert read_json("/static") == expected
