"""A database and media directory that release 1.0.0 wrote, after all of today's migrations.

`replies.json` has that release's replies, and `feed.json` the last document that it received.
"""

import json
from datetime import UTC, datetime
from pathlib import Path

import pytest
import time_machine
from django.apps import apps
from django.contrib.auth.models import User
from django.contrib.contenttypes.models import ContentType
from django.core.management import call_command
from django.db import connection, transaction
from django.urls import reverse
from rest_framework.test import APIClient

from core.tests.helpers import read_json
from rescue.tests.factories import create_rescue_body

RELEASE_DIRECTORY = Path(__file__).with_name("release_1_0_0")
RELEASE_TIME = datetime(2026, 12, 1, 8, tzinfo=UTC)
REPLY_BY_PATH = json.loads((RELEASE_DIRECTORY / "replies.json").read_text())
DEVICE_ID = "00000000-0000-4000-8000-000000000001"
REPORT_ID = "00000000-0000-4000-8000-000000000010"
FEED_TOKEN = "0" * 40
# The tables with what drivers and staff wrote, and its audit trail.
RECORD_TABLES = [
    "auth_user",
    "auth_user_groups",
    "desk_queuedmail",
    "django_admin_log",
    "reports_report",
    "reports_reportstatuschange",
    "rescue_rescue",
    "rescue_rescuestatuschange",
]

pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("upgrade")]


def read_rows(table):
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT row_to_json(item) FROM {table} item ORDER BY id")
        return [row for (row,) in cursor.fetchall()]


def select_keys(value, template):
    """Return `value` without the members that a later release added to those of `template`."""
    if isinstance(template, dict):
        return {key: select_keys(value[key], template[key]) for key in template}
    if isinstance(template, list):
        return [select_keys(*pair) for pair in zip(value, template, strict=True)]
    return value


def index_by_id(value):
    """Return `value` with each list of records as a dict, because /status has no order."""
    if isinstance(value, dict):
        return {key: index_by_id(member) for key, member in value.items()}
    if isinstance(value, list) and all(isinstance(item, dict) and "id" in item for item in value):
        return {item["id"]: item for item in value}
    return value


@pytest.fixture(scope="module", autouse=True)
def released_rows_by_table(django_db_setup, django_db_blocker):
    """Replace the test database with the migrated one, in a transaction that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
            cursor.execute((RELEASE_DIRECTORY / "database.sql").read_text())
            # Stands in for the commit after each migration, which runs its deferred checks.
            cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
        rows_by_table = {table: read_rows(table) for table in RECORD_TABLES}
        ContentType.objects.clear_cache()
        with time_machine.travel(RELEASE_TIME, tick=False):
            call_command("migrate", verbosity=0)
        yield rows_by_table
        transaction.set_rollback(True)
    ContentType.objects.clear_cache()


@pytest.fixture(autouse=True)
def _release_environment(media_root, settings):
    settings.MEDIA_ROOT = RELEASE_DIRECTORY / "media"
    with time_machine.travel(RELEASE_TIME, tick=False):
        yield


@pytest.fixture
def phone():
    return APIClient(headers={"X-Device-Id": DEVICE_ID})


@pytest.fixture
def publish():
    client = APIClient(headers={"Authorization": f"Token {FEED_TOKEN}"})
    return lambda document: client.post("/operator/feed", document, format="json")


@pytest.mark.parametrize("table", RECORD_TABLES)
def test_every_record_keeps_its_values(released_rows_by_table, table):
    expected = released_rows_by_table[table]

    assert select_keys(read_rows(table), expected) == expected != []


@pytest.mark.parametrize("path", REPLY_BY_PATH)
def test_reply_has_everything_that_the_release_served(phone, path):
    expected = index_by_id(REPLY_BY_PATH[path])

    assert select_keys(index_by_id(phone.get(path).json()), expected) == expected


def test_everything_is_on_the_main_line():
    static_data = read_json("/static")

    names = ["segments", "checkpoints", "cameras", "serviceAreas"]
    records = [record for name in names for record in static_data[name]] + read_json("/events")
    assert {record["branch"] for record in records} == {None}


@pytest.mark.parametrize("index", [0, 1])
def test_report_photo_is_served_to_its_phone(phone, index):
    expected = (RELEASE_DIRECTORY / f"media/reports/{REPORT_ID}-{index}.jpg").read_bytes()

    assert phone.get(f"/reports/{REPORT_ID}/photos/{index}").content == expected


@pytest.mark.parametrize("url_name", ["imageUrl", "thumbUrl"])
def test_camera_frame_is_served_at_its_released_url(phone, url_name):
    [frame] = REPLY_BY_PATH["/cameras/camera-1/frames"]

    content = phone.get(frame[url_name]).getvalue()

    assert content in [path.read_bytes() for path in RELEASE_DIRECTORY.glob("media/frames/*")]


@pytest.mark.parametrize(
    "label",
    [
        "cameras.Camera",
        "reports.Report",
        "rescue.Rescue",
        "road.Checkpoint",
        "road.FuelPrice",
        "traffic.TrafficEvent",
        "weather.Forecast",
    ],
)
def test_desk_account_opens_every_record(client, label):
    client.force_login(User.objects.get(username="operator"))
    model = apps.get_model(label)
    url_name = f"admin:{label.lower().replace('.', '_')}_change"

    responses = [client.get(reverse(url_name, args=[row.pk])) for row in model.objects.all()]

    assert {response.status_code for response in responses} == {200}


def test_repeated_feed_document_changes_no_event(publish):
    expected = read_json("/events")

    reply = publish(json.loads((RELEASE_DIRECTORY / "feed.json").read_text())).json()

    assert (reply["errors"], read_json("/events")) == ([], expected)


def test_released_token_still_clears_its_events(publish):
    publish({"events": []})

    assert [event["description"] for event in read_json("/events")] == ["Typed on the desk"]


def test_released_token_still_removes_its_checkpoints(publish):
    publish({"checkpoints": []})

    assert "mobile-1" not in [item["id"] for item in read_json("/static")["checkpoints"]]


def test_new_rescue_request_is_accepted(device_client):
    assert device_client.post("/rescue", create_rescue_body(), format="json").status_code == 201
