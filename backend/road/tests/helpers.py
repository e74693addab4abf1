import os
from datetime import timedelta

import pytest
from django.conf import settings
from django.core.cache import cache
from django.test import Client
from django.utils import timezone


def read_json(path):
    """GET a public read as a phone would once the read cache has expired."""
    cache.clear()
    response = Client().get(path)
    assert response.status_code == 200
    return response.json()


def get_time(**offset):
    """Return the current time, in whole seconds, shifted by timedelta arguments."""
    return timezone.now().replace(microsecond=0) + timedelta(**offset)


def format_time(time):
    return time.isoformat().replace("+00:00", "Z")


def get_real_data_path(name):
    """Return a path under REAL_DATA_DIRECTORY, or skip the test if that variable is unset."""
    directory = os.environ.get("REAL_DATA_DIRECTORY")
    if not directory:
        pytest.skip("REAL_DATA_DIRECTORY is not set")
    # A relative value is relative to the repository root, whatever the working directory.
    return settings.BASE_DIR.parent / directory / name
