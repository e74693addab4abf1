import socket
import time
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from config.tests.processes import find_free_port, requires_nginx, run_nginx, run_web_process
from core.tests.helpers import wait_until
from core.tests.http_server import serve_http
from rescue.tests.factories import create_rescue_body

pytestmark = [requires_nginx, pytest.mark.xdist_group("nginx-outages")]


def test_stopped_server_gives_a_json_503():
    with run_nginx(f"http://127.0.0.1:{find_free_port()}") as nginx_url:
        response = httpx.post(f"{nginx_url}/rescue", json=create_rescue_body(), trust_env=False)

    assert response.status_code == 503
    assert response.json()["detail"] == "The server is unavailable. Retry later."


def test_server_that_never_answers_gives_a_503_after_10_seconds():
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        run_nginx(f"http://127.0.0.1:{listener.getsockname()[1]}") as nginx_url,
    ):
        response = httpx.get(f"{nginx_url}/status", timeout=20, trust_env=False)

    assert response.status_code == 503


def test_rescue_request_is_stored_while_web_is_down(http_client, tmp_path):
    with (
        run_web_process(tmp_path / "rescue.log", name="rescue") as rescue_url,
        run_nginx(f"http://127.0.0.1:{find_free_port()}", rescue_url=rescue_url) as nginx_url,
    ):
        response = http_client.post(f"{nginx_url}/rescue", json=create_rescue_body())

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("/rescue/1/cancel", 204), ("/desk/alarm/", 204), ("/reports", 503), ("/desk/", 503)],
)
def test_only_rescue_and_the_alarm_reach_the_rescue_process(path, expected_status):
    with (
        serve_http(lambda handler: handler.wfile.write(b"HTTP/1.0 204 OK\r\n\r\n")) as rescue_url,
        run_nginx(f"http://127.0.0.1:{find_free_port()}", rescue_url=rescue_url) as nginx_url,
    ):
        assert httpx.get(nginx_url + path, trust_env=False).status_code == expected_status


def test_cached_read_is_not_served_throughout_an_outage():
    replies = [b"HTTP/1.0 200 OK\r\nCache-Control: s-maxage=1\r\n\r\n[]"]

    def reply_once_then_fail_slowly(handler):
        if replies:
            handler.wfile.write(replies.pop())
        else:
            time.sleep(0.2)
            handler.wfile.write(b"HTTP/1.0 503 Unavailable\r\n\r\n")

    with (
        serve_http(reply_once_then_fail_slowly) as web_url,
        run_nginx(web_url) as nginx_url,
        httpx.Client(base_url=nginx_url, trust_env=False) as client,
        ThreadPoolExecutor(4) as executor,
    ):
        client.get("/events").raise_for_status()

        # While one request waits for the server, the others get whatever the cache holds.
        wait_until(
            lambda: all(reply.is_error for reply in executor.map(client.get, ["/events"] * 4))
        )


def test_logs_have_no_client_address(tmp_path):
    with run_nginx(f"http://127.0.0.1:{find_free_port()}", log_directory=tmp_path) as nginx_url:
        httpx.get(f"{nginx_url}/status", trust_env=False)

    logs = (tmp_path / "access.log").read_text() + (tmp_path / "error.log").read_text()
    assert "GET /status 503" in logs
    assert "127.0.0.1" not in logs
