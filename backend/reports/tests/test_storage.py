import errno
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains

from desk.models import QueuedMail
from reports.models import Report
from reports.tasks import delete_orphan_photos
from reports.tests.factories import ReportPhotoFactory, create_upload
from reports.tests.helpers import post_report
from rescue.tests.helpers import post_rescue

pytestmark = pytest.mark.django_db


def post_photo_report(client, **overrides):
    return post_report(client, photos=[create_upload(), create_upload()], **overrides)


def list_files(media_root):
    return list(media_root.rglob("*.jpg"))


class TestFullDisk:
    @pytest.fixture(autouse=True)
    def _fail_during_second_photo(self, monkeypatch):
        save_file = FileSystemStorage.save

        def save_partial_file(storage, name, content):
            if name.endswith("-0.jpg"):
                return save_file(storage, name, content)
            save_file(storage, name, ContentFile(content.read(10)))
            raise OSError(errno.ENOSPC, "No space left on device")

        monkeypatch.setattr(FileSystemStorage, "save", save_partial_file)

    def test_report_is_to_be_retried(self, device_client):
        assert post_photo_report(device_client).status_code == 503

    def test_nothing_is_left(self, device_client, media_root):
        post_photo_report(device_client)

        assert not Report.objects.exists()
        assert not QueuedMail.objects.exists()
        assert list_files(media_root) == []

    def test_danger_is_stored_without_photos(self, device_client, media_root):
        response = post_photo_report(device_client, subtype="obstacle")

        assert (response.status_code, response.json()["photoUrls"]) == (201, [])
        assert list_files(media_root) == []


class TestLowDiskSpace:
    @pytest.fixture(autouse=True)
    def _reserve_the_whole_disk(self, settings):
        settings.MIN_FREE_DISK_MB = 2**40

    def test_photos_are_refused(self, device_client):
        assert post_photo_report(device_client).status_code == 503

    def test_wrong_way_driver_with_photos_sounds_the_alarm(self, device_client, desk_client):
        post_photo_report(device_client, subtype="wrong_way_driver")

        assert desk_client.get(reverse("admin:alarm")).json()["alarmCount"] == 1

    @pytest.mark.parametrize("path", ["/desk/", "/desk/reports/report/{id}/change/"])
    def test_desk_shows_that_photos_were_not_saved(self, device_client, desk_client, path):
        report_id = post_photo_report(device_client, subtype="obstacle").json()["id"]

        assertContains(desk_client.get(path.format(id=report_id)), "2 photos not saved")

    def test_report_without_photos_is_stored(self, device_client):
        assert post_report(device_client).status_code == 201

    def test_rescue_request_is_stored(self, device_client):
        assert post_rescue(device_client).status_code == 201


class TestOrphanPhotos:
    @pytest.fixture
    def run_task(self, time_machine):
        def run(*, elapsed_minutes):
            time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))
            delete_orphan_photos()

        return run

    @pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (61, 0)])
    def test_file_without_a_report_is_deleted_after_an_hour(
        self, run_task, media_root, age_minutes, expected_count
    ):
        default_storage.save("reports/crashed-0.jpg", ContentFile(b"photo"))

        run_task(elapsed_minutes=age_minutes)

        assert len(list_files(media_root)) == expected_count

    def test_photo_of_a_report_is_kept(self, run_task, media_root):
        ReportPhotoFactory()

        run_task(elapsed_minutes=61)

        assert len(list_files(media_root)) == 1

    def test_photo_that_retention_could_not_delete_is_deleted_later(self, run_task, media_root):
        with patch.object(FileSystemStorage, "delete", side_effect=PermissionError):
            ReportPhotoFactory().report.erase_personal_data()

        run_task(elapsed_minutes=61)

        assert list_files(media_root) == []
