import json
from datetime import UTC, datetime

import pytest
from rest_framework.test import APIClient

from core.tests.helpers import run_concurrently
from rescue.models import Rescue
from rescue.tests.factories import RescueFactory, create_rescue_body
from rescue.tests.helpers import post_rescue


def test_request_is_stored_as_sent(device_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False)
    body = create_rescue_body(direction="W", km=16.9, accuracyM=8.5)

    response = device_client.post("/rescue", body, format="json")

    assert response.status_code == 201
    assert response.json() == {
        **body,
        "branch": None,
        "number": Rescue.objects.get().number,
        "createdAt": "2027-01-10T12:00:00Z",
        "status": "sent",
        "statusUpdatedAt": "2027-01-10T12:00:00Z",
    }


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180)])
def test_coordinates_at_their_limits_are_accepted(device_client, lat, lng):
    assert post_rescue(device_client, lat=lat, lng=lng).status_code == 201


def test_request_off_the_road_needs_no_km_or_direction(device_client):
    assert post_rescue(device_client, km=None, direction=None, accuracyM=None).status_code == 201


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        (" +39 (000) 000-00.02 ", "+390000000002"),
        ("\u202a+39\u00a0000\u20110000002\u202c", "+390000000002"),
        ("000/0000000", "0000000000"),
        ("123456", "123456"),
        ("+123456789012345", "+123456789012345"),
    ],
)
def test_phone_number_is_accepted_as_typed(device_client, typed_phone, expected_phone):
    assert post_rescue(device_client, phone=typed_phone).json()["phone"] == expected_phone


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", ""),
        ("phone", None),
        ("phone", "12 34 5"),
        ("phone", "1234567890123456"),
        ("phone", "39+0000000"),
        ("phone", "call me"),
        ("lat", 90.1),
        ("lat", -90.1),
        ("lat", "NaN"),
        ("lat", True),
        ("lng", 180.1),
        ("lng", -180.1),
        ("accuracyM", -1),
        ("accuracyM", "Infinity"),
        ("kind", "fire"),
    ],
)
def test_invalid_field_is_named_in_the_error(device_client, field, value):
    response = post_rescue(device_client, **{field: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


def test_repeat_corrects_an_open_request_and_keeps_its_status(device_client, device_id):
    rescue = RescueFactory(device_id=device_id, status="dispatched")

    response = post_rescue(device_client, id=rescue.id, km=7.0)

    assert (response.status_code, response.json()["status"]) == (200, "dispatched")
    assert Rescue.objects.get().km == 7.0


def test_correction_clears_the_fields_that_it_omits(device_client, device_id):
    rescue = RescueFactory(device_id=device_id, km=2.5)

    post_rescue(device_client, id=rescue.id, lat=46.0)

    assert Rescue.objects.get().km is None


def test_identical_repeat_is_not_a_correction(device_client):
    rescue_id = post_rescue(device_client).json()["id"]

    post_rescue(device_client, id=rescue_id)

    assert Rescue.objects.get().corrected_at is None


def test_repeat_does_not_change_a_closed_request(device_client, device_id):
    rescue = RescueFactory(device_id=device_id, status="closed", km=2.5)

    response = post_rescue(device_client, id=rescue.id, km=7.0)

    assert (response.status_code, response.json()["status"]) == (200, "closed")
    assert Rescue.objects.get().km == 2.5


def test_another_device_neither_reads_nor_overwrites_a_request(device_client):
    rescue = RescueFactory(phone="+390000000009")

    response = post_rescue(device_client, id=rescue.id)

    assert response.status_code == 409
    assert rescue.phone not in response.text
    assert Rescue.objects.get().phone == rescue.phone


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_request(device_id, mailoutbox):
    body = create_rescue_body()

    def send_request():
        return post_rescue(APIClient(headers={"X-Device-Id": str(device_id)}), **body).status_code

    status_codes = run_concurrently([send_request] * 5)

    assert sorted(status_codes) == [200, 200, 200, 200, 201]
    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("stored_count", "expected_status"), [(19, 201), (20, 429)])
def test_limit_is_twenty_requests_an_hour(device_client, device_id, stored_count, expected_status):
    RescueFactory.create_batch(stored_count, device_id=device_id, status="cancelled")

    assert post_rescue(device_client).status_code == expected_status


def test_first_request_is_never_throttled(device_client, settings):
    settings.MAX_RESCUES_PER_HOUR = 0

    assert post_rescue(device_client).status_code == 201


def test_each_request_gets_the_next_number(device_client):
    previous_rescue = RescueFactory()

    assert post_rescue(device_client).json()["number"] == previous_rescue.number + 1


def test_lone_surrogate_is_refused(device_client):
    body = json.dumps(create_rescue_body(kind="\ud800"))

    response = device_client.post("/rescue", body, content_type="application/json")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["kind"])
