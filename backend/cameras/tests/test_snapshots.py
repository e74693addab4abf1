import threading

import httpx
import pytest

from cameras.models import Frame
from cameras.tasks import pull_snapshots
from cameras.tests.factories import CameraFactory
from core.tests.http_server import never_reply
from core.tests.images import create_image_file

WAIT_TIMEOUT_SECONDS = 10

pytestmark = pytest.mark.django_db


def create_camera(name, km=1):
    return CameraFactory(id=name, km=km, snapshot_url=f"http://{name}.test/snapshot.jpg")


def test_pulls_only_the_cameras_with_a_snapshot_url(respx_mock):
    create_camera("pulled")
    CameraFactory(id="pushed")
    respx_mock.get(host="pulled.test").respond(content=create_image_file())

    pull_snapshots()

    assert Frame.objects.get().camera_id == "pulled"


def test_frozen_camera_gets_no_new_frame(respx_mock):
    create_camera("frozen")
    respx_mock.get().respond(content=create_image_file())

    pull_snapshots()
    pull_snapshots()

    assert Frame.objects.count() == 1


@pytest.mark.parametrize(
    "response",
    [httpx.Response(500), httpx.Response(200, text="Sign in"), httpx.ConnectError("refused")],
    ids=["error status", "not an image", "unreachable"],
)
def test_failed_camera_is_logged_and_does_not_stop_the_others(respx_mock, caplog, response):
    create_camera("broken", km=1)
    create_camera("working", km=2)
    respx_mock.get(host="broken.test").mock(side_effect=[response])
    respx_mock.get(host="working.test").respond(content=create_image_file())

    pull_snapshots()

    assert Frame.objects.get().camera_id == "working"
    assert "camera broken failed" in caplog.text


def test_snapshot_that_misses_the_deadline_is_logged(respx_mock, settings, caplog):
    settings.CAMERA_SNAPSHOT_TIMEOUT_SECONDS = 0.05
    create_camera("slow")
    respx_mock.get().mock(side_effect=never_reply)

    pull_snapshots()

    assert "exceeded 0.05 s" in caplog.text


def test_snapshot_over_the_size_limit_is_refused(respx_mock, settings, caplog):
    settings.CAMERA_SNAPSHOT_MAX_BYTES = 50
    create_camera("large")
    respx_mock.get().respond(content=create_image_file())

    pull_snapshots()

    assert "exceeds 50 bytes" in caplog.text


def test_frame_is_stored_while_another_camera_still_hangs(respx_mock, monkeypatch):
    create_camera("hung", km=1)
    create_camera("working", km=2)
    frame_stored = threading.Event()
    was_stored_during_hang = []

    def wait_for_stored_frame(request):
        was_stored_during_hang.append(frame_stored.wait(WAIT_TIMEOUT_SECONDS))
        raise httpx.ReadTimeout("timeout")

    monkeypatch.setattr("cameras.tasks.store_frame", lambda **kwargs: frame_stored.set())
    respx_mock.get(host="hung.test").mock(side_effect=wait_for_stored_frame)
    respx_mock.get(host="working.test").respond(content=create_image_file())

    pull_snapshots()

    assert was_stored_during_hang == [True]
