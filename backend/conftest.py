from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.contrib.auth.models import Group
from django.core.cache import cache
from django.test import Client
from rest_framework.test import APIClient

from core.tests.helpers import get_time


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def _clear_cache():
    cache.clear()


@pytest.fixture
def frozen_time(time_machine):
    time_machine.move_to(get_time(), tick=False)


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def device_id():
    return uuid4()


@pytest.fixture
def device_client(db, device_id):
    return APIClient(headers={"X-Device-Id": str(device_id)})


@pytest.fixture
def desk_user(django_user_model):
    user = django_user_model.objects.create_user("operator", is_staff=True)
    user.groups.add(Group.objects.get(name="Operator desk"))
    return user


@pytest.fixture
def desk_client(desk_user):
    client = Client()
    client.force_login(desk_user)
    return client


@pytest.fixture
def emit(monkeypatch):
    """Replace the Socket.IO publisher; each event is a call of `emit(event, payload, room=...)`."""
    publisher = Mock(spec=["emit"])
    monkeypatch.setattr("devices.realtime.get_publisher", lambda: publisher)
    return publisher.emit


@pytest.fixture
def run_commit_hooks(django_capture_on_commit_callbacks):
    """A context manager that runs, on exit, the `on_commit` hooks registered inside it."""
    return lambda: django_capture_on_commit_callbacks(execute=True)
