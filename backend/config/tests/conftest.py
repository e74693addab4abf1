import httpx
import pytest

from config.tests.processes import CLIENT_TIMEOUT_SECONDS, run_web_process


@pytest.fixture(scope="package")
def server_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("server") / "server.log"


@pytest.fixture(scope="package")
def server_url(django_db_setup, server_log_path):
    """The URL of uvicorn with two workers, which use the test database."""
    with run_web_process(server_log_path, worker_count=2, LOG_LEVEL="INFO") as url:
        yield url


@pytest.fixture
def http_client(transactional_db, device_id):
    headers = {"X-Device-Id": str(device_id)}
    with httpx.Client(headers=headers, timeout=CLIENT_TIMEOUT_SECONDS, trust_env=False) as client:
        yield client
