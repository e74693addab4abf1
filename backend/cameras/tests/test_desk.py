import pytest
from django.contrib.auth.models import Permission

from cameras.models import Camera
from cameras.tasks import pull_snapshots
from cameras.tests.factories import CameraFactory, create_frame
from core.persistence import replace_rows
from core.tests.helpers import count_get_queries, read_json
from core.tests.images import create_image_file

LIST_PATH = "/desk/cameras/camera/"
HIDE_PATH = f"{LIST_PATH}camera-1/hide/"
SHOW_PATH = f"{LIST_PATH}camera-1/show/"

pytestmark = pytest.mark.django_db


@pytest.fixture
def camera():
    return CameraFactory(id="camera-1", snapshot_url="http://user:secret@camera.test/frame")


@pytest.fixture
def frame(camera):
    return create_frame(camera, age_minutes=2)


def test_hidden_camera_lists_no_frame(desk_client, frame):
    desk_client.post(HIDE_PATH)

    assert read_json("/cameras")[0]["thumbUrl"] is None
    assert read_json("/cameras/camera-1/frames") == []


def test_hiding_is_pushed_to_every_phone(desk_client, frame, emit, run_commit_hooks):
    with run_commit_hooks():
        desk_client.post(HIDE_PATH)

    emit.assert_called_once_with("camera:hidden", {"cameraId": "camera-1"}, room=None)


def test_hidden_camera_serves_no_stored_frame(client, desk_client, frame):
    desk_client.post(HIDE_PATH)

    for path in [frame.thumb_url, frame.image_url, "/cameras/camera-1/image"]:
        assert client.get(path).status_code == 404


def test_desk_sees_the_frames_of_a_hidden_camera(desk_client, frame):
    image_path = f"{LIST_PATH}frames/{frame.pk}/low/image/"

    page = desk_client.post(HIDE_PATH, follow=True)

    assert image_path in page.text
    assert desk_client.get(image_path)["Content-Type"] == "image/webp"


def test_desk_frame_needs_a_sign_in(client, frame):
    assert client.get(f"{LIST_PATH}frames/{frame.pk}/low/image/").status_code == 302


def test_shown_camera_lists_only_later_frames(desk_client, camera, frame):
    desk_client.post(HIDE_PATH)
    create_frame(camera, shade=1, age_minutes=1)

    desk_client.post(SHOW_PATH)
    later_frame = create_frame(camera, shade=2)

    listed_urls = [item["thumbUrl"] for item in read_json("/cameras/camera-1/frames")]
    assert listed_urls == [later_frame.thumb_url]


def test_showing_a_visible_camera_keeps_its_frames(desk_client, frame):
    desk_client.post(SHOW_PATH)

    assert len(read_json("/cameras/camera-1/frames")) == 1


def test_camera_stays_hidden_when_an_import_replaces_it(desk_client, frame):
    desk_client.post(HIDE_PATH)

    replace_rows(Camera.objects.all(), [CameraFactory.build(id="camera-1")])

    assert read_json("/cameras/camera-1/frames") == []


def test_hiding_needs_its_permission(desk_client, desk_user, frame):
    desk_user.groups.clear()
    desk_user.user_permissions.add(Permission.objects.get(codename="view_camera"))

    assert desk_client.post(HIDE_PATH).status_code == 403


def test_desk_shows_the_last_pull_error_without_the_password(desk_client, camera, respx_mock):
    respx_mock.get().respond(401)
    pull_snapshots()

    page = desk_client.get(LIST_PATH).text

    assert "The server replied with status 401." in page
    assert "secret" not in page


def test_successful_pull_clears_the_error(desk_client, camera, respx_mock):
    respx_mock.get().respond(500)
    pull_snapshots()
    respx_mock.get().respond(content=create_image_file())

    pull_snapshots()

    assert "status 500" not in desk_client.get(LIST_PATH).text


def test_query_count_of_the_list_is_constant(desk_client, frame):
    query_count = count_get_queries(desk_client, LIST_PATH)
    create_frame(CameraFactory())

    assert count_get_queries(desk_client, LIST_PATH) == query_count
