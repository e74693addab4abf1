from datetime import timedelta

import pytest
from django.utils import timezone

from desk.models import QueuedMail
from desk.tasks import send_queued_mail
from desk.tests.smtp import HOST, SmtpServer
from reports.tests.helpers import post_report
from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import post_cancellation, post_correction, post_rescue
from road.tests.factories import BRANCH, create_branch, create_road, get_branch_position

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def smtp(settings):
    server = SmtpServer()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = HOST, server.port
    server.start()
    yield server
    server.stop()


@pytest.fixture
def rescue(device_id):
    return RescueFactory(device_id=device_id)


def test_rescue_mail_has_what_the_desk_needs(device_client, run_commit_hooks, smtp, settings):
    settings.PUBLIC_URL = "https://corsia.example"

    with run_commit_hooks():
        reply = post_rescue(device_client, km=23.25, accuracyM=8).json()

    [mail] = smtp.messages
    assert mail["Subject"] == f"RESCUE REQUEST #{reply['number']}: Breakdown"
    assert mail["To"] == "desk@example.com"
    assert "Phone: +390000000002" in mail.get_content()
    assert "km 23.3" in mail.get_content()
    assert "45.00000, 10.03000 (within 8 m)" in mail.get_content()
    assert f"https://corsia.example/desk/rescue/rescue/{reply['id']}/change/" in mail.get_content()


def test_mail_names_the_branch(device_client, smtp):
    create_road()
    create_branch()
    position = get_branch_position(7)._asdict()
    post_rescue(device_client, **position, branch=BRANCH, direction="W", km=7)

    send_queued_mail()

    assert "km 7.0 · Towards Echo (North branch)" in smtp.messages[0].get_content()
    assert "Between Delta and Echo" in smtp.messages[0].get_content()


def test_correction_is_mailed(device_client, rescue, smtp):
    post_correction(device_client, rescue, km=7)

    send_queued_mail()

    assert smtp.subjects == [f"RESCUE REQUEST #{rescue.number} corrected: Breakdown"]


def test_cancellation_is_mailed(device_client, rescue, smtp):
    post_cancellation(device_client, rescue.id)

    send_queued_mail()

    assert smtp.subjects == [f"RESCUE REQUEST #{rescue.number} cancelled: Breakdown"]


def test_rapid_corrections_share_one_mail_with_the_last_position(
    device_client, rescue, smtp, time_machine
):
    for km in range(10, 30):
        post_correction(device_client, rescue, km=km)
        send_queued_mail()

    time_machine.move_to(timezone.now() + timedelta(minutes=1))
    send_queued_mail()

    assert len(smtp.messages) == 2
    assert "km 29.0" in smtp.messages[-1].get_content()


def test_report_text_is_mailed_as_plain_text(device_client, smtp):
    number = post_report(device_client, text="<b>Glass</b> & oil\nSubject: other").json()["number"]

    send_queued_mail()

    [mail] = smtp.messages
    assert mail["Subject"] == f"New report #{number}: Debris"
    assert mail.get_content_type() == "text/plain"
    assert mail.get_content().splitlines()[-2:] == ["<b>Glass</b> & oil", "Subject: other"]


def test_no_mail_is_queued_without_recipients(device_client, settings):
    settings.DESK_EMAILS = []

    post_report(device_client)

    assert not QueuedMail.objects.exists()


def test_request_is_answered_during_a_mail_outage(device_client, run_commit_hooks, smtp):
    smtp.stop()

    with run_commit_hooks():
        response = post_rescue(device_client)

    assert response.status_code == 201


def test_only_the_newest_position_is_mailed_after_an_outage(device_client, run_commit_hooks, smtp):
    smtp.stop()
    with run_commit_hooks():
        rescue_id = post_rescue(device_client, km=30).json()["id"]
    with run_commit_hooks():
        post_rescue(device_client, id=rescue_id, km=61)

    smtp.start()
    send_queued_mail()
    send_queued_mail()

    [mail] = smtp.messages
    assert "km 61.0" in mail.get_content()


def test_mail_leaves_by_urgency_and_then_by_age(device_client, smtp):
    post_report(device_client, category="debris")
    post_report(device_client, category="signage")
    post_report(device_client, subtype="wrong_way_driver")
    post_rescue(device_client, kind="medical")

    send_queued_mail()

    titles = [subject.partition(": ")[2] for subject in smtp.subjects]
    assert titles == ["Medical", "Wrong-way driver", "Debris", "Signage"]


def test_rejected_mail_does_not_block_the_next(device_client, smtp):
    smtp.rejected_text = "Rejected by the filter"
    post_report(device_client, text=smtp.rejected_text)
    number = post_report(device_client).json()["number"]

    send_queued_mail()

    assert smtp.subjects == [f"New report #{number}: Debris"]


def test_rejected_mail_is_sent_by_a_later_run(device_client, smtp):
    smtp.rejected_text = "Rejected by the filter"
    post_report(device_client, text=smtp.rejected_text)
    send_queued_mail()

    smtp.rejected_text = None
    send_queued_mail()

    assert len(smtp.messages) == 1
