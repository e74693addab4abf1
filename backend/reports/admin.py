from contextlib import suppress
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, reverse
from django.utils.translation import gettext_lazy as _

from desk.filters import StateFilter
from desk.services import ActionRefusedError
from desk.submission_admin import SubmissionAdmin
from reports.models import Report, ReportCategory, ReportStatus
from reports.rows import ReportRowBuilder
from road.admin_base import DirectionFilter
from road.labels import format_choice
from traffic.models import EventSubtype, EventType


@admin.register(Report)
class ReportAdmin(SubmissionAdmin):
    change_form_template = "reports/detail.html"
    list_filter = [StateFilter, "category", "subtype", DirectionFilter]
    ordering = ["-number"]
    phone_field = "contact_phone"
    row_builder_class = ReportRowBuilder
    search_fields = ["text"]
    search_help_text = _("Search by report number, phone number or text.")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        return super().get_queryset(request).prefetch_related("photos")

    def get_urls(self) -> list[URLPattern]:
        publish_path = self.build_action_path("<uuid:pk>/publish/", self.open_event_form, "publish")
        return [publish_path, *super().get_urls()]

    def open_event_form(self, request: HttpRequest, pk: UUID) -> HttpResponse:
        """Mark a new report received, and open a prefilled form. Only its Save publishes."""
        report = self.get_action_target(request, pk)
        if report.is_closed:
            raise ActionRefusedError.for_status(report)
        # It is refused if the report is already received.
        with suppress(ActionRefusedError):
            self.save_status(
                request, report, expected_status=ReportStatus.PENDING, status=ReportStatus.RECEIVED
            )
        return redirect(reverse("admin:traffic_trafficevent_add", query=get_event_values(report)))


def get_event_values(report: Report) -> dict[str, str]:
    """The driver's text is left out: it can contain names and numbers."""
    default_subtype = EventSubtype.OBSTACLE if report.category == ReportCategory.DEBRIS else ""
    values = {
        "type": EventType.OTHER,
        "subtype": report.subtype or default_subtype,
        "direction": format_choice(report.branch, report.direction) if report.direction else "",
        "start_km": "" if report.km is None else f"{report.km:g}",
    }
    return {name: value for name, value in values.items() if value}
