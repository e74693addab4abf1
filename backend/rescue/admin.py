import sys
from typing import Any, cast
from uuid import UUID

from django.contrib import admin, messages
from django.contrib.admin.views.main import ChangeList
from django.contrib.auth.models import User
from django.core.exceptions import BadRequest, PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern
from django.utils.translation import gettext, ngettext
from django.utils.translation import gettext_lazy as _

from desk.actions import parse_revision
from desk.filters import OPEN, StateFilter, get_state
from desk.history import HistoryEntry
from desk.services import ActionRefusedError
from desk.submission_admin import SubmissionAdmin
from rescue import desk_services
from rescue.cameras import build_camera_panel
from rescue.history import list_rescue_history
from rescue.models import FAR_FROM_ROAD_M, Rescue, RescueStatus
from rescue.rows import RescueRowBuilder
from road.admin_base import DirectionFilter


class PositionFilter(admin.SimpleListFilter):
    title = _("position")
    parameter_name = "position"

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin) -> list[tuple[str, str]]:
        return [("far", gettext("Far from the road"))]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        return queryset.filter(road_distance_m__gt=FAR_FROM_ROAD_M) if self.value() else queryset


class RescueChangeList(ChangeList):
    def get_results(self, request: HttpRequest) -> None:
        """The open requests are on one page, however many there are."""
        self.show_all = get_state(request) == OPEN
        super().get_results(request)


@admin.register(Rescue)
class RescueAdmin(SubmissionAdmin):
    change_form_template = "rescue/detail.html"
    change_list_template = "rescue/list.html"
    list_filter = [StateFilter, "kind", DirectionFilter, PositionFilter]
    list_max_show_all = sys.maxsize
    phone_field = "phone"
    row_builder_class = RescueRowBuilder
    search_fields = ["phone"]
    search_help_text = _("Search by request number or phone number.")

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> type[ChangeList]:
        return RescueChangeList

    def get_ordering(self, request: HttpRequest) -> list[str]:
        """An open request keeps its row whatever happens to it, and new ones follow below."""
        return ["number"] if get_state(request) == OPEN else ["-number"]

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context["camera"] = build_camera_panel(context["original"])
        return super().render_change_form(request, context, *args, **kwargs)

    def list_history(self, submission: Any) -> list[HistoryEntry]:
        return [*super().list_history(submission), *list_rescue_history(submission)]

    def get_urls(self) -> list[URLPattern]:
        return [
            self.build_action_path("close/", self.close_selected, "close_selected"),
            self.build_action_path("<uuid:pk>/confirm/", self.confirm_change, "confirm"),
            self.build_action_path("<uuid:pk>/warn/", self.warn_drivers, "warn"),
            self.build_action_path("<uuid:pk>/clear-warning/", self.clear_warning, "clear_warning"),
            *super().get_urls(),
        ]

    def save_status(self, request: HttpRequest, submission: Any, **change: Any) -> None:
        desk_services.change_rescue_status(
            submission,
            **change,
            user=cast(User, request.user),
            clears_warning=is_clearing_requested(request),
        )

    def close_selected(self, request: HttpRequest) -> None:
        """Each `selected` value is "id:status:revision", as the user saw it."""
        closed_count = 0
        for pk, expected_status, revision in map(parse_selection, request.POST.getlist("selected")):
            try:
                self.save_status(
                    request,
                    self.get_action_target(request, pk),
                    expected_status=expected_status,
                    revision=revision,
                    status=RescueStatus.CLOSED,
                )
            except ActionRefusedError as error:
                messages.error(request, str(error))
            else:
                closed_count += 1
        message = ngettext("%(count)s request closed.", "%(count)s requests closed.", closed_count)
        messages.success(request, message % {"count": closed_count})

    def confirm_change(self, request: HttpRequest, pk: UUID) -> None:
        rescue = self.get_action_target(request, pk)
        clears_warning = is_clearing_requested(request)
        desk_services.confirm_change(
            rescue, **read_action_arguments(request), clears_warning=clears_warning
        )
        messages.success(request, gettext("%(rescue)s: change confirmed.") % {"rescue": rescue})

    def warn_drivers(self, request: HttpRequest, pk: UUID) -> None:
        rescue = self.get_action_target(request, pk)
        require_event_permission(request)
        desk_services.warn_drivers(rescue, **read_action_arguments(request))
        messages.success(request, gettext("%(rescue)s: drivers are warned.") % {"rescue": rescue})

    def clear_warning(self, request: HttpRequest, pk: UUID) -> None:
        rescue = self.get_action_target(request, pk)
        require_event_permission(request)
        desk_services.stop_warning(rescue, **read_action_arguments(request))
        messages.success(request, gettext("%(rescue)s: warning cleared.") % {"rescue": rescue})


def read_action_arguments(request: HttpRequest) -> dict[str, Any]:
    return {"revision": parse_revision(request.GET.get("revision")), "user": request.user}


def is_clearing_requested(request: HttpRequest) -> bool:
    return "clear_warning" in request.POST


def require_event_permission(request: HttpRequest) -> None:
    if not request.user.has_perm("traffic.add_trafficevent"):
        raise PermissionDenied


def parse_selection(value: str) -> tuple[UUID, str, int]:
    try:
        pk, status, revision = value.split(":")
        return UUID(pk), status, int(revision)
    except ValueError as error:
        raise BadRequest("Expected `selected` as id:status:revision.") from error
