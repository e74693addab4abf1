from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import Case, When
from django.http import HttpRequest, JsonResponse
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.html import format_html

from core.formatting import format_phone_link
from desk.submission_admin import SubmissionAdmin
from rescue.models import Rescue, RescueStatus

COLUMNS = ("show_status", "kind", "show_age", "show_location", "show_position", "show_phone")
MAP_URL = "https://www.google.com/maps/search/?api=1&query="


@admin.register(Rescue)
class RescueAdmin(SubmissionAdmin):
    list_display = COLUMNS
    list_display_links = ["kind"]
    fields = COLUMNS
    status_variants = {
        RescueStatus.SENT: "alarm",
        RescueStatus.ACKNOWLEDGED: "warning",
        RescueStatus.DISPATCHED: "success",
        RescueStatus.CLOSED: "muted",
        RescueStatus.CANCELLED: "muted",
    }
    button_labels = {
        RescueStatus.ACKNOWLEDGED: "Acknowledge",
        RescueStatus.DISPATCHED: "Dispatch",
        RescueStatus.CLOSED: "Close",
    }

    def get_ordering(self, request: HttpRequest) -> list[Any]:
        """Order by status; then the open requests by longest wait, the closed by latest closing."""
        status_rank = Case(
            *(When(status=status, then=rank) for rank, status in enumerate(RescueStatus))
        )
        closed_at = Case(When(status=RescueStatus.CLOSED, then="status_updated_at"))
        return [status_rank.asc(), closed_at.desc(), "received_at"]

    def get_urls(self) -> list[URLPattern]:
        alarm_url = path("alarm/", self.admin_site.admin_view(self.get_alarm), name="rescue_alarm")
        return [alarm_url, *super().get_urls()]

    def get_alarm(self, request: HttpRequest) -> JsonResponse:
        """Every desk page polls this view."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        count = Rescue.objects.filter(status=RescueStatus.SENT).count()
        return JsonResponse({"unacknowledgedCount": count})

    @admin.display(description="Position")
    def show_position(self, rescue: Rescue) -> str | None:
        if rescue.erased_at:
            return None
        coordinates = f"{rescue.lat:.5f},{rescue.lng:.5f}"
        accuracy = (
            "Accuracy unknown" if rescue.accuracy_m is None else f"Within {rescue.accuracy_m:.0f} m"
        )
        return format_html(
            '<a href="{0}{1}" target="_blank" rel="noreferrer">{1}</a>'
            '<span class="caption">{2}</span>',
            MAP_URL,
            coordinates,
            accuracy,
        )

    @admin.display(description="Status")
    def show_status(self, submission: Any) -> str:
        badge = super().show_status(submission)
        if submission.corrected_at is None:
            return badge
        corrected_at = timezone.localtime(submission.corrected_at)
        return format_html(
            '{}<span class="caption caption--warning">Corrected at {}</span>',
            badge,
            f"{corrected_at:%H:%M}",
        )

    @admin.display(description="Phone")
    def show_phone(self, rescue: Rescue) -> str | None:
        return format_phone_link(rescue.phone)
