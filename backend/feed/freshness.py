"""Whether each source still publishes."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from feed.models import FeedSection
from feed.sections import SECTIONS


@dataclass(frozen=True)
class SourceStatus:
    """The state of one feed section from one source."""

    source_name: str
    section_name: str
    # None if the source has never been read successfully.
    generated_at: datetime | None
    is_stale: bool
    rejected_count: int
    # Why the latest pull failed; empty if it succeeded, or the source pushes.
    pull_error: str


def list_source_statuses() -> list[SourceStatus]:
    now = timezone.now()
    return [
        SourceStatus(
            source_name="feed",
            section_name=section.name,
            generated_at=section.generated_at,
            is_stale=now - section.generated_at > SECTIONS[section.name].stale_after,
            rejected_count=section.rejected_count,
            pull_error="",
        )
        for section in FeedSection.objects.all()
    ]


def list_stale_sections() -> list[str]:
    """Return the feed sections of which at least one source has stopped publishing."""
    return sorted({status.section_name for status in list_source_statuses() if status.is_stale})
