from io import StringIO

import pytest
from django.core.management import call_command

from core.tests.helpers import get_real_data_path, read_json


@pytest.fixture
def a12_events(post_bytes, time_machine):
    call_command("import_road", get_real_data_path("nl-a12/road.geojson"), stdout=StringIO())
    time_machine.move_to("2026-06-21T19:43:30Z", tick=False)
    reply = post_bytes(get_real_data_path("nl-a12/situations.xml.gz").read_bytes()).json()
    assert (reply["recordCount"], reply["errors"]) == (853, [])
    return read_json("/events")


def is_closed(events, scope, km):
    return any(
        (event["type"], event["scope"]) == ("closure", scope)
        and event["startKm"] - 0.05 <= km <= event["endKm"] + 0.05
        for event in events
    )


def test_a12_is_closed_eastbound_up_to_km_28_5(a12_events):
    closed_kms = [km / 2 for km in range(65) if is_closed(a12_events, "carriageway", km / 2)]

    assert closed_kms == [km / 2 for km in range(58)]


def test_a12_is_open_from_the_entry_at_km_28_5(a12_events):
    rows = read_json("/traveltimes")

    closed_ids = [row["segmentId"] for row in rows if row["speedState"] == "closed"]
    assert closed_ids[-1] == "e-maarsbergen-veenendaal-west"


def test_a12_has_one_closed_exit_and_three_closed_entries(a12_events):
    ramps = [
        (event["scope"], round(event["startKm"]))
        for event in a12_events
        if event["type"] == "closure" and not event["isHazard"]
    ]

    assert ramps == [("exit", 4), ("entry", 4), ("entry", 8), ("entry", 18)]


def test_a12_has_no_westbound_event_on_the_carriageway(a12_events):
    scopes = {event["scope"] for event in a12_events if event["direction"] == "W"}

    assert scopes <= {"entry", "exit"}


@pytest.mark.parametrize(
    ("name", "record_count"), [("v2-france-soap.xml", 8), ("v3-luxembourg.xml", 7)]
)
def test_every_record_of_another_profile_is_located(post_bytes, name, record_count):
    reply = post_bytes(get_real_data_path(f"datex2/{name}").read_bytes()).json()

    assert reply["skippedCounts"] == {"elsewhere": record_count}
