"""Whether each source still publishes."""

from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db.models import Max
from django.utils import timezone

from feed.models import FeedSection, FeedSource
from feed.section_types import SECTION_TYPES
from feed.source_names import DATEX_PULL_SOURCE_NAME, JSON_PULL_SOURCE_NAME


@dataclass(frozen=True)
class SourceStatus:
    """The state of one feed section from one source."""

    source_name: str
    section_name: str
    # The time of the newest usable document; None if there has been none.
    generated_at: datetime | None
    is_stale: bool
    rejected_count: int
    # Why the latest pull failed; empty if it succeeded, or the source pushes.
    pull_error: str


def list_source_statuses() -> list[SourceStatus]:
    """A pull address that has never been read has a stale `events` section."""
    sections = list(FeedSection.objects.select_related("source"))
    read_names = {section.source.name for section in sections}
    url_by_name = {
        DATEX_PULL_SOURCE_NAME: settings.DATEX2_URL,
        JSON_PULL_SOURCE_NAME: settings.OPERATOR_FEED_URL,
    }
    sections += [
        FeedSection(source=FeedSource(name=name), name="events")
        for name, url in url_by_name.items()
        if url and name not in read_names
    ]
    return [_build_status(section) for section in sections]


def _build_status(section: FeedSection) -> SourceStatus:
    oldest_fresh_time = timezone.now() - SECTION_TYPES[section.name].stale_after
    return SourceStatus(
        source_name=section.source.name,
        section_name=section.name,
        generated_at=section.usable_at,
        is_stale=section.usable_at is None or section.usable_at < oldest_fresh_time,
        rejected_count=section.rejected_count,
        pull_error=section.source.pull_error,
    )


def list_stale_sections() -> list[str]:
    """Return the feed sections of which at least one source has stopped publishing."""
    return sorted({status.section_name for status in list_source_statuses() if status.is_stale})


def get_feed_age_seconds() -> int | None:
    """Return the age of the newest feed document, or None before the first."""
    generated_at = FeedSection.objects.aggregate(newest=Max("generated_at"))["newest"]
    if generated_at is None:
        return None
    return max(0, round((timezone.now() - generated_at).total_seconds()))
