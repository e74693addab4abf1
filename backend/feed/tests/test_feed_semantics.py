import pytest

from core.tests.helpers import get_time, read_json
from feed.tests.helpers import read_event_ids
from feed.tests.paths import PUBLIC_PATHS
from feed.tests.records import (
    build_checkpoint,
    build_document,
    build_event,
    build_forecast,
    build_fuel_price,
    build_travel_time,
    format_relative_time,
)
from road.models import Road, Source
from road.tests.factories import CheckpointFactory, ServiceAreaFactory, get_position
from traffic.models import TrafficEvent
from traffic.tests.factories import TrafficEventFactory
from weather.models import Forecast
from weather.tests.factories import ForecastFactory


@pytest.fixture(autouse=True)
def _service_area(road):
    ServiceAreaFactory(id="area-1")


def read_all():
    return [read_json(path) for path in PUBLIC_PATHS]


def read_checkpoints():
    return {checkpoint["id"]: checkpoint for checkpoint in read_json("/static")["checkpoints"]}


def read_prices():
    return [price["eurPerLitre"] for price in read_json("/static")["serviceAreas"][0]["prices"]]


class TestDocument:
    def test_accepts_a_record_of_every_section(self, publish):
        assert publish(**build_document()) == {"acceptedCount": 6, "errors": []}

    def test_omitted_sections_change_nothing(self, publish):
        publish(**build_document())
        expected = read_all()

        publish()

        assert read_all() == expected

    @pytest.mark.parametrize("generated_at", [None, format_relative_time(minutes=-1)], ids=type)
    def test_same_document_twice_changes_nothing(self, publish, time_machine, generated_at):
        document = {**build_document(), "generatedAt": generated_at}
        first_result = publish(**document)
        expected = read_all()

        time_machine.move_to(get_time(seconds=5))
        second_result = publish(**document)

        assert (second_result, read_all()) == (first_result, expected)

    @pytest.mark.parametrize("section", ["events", "checkpoints", "forecasts"])
    def test_older_document_does_not_replace_a_newer_section(self, publish, section):
        publish(generatedAt=format_relative_time(), **{section: []})
        expected = read_all()

        result = publish(
            generatedAt=format_relative_time(minutes=-1), **{section: build_document()[section]}
        )

        assert read_all() == expected
        assert [(error["section"], error["field"]) for error in result["errors"]] == [
            (section, "generatedAt")
        ]

    def test_older_document_still_delivers_its_measurements(self, publish):
        publish(fuelPrices=[])

        publish(generatedAt=format_relative_time(minutes=-1), fuelPrices=[build_fuel_price()])

        assert read_prices() == [1.789]


class TestEvents:
    def test_absent_event_is_cleared(self, publish):
        publish(events=[build_event(id="a"), build_event(id="b")])

        publish(events=[build_event(id="b")])

        assert read_event_ids() == {"b"}

    def test_event_that_returns_is_active_again(self, publish):
        publish(events=[build_event()])
        publish(events=[])

        publish(events=[build_event()])

        assert read_event_ids() == {"event-1"}

    def test_desk_event_survives_a_snapshot(self, publish):
        TrafficEventFactory(id="desk-1")

        publish(events=[])

        assert read_event_ids() == {"desk-1"}

    def test_record_cannot_replace_a_desk_event(self, publish):
        TrafficEventFactory(id="desk-1", type="closure")

        publish(events=[build_event(id="desk-1")])

        assert read_json("/events")[0]["type"] == "closure"

    def test_invalid_record_keeps_its_previous_value(self, publish):
        publish(events=[build_event(id=7)])
        expected = read_json("/events")

        publish(events=[build_event(id=7, startKm="unknown", description="Changed")])

        assert read_json("/events") == expected

    @pytest.mark.parametrize("km_range", [(2, 5), (5, 2)])
    @pytest.mark.parametrize(("direction", "expected_range"), [("W", (2, 5)), ("E", (5, 2))])
    def test_km_range_is_stored_in_driving_order(
        self, publish, km_range, direction, expected_range
    ):
        publish(events=[build_event(direction=direction, startKm=km_range[0], endKm=km_range[1])])

        [event] = read_json("/events")
        assert (event["startKm"], event["endKm"]) == expected_range

    def test_event_without_an_end_km_is_at_one_point(self, publish):
        publish(events=[build_event(startKm=2.12345, endKm=None)])

        [event] = read_json("/events")
        assert (event["startKm"], event["endKm"]) == (2.123, 2.123)

    def test_km_just_past_the_end_of_the_road_means_that_end(self, publish):
        publish(events=[build_event(endKm=15.5)])

        assert read_json("/events")[0]["endKm"] == 15

    @pytest.mark.parametrize(("changes", "expected_count"), [({}, 0), ({"endKm": 4}, 1)])
    def test_event_cleared_by_the_desk_stays_cleared_until_it_changes(
        self, publish, changes, expected_count
    ):
        publish(events=[build_event()])
        TrafficEvent.objects.update(status="cleared")

        publish(events=[build_event(**changes)])

        assert len(read_json("/events")) == expected_count

    def test_new_accident_is_broadcast_once(self, publish, emit, run_commit_hooks):
        with run_commit_hooks():
            publish(events=[build_event()])
            publish(events=[build_event()])

        emit.assert_called_once_with("road:alert", read_json("/events")[0], room=None)


class TestCheckpoints:
    def test_snapshot_removes_only_the_absent_checkpoints_of_the_feed(self, publish):
        CheckpointFactory(id="from-file", source=Source.ROAD_FILE)
        CheckpointFactory(id="from-desk", source=Source.DESK)
        publish(checkpoints=[build_checkpoint(id="a"), build_checkpoint(id="b")])

        publish(checkpoints=[build_checkpoint(id="b")])

        assert set(read_checkpoints()) == {"from-file", "from-desk", "b"}

    def test_record_cannot_replace_a_road_file_checkpoint(self, publish):
        CheckpointFactory(id="from-file", limit_kmh=90)

        publish(checkpoints=[build_checkpoint(id="from-file", limitKmh=50)])

        assert read_checkpoints()["from-file"]["limitKmh"] == 90

    def test_invalid_record_keeps_its_previous_value(self, publish):
        publish(checkpoints=[build_checkpoint(limitKmh=70)])

        publish(checkpoints=[build_checkpoint(limitKmh=0)])

        assert read_checkpoints()["mobile-1"]["limitKmh"] == 70

    def test_coordinates_are_derived_from_km(self, publish):
        publish(checkpoints=[build_checkpoint(km=4)])

        checkpoint = read_checkpoints()["mobile-1"]
        assert (checkpoint["lat"], checkpoint["lng"]) == pytest.approx(get_position(4), abs=0.00005)

    def test_km_is_derived_from_coordinates(self, publish):
        publish(checkpoints=[build_checkpoint(km=None, **get_position(9)._asdict())])

        assert read_checkpoints()["mobile-1"]["km"] == pytest.approx(9, abs=0.005)


class TestTravelTimes:
    @pytest.mark.parametrize(
        ("values", "expected"),
        [
            ({}, ("slow", 4)),
            ({"speedState": "queued"}, ("queued", 4)),
            ({"freeFlowMinutes": 7}, ("free", 7)),
        ],
    )
    def test_speed_state_and_free_flow_time_are_optional(self, publish, values, expected):
        publish(travelTimes=[build_travel_time(minutes=8, **values)])

        [travel_time] = read_json("/traveltimes")
        assert (travel_time["speedState"], travel_time["freeFlowMinutes"]) == expected


class TestFuelPrices:
    def test_older_price_does_not_replace_a_newer_one(self, publish):
        publish(fuelPrices=[build_fuel_price(eurPerLitre=1.8)])

        publish(fuelPrices=[build_fuel_price(updatedAt=format_relative_time(hours=-1))])

        assert read_prices() == [1.8]

    def test_newest_of_two_records_in_one_document_wins(self, publish):
        older = build_fuel_price(eurPerLitre=1.5, updatedAt=format_relative_time(hours=-1))

        publish(fuelPrices=[build_fuel_price(eurPerLitre=1.8), older])

        assert read_prices() == [1.8]

    def test_price_is_rounded_to_three_decimals(self, publish):
        publish(fuelPrices=[build_fuel_price(eurPerLitre=1.7890000343)])

        assert read_prices() == [1.789]


class TestForecasts:
    @pytest.mark.parametrize(("changes", "expected_icon"), [({}, "fog"), ({"maxC": 13}, "rain")])
    def test_desk_edit_stays_until_the_record_changes(self, publish, changes, expected_icon):
        publish(forecasts=[build_forecast(icon="rain")])
        Forecast.objects.update(icon="fog")

        publish(forecasts=[build_forecast(icon="rain", **changes)])

        assert read_json("/forecasts")[0]["icon"] == expected_icon

    def test_province_is_spelled_as_in_the_road_file(self, publish):
        Road.objects.update(provinces=["Città Alta"])

        publish(forecasts=[build_forecast(province="CITTA\N{COMBINING GRAVE ACCENT}\xa0ALTA")])

        assert read_json("/forecasts")[0]["province"] == "Città Alta"

    def test_past_days_are_deleted(self, publish):
        ForecastFactory(date=get_time(days=-2).date())

        publish(forecasts=[])

        assert not Forecast.objects.exists()
