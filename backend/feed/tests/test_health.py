from unittest.mock import Mock

import pytest
import redis
from django.db import OperationalError

from feed.tests.records import format_relative_time

pytestmark = pytest.mark.django_db


def test_reports_both_services_and_no_age_before_the_first_feed(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": True, "redis": True, "feedAgeSeconds": None}


def test_feed_age_is_that_of_the_newest_document(client, publish, time_machine):
    time_machine.move_to("2030-05-17T08:00:00Z", tick=False)
    publish(generatedAt=format_relative_time(hours=-5), forecasts=[])
    publish(generatedAt=format_relative_time(seconds=-90), events=[])

    assert client.get("/health").json()["feedAgeSeconds"] == 90


def test_unreachable_redis_is_reported_with_status_200(client, monkeypatch):
    monkeypatch.setattr(redis.Redis, "ping", Mock(side_effect=redis.ConnectionError))

    response = client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, False)


def test_unreachable_database_is_reported_with_status_503(client, monkeypatch):
    monkeypatch.setattr("feed.health.get_feed_age_seconds", Mock(side_effect=OperationalError))

    response = client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, False)
