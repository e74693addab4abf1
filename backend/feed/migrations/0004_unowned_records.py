"""Marks the stored feed records as unowned, and the existing sources as their possible owners."""

from datetime import UTC, datetime

from django.apps.registry import Apps
from django.conf import settings
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import F
from django.utils import timezone

UNKNOWN_SOURCE_NAME = "Unknown source"
JSON_PULL_SOURCE_NAME = "Pulled JSON feed"
# An end time from here on means "no end", and overflows when the desk shows it as a local time.
NO_END = datetime(9999, 1, 1, tzinfo=UTC)


def mark_records(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    events = apps.get_model("traffic", "TrafficEvent").objects.filter(source="feed")
    events.update(feed_source=UNKNOWN_SOURCE_NAME, feed_id=F("id"), feed_ends_at=F("ends_at"))
    events.filter(ends_at__gte=NO_END).update(ends_at=None)

    checkpoints = apps.get_model("road", "Checkpoint").objects.filter(source="feed")
    checkpoints.update(feed_source=UNKNOWN_SOURCE_NAME, feed_id=F("id"))
    checkpoints.filter(active_to__gte=NO_END).update(active_to=None)

    apps.get_model("feed", "FeedSection").objects.update(usable_at=F("generated_at"))


def create_sources(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    names = list(
        apps.get_model("authtoken", "Token").objects.values_list("user__username", flat=True)
    )
    if settings.OPERATOR_FEED_URL:
        names.append(JSON_PULL_SOURCE_NAME)
    for name in names:
        apps.get_model("feed", "FeedSource").objects.create(name=name, migrated_at=timezone.now())


class Migration(migrations.Migration):
    dependencies = [
        ("authtoken", "0001_initial"),
        ("feed", "0003_section_freshness"),
        ("road", "0004_checkpoint_feed_source"),
        ("traffic", "0004_sources_queues_and_history"),
    ]

    operations = [
        migrations.RunPython(mark_records, migrations.RunPython.noop),
        migrations.RunPython(create_sources, migrations.RunPython.noop),
    ]
