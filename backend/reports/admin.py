from typing import Any

from django.contrib import admin
from django.db.models import Case, QuerySet, When
from django.http import HttpRequest
from django.utils.html import format_html, format_html_join
from django.utils.text import Truncator

from core.formatting import format_phone_link
from desk.submission_admin import SubmissionAdmin
from reports.models import Report, ReportStatus

EXCERPT_LENGTH = 90


@admin.register(Report)
class ReportAdmin(SubmissionAdmin):
    list_display = [
        "show_status",
        "category",
        "show_age",
        "show_location",
        "show_excerpt",
        "show_photos",
    ]
    list_display_links = ["category"]
    fields = [
        "show_status",
        "category",
        "created_at",
        "show_location",
        "text",
        "show_photos",
        "show_phone",
    ]
    search_fields = ["text"]
    status_variants = {
        ReportStatus.PENDING: "info",
        ReportStatus.RECEIVED: "warning",
        ReportStatus.IN_PROGRESS: "success",
        ReportStatus.CLOSED: "muted",
        ReportStatus.WITHDRAWN: "muted",
    }
    button_labels = {
        ReportStatus.RECEIVED: "Mark received",
        ReportStatus.IN_PROGRESS: "Start work",
        ReportStatus.CLOSED: "Close",
    }

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("photos")

    def get_ordering(self, request: HttpRequest) -> list[Any]:
        open_rank = Case(When(status__in=Report.CLOSED_STATUSES, then=1), default=0)
        return [open_rank.asc(), "-received_at"]

    @admin.display(description="Text")
    def show_excerpt(self, report: Report) -> str:
        return Truncator(report.text).chars(EXCERPT_LENGTH)

    @admin.display(description="Photos")
    def show_photos(self, report: Report) -> str | None:
        photos = [(photo.get_absolute_url(), photo) for photo in report.photos.all()]
        if not photos:
            return None
        markup = format_html_join("", '<a href="{0}"><img src="{0}" alt="{1}"></a>', photos)
        return format_html('<span class="photos">{}</span>', markup)

    @admin.display(description="Phone")
    def show_phone(self, report: Report) -> str | None:
        return format_phone_link(report.contact_phone)
