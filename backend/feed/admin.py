from django.contrib import admin
from django.utils.html import format_html_join

from core.admin import ReadOnlyAdmin
from core.formatting import format_age_badge
from feed.models import FeedSection
from feed.sections import SECTIONS
from feed.services import FeedError


@admin.register(FeedSection)
class FeedSectionAdmin(ReadOnlyAdmin):
    list_display = ["name", "show_age", "generated_at", "accepted_count", "rejected_count"]
    fields = ["name", "show_age", "generated_at", "accepted_count", "rejected_count", "show_errors"]

    @admin.display(description="age", ordering="generated_at")
    def show_age(self, section: FeedSection) -> str:
        return format_age_badge(
            section.generated_at, stale_after=SECTIONS[section.name].stale_after
        )

    @admin.display(description="first errors")
    def show_errors(self, section: FeedSection) -> str:
        lines = [(str(FeedError(**error)),) for error in section.errors]
        return format_html_join("", "<div>{}</div>", lines) or "None"
