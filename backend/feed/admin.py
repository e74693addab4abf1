from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html_join
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from core.admin import ReadOnlyAdmin
from core.formatting import format_age_badge, format_badge
from feed.labels import SECTION_LABELS
from feed.models import FeedSection
from feed.results import FeedError
from feed.section_types import SECTION_TYPES

SUMMARY_FIELDS = (
    "show_name",
    "show_source",
    "show_age",
    "generated_at",
    "accepted_count",
    "rejected_count",
    "show_pull_error",
)


@admin.register(FeedSection)
class FeedSectionAdmin(ReadOnlyAdmin):
    change_list_template = "desk/live_list.html"
    list_display = SUMMARY_FIELDS
    fields = [*SUMMARY_FIELDS, "show_skipped_counts", "show_errors"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[FeedSection]:
        return super().get_queryset(request).select_related("source")

    @admin.display(description=_("section"), ordering="name")
    def show_name(self, section: FeedSection) -> str:
        return str(SECTION_LABELS[section.name])

    @admin.display(description=_("source"), ordering="source")
    def show_source(self, section: FeedSection) -> str:
        return section.source.name

    @admin.display(description=_("age"), ordering="usable_at")
    def show_age(self, section: FeedSection) -> str:
        if section.usable_at is None:
            return format_badge(gettext("No usable data"), "warning")
        return format_age_badge(
            section.usable_at, stale_after=SECTION_TYPES[section.name].stale_after
        )

    @admin.display(description=_("failed pull"))
    def show_pull_error(self, section: FeedSection) -> str:
        return section.source.pull_error or self.get_empty_value_display()

    @admin.display(description=_("skipped records"))
    def show_skipped_counts(self, section: FeedSection) -> str:
        lines = format_html_join("", "<div>{}: {}</div>", section.skipped_counts.items())
        return lines or self.get_empty_value_display()

    @admin.display(description=_("first errors"))
    def show_errors(self, section: FeedSection) -> str:
        messages = [(str(FeedError(**error)),) for error in section.errors]
        return format_html_join("", "<div>{}</div>", messages) or self.get_empty_value_display()
