"""The photos of a danger that was stored while storage was unavailable."""

from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from pytest_django.asserts import assertNotContains

from desk.models import QueuedMail
from reports.models import Report, ReportPhoto
from reports.tests.factories import create_upload
from reports.tests.helpers import post_report


def post_danger(client, **overrides):
    fields = {"subtype": "obstacle", "photos": [create_upload(), create_upload()], **overrides}
    return post_report(client, **fields).json()


def fail_storage():
    """Remote storage backends raise exceptions that are no OSError."""
    return patch.object(FileSystemStorage, "save", side_effect=RuntimeError("bucket unreachable"))


def is_awaiting_photos(client):
    [status] = client.get("/status").json()["reports"]
    return status["awaitsPhotos"]


@pytest.fixture
def report(device_client):
    with fail_storage():
        return Report.objects.get(id=post_danger(device_client)["id"])


def test_reply_asks_for_the_photos_while_storage_fails(device_client, report):
    with fail_storage():
        assert post_danger(device_client, id=report.id)["awaitsPhotos"] is True


def test_status_asks_for_the_photos_after_a_lost_reply(device_client, report):
    assert is_awaiting_photos(device_client) is True


def test_repeat_stores_the_photos(device_client, report):
    reply = post_danger(device_client, id=report.id)

    assert (len(reply["photoUrls"]), reply["awaitsPhotos"]) == (2, False)


def test_second_repeat_stores_no_duplicate(device_client, report, media_root):
    post_danger(device_client, id=report.id)
    post_danger(device_client, id=report.id)

    assert len(list(media_root.rglob("*.jpg"))) == 2


def test_repeat_mails_the_desk_no_second_time(device_client, report):
    post_danger(device_client, id=report.id)

    assert QueuedMail.objects.count() == 1


def test_desk_no_longer_marks_the_photos_as_unsaved(device_client, desk_client, report):
    post_danger(device_client, id=report.id)

    assertNotContains(desk_client.get(report.get_absolute_url()), "not saved")


def test_closed_report_still_takes_its_photos(device_client, report):
    Report.objects.update(status="closed")

    assert len(post_danger(device_client, id=report.id)["photoUrls"]) == 2


def test_repeat_from_a_phone_that_lost_the_files_ends_the_wait(device_client, report):
    assert post_danger(device_client, id=report.id, photos=[])["awaitsPhotos"] is False


def test_withdrawn_report_takes_no_photos(device_client, report):
    device_client.post(f"/reports/{report.id}/withdraw")

    reply = post_danger(device_client, id=report.id)

    assert (reply["awaitsPhotos"], ReportPhoto.objects.count()) == (False, 0)


def test_erased_report_takes_no_photos(device_client, report):
    report.erase_personal_data()

    reply = post_danger(device_client, id=report.id)

    assert (reply["awaitsPhotos"], ReportPhoto.objects.count()) == (False, 0)
