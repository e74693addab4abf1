from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from core.tests.helpers import run_concurrently
from reports.models import Report
from reports.tests.factories import ReportFactory, create_report_body, create_upload
from reports.tests.helpers import post_report

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)


def test_report_is_stored_as_pending(device_client, time_machine):
    time_machine.move_to(NOW, tick=False)
    body = create_report_body(
        direction="W", km="12.5", contactPhone="+390000000001", photos=[create_upload()]
    )

    response = device_client.post("/reports", body)

    assert response.status_code == 201
    assert response.json() == {
        "id": body["id"],
        "category": "debris",
        "direction": "W",
        "km": 12.5,
        "text": body["text"],
        "photoUrls": [f"/reports/{body['id']}/photos/0"],
        "awaitsPhotos": False,
        "contactPhone": "+390000000001",
        "createdAt": "2027-01-10T12:00:00Z",
        "branch": None,
        "subtype": None,
        "number": Report.objects.get().number,
        "status": "pending",
        "statusUpdatedAt": "2027-01-10T12:00:00Z",
    }


def test_blank_optional_fields_become_null(device_client):
    report = post_report(device_client, direction="", km="", contactPhone=" ").json()

    assert (report["direction"], report["km"], report["contactPhone"]) == (None, None, None)


def test_km_may_have_a_decimal_comma(device_client):
    assert post_report(device_client, km=" 12,5 ").json()["km"] == 12.5


def test_text_is_trimmed(device_client):
    assert post_report(device_client, text="  Deep pothole\n").json()["text"] == "Deep pothole"


@pytest.mark.parametrize(
    "text",
    ["x" * 10, "x" * 1000, "\U0001f6a7" * 1000, "x\r\n" * 499 + "xx"],
    ids=["shortest", "longest", "astral", "crlf"],
)
def test_text_length_is_counted_in_code_points(device_client, text):
    assert post_report(device_client, text=text).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1234"),
        ("category", "complaint"),
        ("direction", "N"),
        ("km", "-0.1"),
        ("km", "2000.1"),
        ("km", "nan"),
        ("km", "twelve"),
        ("text", "x" * 9),
        ("text", "   short     "),
        ("text", "null \x00 character"),
        pytest.param("text", "x" * 1001, id="text-too-long"),
        ("contactPhone", "12345"),
        ("createdAt", "yesterday"),
    ],
)
def test_invalid_field_is_named_in_the_error(device_client, field, value):
    response = post_report(device_client, **{field: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


def test_report_written_offline_keeps_its_time(device_client):
    written_at = timezone.now() - timedelta(hours=3)

    post_report(device_client, createdAt=written_at.isoformat())

    assert Report.objects.get().created_at == written_at


@pytest.mark.parametrize("phone_time", ["2027-01-10T12:00:01Z", "1970-01-01T00:00:00Z"])
def test_implausible_phone_time_is_replaced(device_client, time_machine, phone_time):
    time_machine.move_to(NOW, tick=False)

    post_report(device_client, createdAt=phone_time)

    assert Report.objects.get().created_at == NOW


@pytest.mark.parametrize("clock_error", [timedelta(hours=-9), timedelta(days=400)])
def test_wrong_phone_clock_is_corrected(device_client, time_machine, clock_error):
    time_machine.move_to(NOW, tick=False)
    sent_at = NOW + clock_error
    created_at = sent_at - timedelta(minutes=20)

    post_report(device_client, createdAt=created_at.isoformat(), sentAt=sent_at.isoformat())

    assert Report.objects.get().created_at == NOW - timedelta(minutes=20)


def test_branch_and_subtype_are_stored(device_client):
    report = post_report(device_client, branch="North", subtype="wrong_way_driver").json()

    assert (report["branch"], report["subtype"]) == ("North", "wrong_way_driver")


def test_repeat_returns_the_stored_report_unchanged(device_client, device_id):
    report = ReportFactory(device_id=device_id, status="received")

    response = post_report(device_client, id=report.id, text="Different text")

    assert response.status_code == 200
    assert (response.json()["status"], response.json()["text"]) == ("received", report.text)


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_report(device_id, media_root, mailoutbox):
    body = create_report_body()

    def send_report():
        client = APIClient(headers={"X-Device-Id": str(device_id)})
        return client.post("/reports", {**body, "photos": [create_upload(), create_upload()]})

    responses = run_concurrently([send_report] * 5)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 201]
    assert {len(response.json()["photoUrls"]) for response in responses} == {2}
    assert len(list(media_root.rglob("*.jpg"))) == 2
    assert len(mailoutbox) == 1


def test_id_of_another_device_is_refused_without_revealing_the_report(device_client):
    report = ReportFactory()

    response = post_report(device_client, id=report.id, text="Different text")

    assert response.status_code == 409
    assert report.text not in response.text
    assert Report.objects.get().text == report.text


class TestRateLimit:
    @pytest.fixture(autouse=True)
    def reports(self, db, device_id):
        return Report.objects.bulk_create(ReportFactory.build_batch(299, device_id=device_id))

    def test_limit_is_300_reports_an_hour(self, device_client):
        status_codes = [post_report(device_client).status_code for _ in range(2)]

        assert status_codes == [201, 429]

    def test_refused_report_leaves_no_row_or_file(self, device_client, media_root):
        post_report(device_client)

        post_report(device_client, photos=[create_upload()])

        assert Report.objects.count() == 300
        assert not media_root.exists()

    def test_repeat_is_not_limited(self, device_client, reports):
        post_report(device_client)

        assert post_report(device_client, id=reports[0].id).status_code == 200

    @pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (61, 201)])
    def test_limit_resets_after_an_hour(
        self, device_client, time_machine, elapsed_minutes, expected_status
    ):
        post_report(device_client)
        time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

        assert post_report(device_client).status_code == expected_status

    def test_other_devices_do_not_count(self, device_client):
        ReportFactory()

        assert post_report(device_client).status_code == 201
