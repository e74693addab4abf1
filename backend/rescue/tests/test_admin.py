from datetime import timedelta

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains, assertRedirects

from core.tests.helpers import count_get_queries
from rescue.models import Rescue, RescueStatus
from rescue.tests.factories import RescueFactory
from road.tests.factories import create_road

LIST_PATH = "/desk/rescue/rescue/"


def test_desk_opens_on_the_rescue_list(desk_client):
    assertRedirects(desk_client.get("/desk/"), LIST_PATH)


def test_list_puts_unacknowledged_requests_first_longest_wait_first(desk_client):
    closed, dispatched, acknowledged, older, newer = (
        RescueFactory(status=status)
        for status in ["closed", "dispatched", "acknowledged", "sent", "sent"]
    )

    rescues = list(desk_client.get(LIST_PATH).context["cl"].result_list)

    assert rescues == [older, newer, acknowledged, dispatched, closed]


def test_latest_closed_request_is_the_first_of_the_closed(desk_client):
    earlier, latest = RescueFactory.create_batch(2, status="closed")

    assert list(desk_client.get(LIST_PATH).context["cl"].result_list) == [latest, earlier]


def test_row_shows_age_location_accuracy_and_phone_link(desk_client):
    road = create_road()
    RescueFactory(received_at=timezone.now() - timedelta(minutes=7), direction="W", km=2.5)

    response = desk_client.get(LIST_PATH)

    assertContains(response, "7 min")
    assertContains(response, f"km 2.5 · Towards {road.destinations['W']}")
    assertContains(response, "Within 8 m")
    assertContains(response, 'href="tel:+390000000002"')


def test_row_marks_a_corrected_request(desk_client):
    RescueFactory(corrected_at=timezone.now())

    assertContains(desk_client.get(LIST_PATH), "Corrected at")


def test_detail_page_does_not_show_the_device_id(desk_client):
    rescue = RescueFactory()

    assertNotContains(desk_client.get(f"{LIST_PATH}{rescue.id}/change/"), rescue.device_id)


@pytest.mark.parametrize(
    ("current_status", "expected_statuses"),
    [
        ("sent", {"acknowledged", "dispatched", "closed"}),
        ("acknowledged", {"dispatched", "closed"}),
        ("dispatched", {"closed"}),
        ("closed", {"acknowledged"}),
    ],
)
def test_desk_may_skip_a_step_or_reopen(desk_client, current_status, expected_statuses):
    for status in RescueStatus.values:
        rescue = RescueFactory(status=current_status)
        desk_client.post(f"{LIST_PATH}{rescue.id}/status/{current_status}/{status}/")

    changed_rescues = Rescue.objects.filter(status_changes__isnull=False)
    assert {rescue.status for rescue in changed_rescues} == expected_statuses


def test_alarm_counts_only_unacknowledged_requests(desk_client):
    for status in ["sent", "sent", "acknowledged", "dispatched", "closed"]:
        RescueFactory(status=status)

    assert desk_client.get(f"{LIST_PATH}alarm/").json() == {"unacknowledgedCount": 2}


def test_alarm_needs_the_desk_group(desk_client, desk_user):
    desk_user.groups.clear()

    assert desk_client.get(f"{LIST_PATH}alarm/").status_code == 403


def test_other_desk_pages_poll_the_alarm(desk_client):
    assertContains(desk_client.get("/desk/reports/report/"), f'data-alarm-url="{LIST_PATH}alarm/"')


def test_list_query_count_does_not_grow_with_rows(desk_client):
    create_road()
    RescueFactory()
    baseline_count = count_get_queries(desk_client, LIST_PATH)

    RescueFactory.create_batch(10)

    assert count_get_queries(desk_client, LIST_PATH) == baseline_count
