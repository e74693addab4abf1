from django.contrib import admin
from django.utils.html import format_html_join

from feed.models import FeedSection
from feed.sections import SECTIONS
from feed.services import FeedError
from road.admin_base import ReadOnlyAdmin, format_age


@admin.register(FeedSection)
class FeedSectionAdmin(ReadOnlyAdmin):
    list_display = ["name", "get_age", "generated_at", "accepted_count", "rejected_count"]
    fields = ["name", "get_age", "generated_at", "accepted_count", "rejected_count", "get_errors"]

    @admin.display(description="age", ordering="generated_at")
    def get_age(self, section: FeedSection) -> str:
        return format_age(section.generated_at, stale_after=SECTIONS[section.name].stale_after)

    @admin.display(description="first errors")
    def get_errors(self, section: FeedSection) -> str:
        lines = [(str(FeedError(**error)),) for error in section.errors]
        return format_html_join("", "<div>{}</div>", lines) or "None"
