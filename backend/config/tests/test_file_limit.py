"""One server starts with a soft limit of 32 open files and a hard limit of 128."""

from contextlib import ExitStack, closing, suppress

import pytest
import websocket

from config.tests.processes import run_web_process
from core.tests.helpers import wait_until
from rescue.tests.factories import create_rescue_body

pytestmark = pytest.mark.xdist_group("file-limit")

HARD_LIMIT = 128


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("server") / "server.log"


@pytest.fixture(scope="module")
def limited_server_url(django_db_setup, log_path):
    with run_web_process(log_path, shell_prefix=f"ulimit -Sn 32; ulimit -Hn {HARD_LIMIT};") as url:
        yield url


def open_socket(server_url):
    """Return None if the server refuses it."""
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with suppress(websocket.WebSocketBadStatusException):
        return websocket.create_connection(url, http_no_proxy=["*"])
    return None


@pytest.fixture
def sockets(limited_server_url):
    """The sockets that the server accepted, of as many attempts as it may open files."""
    attempts = [open_socket(limited_server_url) for _ in range(HARD_LIMIT)]
    with ExitStack() as stack:
        yield [stack.enter_context(closing(socket)) for socket in attempts if socket]


def test_sockets_take_half_of_the_hard_limit(sockets):
    assert len(sockets) == HARD_LIMIT // 2


def test_rescue_is_stored_while_sockets_are_refused(sockets, limited_server_url, http_client):
    response = http_client.post(f"{limited_server_url}/rescue", json=create_rescue_body())

    assert response.status_code == 201


def test_refusals_are_logged_once(sockets, log_path):
    assert log_path.read_text().count("Refusing sockets") == 1


def test_closed_socket_makes_room_for_another(sockets, limited_server_url):
    sockets[0].close()

    wait_until(lambda: open_socket(limited_server_url))
