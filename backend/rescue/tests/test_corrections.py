from uuid import uuid4

import pytest

from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import post_correction

LATITUDE_DEGREES_PER_M = 1 / 111_000


@pytest.fixture
def rescue(db, device_id):
    return RescueFactory(device_id=device_id, status="dispatched", lat=45, km=2.5, direction="E")


@pytest.mark.parametrize(
    "changes",
    [
        {"km": 2.6},
        {"km": None},
        {"direction": "W"},
        {"branch": "North"},
        {"kind": "medical"},
        {"phone": "+390000000009"},
        {"lat": 45 + 60 * LATITUDE_DEGREES_PER_M},
    ],
)
def test_significant_change_needs_confirmation(device_client, rescue, changes):
    post_correction(device_client, rescue, **changes)

    assert rescue.has_unconfirmed_change


def test_gps_drift_is_not_a_change(device_client, rescue):
    lat = 45 + 3 * LATITUDE_DEGREES_PER_M

    post_correction(device_client, rescue, lat=lat, km=2.503, accuracyM=11)

    assert not rescue.has_unconfirmed_change


def test_small_movements_add_up_to_a_change(device_client, rescue):
    for distance_m in [30, 60]:
        post_correction(device_client, rescue, lat=45 + distance_m * LATITUDE_DEGREES_PER_M)

    assert rescue.has_unconfirmed_change


@pytest.mark.parametrize("latest_km", [9, 2.5])
def test_delayed_call_does_not_undo_a_later_one(device_client, rescue, latest_km):
    post_correction(device_client, rescue, km=latest_km, detailsVersion=2)

    post_correction(device_client, rescue, km=5, detailsVersion=1)

    assert rescue.km == latest_km


def test_new_id_restarts_the_details_version(device_client, rescue):
    post_correction(device_client, rescue, km=5, detailsVersion=2)

    post_correction(device_client, rescue, id=str(uuid4()), km=9, detailsVersion=0)

    assert rescue.km == 9


def test_old_values_are_kept(device_client, rescue):
    post_correction(device_client, rescue, km=9, direction="W")

    assert list(rescue.corrections.values_list("km", "direction")) == [(2.5, "E")]
