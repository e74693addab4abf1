import pytest
from PIL import ExifTags

from core.tests.images import create_exif, create_image_file, open_image
from reports.models import Report
from reports.tests.factories import ReportPhotoFactory
from reports.tests.helpers import post_photos

pytestmark = pytest.mark.django_db


def upload_and_fetch(client, content):
    return client.get(post_photos(client, content).json()["photoUrls"][0]).content


def test_three_photos_keep_their_order(device_client):
    sizes = [(10, 10), (20, 20), (30, 30)]

    response = post_photos(device_client, *(create_image_file(size=size) for size in sizes))

    urls = response.json()["photoUrls"]
    assert [open_image(device_client.get(url).content).size for url in urls] == sizes


def test_fourth_photo_is_refused(device_client):
    response = post_photos(device_client, *[create_image_file()] * 4)

    assert response.status_code == 400
    assert "no more than 3" in response.json()["fields"]["photos"][0]


def test_stored_photo_has_no_metadata(device_client):
    content = create_image_file(
        exif=create_exif(ExifTags.Base.Make, "private"), comment="private", xmp=b"private"
    )

    assert b"private" not in upload_and_fetch(device_client, content)


def test_orientation_is_applied(device_client):
    content = create_image_file(size=(64, 48), exif=create_exif(ExifTags.Base.Orientation, 6))

    assert open_image(upload_and_fetch(device_client, content)).size == (48, 64)


@pytest.mark.parametrize(
    "content",
    [create_image_file().ljust(500 * 1024, b"\0"), create_image_file(size=(2000, 2000))],
    ids=["500 KB", "4 megapixels"],
)
def test_photo_at_the_limit_is_accepted(device_client, content):
    assert post_photos(device_client, content).status_code == 201


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (create_image_file().ljust(500 * 1024 + 1, b"\0"), "larger than 500 KB"),
        (create_image_file(size=(2001, 2000)), "more than 4000000 pixels"),
        (create_image_file(image_format="PNG"), "not a complete JPEG"),
        (create_image_file(size=(640, 480))[:-500], "not a complete JPEG"),
        (b"plain text", "not a complete JPEG"),
    ],
    ids=["bytes", "pixels", "png", "truncated", "text"],
)
def test_invalid_photo_leaves_no_row_or_file(device_client, media_root, content, message):
    response = post_photos(device_client, create_image_file(), content)

    assert response.status_code == 400
    assert message in response.json()["fields"]["photos"][0]
    assert not Report.objects.exists()
    assert not media_root.exists()


def test_owning_device_fetches_an_uncacheable_photo(device_client, device_id):
    photo = ReportPhotoFactory(report__device_id=device_id)

    response = device_client.get(photo.get_absolute_url(), headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "private, no-store"


def test_desk_staff_fetch_any_photo(desk_client):
    assert desk_client.get(ReportPhotoFactory().get_absolute_url()).status_code == 200


def test_another_device_cannot_fetch_a_photo(device_client):
    assert device_client.get(ReportPhotoFactory().get_absolute_url()).status_code == 404


def test_anonymous_client_cannot_fetch_a_photo(client):
    assert client.get(ReportPhotoFactory().get_absolute_url()).status_code == 403


def test_staff_outside_the_desk_group_cannot_fetch_a_photo(desk_client, desk_user):
    desk_user.groups.clear()

    assert desk_client.get(ReportPhotoFactory().get_absolute_url()).status_code == 403
