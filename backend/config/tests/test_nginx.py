from contextlib import ExitStack
from uuid import uuid4

import pytest

from cameras.services import hide_camera
from cameras.tests.factories import CameraFactory, create_frame
from config.tests.processes import requires_nginx, run_nginx
from config.tests.sockets import connect_device, get_statuses
from core.tests.helpers import wait_until
from core.tests.images import create_image_file
from reports.tests.factories import ReportFactory, create_report_body
from rescue.tests.factories import create_rescue_body

pytestmark = [requires_nginx, pytest.mark.xdist_group("deployment")]


@pytest.fixture
def nginx_url(server_url):
    with run_nginx(server_url) as url:
        yield url


def test_status_change_reaches_sockets_on_every_worker(nginx_url, http_client, device_id):
    report = ReportFactory(device_id=device_id)

    with ExitStack() as stack:
        clients = [stack.enter_context(connect_device(nginx_url, device_id)) for _ in range(8)]
        http_client.post(f"{nginx_url}/reports/{report.id}/withdraw")
        wait_until(lambda: all(get_statuses(events) for events in clients))

    assert [get_statuses(events) for events in clients] == [[("report:status", "withdrawn")]] * 8


def test_public_read_is_served_from_the_cache(server_url, http_client, tmp_path):
    with run_nginx(server_url, log_directory=tmp_path) as nginx_url:
        for _ in range(20):
            http_client.get(f"{nginx_url}/events")

    assert " HIT\n" in (tmp_path / "access.log").read_text()


def test_cached_read_is_revalidated_by_etag(nginx_url, http_client):
    etag = http_client.get(f"{nginx_url}/events").headers["ETag"]

    response = http_client.get(f"{nginx_url}/events", headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_status_is_not_shared_between_devices(nginx_url, http_client, device_id):
    ReportFactory(device_id=device_id)
    http_client.get(f"{nginx_url}/status")

    response = http_client.get(f"{nginx_url}/status", headers={"X-Device-Id": str(uuid4())})

    assert response.json()["reports"] == []


def test_photo_is_not_shared_between_devices(nginx_url, http_client):
    files = {"photos": ("photo.jpg", create_image_file())}
    report = http_client.post(f"{nginx_url}/reports", data=create_report_body(), files=files).json()
    photo_url = nginx_url + report["photoUrls"][0]

    own_response = http_client.get(photo_url)
    other_response = http_client.get(photo_url, headers={"X-Device-Id": str(uuid4())})

    assert (own_response.status_code, other_response.status_code) == (200, 404)


def test_hidden_camera_leaves_the_cache(nginx_url, http_client, settings, server_log_path):
    settings.MEDIA_ROOT = server_log_path.parent / "media"
    frame = create_frame(CameraFactory())
    http_client.get(nginx_url + frame.thumb_url).raise_for_status()

    hide_camera(frame.camera)

    wait_until(lambda: http_client.get(nginx_url + frame.thumb_url).status_code == 404)


def test_web_process_stores_a_rescue_request_while_rescue_is_down(nginx_url, http_client):
    assert http_client.post(f"{nginx_url}/rescue", json=create_rescue_body()).status_code == 201


def test_body_over_2_mb_gives_a_json_413(nginx_url, http_client):
    response = http_client.post(f"{nginx_url}/reports", content=bytes(2 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert response.json()["detail"] == "The request body is too large."


def test_operator_body_may_exceed_2_mb(nginx_url, http_client):
    response = http_client.post(f"{nginx_url}/operator/feed", content=bytes(3 * 1024 * 1024))

    assert response.status_code == 401


def test_sign_in_attempts_are_limited_by_address(nginx_url, http_client):
    responses = [http_client.post(f"{nginx_url}/desk/login/") for _ in range(30)]

    assert responses[0].status_code != 429
    assert responses[-1].status_code == 429
