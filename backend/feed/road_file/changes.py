"""What an import changes in the stored road."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.db import models


@dataclass(frozen=True)
class TableChanges:
    name: str
    row_count: int
    added_ids: list[str]
    removed_ids: list[str]
    changed_fields_by_id: dict[str, list[str]]


def compare_rows(name: str, stored: models.QuerySet[Any], rows: Sequence[Any]) -> TableChanges:
    stored_by_id = stored.in_bulk()
    row_ids = {row.pk for row in rows}
    changed_fields_by_id = {
        row.pk: fields
        for row in rows
        if row.pk in stored_by_id and (fields := list_changed_fields(stored_by_id[row.pk], row))
    }
    return TableChanges(
        name=name,
        row_count=len(rows),
        added_ids=[row.pk for row in rows if row.pk not in stored_by_id],
        removed_ids=[row_id for row_id in stored_by_id if row_id not in row_ids],
        changed_fields_by_id=changed_fields_by_id,
    )


def list_changed_fields(stored: models.Model, row: models.Model) -> list[str]:
    """Return names only, because a camera's `snapshot_url` may contain a password."""
    names = [field.attname for field in row._meta.fields]
    return [name for name in names if getattr(stored, name) != getattr(row, name)]
