"""The overview's list of what the desk depends on."""

from typing import NamedTuple

from django.utils import timezone
from django.utils.translation import gettext, ngettext

from cameras.models import FRAME_STALE_AFTER, Camera
from core.formatting import format_time_ago
from desk.rows import Badge
from feed.freshness import SourceStatus, list_source_statuses
from feed.labels import SECTION_LABELS
from health.checks import run_checks


class SourceRow(NamedTuple):
    name: str
    badge: Badge


def list_source_rows() -> list[SourceRow]:
    """Return the problems first."""
    statuses = list_source_statuses()
    has_several_sources = len({status.source_name for status in statuses}) > 1
    feed_rows = [
        SourceRow(format_source_name(status, has_several_sources), build_feed_badge(status))
        for status in statuses
    ]
    rows = [*feed_rows, *list_camera_rows(), *list_health_rows()]
    return sorted(rows, key=lambda row: row.badge.variant == "success")


def format_source_name(status: SourceStatus, has_several_sources: bool) -> str:
    label = str(SECTION_LABELS[status.section_name])
    return f"{label} · {status.source_name}" if has_several_sources else label


def build_feed_badge(status: SourceStatus) -> Badge:
    if status.generated_at is None:
        return Badge(gettext("Never received"), "danger")
    age = format_time_ago(status.generated_at)
    if status.is_stale:
        return Badge(gettext("Stale: %(age)s") % {"age": age}, "danger")
    if status.pull_error:
        return Badge(gettext("Last pull failed"), "warning")
    if status.rejected_count:
        text = ngettext(
            "%(count)s record rejected", "%(count)s records rejected", status.rejected_count
        )
        return Badge(text % {"count": status.rejected_count}, "warning")
    return Badge(age, "success")


def list_camera_rows() -> list[SourceRow]:
    total = Camera.objects.count()
    if total == 0:
        return []
    oldest_fresh_time = timezone.now() - FRAME_STALE_AFTER
    count = Camera.objects.exclude(frames__captured_at__gte=oldest_fresh_time).count()
    if count == 0:
        return [SourceRow(gettext("Cameras"), Badge(gettext("All have a picture"), "success"))]
    text = ngettext(
        "%(count)s of %(total)s has no recent picture",
        "%(count)s of %(total)s have no recent picture",
        count,
    )
    return [
        SourceRow(gettext("Cameras"), Badge(text % {"count": count, "total": total}, "warning"))
    ]


def list_health_rows() -> list[SourceRow]:
    """Name each check of /health that fails. If none does, one row stands for all."""
    failure_badge = Badge(gettext("Needs attention"), "danger")
    failed_rows = [
        SourceRow(check.label, failure_badge) for check in run_checks() if not check.is_ok
    ]
    running_row = SourceRow(
        gettext("Mail and scheduled tasks"), Badge(gettext("Running"), "success")
    )
    return failed_rows or [running_row]
