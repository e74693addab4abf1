from datetime import UTC, datetime

from core.tests.helpers import count_get_queries
from reports.tests.factories import ReportFactory
from rescue.tests.factories import RescueFactory


def test_status_lists_the_devices_submissions(device_client, device_id):
    updated_at = datetime(2027, 1, 10, 12, tzinfo=UTC)
    report = ReportFactory(device_id=device_id, status="received", status_updated_at=updated_at)
    rescue = RescueFactory(device_id=device_id, status="closed", status_updated_at=updated_at)

    response = device_client.get("/status")

    assert response.json() == {
        "reports": [
            {
                "id": str(report.id),
                "number": report.number,
                "status": "received",
                "awaitsPhotos": False,
                "statusUpdatedAt": "2027-01-10T12:00:00Z",
            }
        ],
        "rescues": [
            {
                "id": str(rescue.id),
                "number": rescue.number,
                "status": "closed",
                "statusUpdatedAt": "2027-01-10T12:00:00Z",
            }
        ],
    }


def test_status_omits_other_devices(device_client):
    ReportFactory()
    RescueFactory()

    assert device_client.get("/status").json() == {"reports": [], "rescues": []}


def test_status_is_never_cached(device_client):
    assert device_client.get("/status")["Cache-Control"] == "no-store"


def test_query_count_does_not_grow_with_rows(device_client, device_id):
    baseline_count = count_get_queries(device_client, "/status")

    ReportFactory.create_batch(10, device_id=device_id)
    RescueFactory.create_batch(10, device_id=device_id)

    assert count_get_queries(device_client, "/status") == baseline_count
