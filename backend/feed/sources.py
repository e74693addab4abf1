from django.db import transaction

from feed.models import FeedSection, FeedSource
from road.models import Checkpoint, lock_road
from traffic.broadcasts import broadcast_changes
from traffic.snapshots import apply_event_snapshot


@transaction.atomic
def record_pull_error(source_name: str, message: str, *, section_name: str = "events") -> None:
    """Store why a pull failed. A source that has never been read is stale for `section_name`."""
    source, _ = FeedSource.objects.update_or_create(
        name=source_name, defaults={"pull_error": message}
    )
    if not source.sections.exists():
        FeedSection.objects.create(source=source, name=section_name)


@transaction.atomic
def remove_source(source: FeedSource) -> None:
    """Clear the events and checkpoints of `source`, and stop expecting its documents."""
    lock_road()
    apply_event_snapshot([], source_name=source.name)
    Checkpoint.objects.filter(feed_source=source.name).delete()
    source.delete()
    broadcast_changes()
