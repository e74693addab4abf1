from unittest.mock import Mock

import pytest
from django.core.cache import caches
from rest_framework.test import APIClient


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def emit(monkeypatch):
    """Replace the Socket.IO publisher; each event is a call of `emit(event, payload, room=...)`."""
    publisher = Mock(spec=["emit"])
    monkeypatch.setattr("devices.realtime.get_publisher", lambda: publisher)
    return publisher.emit
