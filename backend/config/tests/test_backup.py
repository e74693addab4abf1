import shutil
import subprocess
from urllib.parse import urlsplit

import psycopg
import pytest
from django.db import connection

from cameras.tests.factories import CameraFactory, create_frame
from config.tests.processes import DEPLOY_DIRECTORY, create_environment
from reports.tests.factories import ReportPhotoFactory

pytestmark = [
    pytest.mark.django_db(transaction=True),
    pytest.mark.skipif(shutil.which("pg_dump") is None, reason="pg_dump is not installed"),
]


def run_script(name, directory, **environment):
    command = [DEPLOY_DIRECTORY / name, directory]
    return subprocess.run(command, env=create_environment(**environment), check=False).returncode


@pytest.fixture
def photo():
    return ReportPhotoFactory()


@pytest.fixture
def backup_directory(photo, media_root, tmp_path):
    create_frame(CameraFactory())
    assert run_script("backup", tmp_path / "backup", MEDIA_ROOT=media_root) == 0
    return tmp_path / "backup"


@pytest.fixture
def empty_database_url():
    name = f"{connection.settings_dict['NAME']}_restored"
    with connection.cursor() as cursor:
        cursor.execute(f'DROP DATABASE IF EXISTS "{name}"')
        cursor.execute(f'CREATE DATABASE "{name}"')
        yield urlsplit(create_environment()["DATABASE_URL"])._replace(path=f"/{name}").geturl()
        cursor.execute(f'DROP DATABASE "{name}"')


def test_restored_rows_have_their_files(backup_directory, empty_database_url, photo, tmp_path):
    media_root = tmp_path / "restored"

    run_script("restore", backup_directory, DATABASE_URL=empty_database_url, MEDIA_ROOT=media_root)

    with psycopg.connect(empty_database_url) as restored:
        query = "SELECT file FROM reports_reportphoto UNION SELECT low_image FROM cameras_frame"
        [(file_name,)] = restored.execute(query)
    assert (media_root / file_name).read_bytes() == photo.file.read()


def test_restore_refuses_a_database_in_use(backup_directory, tmp_path):
    exit_status = run_script("restore", backup_directory, MEDIA_ROOT=tmp_path / "restored")

    assert exit_status != 0
    assert not (tmp_path / "restored").exists()
