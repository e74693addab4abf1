from datetime import timedelta

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains

from reports.tests.factories import ReportFactory
from rescue.tests.factories import RescueFactory

ALARM_PATH = "/desk/alarm/"


def read_alarm(client):
    return client.get(ALARM_PATH).json()


def test_only_unacknowledged_requests_alarm(desk_client):
    for status in ["sent", "sent", "acknowledged", "dispatched", "closed", "cancelled"]:
        RescueFactory(status=status)

    assert read_alarm(desk_client)["alarmCount"] == 2


def test_bar_links_to_the_medical_requests(desk_client):
    RescueFactory(kind="medical")

    assert '?kind__exact=medical">1 is medical' in read_alarm(desk_client)["html"]


def test_new_report_is_shown_without_the_alarm(desk_client):
    ReportFactory()

    alarm = read_alarm(desk_client)

    assert "1 new report" in alarm["html"]
    assert alarm["alarmCount"] == 0


@pytest.mark.parametrize(("status", "expected_count"), [("pending", 1), ("received", 0)])
def test_wrong_way_driver_alarms_until_received(desk_client, status, expected_count):
    ReportFactory(subtype="wrong_way_driver", status=status)

    assert read_alarm(desk_client)["alarmCount"] == expected_count


def test_alarm_needs_the_desk_group(desk_client, desk_user):
    desk_user.groups.clear()

    assert desk_client.get(ALARM_PATH).status_code == 403


@pytest.mark.parametrize(
    ("path", "status_code"),
    [("/desk/road/fuelprice/", 200), ("/desk/missing/", 404), ("/desk/auth/user/", 403)],
)
def test_every_page_polls_the_alarm(desk_client, path, status_code):
    assertContains(desk_client.get(path), f'data-alarm-url="{ALARM_PATH}"', status_code=status_code)


@pytest.mark.parametrize(("intervals_days", "expected_status"), [([10, 10], 200), ([15], 302)])
def test_session_lasts_while_the_desk_is_open(
    desk_client, time_machine, intervals_days, expected_status
):
    for interval_days in intervals_days:
        time_machine.move_to(timezone.now() + timedelta(days=interval_days))
        response = desk_client.get(ALARM_PATH)

    assert response.status_code == expected_status
