"""Bounds the image work of one process, so that a burst of photos leaves CPU for other requests."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from rest_framework.exceptions import APIException

SLOT_COUNT = 2
# Below nginx's timeout of 10 s, so that no image is processed after its client has been answered.
SLOT_TIMEOUT_SECONDS = 5

_slots = threading.BoundedSemaphore(SLOT_COUNT)


class ImageSlotTimeout(APIException):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    default_detail = "The server is busy with other images. Retry later."


@contextmanager
def reserve_image_slot() -> Iterator[None]:
    if not _slots.acquire(timeout=SLOT_TIMEOUT_SECONDS):
        raise ImageSlotTimeout
    try:
        yield
    finally:
        _slots.release()
