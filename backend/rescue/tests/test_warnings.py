import pytest
from django.contrib.auth.models import Permission
from pytest_django.asserts import assertContains

from core.tests.helpers import read_json
from desk.tests.pages import press_button, read_buttons
from rescue.models import Rescue
from rescue.tests.helpers import LIST_PATH, move_rescue, post_cancellation, post_correction
from traffic.models import TrafficEvent


@pytest.fixture
def warned_rescue(desk_client, dispatched_rescue):
    press_button(desk_client, dispatched_rescue, "Warn drivers")
    return dispatched_rescue


def list_event_points():
    return sorted((event["direction"], event["startKm"]) for event in read_json("/events"))


def test_request_alone_publishes_nothing(dispatched_rescue):
    assert list_event_points() == []


def test_warning_is_at_the_requests_position(warned_rescue):
    assert list_event_points() == [("W", 3)]


@pytest.mark.parametrize(
    ("kind", "expected_type", "expected_subtype"),
    [
        ("breakdown", "other", "stopped_vehicle"),
        ("medical", "other", "stopped_vehicle"),
        ("accident", "accident", None),
    ],
)
def test_warning_tells_only_the_hazard(
    desk_client, dispatched_rescue, kind, expected_type, expected_subtype
):
    Rescue.objects.update(kind=kind)

    press_button(desk_client, dispatched_rescue, "Warn drivers")

    [event] = read_json("/events")
    assert (event["type"], event["subtype"]) == (expected_type, expected_subtype)
    assert (event["description"], event["isHazard"]) == ("", True)


def test_second_click_adds_no_event(desk_client, warned_rescue):
    desk_client.post(f"{LIST_PATH}{warned_rescue.id}/warn/")

    assert list_event_points() == [("W", 3)]


def test_unknown_direction_warns_both(desk_client, dispatched_rescue):
    Rescue.objects.update(direction=None)

    press_button(desk_client, dispatched_rescue, "Warn drivers")

    assert list_event_points() == [("E", 3), ("W", 3)]


def test_request_outside_the_road_is_refused(desk_client, dispatched_rescue):
    Rescue.objects.update(km=500)

    assertContains(press_button(desk_client, dispatched_rescue, "Warn drivers"), "not on the road")


def test_unconfirmed_correction_is_not_published(device_client, warned_rescue):
    move_rescue(device_client, warned_rescue, km=12)

    assert list_event_points() == [("W", 3)]


@pytest.mark.parametrize(
    ("direction", "expected_points"), [("E", [("E", 12)]), (None, [("E", 12), ("W", 12)])]
)
def test_warning_follows_a_confirmed_correction(
    desk_client, device_client, warned_rescue, direction, expected_points
):
    move_rescue(device_client, warned_rescue, km=12, direction=direction)

    press_button(desk_client, warned_rescue, "Confirm change")

    assert list_event_points() == expected_points


def test_correction_off_the_road_clears_the_warning(desk_client, device_client, warned_rescue):
    post_correction(device_client, warned_rescue, lat=46, km=None)

    press_button(desk_client, warned_rescue, "Confirm change")

    assert list_event_points() == []


def test_correction_without_a_km_leaves_the_warning(desk_client, device_client, warned_rescue):
    post_correction(device_client, warned_rescue, accuracyM=3000, km=None)

    press_button(desk_client, warned_rescue, "Confirm change")

    assert list_event_points() == [("W", 3)]


def test_correction_does_not_revive_a_cleared_warning(desk_client, device_client, warned_rescue):
    TrafficEvent.objects.update(status="cleared")
    move_rescue(device_client, warned_rescue, km=12)

    press_button(desk_client, warned_rescue, "Confirm change")

    assert list_event_points() == []


@pytest.mark.parametrize(("fields", "expected_count"), [({"clear_warning": "on"}, 0), ({}, 1)])
def test_closing_clears_the_warning_if_asked(desk_client, warned_rescue, fields, expected_count):
    press_button(desk_client, warned_rescue, "Close…", **fields)

    assert len(list_event_points()) == expected_count


def test_warning_can_be_cleared_on_its_own(desk_client, warned_rescue):
    press_button(desk_client, warned_rescue, "Clear warning…")

    assert list_event_points() == []


def test_cancellation_of_a_warned_request_needs_confirmation(
    desk_client, device_client, warned_rescue
):
    Rescue.objects.update(status="acknowledged")

    post_cancellation(device_client, warned_rescue.id)

    assert "Confirm change" in read_buttons(desk_client, warned_rescue)


def test_warning_needs_the_permission_to_add_events(desk_client, desk_user, dispatched_rescue):
    desk_user.groups.clear()
    desk_user.user_permissions.add(Permission.objects.get(codename="change_rescue"))

    assert desk_client.post(f"{LIST_PATH}{dispatched_rescue.id}/warn/").status_code == 403
