import pytest
from django.contrib.auth.models import User
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError
from rest_framework.authtoken.models import Token

from cameras.tests.factories import CameraFactory
from core.tests.helpers import read_json
from core.tests.images import create_image_file
from feed.tests.helpers import create_feed_token
from feed.tests.records import format_relative_time

FRAMES_PATH = "/operator/cameras/camera-1/frames"
OPERATOR_PATHS = ["/operator/feed", FRAMES_PATH]

pytestmark = pytest.mark.django_db


def post_with_token(api_client, token, path="/operator/feed"):
    return api_client.post(path, {}, format="json", headers={"Authorization": f"Token {token}"})


class TestAccess:
    @pytest.mark.parametrize("path", OPERATOR_PATHS)
    def test_requires_a_token(self, api_client, path):
        assert api_client.post(path).status_code == 401

    @pytest.mark.parametrize("path", OPERATOR_PATHS)
    def test_requires_the_publish_permission(self, api_client, path):
        token = Token.objects.create(user=User.objects.create_user("other"))

        assert post_with_token(api_client, token.key, path).status_code == 403

    def test_feed_is_unavailable_until_a_road_is_imported(self, operator_client):
        response = operator_client.post("/operator/feed", {}, format="json")

        assert response.status_code == 503
        assert "import_road" in response.text


@pytest.mark.usefixtures("road")
class TestCreateFeedToken:
    def test_printed_token_can_publish(self, api_client):
        assert post_with_token(api_client, create_feed_token("system")).status_code == 200

    def test_second_run_prints_the_same_token(self):
        assert create_feed_token("system") == create_feed_token("system")

    def test_rotation_revokes_the_previous_token(self, api_client):
        previous_token = create_feed_token("system")

        create_feed_token("system", "--rotate")

        assert post_with_token(api_client, previous_token).status_code == 401

    def test_refuses_a_sign_in_account(self):
        User.objects.create_user("person", password="a-test-password")

        with pytest.raises(CommandError, match="sign-in account"):
            create_feed_token("person")


class TestFrameUpload:
    @pytest.fixture
    def upload(self, operator_client):
        CameraFactory(id="camera-1")

        def post_frame(content, path=FRAMES_PATH, **fields):
            return operator_client.post(
                path, {"image": SimpleUploadedFile("a.jpg", content), **fields}
            )

        return post_frame

    def test_stores_a_frame_with_its_capture_time(self, upload):
        captured_at = format_relative_time(minutes=-3)

        response = upload(create_image_file(), capturedAt=captured_at)

        assert (response.status_code, response.json()["capturedAt"]) == (201, captured_at)
        assert read_json("/cameras/camera-1/frames") == [response.json()]

    def test_unchanged_picture_gets_the_existing_frame(self, upload):
        first = upload(create_image_file())

        second = upload(create_image_file())

        assert (second.status_code, second.json()) == (200, first.json())

    def test_refuses_a_file_that_is_not_an_image(self, upload):
        response = upload(b"text")

        assert (response.status_code, list(response.json()["fields"])) == (400, ["image"])

    def test_refuses_a_capture_time_in_the_future(self, upload):
        response = upload(create_image_file(), capturedAt=format_relative_time(minutes=3))

        assert (response.status_code, list(response.json()["fields"])) == (400, ["capturedAt"])

    def test_refuses_an_unknown_camera(self, upload):
        assert (
            upload(create_image_file(), path="/operator/cameras/unknown/frames").status_code == 404
        )
