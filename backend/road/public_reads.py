"""Polled reads: each body is rendered and compressed once per cache period."""

import gzip
import hashlib
from collections.abc import Callable
from typing import NamedTuple

from django.core.cache import cache
from django.db import transaction
from django.http import HttpResponse, HttpResponseBase
from django.middleware.gzip import re_accepts_gzip
from django.utils.cache import get_conditional_response
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request

# The cache is per process. This lifetime bounds how long another process's write goes unseen.
READ_CACHE_SECONDS = 2
# Phones revalidate on each request; a reverse proxy may share a reply for one second.
CACHE_CONTROL = "max-age=0, s-maxage=1"
DIGEST_BYTES = 8


class RenderedBody(NamedTuple):
    etag: str
    content: bytes
    gzip_content: bytes


def compute_digest(content: bytes) -> str:
    return hashlib.blake2b(content, digest_size=DIGEST_BYTES).hexdigest()


def compute_json_digest(payload: object) -> str:
    return compute_digest(JSONRenderer().render(payload))


def render_body(payload: object) -> RenderedBody:
    content = JSONRenderer().render(payload)
    # The ETag is weak because both encodings share it.
    return RenderedBody(f'W/"{compute_digest(content)}"', content, gzip.compress(content, mtime=0))


def get_cached_response(request: Request, build_payload: Callable[[], object]) -> HttpResponseBase:
    """Reply with the JSON of `build_payload()`, which may depend only on the request's path."""
    body = cache.get(request.path)
    if body is None:
        body = render_body(build_payload())
        cache.set(request.path, body, READ_CACHE_SECONDS)

    headers = {"Cache-Control": CACHE_CONTROL, "ETag": body.etag, "Vary": "Accept-Encoding"}
    content = body.content
    accepts_gzip = re_accepts_gzip.search(request.META.get("HTTP_ACCEPT_ENCODING", ""))
    if accepts_gzip and len(body.gzip_content) < len(content):
        content = body.gzip_content
        headers["Content-Encoding"] = "gzip"
    response = HttpResponse(content, content_type="application/json", headers=headers)
    return get_conditional_response(request, etag=body.etag, response=response) or response


def clear_read_cache_on_commit() -> None:
    """Make this process's next reads reflect the current transaction."""
    transaction.on_commit(cache.clear)
