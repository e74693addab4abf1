import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from celery import shared_task
from django.conf import settings
from rest_framework.exceptions import APIException, ParseError

from core.downloads import DownloadError, download_file
from core.errors import flatten_messages
from core.parsers import parse_json
from core.tables import TableError
from feed.datex.services import apply_publication
from feed.price_file.importer import apply_price_file
from feed.price_file.schedule import is_pull_due
from feed.section_types import SECTION_NAMES, SECTION_TYPES
from feed.services import apply_feed
from feed.source_names import DATEX_PULL_SOURCE_NAME, JSON_PULL_SOURCE_NAME, PRICE_FILE_SOURCE_NAME
from feed.sources import record_pull_error

RETRY_OPTIONS: dict[str, Any] = {
    # ParseError is retried because the file may have been read while it was being written.
    "autoretry_for": (DownloadError, ParseError),
    "max_retries": 2,
    "default_retry_delay": 5,
}

logger = logging.getLogger(__name__)


@shared_task(**RETRY_OPTIONS)
def pull_feed() -> None:
    """Apply the document at OPERATOR_FEED_URL, if that is set."""
    if not settings.OPERATOR_FEED_URL:
        return
    with _record_failure(JSON_PULL_SOURCE_NAME):
        file = download_file(
            settings.OPERATOR_FEED_URL,
            timeout_seconds=settings.OPERATOR_FEED_TIMEOUT_SECONDS,
            max_bytes=settings.OPERATOR_FEED_MAX_BYTES,
            headers=_build_headers("application/json", settings.OPERATOR_FEED_AUTHORIZATION),
        )
        document = parse_json(file.content)
        errors = apply_feed(
            document, source_name=JSON_PULL_SOURCE_NAME, modified_at=file.modified_at
        ).errors
    if SECTION_TYPES.keys().isdisjoint(document):
        message = f"The document has none of the sections {SECTION_NAMES}."
        record_pull_error(JSON_PULL_SOURCE_NAME, message)
    if errors:
        logger.warning("The pulled feed has errors. First: %s", errors[0])


@shared_task
def pull_fuel_prices() -> None:
    """Apply the file at FUEL_PRICES_URL, if that is set, once a day. Beat repeats a failure."""
    if not settings.FUEL_PRICES_URL or not is_pull_due():
        return
    with _record_failure(PRICE_FILE_SOURCE_NAME, section_name="fuelPrices"):
        file = download_file(
            settings.FUEL_PRICES_URL,
            timeout_seconds=settings.FUEL_PRICES_TIMEOUT_SECONDS,
            max_bytes=settings.FUEL_PRICES_MAX_BYTES,
        )
        apply_price_file(file.content)


@shared_task(**RETRY_OPTIONS)
def pull_datex2() -> None:
    """Apply the publication at DATEX2_URL, if that is set."""
    if not settings.DATEX2_URL:
        return
    with _record_failure(DATEX_PULL_SOURCE_NAME):
        file = download_file(
            settings.DATEX2_URL,
            timeout_seconds=settings.DATEX2_TIMEOUT_SECONDS,
            max_bytes=settings.DATEX2_MAX_BYTES,
            headers=_build_headers("application/xml, */*", settings.DATEX2_AUTHORIZATION),
        )
        errors = apply_publication(file.content, source_name=DATEX_PULL_SOURCE_NAME).errors
    if errors:
        logger.warning("The pulled DATEX II publication has errors. First: %s", errors[0])


def _build_headers(accept: str, authorization: str) -> dict[str, str]:
    return {"Accept": accept, **({"Authorization": authorization} if authorization else {})}


@contextmanager
def _record_failure(source_name: str, *, section_name: str = "events") -> Iterator[None]:
    """Store the cause of a failed download or a refused document for the desk, and re-raise it."""
    try:
        yield
    except (DownloadError, TableError) as error:
        record_pull_error(source_name, str(error), section_name=section_name)
        raise
    except APIException as error:
        message = " ".join(flatten_messages(error.detail))
        record_pull_error(source_name, message, section_name=section_name)
        raise
