"""Every outgoing HTTP request of the server."""

import asyncio
import ssl
from collections.abc import Mapping
from contextlib import aclosing, closing
from datetime import UTC, datetime
from functools import cache
from typing import NamedTuple

import httpx
from django.conf import settings
from django.utils.http import parse_http_date_safe

from core.compression import DecompressionError, decompress_gzip
from core.multipart_streams import find_first_part, get_stream_boundary


class DownloadError(Exception):
    """The message never contains the URL, which may hold credentials."""


class DownloadedFile(NamedTuple):
    content: bytes
    # From the Last-Modified header, if the reply has a valid one.
    modified_at: datetime | None


def download_file(
    url: str, *, timeout_seconds: float, max_bytes: int, headers: Mapping[str, str] | None = None
) -> DownloadedFile:
    """Return the body of a successful GET, or the first part of an MJPEG stream.

    `timeout_seconds` covers everything from the name lookup to the last byte, redirects included.
    `max_bytes` applies before and after decompression. Credentials in `url` are sent with Digest
    or Basic authentication, whichever the server asks for.
    """
    client = httpx.AsyncClient(
        event_hooks={"response": [_discard_unsuccessful_body]},
        follow_redirects=True,
        headers={"Accept-Encoding": "gzip", **(headers or {})},
        timeout=timeout_seconds,
        verify=_create_tls_context(settings.DOWNLOAD_CA_FILE),
    )
    # httpx's own timeouts restart with each byte, and only an async request can be cancelled.
    download = asyncio.wait_for(_download_file(client, url, max_bytes), timeout_seconds)
    try:
        # asyncio.run would wait for a name lookup that outlives the deadline.
        with closing(asyncio.new_event_loop()) as loop:
            return loop.run_until_complete(download)
    except TimeoutError as error:
        raise DownloadError(f"The download exceeded {timeout_seconds:g} s.") from error
    except DecompressionError as error:
        raise DownloadError(str(error)) from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise DownloadError(_describe_request_error(error)) from error


async def _download_file(client: httpx.AsyncClient, url: str, max_bytes: int) -> DownloadedFile:
    async with client, aclosing(await _send_request(client, httpx.URL(url))) as response:
        if not response.is_success:
            raise DownloadError(f"The server replied with status {response.status_code}.")
        content = await _read_body(response, max_bytes)
    if "gzip" in response.headers.get("Content-Encoding", "").lower():
        content = decompress_gzip(content, max_bytes=max_bytes)
    timestamp = parse_http_date_safe(response.headers.get("Last-Modified", ""))
    modified_at = None if timestamp is None else datetime.fromtimestamp(timestamp, UTC)
    return DownloadedFile(content, modified_at)


async def _send_request(client: httpx.AsyncClient, url: httpx.URL) -> httpx.Response:
    request = client.build_request("GET", url)
    if not url.userinfo:
        return await client.send(request, stream=True)

    # Digest is tried first, so that a server that supports it never receives the password.
    digest_auth = httpx.DigestAuth(url.username, url.password)
    try:
        response = await client.send(request, stream=True, auth=digest_auth)
    except (KeyError, NotImplementedError, ValueError) as error:
        raise DownloadError("The server's Digest challenge is malformed or unsupported.") from error
    if response.is_success or "Authorization" in request.headers:
        return response
    return await client.send(request, stream=True, auth=(url.username, url.password))


async def _discard_unsuccessful_body(response: httpx.Response) -> None:
    """httpx reads the body of a redirect or an authentication challenge without a size limit."""
    if not response.is_success and isinstance(response.stream, httpx.AsyncByteStream):
        await response.stream.aclose()
        response.stream = httpx.ByteStream(b"")


async def _read_body(response: httpx.Response, max_bytes: int) -> bytes:
    boundary = get_stream_boundary(response.headers.get("Content-Type", ""))
    content = bytearray()
    async for chunk in response.aiter_raw():
        content += chunk
        if len(content) > max_bytes:
            raise DownloadError(f"The body exceeds {max_bytes} bytes.")
        if boundary and (first_part := find_first_part(bytes(content), boundary)) is not None:
            return first_part
    return bytes(content)


@cache
def _create_tls_context(ca_file: str) -> ssl.SSLContext:
    """Trust the public certificate authorities, and those in `ca_file` if it is not empty."""
    context = httpx.create_ssl_context()
    if ca_file:
        try:
            context.load_verify_locations(ca_file)
        except OSError as error:
            raise DownloadError(f"DOWNLOAD_CA_FILE is not a readable PEM file: {error}") from error
    return context


def _describe_request_error(error: Exception) -> str:
    # The text of other errors can quote the URL.
    if isinstance(error, httpx.ConnectError) and "CERTIFICATE_VERIFY_FAILED" in str(error):
        return (
            "The server's certificate was refused. For a private certificate authority, set "
            f"DOWNLOAD_CA_FILE. {error}"
        )
    return f"The request failed with {type(error).__name__}."
