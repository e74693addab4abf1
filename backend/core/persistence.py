from collections.abc import Iterable, Sequence
from operator import attrgetter
from typing import TypeVar

from django.db import models

ModelT = TypeVar("ModelT", bound=models.Model)


def upsert_rows(
    model: type[ModelT], instances: Iterable[ModelT], *, unique_fields: Sequence[str] = ("id",)
) -> None:
    """Insert `instances` in one query, overwriting each row with the same `unique_fields`."""
    model._default_manager.bulk_create(
        instances,
        update_conflicts=True,
        unique_fields=unique_fields,
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )


def upsert_newest_rows(
    model: type[ModelT],
    instances: Iterable[ModelT],
    *,
    unique_fields: Sequence[str],
    time_field: str,
) -> None:
    """Like `upsert_rows`, but keep the row or instance with the latest `time_field`."""
    get_key, get_time = attrgetter(*unique_fields), attrgetter(time_field)
    stored_time_by_key = {get_key(row): get_time(row) for row in model._default_manager.all()}
    newest_by_key = {get_key(instance): instance for instance in sorted(instances, key=get_time)}
    newer_instances = [
        instance
        for key, instance in newest_by_key.items()
        if key not in stored_time_by_key or get_time(instance) >= stored_time_by_key[key]
    ]
    upsert_rows(model, newer_instances, unique_fields=unique_fields)


def replace_rows(queryset: models.QuerySet[ModelT], instances: Sequence[ModelT]) -> None:
    """Make `queryset` hold exactly `instances`. Rows that remain keep their related rows."""
    queryset.exclude(pk__in=[instance.pk for instance in instances]).delete()
    upsert_rows(queryset.model, instances)
