import errno

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage

from cameras.tests.factories import CameraFactory, create_frame
from core.tests.helpers import format_time, read_json
from core.tests.images import create_image_file, open_image

pytestmark = pytest.mark.django_db


@pytest.fixture
def camera():
    return CameraFactory(id="camera-1")


def create_frames(camera, count):
    return [create_frame(camera, shade=index, age_minutes=count - index) for index in range(count)]


def get_width(response):
    return open_image(response.content).width


def test_camera_without_a_frame_has_null_frame_fields(camera):
    [payload] = read_json("/cameras")

    assert (payload["capturedAt"], payload["imageUrl"], payload["thumbUrl"]) == (None, None, None)


def test_camera_names_its_latest_frame(camera):
    latest = create_frames(camera, 2)[-1]

    [payload] = read_json("/cameras")

    assert payload["capturedAt"] == format_time(latest.captured_at)
    assert payload["thumbUrl"] == f"/cameras/camera-1/image?q=low&frame={latest.pk}"
    assert payload["imageUrl"] == f"/cameras/camera-1/image?q=high&frame={latest.pk}"


def test_lists_the_last_five_frames_oldest_first(camera):
    frames = create_frames(camera, 7)

    payload = read_json("/cameras/camera-1/frames")

    assert [frame["thumbUrl"] for frame in payload] == [frame.thumb_url for frame in frames[2:]]


def test_unchanged_picture_is_not_a_new_frame(camera):
    first = create_frame(camera, shade=1, age_minutes=12)

    create_frame(camera, shade=1)

    assert read_json("/cameras")[0]["capturedAt"] == format_time(first.captured_at)


def test_picture_equal_to_an_earlier_frame_is_a_new_frame(camera):
    create_frames(camera, 2)

    create_frame(camera, shade=0)

    assert len(read_json("/cameras/camera-1/frames")) == 3


def test_picture_older_than_the_latest_frame_is_discarded(camera):
    create_frame(camera, shade=1)

    create_frame(camera, shade=2, age_minutes=1)

    assert len(read_json("/cameras/camera-1/frames")) == 1


def test_prunes_old_frames_and_their_files(camera, media_root, run_commit_hooks):
    with run_commit_hooks():
        frames = create_frames(camera, 12)

    assert set(camera.frames.all()) == set(frames[2:])
    assert len(list(media_root.glob("frames/*"))) == 2 * 10


def test_deleting_a_camera_deletes_its_files(camera, media_root, run_commit_hooks):
    create_frame(camera)

    with run_commit_hooks():
        camera.delete()

    assert list(media_root.glob("frames/*")) == []


@pytest.mark.parametrize(
    ("query", "expected_type", "expected_width"),
    [("q=low", "image/webp", 480), ("q=high", "image/jpeg", 1280), ("", "image/jpeg", 1280)],
)
def test_serves_the_latest_image_in_the_requested_quality(
    client, camera, query, expected_type, expected_width
):
    create_frame(camera, age_minutes=1)
    create_frame(camera, shade=1, size=(1280, 720))

    response = client.get(f"/cameras/camera-1/image?{query}", headers={"Accept": "image/*"})

    assert response["Content-Type"] == expected_type
    assert get_width(response) == expected_width


def test_low_quality_jpeg_of_the_first_release_is_served(client, camera):
    frame = create_frame(camera)
    frame.low_image.save("low.jpg", ContentFile(create_image_file()))

    response = client.get(frame.thumb_url)

    assert (response["Content-Type"], response.content) == ("image/jpeg", create_image_file())


def test_failed_write_leaves_no_file(camera, media_root, monkeypatch):
    save_file = FileSystemStorage._save

    def fail_after_writing(storage, name, content):
        save_file(storage, name, content)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(FileSystemStorage, "_save", fail_after_writing)

    with pytest.raises(OSError, match="No space"):
        create_frame(camera)

    assert list(media_root.glob("frames/*")) == []


def test_frame_url_stays_on_its_frame(client, camera):
    frame = create_frame(camera, age_minutes=1, size=(100, 50))
    create_frame(camera, shade=1)

    assert get_width(client.get(frame.image_url)) == 100


def test_frame_is_cached_as_immutable(client, camera):
    assert "immutable" in client.get(create_frame(camera).image_url)["Cache-Control"]


def test_latest_image_is_revalidated(client, camera):
    create_frame(camera)
    etag = client.get("/cameras/camera-1/image")["ETag"]

    response = client.get("/cameras/camera-1/image", headers={"If-None-Match": etag})

    assert response.status_code == 304
    assert "max-age=0" in response["Cache-Control"]


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/cameras/unknown/frames", 404),
        ("/cameras/unknown/image", 404),
        ("/cameras/camera-1/image?frame=0", 404),
        ("/cameras/camera-1/image?frame=99999999999999999999", 404),
        ("/cameras/camera-1/image?frame=first", 400),
        ("/cameras/camera-1/image?q=medium", 400),
    ],
)
def test_refuses_a_request_for_an_unknown_image(client, camera, path, expected_status):
    create_frame(camera)

    assert client.get(path).status_code == expected_status
