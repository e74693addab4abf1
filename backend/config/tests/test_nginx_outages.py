import socket

import httpx
import pytest

from config.tests.processes import find_free_port, requires_nginx, run_nginx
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
