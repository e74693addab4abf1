from collections.abc import Mapping
from typing import Any, ClassVar, cast
from uuid import UUID

from django.contrib import admin, messages
from django.contrib.auth.models import User
from django.core.exceptions import PermissionDenied
from django.db.models import OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Concat
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.loader import render_to_string
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from django.utils.html import format_html, format_html_join
from django.utils.http import url_has_allowed_host_and_scheme
from django.views.decorators.http import require_POST

from core.admin import ReadOnlyAdmin
from core.formatting import format_age, format_badge, format_with_caption
from desk.models import Submission
from desk.services import StatusChangeError, change_status_from_desk
from road.admin_base import build_direction_label
from road.models import RoadSegment


class SubmissionAdmin(ReadOnlyAdmin):
    """Shows submissions read-only, open ones first, with a button for each valid status change."""

    # The badge variant of each status.
    status_variants: ClassVar[Mapping[str, str]]
    # The label of the button that sets each status.
    button_labels: ClassVar[Mapping[str, str]]

    actions = None
    change_form_template = "desk/submission_detail.html"
    change_list_template = "desk/submission_list.html"
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    sortable_by = []

    def has_status_permission(self, request: HttpRequest) -> bool:
        """The model's change permission covers the status only."""
        return request.user.has_perm(f"{self.opts.app_label}.change_{self.opts.model_name}")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        # Only segments of the carriageway with ascending km match, whatever the direction.
        sections = RoadSegment.objects.filter(
            start_km__lte=OuterRef("km"), end_km__gte=OuterRef("km")
        ).values(name=Concat(Value("Between "), "from_junction", Value(" and "), "to_junction"))
        submissions = super().get_queryset(request)
        return submissions.annotate(
            direction_label=build_direction_label(), section_name=Subquery(sections[:1])
        )

    def get_list_display(self, request: HttpRequest) -> list[Any]:
        columns = list(self.list_display)
        return [*columns, "show_buttons"] if self.has_status_permission(request) else columns

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        fields = [*super().get_fields(request, obj), "show_history"]
        return ["show_buttons", *fields] if self.has_status_permission(request) else fields

    def get_urls(self) -> list[URLPattern]:
        status_url = path(
            "<uuid:pk>/status/<str:expected_status>/<str:status>/",
            self.admin_site.admin_view(require_POST(self.change_status)),
            name=f"{self.opts.model_name}_status",
        )
        return [status_url, *super().get_urls()]

    def change_status(
        self, request: HttpRequest, pk: UUID, expected_status: str, status: str
    ) -> HttpResponse:
        if not self.has_status_permission(request):
            raise PermissionDenied
        submission = get_object_or_404(self.model, pk=pk)
        try:
            change_status_from_desk(
                submission,
                expected_status=expected_status,
                status=status,
                user=cast(User, request.user),
            )
        except StatusChangeError:
            label = submission.get_status_display().lower()
            messages.error(
                request, f"Nothing was changed: this {self.opts.verbose_name} is now {label}."
            )
        else:
            messages.success(request, f"{submission}: {submission.get_status_display().lower()}.")

        referrer = request.headers.get("Referer", "")
        if url_has_allowed_host_and_scheme(referrer, allowed_hosts=request.get_host()):
            return redirect(referrer)
        return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")

    @admin.display(description="Next step")
    def show_buttons(self, submission: Submission) -> str:
        url_name = f"admin:{self.opts.model_name}_status"
        buttons = [
            (
                reverse(url_name, args=[submission.pk, submission.status, status]),
                self.button_labels[status],
            )
            for status in submission.get_desk_transitions()
        ]
        markup = format_html_join("", '<button formaction="{}">{}</button>', buttons)
        return format_html('<span class="status-buttons">{}</span>', markup)

    @admin.display(description="Status")
    def show_status(self, submission: Any) -> str:
        variant = self.status_variants[submission.status]
        return format_badge(submission.get_status_display(), variant)

    @admin.display(description="Age")
    def show_age(self, submission: Submission) -> str:
        received_at = timezone.localtime(submission.received_at)
        return format_with_caption(format_age(received_at), f"{received_at:%d %b, %H:%M}")

    @admin.display(description="Location")
    def show_location(self, submission: Any) -> str:
        km = "No km" if submission.km is None else f"km {submission.km:.1f}"
        return format_with_caption(
            f"{km} · {submission.direction_label}", submission.section_name or ""
        )

    @admin.display(description="History")
    def show_history(self, submission: Submission) -> str:
        context = {
            "submission": submission,
            "changes": submission.status_changes.select_related("changed_by"),
        }
        return render_to_string("desk/status_history.html", context)
