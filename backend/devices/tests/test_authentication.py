from uuid import uuid4

import pytest

from reports.tests.factories import ReportFactory


@pytest.mark.parametrize("headers", [{}, {"X-Device-Id": "device-1"}], ids=["absent", "invalid"])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/status"),
        ("POST", "/reports"),
        pytest.param("POST", f"/reports/{uuid4()}/withdraw", id="POST-withdraw"),
        ("POST", "/rescue"),
    ],
)
def test_endpoint_requires_a_device_id(api_client, method, path, headers):
    response = api_client.generic(method, path, headers=headers)

    assert response.status_code == 401
    assert response.json()["detail"] == "The X-Device-Id header must be a UUID."


@pytest.mark.django_db
def test_device_id_is_case_insensitive(api_client):
    report = ReportFactory()

    response = api_client.get("/status", headers={"X-Device-Id": str(report.device_id).upper()})

    assert len(response.json()["reports"]) == 1
