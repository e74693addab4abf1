import pytest

from core.tests.helpers import get_time, read_json
from feed.tests import paths
from feed.tests.helpers import build_time_fields, get_form_errors
from feed.tests.records import build_event
from traffic.tests.factories import TrafficEventFactory

pytestmark = pytest.mark.usefixtures("road")


def add_event(desk_client, **overrides):
    values = {"type": "accident", "direction": "E", "start_km": "2,5", "end_km": "4"}
    started_at = build_time_fields("started_at", get_time(minutes=-1))
    data = {**values, **started_at, "status": "active", **overrides}
    return desk_client.post(f"{paths.EVENTS_PATH}add/", data)


def test_directions_are_labelled_by_destination(desk_client):
    assert "Towards Charlie" in desk_client.get(f"{paths.EVENTS_PATH}add/").text


def test_new_event_is_published_in_driving_order(desk_client):
    add_event(desk_client)

    [event] = read_json("/events")
    assert (event["startKm"], event["endKm"]) == (4, 2.5)


def test_event_without_an_end_km_is_at_one_point(desk_client):
    add_event(desk_client, end_km="")

    assert read_json("/events")[0]["endKm"] == 2.5


def test_new_accident_is_broadcast(desk_client, emit, run_commit_hooks):
    with run_commit_hooks():
        add_event(desk_client)

    emit.assert_called_once_with("road:alert", read_json("/events")[0], room=None)


def test_km_outside_the_road_is_refused(desk_client):
    response = add_event(desk_client, end_km="40")

    assert get_form_errors(response) == {"end_km": ["km 40 is outside the road (km 0 to 15)."]}


def test_missing_direction_is_refused(desk_client):
    assert list(get_form_errors(add_event(desk_client, direction=""))) == ["direction"]


def test_cleared_event_stays_cleared_when_the_feed_repeats_it(desk_client, publish):
    publish(events=[build_event(id="a"), build_event(id="b")])

    desk_client.post(paths.EVENTS_PATH, {"action": "clear_events", "_selected_action": ["a"]})
    publish(events=[build_event(id="a"), build_event(id="b")])

    assert [event["id"] for event in read_json("/events")] == ["b"]


def test_description_is_shown_as_text(desk_client):
    TrafficEventFactory(description="<b>Slow</b>")

    assert "&lt;b&gt;Slow&lt;/b&gt;" in desk_client.get(paths.EVENTS_PATH).text
