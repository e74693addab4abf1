from unittest.mock import Mock
from uuid import uuid4

import pytest
import redis
from django.db import OperationalError

from core.tests.helpers import get_time
from desk.models import QueuedMail
from feed.tests.helpers import create_operator_client, post_document
from feed.tests.records import format_relative_time
from health.tasks import store_mail_heartbeat, store_worker_heartbeat
from road.tests.factories import create_road

# The heartbeats are in one Redis index.
pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("health")]


@pytest.fixture(autouse=True)
def _start_healthy(settings):
    settings.MIN_FREE_DISK_MB = 0
    store_mail_heartbeat()
    store_worker_heartbeat()


@pytest.fixture
def publish():
    create_road()
    client = create_operator_client("operator-system")
    return lambda **document: post_document(client, **document)


def get_failed_fields(client):
    return {name for name, value in client.get("/health").json().items() if value is False}


def queue_mail(*, overdue_minutes):
    QueuedMail.objects.create(submission_id=uuid4(), due_at=get_time(minutes=-overdue_minutes))


def test_healthy_server_is_ok(client):
    response = client.get("/health")

    assert (response.status_code, response.json()["ok"]) == (200, True)


def test_feed_age_is_null_before_the_first_document(client):
    assert client.get("/health").json()["feedAgeSeconds"] is None


def test_feed_age_is_that_of_the_newest_document(client, publish, time_machine):
    time_machine.move_to("2030-05-17T08:00:00Z", tick=False)
    publish(generatedAt=format_relative_time(hours=-5), forecasts=[])
    publish(generatedAt=format_relative_time(seconds=-90), events=[])

    assert client.get("/health").json()["feedAgeSeconds"] == 90


def test_old_events_fail_despite_another_fresh_section(client, publish):
    publish(generatedAt=format_relative_time(days=-3), events=[])
    publish(forecasts=[])

    assert get_failed_fields(client) == {"ok", "feed"}


@pytest.mark.parametrize(("queue", "expected_field"), [("celery", "worker"), ("mail", "mail")])
def test_expired_heartbeat_fails(client, settings, queue, expected_field):
    with redis.Redis.from_url(settings.REDIS_URL) as redis_client:
        assert redis_client.ttl(f"heartbeat:{queue}") > 0
        redis_client.delete(f"heartbeat:{queue}")

    assert get_failed_fields(client) == {"ok", expected_field}


def test_overdue_mail_fails(client):
    queue_mail(overdue_minutes=4)

    assert get_failed_fields(client) == {"ok", "mail"}


def test_recent_mail_is_ok(client):
    queue_mail(overdue_minutes=1)

    assert get_failed_fields(client) == set()


def test_full_disk_fails(client, settings):
    settings.MIN_FREE_DISK_MB = 10**12

    assert get_failed_fields(client) == {"ok", "storage"}


def test_unwritable_media_root_fails(client, media_root):
    media_root.touch()

    assert get_failed_fields(client) == {"ok", "storage"}


def test_unreachable_redis_is_reported_with_status_200(client, monkeypatch):
    monkeypatch.setattr(redis.Redis, "exists", Mock(side_effect=redis.ConnectionError))

    response = client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, False)


def test_unreachable_database_is_reported_with_status_503(client, monkeypatch):
    monkeypatch.setattr("health.checks.list_stale_sections", Mock(side_effect=OperationalError))

    response = client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, False)
