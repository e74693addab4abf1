from datetime import timedelta

import pytest
from django.contrib.auth.models import Permission
from django.db import transaction
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from core.tests.helpers import count_get_queries
from desk.services import change_status_from_desk
from reports.tests.factories import ReportFactory
from rescue.models import Rescue
from rescue.tests.factories import RescueFactory


def get_detail_path(rescue):
    return f"/desk/rescue/rescue/{rescue.id}/change/"


def get_acknowledge_path(rescue):
    return f"/desk/rescue/rescue/{rescue.id}/status/sent/acknowledged/"


@pytest.mark.parametrize(
    ("factory", "status", "event"),
    [(ReportFactory, "received", "report:status"), (RescueFactory, "dispatched", "rescue:status")],
)
def test_change_is_emitted_to_the_devices_room(
    desk_user, emit, run_commit_hooks, factory, status, event
):
    submission = factory()

    with run_commit_hooks():
        change_status_from_desk(
            submission, expected_status=submission.status, status=status, user=desk_user
        )

    updated_at = submission.status_updated_at.isoformat().replace("+00:00", "Z")
    emit.assert_called_once_with(
        event,
        {
            "id": str(submission.id),
            "number": submission.number,
            "status": status,
            "statusUpdatedAt": updated_at,
        },
        room=str(submission.device_id),
    )


def test_rolled_back_change_is_not_emitted(desk_user, emit, run_commit_hooks):
    rescue = RescueFactory()

    with run_commit_hooks(), transaction.atomic():
        change_status_from_desk(rescue, expected_status="sent", status="closed", user=desk_user)
        transaction.set_rollback(True)

    emit.assert_not_called()


def test_status_time_increases_when_the_clock_steps_back(desk_client):
    previous_time = timezone.now() + timedelta(minutes=1)
    rescue = RescueFactory(status_updated_at=previous_time)

    desk_client.post(get_acknowledge_path(rescue))

    assert Rescue.objects.get().status_updated_at == previous_time + timedelta(milliseconds=1)


def test_history_names_who_made_the_change(desk_client):
    rescue = RescueFactory()

    desk_client.post(get_acknowledge_path(rescue))

    assertContains(desk_client.get(get_detail_path(rescue)), "Acknowledged by operator")


def test_history_query_count_does_not_grow_with_changes(desk_client, desk_user):
    rescue = RescueFactory()
    desk_client.post(get_acknowledge_path(rescue), follow=True)
    baseline_count = count_get_queries(desk_client, get_detail_path(rescue))

    change_status_from_desk(rescue, expected_status="acknowledged", status="closed", user=desk_user)

    assert count_get_queries(desk_client, get_detail_path(rescue)) == baseline_count


def test_outdated_acknowledge_button_does_not_reopen_a_closed_request(desk_client):
    rescue = RescueFactory(status="closed")

    response = desk_client.post(get_acknowledge_path(rescue), follow=True)

    assertContains(
        response, f"Nothing was changed. Rescue request #{rescue.number} is now: closed."
    )
    assert Rescue.objects.get().status == "closed"


def test_change_returns_to_the_page_that_made_it(desk_client):
    rescue = RescueFactory()
    page_url = f"http://testserver{get_detail_path(rescue)}"

    response = desk_client.post(get_acknowledge_path(rescue), headers={"Referer": page_url})

    assert response.url == page_url


def test_return_from_signing_in_again_changes_nothing(desk_client):
    response = desk_client.get(get_acknowledge_path(RescueFactory()))

    assert (response.url, Rescue.objects.get().status) == ("/desk/", "sent")


def test_script_gets_the_result_without_a_redirect(desk_client):
    rescue = RescueFactory()

    response = desk_client.post(
        get_acknowledge_path(rescue), headers={"Accept": "application/json"}
    )

    expected_text = f"Rescue request #{rescue.number}: acknowledged."
    assert response.json() == {"messages": [{"level": "success", "text": expected_text}]}


@pytest.mark.django_db
def test_signed_out_user_changes_nothing(client):
    client.post(get_acknowledge_path(RescueFactory()))

    assert Rescue.objects.get().status == "sent"


@pytest.mark.parametrize("action", ["change", "delete"])
def test_superuser_can_neither_edit_nor_delete_a_request(admin_client, action):
    response = admin_client.post(f"/desk/rescue/rescue/{RescueFactory().id}/{action}/")

    assert response.status_code == 403


class TestViewOnlyStaff:
    @pytest.fixture(autouse=True)
    def _restrict_user(self, desk_user):
        desk_user.groups.clear()
        desk_user.user_permissions.add(Permission.objects.get(codename="view_rescue"))

    def test_sees_no_buttons(self, desk_client):
        assertNotContains(desk_client.get(get_detail_path(RescueFactory())), "formaction")

    def test_cannot_change_a_status(self, desk_client):
        assert desk_client.post(get_acknowledge_path(RescueFactory())).status_code == 403
