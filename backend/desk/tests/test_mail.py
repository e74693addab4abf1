from smtplib import SMTPDataError
from unittest.mock import patch

import pytest
from django.core.mail import send_mail

from desk.models import QueuedMail
from desk.tasks import send_queued_mail
from reports.tests.factories import create_report_body
from rescue.tests.factories import RescueFactory, create_rescue_body

pytestmark = pytest.mark.django_db


@pytest.fixture
def post_rescue(device_client, run_commit_hooks):
    def post(**overrides):
        with run_commit_hooks():
            return device_client.post("/rescue", create_rescue_body(**overrides), format="json")

    return post


def test_rescue_mail_has_what_the_desk_needs(post_rescue, mailoutbox, settings):
    settings.PUBLIC_URL = "https://corsia.example"

    rescue_id = post_rescue(km=16.9, accuracyM=8).json()["id"]

    (mail,) = mailoutbox
    assert (mail.subject, mail.to) == ("RESCUE REQUEST: Breakdown", ["desk@example.com"])
    assert "Phone: +390000000002" in mail.body
    assert "Km: 16.9" in mail.body
    assert "45.00000, 10.03000 (within 8 m)" in mail.body
    assert f"https://corsia.example/desk/rescue/rescue/{rescue_id}/change/" in mail.body


def test_correction_is_mailed(post_rescue, device_id, mailoutbox):
    post_rescue(id=RescueFactory(device_id=device_id).id, km=7)

    assert [mail.subject for mail in mailoutbox] == ["RESCUE REQUEST corrected: Breakdown"]


def test_report_text_is_mailed_as_plain_text(device_client, run_commit_hooks, mailoutbox):
    text = "<b>Debris</b> & glass\nSubject: other"

    with run_commit_hooks():
        device_client.post("/reports", create_report_body(text=text))

    message = mailoutbox[0].message()
    assert (message["Subject"], message.get_content_type()) == ("New report: Debris", "text/plain")
    assert text in mailoutbox[0].body


def test_no_mail_is_queued_without_recipients(device_client, settings):
    settings.DESK_EMAILS = []

    device_client.post("/reports", create_report_body())

    assert not QueuedMail.objects.exists()


def test_request_is_answered_when_mail_fails(post_rescue):
    with patch("desk.tasks.send_mail", side_effect=ConnectionRefusedError):
        assert post_rescue().status_code == 201


def test_mail_that_failed_is_sent_once_by_later_runs(post_rescue, mailoutbox):
    with patch("desk.tasks.send_mail", side_effect=ConnectionRefusedError):
        post_rescue()

    send_queued_mail()
    send_queued_mail()

    assert len(mailoutbox) == 1


def test_rejected_mail_does_not_block_the_next(mailoutbox):
    QueuedMail.objects.create(subject="Rejected", body="")
    QueuedMail.objects.create(subject="Accepted", body="")

    def reject_first_mail(subject, *args, **kwargs):
        if subject == "Rejected":
            raise SMTPDataError(554, "Message rejected")
        send_mail(subject, *args, **kwargs)

    with patch("desk.tasks.send_mail", reject_first_mail):
        send_queued_mail.apply()
        send_queued_mail.apply()

    assert [mail.subject for mail in mailoutbox] == ["Accepted"]
