import pytest

from core.tests.helpers import run_concurrently
from reports.models import Report
from reports.tests.factories import ReportFactory


def test_pending_report_is_withdrawn(device_client, device_id):
    report = ReportFactory(device_id=device_id)

    response = device_client.post(f"/reports/{report.id}/withdraw")

    assert (response.status_code, response.json()["status"]) == (200, "withdrawn")
    assert Report.objects.get().status == "withdrawn"


def test_repeated_withdrawal_gives_the_same_reply(device_client, device_id):
    path = f"/reports/{ReportFactory(device_id=device_id).id}/withdraw"
    first_response = device_client.post(path)

    response = device_client.post(path)

    assert (response.status_code, response.json()) == (200, first_response.json())


@pytest.mark.parametrize("status", ["received", "in_progress", "closed"])
def test_late_withdrawal_gives_409_with_the_current_status(device_client, device_id, status):
    report = ReportFactory(device_id=device_id, status=status)

    response = device_client.post(f"/reports/{report.id}/withdraw")

    assert (response.status_code, response.json()["status"]) == (409, status)


def test_another_device_cannot_withdraw(device_client):
    report = ReportFactory()

    response = device_client.post(f"/reports/{report.id}/withdraw")

    assert response.status_code == 404
    assert Report.objects.get().status == "pending"


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("emit")
def test_race_with_the_desk_has_one_winner(device_client, device_id, desk_client):
    def race_for_report(report):
        withdrawal, _ = run_concurrently(
            [
                lambda: device_client.post(f"/reports/{report.id}/withdraw"),
                lambda: desk_client.post(
                    f"/desk/reports/report/{report.id}/status/pending/received/"
                ),
            ]
        )
        return withdrawal.json()["status"]

    for report in ReportFactory.create_batch(10, device_id=device_id):
        status_seen_by_driver = race_for_report(report)

        assert [change.status for change in report.status_changes.all()] == [status_seen_by_driver]
