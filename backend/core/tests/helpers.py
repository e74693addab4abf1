import os
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest
from django.conf import settings
from django.core.cache import cache
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was false for {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def run_concurrently(functions):
    """Start `functions` together, each with its own database connection; return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def count_queries(function, *arguments):
    with CaptureQueriesContext(connection) as queries:
        function(*arguments)
    return len(queries)


def count_get_queries(client, path):
    def get_page():
        assert client.get(path).status_code == 200

    # The first request of a process also fills the admin's ContentType cache.
    get_page()
    return count_queries(get_page)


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
