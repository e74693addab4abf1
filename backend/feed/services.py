"""The one entry point for feed documents, pushed or pulled."""

import reprlib
from contextlib import suppress
from dataclasses import asdict, dataclass, field
from datetime import datetime
from typing import Any

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from core.public_reads import clear_read_cache_on_commit
from feed.context import FeedContext
from feed.exceptions import RoadNotImportedError
from feed.models import FeedSection
from feed.operator_serializers import FeedHeaderSerializer
from feed.parsing import iterate_field_errors
from feed.sections import SECTIONS
from feed.writers import Batch
from road.fields import IdField
from road.models import lock_road
from road.validation import FieldValues

STORED_ERROR_COUNT = 20


@dataclass(frozen=True)
class FeedError:
    section: str | None
    message: str
    index: int | None = None
    field: str | None = None

    def __str__(self) -> str:
        location = self.section or "document"
        if self.index is not None:
            location += f"[{self.index}]"
        if self.field is not None:
            location += f".{self.field}"
        return f"{location}: {self.message}"


@dataclass
class FeedResult:
    accepted_count: int = 0
    errors: list[FeedError] = field(default_factory=list)


@transaction.atomic
def apply_feed(document: Any) -> FeedResult:
    """Store the valid records of `document` and report the others.

    Raises ValidationError, and changes nothing, if it is not an object or `generatedAt` is invalid.
    """
    header = FeedHeaderSerializer(data=document)
    header.is_valid(raise_exception=True)
    road = lock_road()
    if road is None:
        raise RoadNotImportedError
    # Read after the lock, so that concurrent documents without a time are in order.
    generated_at = header.validated_data.get("generatedAt") or timezone.now()

    feed = FeedContext(road)
    result = FeedResult()
    for name, items in document.items():
        if name not in header.fields:
            section_result = _apply_section(name, items, generated_at, feed)
            result.accepted_count += section_result.accepted_count
            result.errors += section_result.errors
    clear_read_cache_on_commit()
    return result


def _apply_section(name: str, items: Any, generated_at: datetime, feed: FeedContext) -> FeedResult:
    section = SECTIONS.get(name)
    if section is None:
        message = f"Unknown section {reprlib.repr(name)}; expected one of {', '.join(SECTIONS)}."
        return FeedResult(errors=[FeedError(None, message)])
    if not isinstance(items, list):
        return FeedResult(errors=[FeedError(name, "Expected an array of records.")])

    is_outdated = FeedSection.objects.filter(name=name, generated_at__gt=generated_at).exists()
    if is_outdated and section.is_ordered_by_document:
        message = "A document with a later generatedAt has already set this section."
        return FeedResult(errors=[FeedError(name, message, field="generatedAt")])

    records, errors = _validate_records(name, items, feed)
    section.write(Batch(records, _get_listed_ids(items), generated_at, feed))
    if not is_outdated:
        FeedSection(
            name=name,
            generated_at=generated_at,
            accepted_count=len(records),
            rejected_count=len(items) - len(records),
            errors=[asdict(error) for error in errors[:STORED_ERROR_COUNT]],
        ).save()
    return FeedResult(len(records), errors)


def _validate_records(
    name: str, items: list[Any], feed: FeedContext
) -> tuple[list[FieldValues], list[FeedError]]:
    serializer = SECTIONS[name].serializer_class(context={"feed": feed})
    records: list[FieldValues] = []
    errors: list[FeedError] = []
    index_by_id: dict[str, int] = {}
    for index, item in enumerate(items):
        try:
            record = serializer.run_validation(item)
            if "id" in record and index_by_id.setdefault(record["id"], index) != index:
                raise ValidationError(
                    {"id": f"Record {index_by_id[record['id']]} has the same id."}
                )
        except ValidationError as error:
            errors += [
                FeedError(name, message, index, field_name)
                for field_name, message in iterate_field_errors(error)
            ]
        else:
            records.append(record)
    return records, errors


def _get_listed_ids(items: list[Any]) -> set[str]:
    id_field = IdField()
    listed_ids = set()
    for item in items:
        if isinstance(item, dict) and "id" in item:
            # An invalid id has been reported by _validate_records, and matches no stored record.
            with suppress(ValidationError):
                listed_ids.add(id_field.run_validation(item["id"]))
    return listed_ids
