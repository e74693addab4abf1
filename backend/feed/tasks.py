import logging

from celery import shared_task
from django.conf import settings
from rest_framework.exceptions import ParseError

from core.downloads import DownloadError, download_bytes
from core.parsers import parse_json
from feed.services import apply_feed

RETRY_COUNT = 2
RETRY_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


# ParseError is retried because the operator's file may have been read while it was being written.
@shared_task(
    autoretry_for=(DownloadError, ParseError),
    max_retries=RETRY_COUNT,
    default_retry_delay=RETRY_DELAY_SECONDS,
)
def pull_feed() -> None:
    """Apply the document at OPERATOR_FEED_URL, if that is set."""
    if not settings.OPERATOR_FEED_URL:
        return
    headers = {"Accept": "application/json"}
    if settings.OPERATOR_FEED_AUTHORIZATION:
        headers["Authorization"] = settings.OPERATOR_FEED_AUTHORIZATION
    content = download_bytes(
        settings.OPERATOR_FEED_URL,
        timeout_seconds=settings.OPERATOR_FEED_TIMEOUT_SECONDS,
        max_bytes=settings.OPERATOR_FEED_MAX_BYTES,
        headers=headers,
    )
    errors = apply_feed(parse_json(content)).errors
    if errors:
        logger.warning("The pulled feed has %d errors. First: %s", len(errors), errors[0])
