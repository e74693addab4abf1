"""Validation of one feed section's records."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from rest_framework.exceptions import ValidationError

from feed.context import FeedContext
from feed.parsing import iterate_field_errors
from feed.records.base import RecordSerializer
from feed.results import FeedError
from road.validation import FieldValues

MAX_RECORD_COUNT = 50_000
UNIDENTIFIED_RECORD_NOTE = "A snapshot with a record that has no valid id clears nothing."


@dataclass
class Batch:
    """The valid records of one feed section, and what is known about the others."""

    generated_at: datetime
    feed: FeedContext
    records: list[FieldValues] = field(default_factory=list)
    errors: list[FeedError] = field(default_factory=list)
    rejected_count: int = 0
    rejected_ids: set[str] = field(default_factory=set)
    # True if a record was not read, or was rejected without a valid id: it could be any stored one.
    has_unidentified_record: bool = False

    @property
    def listed_ids(self) -> set[str]:
        return self.rejected_ids | {record["id"] for record in self.records}

    @property
    def is_usable(self) -> bool:
        """False if the section cannot count as current information."""
        is_all_rejected = self.rejected_count > 0 and not self.records
        return not (self.has_unidentified_record or is_all_rejected)


def validate_batch(
    section_name: str, items: Any, serializer: RecordSerializer, generated_at: datetime
) -> Batch:
    batch = Batch(generated_at, serializer.context["feed"])
    if message := _find_array_error(items):
        batch.errors.append(FeedError(section_name, message))
        batch.has_unidentified_record = True
        return batch

    index_by_id: dict[str, int] = {}
    for index, item in enumerate(items):
        try:
            record = serializer.run_validation(item)
            if "id" in record and index_by_id.setdefault(record["id"], index) != index:
                message = f"Record {index_by_id[record['id']]} has the same id."
                raise ValidationError({"id": message})
        except ValidationError as error:
            messages = list(iterate_field_errors(error))
            batch.rejected_count += 1
            if item_id := _read_id(item, serializer):
                batch.rejected_ids.add(item_id)
            elif "id" in serializer.fields:
                batch.has_unidentified_record = True
                name, text = messages[0]
                messages[0] = (name, f"{text} {UNIDENTIFIED_RECORD_NOTE}")
        else:
            messages = serializer.list_misspellings(item) + serializer.list_warnings(record)
            batch.records.append(record)
        batch.errors += [FeedError(section_name, text, index, name) for name, text in messages]
    return batch


def _find_array_error(items: Any) -> str | None:
    if not isinstance(items, list):
        return "Expected an array of records."
    if len(items) > MAX_RECORD_COUNT:
        return f"Expected at most {MAX_RECORD_COUNT} records; received {len(items)}."
    return None


def _read_id(item: Any, serializer: RecordSerializer) -> str | None:
    if "id" not in serializer.fields or not isinstance(item, dict):
        return None
    try:
        return serializer.fields["id"].run_validation(item.get("id"))
    except ValidationError:
        return None
