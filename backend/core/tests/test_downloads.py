import gzip
import itertools
from unittest.mock import Mock

import httpx
import pytest

from core.downloads import DownloadError, download_bytes

URL = "http://user:secret@operator.test/feed"


def download_url():
    return download_bytes(URL, timeout_seconds=5, max_bytes=1000)


def test_follows_a_redirect(respx_mock):
    respx_mock.get(path="/feed").respond(302, headers={"Location": "/current"})
    respx_mock.get(path="/current").respond(content=b"body")

    assert download_url() == b"body"


def test_error_names_the_status_and_not_the_credentials(respx_mock):
    respx_mock.get().respond(500)

    with pytest.raises(DownloadError, match=r"^The server replied with status 500\.$"):
        download_url()


def test_size_limit_applies_to_the_decompressed_body(respx_mock):
    content = gzip.compress(b" " * 1001)
    respx_mock.get().respond(content=content, headers={"Content-Encoding": "gzip"})

    with pytest.raises(DownloadError, match="exceeds 1000 bytes"):
        download_url()


def test_timeout_applies_to_each_socket_operation(respx_mock):
    route = respx_mock.get().mock(side_effect=httpx.ReadTimeout)

    with pytest.raises(DownloadError, match="ReadTimeout"):
        download_url()

    assert set(route.calls.last.request.extensions["timeout"].values()) == {5}


def test_timeout_applies_to_a_body_that_arrives_slowly(respx_mock, monkeypatch):
    monkeypatch.setattr("core.downloads.time", Mock(monotonic=itertools.count().__next__))
    respx_mock.get().mock(return_value=httpx.Response(200, content=itertools.repeat(b" ")))

    with pytest.raises(DownloadError, match="exceeded 5 s"):
        download_url()
