import json

import pytest

from core.tests.helpers import read_json
from feed.tests.records import (
    BUILDER_BY_SECTION,
    build_event,
    build_forecast,
    format_relative_time,
)
from road.tests.factories import ServiceAreaFactory, get_position

INVALID_RECORDS = [
    ("events", {"id": None}, "id", "required"),
    ("events", {"type": "crash"}, "type", "received 'crash'"),
    ("events", {"type": "\x00"}, "type", "received '\\x00'"),
    ("events", {"startKm": 15.6}, "startKm", "outside the road (km 0 to 15)"),
    ("events", {"endKm": "NaN"}, "endKm", "Expected a number"),
    ("events", {"endKm": True}, "endKm", "Expected a number"),
    ("events", {"endKm": "2,5"}, "endKm", "such as 12.5, received '2,5'"),
    ("events", {"description": "x" * 501}, "description", "500 characters"),
    ("events", {"startedAt": "2020-05-17T08:30:00"}, "startedAt", "UTC offset"),
    ("events", {"startedAt": "0001-01-01T00:00:00+02:00"}, "startedAt", "out of range"),
    ("events", {"endsAt": "2020-05-17T08:00:00Z"}, "endsAt", "later than the start"),
    ("events", {"startedAt": "9999-12-31T23:59:59Z"}, "startedAt", "out of range"),
    ("events", {"scope": "ramp"}, "scope", "received 'ramp'"),
    ("events", {"subtype": "meteor"}, "subtype", "received 'meteor'"),
    ("events", {"branch": "North"}, "branch", "no branch 'North'"),
    ("events", {"startKm": None}, "startKm", "Either startKm"),
    ("events", {"startKm": None, "lat": 10, "lng": 10}, "lat", "m from the road"),
    ("events", {"endKm": None, "endLat": 45}, "endLat", "together"),
    ("sensorReadings", {"branch": "North"}, "branch", "no branch 'North'"),
    ("travelTimes", {"segmentId": "w-x-y"}, "segmentId", "No segment has the id 'w-x-y'"),
    ("travelTimes", {"minutes": 0}, "minutes", "greater than"),
    ("sensorReadings", {"speedKmh": -1}, "speedKmh", "greater than"),
    ("sensorReadings", {"speedKmh": 301}, "speedKmh", "less than"),
    ("sensorReadings", {"km": 40}, "km", "outside the road"),
    ("checkpoints", {"limitKmh": 9}, "limitKmh", "greater than"),
    ("checkpoints", {"limitKmh": 201}, "limitKmh", "less than"),
    ("checkpoints", {"km": None}, "km", "Either km"),
    ("checkpoints", get_position(4, offset_m=210)._asdict(), "lat", "m from the road"),
    ("checkpoints", get_position(4).swap_axes()._asdict(), "lat", "swapped"),
    ("checkpoints", get_position(4.6)._asdict(), "km", "lat and lng are at km 4.6"),
    ("fuelPrices", {"serviceAreaId": "x"}, "serviceAreaId", "No service area has the id 'x'"),
    ("fuelPrices", {"eurPerLitre": 178.9}, "eurPerLitre", "less than"),
    ("forecasts", {"province": "Elsewhere"}, "province", "Northshire, Southshire"),
    ("forecasts", {"minC": 13}, "maxC", "lower than the minimum"),
    ("forecasts", {"rainPct": 101}, "rainPct", "less than"),
]

RECORDS_AT_A_LIMIT = [
    ("events", {"description": "x" * 500}),
    ("sensorReadings", {"speedKmh": 0}),
    ("sensorReadings", {"speedKmh": 300}),
    ("checkpoints", {"limitKmh": 10}),
    ("checkpoints", {"limitKmh": 200}),
    ("checkpoints", get_position(4, offset_m=195)._asdict()),
    ("checkpoints", get_position(4.49)._asdict()),
    ("forecasts", {"rainPct": 100}),
]


@pytest.fixture(autouse=True)
def _service_area(road):
    ServiceAreaFactory(id="area-1")


def post_bytes(operator_client, content):
    return operator_client.post("/operator/feed", content, content_type="application/json")


@pytest.mark.parametrize(("section", "values", "field", "cause"), INVALID_RECORDS)
def test_invalid_record_is_reported_and_blocks_no_other(publish, section, values, field, cause):
    build_record = BUILDER_BY_SECTION[section]

    result = publish(**{section: [build_record(id="valid"), build_record(**values)]})

    [error] = result["errors"]
    assert (error["section"], error["index"], error["field"]) == (section, 1, field)
    assert cause in error["message"]
    assert result["acceptedCount"] == 1


@pytest.mark.parametrize(("section", "values"), RECORDS_AT_A_LIMIT)
def test_record_at_a_limit_is_accepted(publish, section, values):
    record = BUILDER_BY_SECTION[section](**values)

    assert publish(**{section: [record]}) == {"acceptedCount": 1, "errors": []}


@pytest.mark.usefixtures("frozen_time")
@pytest.mark.parametrize(("seconds_ahead", "expected_count"), [(120, 1), (121, 0)])
@pytest.mark.parametrize(
    ("section", "field"),
    [("travelTimes", "updatedAt"), ("sensorReadings", "measuredAt"), ("fuelPrices", "updatedAt")],
)
def test_measurement_over_two_minutes_ahead_is_invalid(
    publish, section, field, seconds_ahead, expected_count
):
    record = BUILDER_BY_SECTION[section](**{field: format_relative_time(seconds=seconds_ahead)})

    assert publish(**{section: [record]})["acceptedCount"] == expected_count


@pytest.mark.parametrize("item", [None, "text", 5, []])
def test_record_that_is_not_an_object_is_reported(publish, item):
    [error] = publish(events=[item])["errors"]

    assert (error["section"], error["index"], error["field"]) == ("events", 0, None)


@pytest.mark.parametrize("section", BUILDER_BY_SECTION)
def test_lone_surrogate_in_any_field_or_key_is_reported(operator_client, section):
    record = BUILDER_BY_SECTION[section]()
    invalid_records = [{**record, field: "\ud800"} for field in record]
    content = json.dumps({section: invalid_records, "\ud800": []})

    result = post_bytes(operator_client, content).json()

    assert (result["acceptedCount"], len(result["errors"])) == (0, len(invalid_records) + 1)


def test_reply_lists_100_errors_and_counts_the_others(publish):
    errors = publish(events=[{}] * 1000)["errors"]

    assert (len(errors), errors[-1]["message"]) == (101, "900 more errors are not listed.")


def test_section_with_too_many_records_is_reported_and_clears_nothing(publish):
    publish(events=[build_event()])

    [error] = publish(events=[{}] * 50_001)["errors"]

    assert error["message"] == "Expected at most 50000 records; received 50001."
    assert len(read_json("/events")) == 1


def test_second_record_with_the_same_id_is_reported(publish):
    [error] = publish(events=[build_event(), build_event(type="queue")])["errors"]

    assert (error["index"], error["message"]) == (1, "Record 0 has the same id.")


@pytest.mark.parametrize("items", [None, {}, ""])
def test_section_that_is_not_an_array_is_reported_and_clears_nothing(publish, items):
    publish(events=[build_event()])

    [error] = publish(events=items)["errors"]

    assert error["message"] == "Expected an array of records."
    assert len(read_json("/events")) == 1


def test_misspelled_section_is_reported_and_blocks_no_other(publish):
    result = publish(traveltimes=[], forecasts=[build_forecast()])

    assert "Unknown section 'traveltimes'" in result["errors"][0]["message"]
    assert result["acceptedCount"] == 1


@pytest.mark.parametrize(
    ("key", "value", "field"),
    [("subType", "ice", "subtype"), ("Branch", "North", "branch"), ("ends_at", "2020", "endsAt")],
)
def test_misspelled_optional_field_is_reported(publish, key, value, field):
    result = publish(events=[build_event(**{key: value})])

    [error] = result["errors"]
    assert (error["field"], error["message"]) == (field, f"{key!r} is ignored. Write {field!r}.")
    assert result["acceptedCount"] == 1


@pytest.mark.parametrize(
    "values",
    [
        {"startKm": "2", "endKm": " 3.0 "},
        {"type": "ACCIDENT", "direction": "w"},
        {"startedAt": "2020-05-17 10:30:00.000+02:00"},
        {"endsAt": "", "status": None},
        {"id": " event-1 ", "internalCode": 5},
        {"start_km": 9, "SubType": None},
    ],
    ids=str,
)
def test_record_as_other_tools_write_it_gives_the_same_event(publish, values):
    publish(events=[build_event()])
    expected = read_json("/events")

    result = publish(events=[build_event(**values)])

    assert (result["errors"], read_json("/events")) == ([], expected)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_reads_unicode_with_or_without_a_byte_order_mark(operator_client, encoding):
    text = json.dumps({"events": [build_event(description="Velocità")]}, ensure_ascii=False)

    post_bytes(operator_client, text.encode(encoding))

    assert read_json("/events")[0]["description"] == "Velocità"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b'{"events": [}', "line 1 column 13"),
        (b'{"events": "\xe0"}', "not valid UTF-8"),
        (b"", "Invalid JSON"),
        (b"[]", "Expected a dictionary"),
        (b"null", "No data"),
        (b"[" * 100_000, "Invalid JSON"),
        (b'{"generatedAt": "2999-01-01T00:00:00Z"}', "ahead of the server"),
    ],
    ids=["syntax", "encoding", "empty", "array", "null", "nesting", "future"],
)
def test_unreadable_document_is_refused_with_its_cause(operator_client, content, cause):
    response = post_bytes(operator_client, content)

    assert response.status_code == 400
    assert cause in response.text
