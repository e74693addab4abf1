"""The one entry point for feed documents, in any format, pushed or pulled."""

import reprlib
from collections.abc import Set
from dataclasses import asdict
from datetime import datetime
from typing import Any

from django.db import transaction
from django.utils import timezone

from feed.adoption import adopt_section
from feed.batches import Batch, validate_batch
from feed.context import FeedContext
from feed.exceptions import RoadNotImportedError
from feed.models import FeedSection, FeedSource
from feed.operator_serializers import FeedHeaderSerializer
from feed.results import FeedError, FeedResult, truncate_errors
from feed.section_types import SECTION_NAMES, SECTION_TYPES
from road.models import lock_road
from traffic.broadcasts import broadcast_changes
from traffic.queues import update_queues

STORED_ERROR_COUNT = 20


@transaction.atomic
def apply_feed(
    document: Any,
    *,
    source_name: str,
    is_usable: bool = True,
    modified_at: datetime | None = None,
    kept_event_ids: Set[str] = frozenset(),
) -> FeedResult:
    """Store the valid records of `document`, report the others, and push the changes.

    Without `is_usable`, the document does not make its source count as fresh. If it has no
    `generatedAt`, it is as old as `modified_at`. The source's events with `kept_event_ids` are not
    cleared if it omits them.
    Raises ValidationError, and changes nothing, if it is not an object or `generatedAt` is invalid.
    """
    header = FeedHeaderSerializer(data=document)
    header.is_valid(raise_exception=True)
    road = lock_road()
    if road is None:
        raise RoadNotImportedError
    # Read after the lock, so that concurrent documents without a time are in order.
    now = timezone.now()
    generated_at = header.validated_data.get("generatedAt") or now
    usable_at = header.validated_data.get("generatedAt") or min(modified_at or now, now)
    source, _ = FeedSource.objects.update_or_create(name=source_name, defaults={"pull_error": ""})
    # Left by a pull that failed before the source had published anything.
    source.sections.filter(generated_at=None).delete()

    feed = FeedContext(
        road, source, usable_at=usable_at if is_usable else None, kept_event_ids=kept_event_ids
    )
    result = FeedResult()
    for name, items in document.items():
        if name not in header.fields:
            section_result = _apply_section(name, items, generated_at, feed)
            result.accepted_count += section_result.accepted_count
            result.errors += section_result.errors
    update_queues()
    broadcast_changes()
    return FeedResult(result.accepted_count, truncate_errors(result.errors))


def _apply_section(name: str, items: Any, generated_at: datetime, feed: FeedContext) -> FeedResult:
    if name not in SECTION_TYPES:
        message = f"Unknown section {reprlib.repr(name)}; expected one of {SECTION_NAMES}."
        return FeedResult(errors=[FeedError(None, message)])
    section_type = SECTION_TYPES[name]
    section = feed.source.sections.filter(name=name).first()
    section = section or FeedSection(source=feed.source, name=name)
    is_outdated = section.generated_at is not None and section.generated_at > generated_at
    if is_outdated and section_type.is_ordered_by_document:
        message = "A document with a later generatedAt has already set this section."
        return FeedResult(errors=[FeedError(name, message, field="generatedAt")])

    serializer = section_type.serializer_class(context={"feed": feed})
    batch = validate_batch(name, items, serializer, generated_at)
    section_type.write(batch)
    if not is_outdated:
        _save_outcome(section, batch)
        adopt_section(name, feed.source)
    return FeedResult(len(batch.records), batch.errors)


def _save_outcome(section: FeedSection, batch: Batch) -> None:
    section.generated_at = batch.generated_at
    if batch.is_usable and batch.feed.usable_at:
        section.usable_at = batch.feed.usable_at
    section.accepted_count = len(batch.records)
    section.rejected_count = batch.rejected_count
    section.errors = [asdict(error) for error in batch.errors[:STORED_ERROR_COUNT]]
    section.save()
