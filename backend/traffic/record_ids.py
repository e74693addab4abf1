from collections.abc import Iterable

from django.db import models

from core.digests import compute_json_digest
from road.models import ID_MAX_LENGTH

# Leaves room for a hyphen and a digest.
ID_PREFIX_MAX_LENGTH = 80


class IdAllocator:
    """Gives a source's new records their public ids: the preferred one, unless that is taken."""

    def __init__(
        self, model: type[models.Model], source_name: str, preferred_ids: Iterable[str]
    ) -> None:
        self._source_name = source_name
        taken_rows = model._default_manager.filter(pk__in=list(preferred_ids))
        self._taken_ids = set(taken_rows.values_list("pk", flat=True))

    def allocate_id(self, preferred_id: str) -> str:
        if preferred_id in self._taken_ids or len(preferred_id) > ID_MAX_LENGTH:
            digest = compute_json_digest([self._source_name, preferred_id])
            return f"{preferred_id[:ID_PREFIX_MAX_LENGTH]}-{digest}"
        self._taken_ids.add(preferred_id)
        return preferred_id
