"""Retention for a report or rescue request that nobody closes."""

from datetime import timedelta

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains

from desk.models import QueuedMail
from desk.tasks import erase_expired_data
from reports.models import Report
from reports.tests.factories import ReportFactory
from rescue.desk_services import warn_drivers
from rescue.models import Rescue
from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import post_correction
from road.tests.factories import create_road

pytestmark = pytest.mark.django_db


@pytest.fixture
def run_retention(settings, time_machine):
    def run(*, elapsed_days, retention_days=90):
        settings.RETENTION_DAYS = retention_days
        time_machine.move_to(timezone.now() + timedelta(days=elapsed_days))
        erase_expired_data()

    return run


@pytest.mark.parametrize("status", ["sent", "acknowledged", "dispatched"])
def test_inactive_request_is_closed_with_its_data_intact(run_retention, status):
    expected_values = ("closed", RescueFactory(status=status).phone, 2.5)

    run_retention(elapsed_days=365)

    assert Rescue.objects.values_list("status", "phone", "km").get() == expected_values


def test_inactive_submissions_are_erased_one_period_after_closing(run_retention):
    RescueFactory()
    ReportFactory(status="in_progress")

    run_retention(elapsed_days=90.1)
    run_retention(elapsed_days=90.1)

    assert (Rescue.objects.get().phone, Report.objects.get().contact_phone) == (None, None)


@pytest.mark.parametrize(
    ("retention_days", "elapsed_days", "expected_status"),
    [(None, 3650, "sent"), (90, 89.9, "sent"), (1, 29.9, "sent"), (1, 30.1, "closed")],
)
def test_request_stays_open_for_the_period_and_at_least_30_days(
    run_retention, retention_days, elapsed_days, expected_status
):
    RescueFactory()

    run_retention(elapsed_days=elapsed_days, retention_days=retention_days)

    assert Rescue.objects.get().status == expected_status


def test_history_says_that_the_server_closed_it(run_retention, desk_client, desk_user):
    rescue = RescueFactory()
    run_retention(elapsed_days=90.1)
    desk_client.force_login(desk_user)

    assertContains(desk_client.get(rescue.get_absolute_url()), "Closed after a long inactivity")


def test_closing_clears_no_warning(run_retention, desk_user):
    create_road()
    rescue = RescueFactory()
    warn_drivers(rescue, revision=0, user=desk_user)

    run_retention(elapsed_days=90.1)

    assert (Rescue.objects.get().status, len(rescue.get_active_warnings())) == ("closed", 1)


def test_closing_sends_no_mail(run_retention):
    RescueFactory()

    run_retention(elapsed_days=90.1)

    assert not QueuedMail.objects.exists()


class TestActivityRestartsThePeriod:
    @pytest.fixture
    def rescue(self, device_id, run_retention):
        rescue = RescueFactory(device_id=device_id)
        run_retention(elapsed_days=89)
        return rescue

    def test_note(self, run_retention, rescue, desk_user):
        rescue.notes.create(text="The vehicle is still there.", author=desk_user)

        run_retention(elapsed_days=89)

        assert Rescue.objects.get().status == "sent"

    def test_desk_action(self, run_retention, rescue, desk_user):
        rescue.actions.create(kind="warned", author=desk_user)

        run_retention(elapsed_days=89)

        assert Rescue.objects.get().status == "sent"

    def test_correction(self, run_retention, rescue, device_client):
        post_correction(device_client, rescue, kind="medical")

        run_retention(elapsed_days=89)

        assert Rescue.objects.get().status == "sent"
