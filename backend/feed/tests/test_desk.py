"""The desk's pages for road data, used by a member of the "Operator desk" group."""

import pytest
from django.utils import timezone

from cameras.tests.factories import CameraFactory, create_frame
from feed.tests import paths
from feed.tests.records import build_event, build_fuel_price, format_relative_time
from road.models import Checkpoint, Road, Source
from road.tests.factories import CheckpointFactory, FuelPriceFactory, get_position
from road.tests.helpers import format_time, get_time, read_json
from traffic.tests.factories import TrafficEventFactory
from weather.tests.factories import ForecastFactory

pytestmark = pytest.mark.usefixtures("road")


def build_time_fields(name, time):
    local_time = timezone.localtime(time)
    return {f"{name}_0": f"{local_time:%Y-%m-%d}", f"{name}_1": f"{local_time:%H:%M:%S}"}


def get_form_errors(response):
    return response.context["adminform"].form.errors


def read_version():
    return read_json("/feed/version")["version"]


@pytest.mark.parametrize("path", paths.DESK_LIST_PATHS)
def test_group_can_open_the_list(desk_client, path):
    assert desk_client.get(path).status_code == 200


def test_nothing_can_be_added_until_a_road_is_imported(desk_client):
    Road.objects.all().delete()

    assert desk_client.get(f"{paths.EVENTS_PATH}add/").status_code == 403


class TestEvents:
    def add_event(self, desk_client, **overrides):
        values = {"type": "accident", "direction": "E", "start_km": "2,5", "end_km": "4"}
        started_at = build_time_fields("started_at", get_time(minutes=-1))
        data = {**values, **started_at, "status": "active", **overrides}
        return desk_client.post(f"{paths.EVENTS_PATH}add/", data)

    def test_directions_are_labelled_by_destination(self, desk_client):
        assert "Towards Charlie" in desk_client.get(f"{paths.EVENTS_PATH}add/").text

    def test_new_event_is_published_in_driving_order(self, desk_client):
        self.add_event(desk_client)

        [event] = read_json("/events")
        assert (event["startKm"], event["endKm"]) == (4, 2.5)

    def test_event_without_an_end_km_is_at_one_point(self, desk_client):
        self.add_event(desk_client, end_km="")

        assert read_json("/events")[0]["endKm"] == 2.5

    def test_new_accident_is_broadcast(self, desk_client, emit, run_commit_hooks):
        with run_commit_hooks():
            self.add_event(desk_client)

        emit.assert_called_once_with("road:alert", read_json("/events")[0], room=None)

    def test_km_outside_the_road_is_refused(self, desk_client):
        response = self.add_event(desk_client, end_km="40")

        assert get_form_errors(response) == {"end_km": ["km 40 is outside the road (km 0 to 15)."]}

    def test_missing_direction_is_refused(self, desk_client):
        assert list(get_form_errors(self.add_event(desk_client, direction=""))) == ["direction"]

    def test_cleared_event_stays_cleared_when_the_feed_repeats_it(self, desk_client, publish):
        publish(events=[build_event(id="a"), build_event(id="b")])

        desk_client.post(paths.EVENTS_PATH, {"action": "clear_events", "_selected_action": ["a"]})
        publish(events=[build_event(id="a"), build_event(id="b")])

        assert [event["id"] for event in read_json("/events")] == ["b"]

    def test_description_is_shown_as_text(self, desk_client):
        TrafficEventFactory(description="<b>Slow</b>")

        assert "&lt;b&gt;Slow&lt;/b&gt;" in desk_client.get(paths.EVENTS_PATH).text


class TestCheckpoints:
    def add_checkpoint(self, desk_client, active_to):
        data = {"direction": "W", "km": "8", "limit_kmh": "70"}
        data |= build_time_fields("active_from", get_time())
        if active_to:
            data |= build_time_fields("active_to", active_to)
        return desk_client.post(f"{paths.CHECKPOINTS_PATH}add/", data)

    def delete_checkpoints(self, desk_client, checkpoints):
        ids = [checkpoint.id for checkpoint in checkpoints]
        data = {"action": "delete_selected", "_selected_action": ids, "post": "yes"}
        desk_client.post(paths.CHECKPOINTS_PATH, data)

    def test_mobile_checkpoint_is_placed_by_km_and_time_window(self, desk_client):
        active_to = get_time(days=2).replace(hour=12)

        self.add_checkpoint(desk_client, active_to)

        [checkpoint] = read_json("/static")["checkpoints"]
        assert (checkpoint["kind"], checkpoint["activeTo"]) == ("mobile", format_time(active_to))
        assert (checkpoint["lat"], checkpoint["lng"]) == pytest.approx(get_position(8), abs=0.00005)

    @pytest.mark.parametrize(
        "active_to", [None, get_time(days=-1)], ids=["missing", "before start"]
    )
    def test_invalid_end_time_is_refused(self, desk_client, active_to):
        assert list(get_form_errors(self.add_checkpoint(desk_client, active_to))) == ["active_to"]

    def test_bulk_deletion_changes_the_version(self, desk_client):
        checkpoints = CheckpointFactory.create_batch(2, source=Source.DESK)
        previous_version = read_version()

        self.delete_checkpoints(desk_client, checkpoints)

        assert read_version() != previous_version

    @pytest.mark.parametrize("source", [Source.ROAD_FILE, Source.FEED])
    def test_checkpoint_of_another_source_cannot_be_deleted(self, desk_client, source):
        self.delete_checkpoints(desk_client, [CheckpointFactory(source=source)])

        assert Checkpoint.objects.exists()

    def test_checkpoint_of_another_source_is_read_only(self, desk_client):
        path = f"{paths.CHECKPOINTS_PATH}{CheckpointFactory().id}/change/"

        assert (desk_client.get(path).status_code, desk_client.post(path).status_code) == (200, 403)


class TestFuelPrices:
    @pytest.fixture
    def price(self, road):
        return FuelPriceFactory(service_area__id="area-1", updated_at=get_time(days=-2))

    def edit_price(self, desk_client, price, text):
        data = {"service_area": "area-1", "fuel": price.fuel, "eur_per_litre": text}
        return desk_client.post(f"{paths.FUEL_PRICES_PATH}{price.pk}/change/", data)

    def test_edit_changes_the_version(self, desk_client, price):
        previous_version = read_version()

        self.edit_price(desk_client, price, "1.850")

        assert read_version() != previous_version

    def test_edit_outlasts_an_older_price_from_the_feed(self, desk_client, price, publish):
        self.edit_price(desk_client, price, "1,850")

        publish(fuelPrices=[build_fuel_price(updatedAt=format_relative_time(days=-1))])

        assert read_json("/static")["serviceAreas"][0]["prices"][0]["eurPerLitre"] == 1.85

    def test_price_out_of_range_is_refused(self, desk_client, price):
        assert list(get_form_errors(self.edit_price(desk_client, price, "0"))) == ["eur_per_litre"]


class TestForecasts:
    def edit_forecast(self, desk_client, **overrides):
        forecast = ForecastFactory()
        values = {"icon": "fog", "min_c": "-1,5", "max_c": "6", "rain_pct": "0", "wind_kmh": "3"}
        data = {"province": forecast.province, "date": forecast.date, **values, **overrides}
        return desk_client.post(f"{paths.FORECASTS_PATH}{forecast.pk}/change/", data)

    def test_edit_is_published(self, desk_client):
        self.edit_forecast(desk_client)

        [forecast] = read_json("/forecasts")
        assert (forecast["icon"], forecast["minC"]) == ("fog", -1.5)

    def test_minimum_above_the_maximum_is_refused(self, desk_client):
        assert list(get_form_errors(self.edit_forecast(desk_client, min_c="7"))) == ["max_c"]


class TestMonitoring:
    def test_camera_list_shows_the_last_frame(self, desk_client):
        frame = create_frame(CameraFactory())

        assert f"frame={frame.pk}" in desk_client.get(paths.CAMERAS_PATH).text

    @pytest.mark.parametrize(("age_minutes", "is_stale"), [(9, False), (11, True)])
    def test_camera_is_stale_after_ten_minutes(self, desk_client, age_minutes, is_stale):
        create_frame(CameraFactory(), age_minutes=age_minutes)

        assert ("Stale" in desk_client.get(paths.CAMERAS_PATH).text) == is_stale

    def test_camera_page_hides_the_snapshot_url(self, desk_client):
        camera = CameraFactory(name="Overpass", snapshot_url="http://user:secret@camera.test/")

        page = desk_client.get(f"{paths.CAMERAS_PATH}{camera.id}/change/").text

        assert "Overpass" in page
        assert "secret" not in page

    def test_feed_section_shows_its_age(self, desk_client, publish):
        publish(generatedAt=format_relative_time(minutes=-20), events=[])

        assert "Stale: 20\xa0minutes ago" in desk_client.get(paths.FEED_SECTIONS_PATH).text

    def test_feed_section_shows_its_errors(self, desk_client, publish):
        publish(events=[build_event(startKm=99)])

        page = desk_client.get(f"{paths.FEED_SECTIONS_PATH}events/change/").text

        assert "events[0].startKm: km 99 is outside the road" in page
