"""A device has one current request, whatever ids it sends."""

from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from core.tests.helpers import run_concurrently
from rescue.models import Rescue
from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import post_cancellation, post_rescue


@pytest.fixture
def rescue(db, device_id):
    return RescueFactory(device_id=device_id, status="dispatched")


def test_second_id_continues_the_open_request(device_client, rescue):
    second_id = str(uuid4())

    reply = post_rescue(device_client, id=second_id).json()

    assert (reply["id"], reply["number"], reply["status"]) == (
        second_id,
        rescue.number,
        "dispatched",
    )


def test_status_is_listed_under_the_newest_id(device_client, rescue):
    second_id = post_rescue(device_client).json()["id"]

    assert [item["id"] for item in device_client.get("/status").json()["rescues"]] == [second_id]


def test_newest_id_cancels_the_request(device_client, rescue):
    second_id = post_rescue(device_client).json()["id"]

    assert post_cancellation(device_client, second_id).json()["status"] == "cancelled"


def test_late_retry_of_the_first_id_changes_nothing(device_client, rescue):
    post_rescue(device_client, km=7)

    post_rescue(device_client, id=rescue.id, km=2.5)

    assert Rescue.objects.get().km == 7


def test_late_cancellation_of_the_first_id_changes_nothing(device_client, rescue):
    post_rescue(device_client)

    post_cancellation(device_client, rescue.id)

    assert Rescue.objects.get().status == "dispatched"


@pytest.mark.parametrize(("age_hours", "expected_status"), [(4.9, 200), (5.1, 201)])
def test_old_request_is_not_continued(device_client, device_id, age_hours, expected_status):
    RescueFactory(device_id=device_id, received_at=timezone.now() - timedelta(hours=age_hours))

    assert post_rescue(device_client).status_code == expected_status


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_finished_request_is_not_continued(device_client, device_id, status):
    RescueFactory(device_id=device_id, status=status)

    assert post_rescue(device_client).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_ids_of_one_device_store_one_request(device_id):
    def send_request():
        return post_rescue(APIClient(headers={"X-Device-Id": str(device_id)})).status_code

    assert sorted(run_concurrently([send_request] * 3)) == [200, 200, 201]
