"""How the desk sees and confirms what a driver changed."""

from pytest_django.asserts import assertContains

from desk.tests.pages import press_button, read_buttons
from rescue.tests.helpers import LIST_PATH, move_rescue, post_cancellation


def get_alarm_count(client):
    return client.get("/desk/alarm/").json()["alarmCount"]


def test_correction_after_dispatch_alarms(desk_client, device_client, dispatched_rescue):
    move_rescue(device_client, dispatched_rescue, km=12, direction="E")

    assert get_alarm_count(desk_client) == 1


def test_confirmation_stops_the_alarm(desk_client, device_client, dispatched_rescue):
    move_rescue(device_client, dispatched_rescue, km=12)

    press_button(desk_client, dispatched_rescue, "Confirm change")

    assert (get_alarm_count(desk_client), dispatched_rescue.status) == (0, "dispatched")


def test_confirmation_does_not_cover_a_later_change(desk_client, device_client, dispatched_rescue):
    move_rescue(device_client, dispatched_rescue, km=12)
    confirm_url = read_buttons(desk_client, dispatched_rescue)["Confirm change"]
    move_rescue(device_client, dispatched_rescue, km=14)

    desk_client.post(confirm_url)

    assert get_alarm_count(desk_client) == 1


def test_button_from_before_a_correction_is_refused(desk_client, device_client, dispatched_rescue):
    close_url = read_buttons(desk_client, dispatched_rescue)["Close…"]
    move_rescue(device_client, dispatched_rescue, km=12)

    response = desk_client.post(close_url, follow=True)

    assertContains(response, "Nothing was changed. The driver has just changed")


def test_row_names_the_position_that_the_desk_last_saw(
    desk_client, device_client, dispatched_rescue
):
    move_rescue(device_client, dispatched_rescue, km=12, direction="E")
    move_rescue(device_client, dispatched_rescue, km=14)

    assertContains(desk_client.get(LIST_PATH), "was km 3.0 · Towards Charlie")


def test_old_values_follow_every_current_one(desk_client, device_client, dispatched_rescue):
    move_rescue(device_client, dispatched_rescue, km=12, direction="E")

    [row] = desk_client.get(LIST_PATH).context["rows"]

    assert row.details[-1] == "was km 3.0 · Towards Charlie"


def test_history_keeps_the_old_values(desk_client, device_client, dispatched_rescue):
    move_rescue(device_client, dispatched_rescue, km=12, direction="E")
    press_button(desk_client, dispatched_rescue, "Confirm change")

    response = desk_client.get(dispatched_rescue.get_absolute_url())

    assertContains(response, "It was: Breakdown · km 3.0 · Towards Charlie")
    assertContains(response, "Change confirmed by operator")


def test_cancellation_after_dispatch_alarms_until_confirmed(
    desk_client, device_client, dispatched_rescue
):
    post_cancellation(device_client, dispatched_rescue.id)
    count_before = get_alarm_count(desk_client)

    press_button(desk_client, dispatched_rescue, "Confirm change")

    assert (count_before, get_alarm_count(desk_client)) == (1, 0)


def test_changed_request_still_shows_that_help_is_dispatched(
    desk_client, device_client, dispatched_rescue
):
    move_rescue(device_client, dispatched_rescue, km=12)

    [row] = desk_client.get(LIST_PATH).context["rows"]

    assert [badge.label for badge in [row.badge, *row.tags]] == ["Changed", "Dispatched"]
