from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from django.utils import timezone
from pytest_django.asserts import assertContains

from desk.models import QueuedMail
from desk.tasks import erase_expired_data
from reports.models import Report
from reports.tests.factories import ReportFactory, ReportPhotoFactory
from rescue.models import Rescue, RescueCorrection
from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import post_rescue

pytestmark = pytest.mark.django_db


@pytest.fixture
def run_retention(settings, time_machine):
    """Run the task `elapsed_days` from now, with a retention period of 30 days."""

    def run(*, elapsed_days):
        settings.RETENTION_DAYS = 30
        time_machine.move_to(timezone.now() + timedelta(days=elapsed_days))
        erase_expired_data()

    return run


def test_retention_is_off_by_default():
    RescueFactory(status="closed", status_updated_at=timezone.now() - timedelta(days=3650))

    erase_expired_data()

    assert Rescue.objects.get().phone is not None


def test_closed_rescue_loses_its_phone_number_and_position(run_retention):
    RescueFactory(status="closed")

    run_retention(elapsed_days=30.1)

    values = Rescue.objects.values_list("phone", "lat", "lng", "accuracy_m", "km", "direction")
    assert set(values.get()) == {None}


@pytest.mark.parametrize("status", ["closed", "withdrawn"])
def test_closed_report_loses_its_phone_number_position_and_photos(
    run_retention, media_root, status
):
    ReportPhotoFactory(report__status=status)

    run_retention(elapsed_days=30.1)

    values = Report.objects.values_list("contact_phone", "km", "direction", "photos")
    assert set(values.get()) == {None}
    assert list(media_root.rglob("*.jpg")) == []


def test_report_text_is_erased(run_retention):
    ReportFactory(status="closed", text="Call Anna on 000 0000000.")

    run_retention(elapsed_days=30.1)

    assert Report.objects.get().text == ""


@pytest.mark.parametrize("factory", [RescueFactory, ReportFactory])
def test_notes_are_erased(run_retention, desk_user, factory):
    submission = factory(status="closed")
    submission.notes.create(text="The driver is called Anna.", author=desk_user)

    run_retention(elapsed_days=30.1)

    assert not submission.notes.exists()


def test_values_that_a_correction_replaced_are_erased(run_retention, device_client):
    rescue_id = post_rescue(device_client).json()["id"]
    post_rescue(device_client, id=rescue_id, phone="+390000000009")
    device_client.post(f"/rescue/{rescue_id}/cancel")

    run_retention(elapsed_days=30.1)

    assert not RescueCorrection.objects.exists()


def test_undeletable_photo_does_not_stop_retention(run_retention):
    ReportPhotoFactory.create_batch(2, report__status="closed")

    with patch.object(FileSystemStorage, "delete", side_effect=PermissionError):
        run_retention(elapsed_days=30.1)

    assert not Report.objects.filter(erased_at=None).exists()


def test_data_is_kept_within_the_period(run_retention):
    RescueFactory(status="closed")

    run_retention(elapsed_days=29.9)

    assert Rescue.objects.get().phone is not None


def test_unsent_mail_expires_too(run_retention):
    QueuedMail.objects.create(
        submission_id=uuid4(), subject="RESCUE REQUEST: Breakdown", body="Phone: +390000000002"
    )

    run_retention(elapsed_days=30.1)

    assert not QueuedMail.objects.exists()


def test_erased_request_says_so(desk_client):
    rescue = RescueFactory(status="closed")
    rescue.erase_personal_data()

    response = desk_client.get(f"/desk/rescue/rescue/{rescue.id}/change/")

    assertContains(response, "Personal data erased")


def test_erased_request_cannot_be_reopened(desk_client):
    rescue = RescueFactory(status="closed")
    rescue.erase_personal_data()

    desk_client.post(f"/desk/rescue/rescue/{rescue.id}/status/closed/acknowledged/")

    assert Rescue.objects.get().status == "closed"
