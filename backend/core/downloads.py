import time
from collections.abc import Mapping

import httpx


class DownloadError(Exception):
    """The message never contains the URL, which may hold credentials."""


def download_bytes(
    url: str, *, timeout_seconds: float, max_bytes: int, headers: Mapping[str, str] | None = None
) -> bytes:
    """Return the body of a successful GET, within a total time and a decompressed size."""
    # httpx's timeout applies to each socket operation, so it does not stop a slow, endless body.
    deadline = time.monotonic() + timeout_seconds
    content = bytearray()
    try:
        with httpx.stream(
            "GET", url, headers=headers, timeout=timeout_seconds, follow_redirects=True
        ) as response:
            if not response.is_success:
                raise DownloadError(f"The server replied with status {response.status_code}.")
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > max_bytes:
                    raise DownloadError(f"The body exceeds {max_bytes} bytes.")
                if time.monotonic() > deadline:
                    raise DownloadError(f"The download exceeded {timeout_seconds:g} s.")
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise DownloadError(f"The request failed with {type(error).__name__}.") from error
    return bytes(content)
