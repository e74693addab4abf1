import pytest

from rescue.models import Rescue
from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import post_cancellation, post_correction


@pytest.fixture
def rescue(db, device_id):
    return RescueFactory(device_id=device_id)


def test_driver_cancels_an_open_request(device_client, rescue):
    response = post_cancellation(device_client, rescue.id)

    assert (response.status_code, response.json()["status"]) == (200, "cancelled")


def test_repeat_gives_the_same_reply(device_client, rescue):
    first_reply = post_cancellation(device_client, rescue.id).json()

    assert post_cancellation(device_client, rescue.id).json() == first_reply


def test_another_device_cannot_cancel(device_client):
    response = post_cancellation(device_client, RescueFactory().id)

    assert (response.status_code, Rescue.objects.get().status) == (404, "sent")


def test_late_retry_does_not_undo_a_cancellation(device_client, rescue):
    post_cancellation(device_client, rescue.id)

    assert post_correction(device_client, rescue, km=7).json()["status"] == "cancelled"


def test_closed_request_stays_closed(device_client, device_id):
    rescue = RescueFactory(device_id=device_id, status="closed")

    assert post_cancellation(device_client, rescue.id).json()["status"] == "closed"


@pytest.mark.parametrize(
    ("status", "needs_confirmation"),
    [("sent", False), ("acknowledged", False), ("dispatched", True)],
)
def test_cancellation_needs_confirmation_after_dispatch(
    device_client, device_id, status, needs_confirmation
):
    post_cancellation(device_client, RescueFactory(device_id=device_id, status=status).id)

    assert Rescue.objects.get().has_unconfirmed_change == needs_confirmation
