from uuid import uuid4

import pytest
import socketio

from config.tests.sockets import connect_device, get_statuses
from core.tests.helpers import wait_until
from core.tests.images import create_image_file
from devices.realtime import emit_on_commit
from reports.models import Report
from reports.tests.factories import ReportFactory, create_report_body
from rescue.tests.factories import RescueFactory, create_rescue_body

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.xdist_group("deployment")]

MEBIBYTE = 1024 * 1024


def test_change_in_another_process_reaches_the_device(server_url, device_id, desk_client):
    rescue = RescueFactory(device_id=device_id)

    with connect_device(server_url, device_id) as events:
        desk_client.post(f"/desk/rescue/rescue/{rescue.id}/status/sent/dispatched/")
        wait_until(lambda: get_statuses(events))

    assert get_statuses(events) == [("rescue:status", "dispatched")]


def test_device_receives_no_event_of_another_device(server_url, device_id, desk_client):
    other_report = ReportFactory()
    own_report = ReportFactory(device_id=device_id)

    with connect_device(server_url, device_id) as events:
        desk_client.post(f"/desk/reports/report/{other_report.id}/status/pending/closed/")
        desk_client.post(f"/desk/reports/report/{own_report.id}/status/pending/received/")
        wait_until(lambda: ("report:status", "received") in get_statuses(events))

    assert get_statuses(events) == [("report:status", "received")]


def test_broadcast_reaches_every_device(server_url):
    alert = ("road:alert", {"id": str(uuid4())})

    with (
        connect_device(server_url, uuid4()) as first,
        connect_device(server_url, uuid4()) as second,
    ):
        emit_on_commit(*alert)
        wait_until(lambda: alert in first and alert in second)

    assert (first.count(alert), second.count(alert)) == (1, 1)


@pytest.mark.parametrize("auth", [None, {}, {"deviceId": "device-1"}, {"deviceId": 1}], ids=str)
def test_socket_without_a_device_id_is_refused(server_url, auth):
    errors = []
    client = socketio.Client(reconnection=False)
    client.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        client.connect(server_url, auth=auth, transports=["websocket"], wait_timeout=8)

    assert errors == [{"message": "auth.deviceId must be a UUID."}]


def test_three_photos_of_500_kb_fit_the_body_limit(server_url, http_client):
    photo = ("photos", ("photo.jpg", create_image_file().ljust(500 * 1024, b"\0")))

    response = http_client.post(
        f"{server_url}/reports", data=create_report_body(), files=[photo] * 3
    )

    assert response.status_code == 201


def test_report_over_2_mb_gives_413(server_url, http_client):
    files = {"photos": ("photo.jpg", bytes(2 * MEBIBYTE))}

    response = http_client.post(f"{server_url}/reports", data=create_report_body(), files=files)

    assert response.status_code == 413
    assert not Report.objects.exists()


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [
        ("/reports", 2 * MEBIBYTE),
        ("/operator/feed", 10 * MEBIBYTE),
        ("/operator/datex2", 64 * MEBIBYTE),
    ],
)
def test_body_is_limited_by_path(server_url, http_client, path, max_bytes):
    at_limit = http_client.post(server_url + path, content=bytes(max_bytes))
    over_limit = http_client.post(server_url + path, content=bytes(max_bytes + 1))

    assert at_limit.status_code != 413
    assert over_limit.status_code == 413


def test_chunked_body_gives_411(server_url, http_client):
    assert http_client.post(f"{server_url}/rescue", content=iter([b"{}"])).status_code == 411


def test_desk_assets_are_served(server_url, http_client):
    assert http_client.get(f"{server_url}/desk-assets/desk/monitor.js").status_code == 200


def test_log_has_no_device_id_or_phone_number(server_url, server_log_path, http_client, device_id):
    body = create_rescue_body()

    with connect_device(server_url, device_id):
        http_client.post(f"{server_url}/rescue", json=body)
        http_client.post(f"{server_url}/rescue", json={**body, "lat": 91})

    log = server_log_path.read_text()
    assert "Bad Request: /rescue" in log
    assert str(device_id) not in log
    assert body["phone"] not in log
