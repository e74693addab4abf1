"""PostgreSQL and Redis fail behind loopback proxies, under one server that never restarts."""

import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from urllib.parse import urlsplit

import httpx
import pytest

from config.tests.processes import create_environment, run_procfile_entry, run_web_process
from config.tests.proxy import TcpProxy
from config.tests.sockets import connect_device, get_statuses
from core.tests.helpers import wait_until
from desk.models import QueuedMail
from desk.tasks import send_queued_mail
from reports.tests.factories import ReportFactory
from rescue.models import Rescue
from rescue.tests.factories import create_rescue_body

pytestmark = pytest.mark.xdist_group("outages")

POOL_SIZE = 4
OUTAGES = [TcpProxy.drop_connections, TcpProxy.suspend_forwarding]


def create_proxy(variable, default_port):
    url = urlsplit(create_environment()[variable])
    return closing(TcpProxy((url.hostname or "localhost", url.port or default_port)))


def get_proxied_url(variable, proxy):
    url = urlsplit(create_environment()[variable])
    credentials, separator, _ = url.netloc.rpartition("@")
    return url._replace(netloc=f"{credentials}{separator}127.0.0.1:{proxy.port}").geturl()


@pytest.fixture(scope="module")
def database_proxy():
    with create_proxy("DATABASE_URL", 5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy():
    with create_proxy("REDIS_URL", 6379) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def proxied_environment(django_db_setup, database_proxy, redis_proxy):
    return {
        "DATABASE_POOL_SIZE": str(POOL_SIZE),
        "DATABASE_TIMEOUT_SECONDS": "2",
        "DATABASE_URL": get_proxied_url("DATABASE_URL", database_proxy),
        "REDIS_URL": get_proxied_url("REDIS_URL", redis_proxy),
    }


@pytest.fixture(scope="module")
def proxied_server_url(tmp_path_factory, proxied_environment):
    log_path = tmp_path_factory.mktemp("server") / "server.log"
    with run_web_process(log_path, **proxied_environment) as url:
        yield url


@pytest.fixture
def client(http_client, proxied_server_url, database_proxy, redis_proxy):
    """A device's client of a healthy server. Its timeout fails a request that hangs."""
    http_client.base_url = proxied_server_url
    wait_until(lambda: http_client.get("/status").is_success)
    yield http_client
    database_proxy.restore_service()
    redis_proxy.restore_service()


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_rescue_is_stored_and_answered_without_redis(client, redis_proxy, start_outage):
    start_outage(redis_proxy)

    response = client.post("/rescue", json=create_rescue_body())

    assert response.status_code == 201
    assert Rescue.objects.count() == 1


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_status_change_is_stored_without_redis(client, redis_proxy, device_id, start_outage):
    report = ReportFactory(device_id=device_id)
    start_outage(redis_proxy)

    client.post(f"/reports/{report.id}/withdraw").raise_for_status()

    assert client.get("/status").json()["reports"][0]["status"] == "withdrawn"


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_public_reads_work_without_redis(client, redis_proxy, start_outage):
    start_outage(redis_proxy)

    assert client.get("/events").status_code == 200


def test_redis_outage_only_delays_mail(client, redis_proxy, mailoutbox):
    redis_proxy.drop_connections()
    client.post("/rescue", json=create_rescue_body())

    send_queued_mail()

    assert len(mailoutbox) == 1


def test_connected_socket_receives_events_after_a_redis_outage(
    client, proxied_server_url, redis_proxy, device_id
):
    report = ReportFactory(device_id=device_id)

    with connect_device(proxied_server_url, device_id) as events:
        redis_proxy.drop_connections()
        redis_proxy.restore_service()
        # Connecting waits until the worker has subscribed again.
        with connect_device(proxied_server_url, device_id):
            client.post(f"/reports/{report.id}/withdraw")
            wait_until(lambda: get_statuses(events))

    assert get_statuses(events) == [("report:status", "withdrawn")]


def test_database_outage_gives_a_json_503(client, database_proxy):
    database_proxy.drop_connections()

    response = client.post("/rescue", json=create_rescue_body())

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable. Retry later.", "fields": {}}


def test_database_outage_gives_the_desk_a_plain_page(client, database_proxy, desk_client):
    client.cookies.set("sessionid", desk_client.cookies["sessionid"].value)
    database_proxy.drop_connections()

    response = client.get("/desk/rescue/rescue/")

    assert "The desk is unavailable" in response.text


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_retry_after_a_database_outage_is_stored_once(client, database_proxy, start_outage):
    body = create_rescue_body()
    start_outage(database_proxy)
    with pytest.raises(httpx.HTTPError):
        client.post("/rescue", json=body, timeout=3).raise_for_status()

    database_proxy.restore_service()
    wait_until(lambda: client.post("/rescue", json=body).is_success)

    assert Rescue.objects.count() == 1


def test_first_request_after_a_database_restart_succeeds(client, database_proxy):
    def fill_pool():
        with ThreadPoolExecutor(POOL_SIZE * 2) as executor:
            list(executor.map(client.get, ["/status"] * POOL_SIZE * 2))
        # The proxy lists both ends of each connection.
        return len(database_proxy.connections) >= POOL_SIZE * 2

    wait_until(fill_pool)
    database_proxy.drop_connections()
    database_proxy.restore_service()

    assert client.post("/rescue", json=create_rescue_body()).status_code == 201


def test_mail_worker_resumes_after_both_outages(
    client, database_proxy, redis_proxy, proxied_environment, tmp_path
):
    log_path = tmp_path / "mail.log"

    def request_rescue_and_wait_for_mail(kind):
        wait_until(lambda: client.post("/rescue", json=create_rescue_body(kind=kind)).is_success)
        wait_until(lambda: not QueuedMail.objects.exists())

    with run_procfile_entry("mail", log_path, EMAIL_URL="consolemail://", **proxied_environment):
        request_rescue_and_wait_for_mail("breakdown")
        for proxy in [database_proxy, redis_proxy]:
            proxy.drop_connections()
            proxy.restore_service()
        request_rescue_and_wait_for_mail("medical")

    assert re.search(r"Subject: RESCUE REQUEST #\d+ corrected: Medical", log_path.read_text())
