from contextlib import ExitStack

import pytest

from core.image_slots import SLOT_COUNT, reserve_image_slot
from core.tests.images import create_image_file
from reports.tests.helpers import post_photos


@pytest.fixture(autouse=True)
def _disable_waiting(monkeypatch):
    monkeypatch.setattr("core.image_slots.SLOT_TIMEOUT_SECONDS", 0)


@pytest.fixture
def _take_every_slot():
    with ExitStack() as stack:
        for _ in range(SLOT_COUNT):
            stack.enter_context(reserve_image_slot())
        yield


@pytest.mark.usefixtures("_take_every_slot")
def test_report_with_a_photo_is_told_to_retry_while_every_slot_is_taken(device_client):
    assert post_photos(device_client, create_image_file()).status_code == 503


@pytest.mark.usefixtures("_take_every_slot")
def test_report_without_a_photo_needs_no_slot(device_client):
    assert post_photos(device_client).status_code == 201


def test_refused_photo_frees_its_slot(device_client):
    for _ in range(SLOT_COUNT):
        post_photos(device_client, b"not an image")

    assert post_photos(device_client, create_image_file()).status_code == 201
