"""Whether each source still publishes."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from feed.models import FeedSection
from feed.section_types import SECTION_TYPES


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
    return [get_status(section) for section in FeedSection.objects.select_related("source")]


def get_status(section: FeedSection) -> SourceStatus:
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
