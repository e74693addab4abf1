from datetime import datetime

import pytest
from django.contrib.auth.models import User
from django.utils.html import strip_tags

from core.tests.helpers import get_time, read_json
from desk.tests.pages import read_form
from feed.tests import paths
from feed.tests.helpers import build_time_fields, get_form_errors
from feed.tests.records import build_event, format_relative_time
from road.tests.factories import BRANCH, create_branch
from traffic.tests.factories import TrafficEventFactory

pytestmark = pytest.mark.usefixtures("road")


def add_event(desk_client, **overrides):
    values = {"type": "accident", "direction": "E", "start_km": "2,5", "end_km": "4"}
    started_at = build_time_fields("started_at", get_time(minutes=-1))
    data = {**values, **started_at, "scope": "carriageway", "status": "active", **overrides}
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


@pytest.mark.parametrize("text", ["2.5", "2,5", "2+500", "km 2,5", "Km 2 + 500"])
def test_km_is_read_as_people_write_it(desk_client, text):
    add_event(desk_client, start_km=text, end_km=text)

    [event] = read_json("/events")
    assert (event["startKm"], event["endKm"]) == (2.5, 2.5)


@pytest.mark.parametrize("language", ["en-gb", "it"])
@pytest.mark.parametrize("text", ["18:00", "18.00", "18"])
def test_time_is_read_as_people_write_it(desk_client, language, text):
    desk_client.cookies["django_language"] = language

    add_event(desk_client, ends_at_0="1/7/2099", ends_at_1=text)

    assert read_json("/events")[0]["endsAt"] == "2099-07-01T16:00:00Z"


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


def test_list_has_a_button_that_clears_the_selected_events(desk_client):
    event = TrafficEventFactory()
    form = read_form(desk_client.get(paths.EVENTS_PATH))

    desk_client.post(paths.EVENTS_PATH, {**form, "index": 0, "_selected_action": [event.id]})

    assert read_json("/events") == []


def test_second_click_on_clear_does_not_say_that_nothing_was_cleared(desk_client):
    data = {
        "action": "clear_events",
        "_selected_action": [TrafficEventFactory(status="cleared").id],
    }

    assert "Events cleared: 1." in desk_client.post(paths.EVENTS_PATH, data, follow=True).text


def test_italian_confirmation_has_no_wrong_article(desk_client):
    desk_client.cookies["django_language"] = "it"

    add_event(desk_client)

    assert "Salvataggio eseguito: evento" in desk_client.get(paths.EVENTS_PATH).text


def test_description_is_shown_as_text(desk_client):
    TrafficEventFactory(description="<b>Slow</b>")

    assert "&lt;b&gt;Slow&lt;/b&gt;" in desk_client.get(paths.EVENTS_PATH).text


def test_list_has_active_events_before_scheduled_and_past_ones(desk_client):
    TrafficEventFactory(id="cleared", status="cleared")
    TrafficEventFactory(id="ended", started_at=get_time(hours=-2), ends_at=get_time(hours=-1))
    TrafficEventFactory(id="later", started_at=get_time(days=2))
    TrafficEventFactory(id="sooner", started_at=get_time(days=1))
    TrafficEventFactory(id="active")

    events = desk_client.get(paths.EVENTS_PATH).context["cl"].result_list

    assert [event.id for event in events] == ["active", "sooner", "later", "cleared", "ended"]


@pytest.mark.parametrize(
    ("state", "expected_ids"),
    [("active", ["active"]), ("scheduled", ["later"]), ("over", ["cleared", "ended"])],
)
def test_filter_agrees_with_the_status_in_the_list(desk_client, state, expected_ids):
    TrafficEventFactory(id="cleared", status="cleared")
    TrafficEventFactory(id="ended", started_at=get_time(hours=-2), ends_at=get_time(hours=-1))
    TrafficEventFactory(id="later", started_at=get_time(days=2))
    TrafficEventFactory(id="active")

    events = desk_client.get(paths.EVENTS_PATH, {"state": state}).context["cl"].result_list

    assert [event.id for event in events] == expected_ids


def test_list_marks_no_column_as_its_default_order(desk_client):
    assert desk_client.get(paths.EVENTS_PATH).context["cl"].get_ordering_field_columns() == {}


def test_event_can_be_on_a_branch(desk_client):
    create_branch()

    add_event(desk_client, direction=f"W:{BRANCH}")

    assert read_json("/events")[0]["branch"] == BRANCH


def test_scope_and_subtype_are_published(desk_client):
    add_event(desk_client, type="other", scope="exit", subtype="obstacle")

    [event] = read_json("/events")
    assert (event["scope"], event["subtype"]) == ("exit", "obstacle")


class TestRepeatedClosure:
    def test_keeps_its_local_times_across_a_clock_change(self, desk_client, time_machine):
        time_machine.move_to("2030-03-29T12:00:00Z")
        desk_client.force_login(User.objects.get())

        add_event(
            desk_client,
            type="closure",
            night_count=3,
            **build_time_fields("started_at", datetime.fromisoformat("2030-03-29T22:00+01:00")),
            **build_time_fields("ends_at", datetime.fromisoformat("2030-03-30T06:00+01:00")),
        )

        assert [(row["startedAt"], row["endsAt"]) for row in read_json("/events/planned")] == [
            ("2030-03-29T21:00:00Z", "2030-03-30T05:00:00Z"),
            ("2030-03-30T21:00:00Z", "2030-03-31T04:00:00Z"),
            ("2030-03-31T20:00:00Z", "2030-04-01T04:00:00Z"),
        ]

    def test_needs_an_end_time(self, desk_client):
        assert list(get_form_errors(add_event(desk_client, night_count=2))) == ["ends_at"]

    def test_must_end_before_the_next_night_starts(self, desk_client):
        ends_at = build_time_fields("ends_at", get_time(hours=25))

        response = add_event(desk_client, night_count=2, **ends_at)

        assert list(get_form_errors(response)) == ["ends_at"]


class TestHistory:
    def read_rows(self, desk_client):
        page = desk_client.get(f"{paths.EVENTS_PATH}event-1/history/").text
        rows = page.partition("<tbody>")[2].partition("</tbody>")[0].split("</tr>")[:-1]
        return [" ".join(strip_tags(row).split()) for row in rows]

    def test_shows_what_a_source_changed(self, desk_client, publish):
        publish(events=[build_event()])

        publish(events=[build_event(type="closure")])

        assert self.read_rows(desk_client)[0].endswith("operator-system Type: Accident → Closure")

    def test_shows_who_cleared_the_event(self, desk_client, publish):
        publish(events=[build_event()])

        desk_client.post(
            paths.EVENTS_PATH, {"action": "clear_events", "_selected_action": ["event-1"]}
        )

        assert self.read_rows(desk_client)[0].endswith("operator Status: Active → Cleared")

    def test_end_that_is_postponed_again_and_again_is_one_entry(self, desk_client, publish):
        for minutes in range(30, 35):
            publish(events=[build_event(endsAt=format_relative_time(minutes=minutes))])

        assert len(self.read_rows(desk_client)) == 2
