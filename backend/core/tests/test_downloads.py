import gzip
import ssl
import time

import httpx
import pytest
import trustme

from core.downloads import DownloadError, download_file
from core.tests.http_server import serve_http

URL = "http://user:secret@operator.test/feed"
OK_HEAD = b"HTTP/1.0 200 OK\r\n\r\n"
BYTE_INTERVAL_SECONDS = 0.01


def download_url(url=URL, timeout_seconds=30):
    return download_file(url, timeout_seconds=timeout_seconds, max_bytes=1000).content


def write_endlessly(handler, head, chunk, interval_seconds=0):
    handler.wfile.write(head)
    while True:
        handler.wfile.write(chunk)
        time.sleep(interval_seconds)


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def tls_url(authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with serve_http(lambda handler: handler.wfile.write(OK_HEAD + b"body"), context) as url:
        yield url


def test_error_names_the_status_and_not_the_credentials(respx_mock):
    respx_mock.get().respond(500)

    with pytest.raises(DownloadError, match=r"^The server replied with status 500\.$"):
        download_url()


def test_decompresses_the_body(respx_mock):
    respx_mock.get().respond(content=gzip.compress(b"body"), headers={"Content-Encoding": "gzip"})

    assert download_url() == b"body"


def test_size_limit_applies_to_the_decompressed_body(respx_mock):
    content = gzip.compress(b" " * 1001)
    respx_mock.get().respond(content=content, headers={"Content-Encoding": "gzip"})

    with pytest.raises(DownloadError, match="exceeds 1000 bytes"):
        download_url()


def test_size_limit_stops_an_endless_body():
    with (
        serve_http(lambda handler: write_endlessly(handler, OK_HEAD, b" " * 1000)) as url,
        pytest.raises(DownloadError, match="exceeds 1000 bytes"),
    ):
        download_url(url)


def test_follows_a_redirect_without_reading_its_body():
    def handle_get(handler):
        if handler.path == "/current":
            handler.wfile.write(OK_HEAD + b"body")
        else:
            head = b"HTTP/1.0 302 Found\r\nLocation: /current\r\n\r\n"
            write_endlessly(handler, head, b" ", BYTE_INTERVAL_SECONDS)

    with serve_http(handle_get) as url:
        assert download_url(url) == b"body"


@pytest.mark.parametrize("head", [b"HTTP/1.0 200 OK\r\nX-Slow: ", OK_HEAD], ids=["headers", "body"])
def test_deadline_stops_a_reply_that_arrives_byte_by_byte(head):
    def handle_get(handler):
        write_endlessly(handler, head, b"x", BYTE_INTERVAL_SECONDS)

    with serve_http(handle_get) as url, pytest.raises(DownloadError, match=r"exceeded 0\.2 s"):
        download_url(url, timeout_seconds=0.2)


@pytest.mark.parametrize(
    ("challenge", "expected_prefix"),
    [
        ('Digest realm="camera", nonce="abc", qop="auth"', 'Digest username="user"'),
        ('Basic realm="camera"', "Basic dXNlcjpzZWNyZXQ="),
    ],
)
def test_answers_an_authentication_challenge(respx_mock, challenge, expected_prefix):
    refusal = httpx.Response(401, headers={"WWW-Authenticate": challenge})
    route = respx_mock.get().mock(side_effect=[refusal, httpx.Response(200, content=b"body")])

    assert download_url() == b"body"
    assert route.calls.last.request.headers["Authorization"].startswith(expected_prefix)


def test_digest_server_never_receives_the_password(respx_mock):
    challenge = {"WWW-Authenticate": 'Digest realm="camera", nonce="abc"'}
    route = respx_mock.get().respond(401, headers=challenge)

    with pytest.raises(DownloadError, match="status 401"):
        download_url()

    assert not any("Basic" in call.request.headers.get("Authorization", "") for call in route.calls)


def test_unsupported_digest_algorithm_is_named(respx_mock):
    challenge = {"WWW-Authenticate": 'Digest realm="camera", nonce="abc", algorithm=other'}
    respx_mock.get().respond(401, headers=challenge)

    with pytest.raises(DownloadError, match="Digest challenge"):
        download_url()


def test_private_certificate_is_refused_with_the_setting_to_change(tls_url):
    with pytest.raises(DownloadError, match=r"certificate was refused.*DOWNLOAD_CA_FILE"):
        download_url(tls_url)


def test_trusts_the_operators_certificate_authority(tls_url, authority, settings, tmp_path):
    settings.DOWNLOAD_CA_FILE = str(tmp_path / "authority.pem")
    authority.cert_pem.write_to_path(settings.DOWNLOAD_CA_FILE)

    assert download_url(tls_url) == b"body"


@pytest.mark.parametrize(
    ("boundary", "stream_start"),
    [
        (b"frame", b"--frame\r\nContent-Type: image/jpeg\r\nContent-Length: 5\r\n\r\nfirst"),
        (b"frame", b"\r\n\r\n--frame\r\nContent-Type: image/jpeg\r\n\r\nfirst\r\n--frame\r\n"),
        (b'"--frame"', b"--frame\nContent-Type: image/jpeg\n\nfirst\n--frame\n"),
    ],
    ids=["with a length", "without a length", "hyphens in the parameter"],
)
def test_returns_the_first_part_of_an_mjpeg_stream(boundary, stream_start):
    head = b"HTTP/1.0 200 OK\r\nContent-Type: multipart/x-mixed-replace; boundary=%s\r\n\r\n"

    def handle_get(handler):
        write_endlessly(handler, head % boundary + stream_start, b" ", BYTE_INTERVAL_SECONDS)

    with serve_http(handle_get) as url:
        assert download_url(url) == b"first"
