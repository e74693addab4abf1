"""Assigns the records of UNKNOWN_SOURCE_NAME to the source that published them.

Until records had owners, each snapshot section had to come from one system. That system is one
of the sources that have a `migrated_at`.
"""

from collections.abc import Collection
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from feed.models import FeedSection, FeedSource
from feed.source_names import UNKNOWN_SOURCE_NAME

# A source that publishes nothing for this long after the migration owns no record.
CLAIM_TIMEOUT = timedelta(minutes=15)


def adopt_records(rows: QuerySet, source: FeedSource, listed_ids: Collection[str]) -> None:
    """Give `source` the unowned ones of `rows`, unless another source may yet claim them."""
    unowned_rows = rows.filter(feed_source=UNKNOWN_SOURCE_NAME)
    if not unowned_rows.exists() or not _is_candidate(source):
        return
    pending_candidates = FeedSource.objects.exclude(name=source.name).filter(
        migrated_at__gt=timezone.now() - CLAIM_TIMEOUT, sections=None
    )
    if unowned_rows.filter(feed_id__in=listed_ids).exists() or not pending_candidates.exists():
        unowned_rows.update(feed_source=source.name)


def adopt_section(section_name: str, source: FeedSource) -> None:
    """Let the freshness of `source` replace that which was recorded without an owner."""
    if _is_candidate(source):
        FeedSection.objects.filter(source=UNKNOWN_SOURCE_NAME, name=section_name).delete()


def _is_candidate(source: FeedSource) -> bool:
    return (
        source.migrated_at is not None
        or not FeedSource.objects.filter(migrated_at__isnull=False).exists()
    )
