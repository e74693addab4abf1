import re
from typing import Any, ClassVar, cast
from uuid import UUID

from django import forms
from django.contrib import messages
from django.contrib.auth.models import User
from django.core.exceptions import PermissionDenied
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils.translation import gettext as _

from core.admin import ReadOnlyAdmin
from desk.actions import ActionView, create_action_view, parse_revision
from desk.history import HistoryEntry, list_history
from desk.models import NOTE_MAX_LENGTH, Submission
from desk.rows import RowBuilder
from desk.services import ActionRefusedError, add_note, change_status_from_desk

NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9})")
PHONE_SEARCH_PATTERN = re.compile(r"[0-9+\s./()-]{5,}")


class SubmissionAdmin(ReadOnlyAdmin):
    """Shows submissions read-only, with a button for each action that is valid now."""

    row_builder_class: ClassVar[type[RowBuilder[Any]]]
    phone_field: ClassVar[str]

    actions = None
    change_list_template = "desk/submission_list.html"
    fields = ["status"]
    list_per_page = 100
    show_full_result_count = False

    def has_status_permission(self, request: HttpRequest) -> bool:
        """The model's change permission covers the desk's actions and notes only."""
        return request.user.has_perm(f"{self.opts.app_label}.change_{self.opts.model_name}")

    def create_row_builder(self, request: HttpRequest, *, is_compact: bool = False) -> Any:
        return self.row_builder_class(
            can_change=self.has_status_permission(request),
            can_publish=request.user.has_perm("traffic.add_trafficevent"),
            is_compact=is_compact,
        )

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet, search_term: str
    ) -> tuple[QuerySet, bool]:
        """Also find "#42" by its number, and a phone number however it is spaced."""
        term = search_term.strip()
        condition = Q()
        if match := NUMBER_PATTERN.fullmatch(term):
            condition |= Q(number=match[1])
        if PHONE_SEARCH_PATTERN.fullmatch(term):
            condition |= Q(**{f"{self.phone_field}__contains": re.sub(r"\D", "", term)})
        if condition:
            return queryset.filter(condition), False
        return super().get_search_results(request, queryset, search_term)

    def changelist_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        response = super().changelist_view(request, *args, **kwargs)
        context = response.context_data if isinstance(response, TemplateResponse) else None
        if context and "cl" in context:
            builder = self.create_row_builder(request)
            context.update(
                rows=[builder.build_row(item) for item in context["cl"].result_list],
                can_change=self.has_status_permission(request),
            )
        return response

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        submission = context["original"]
        builder = self.create_row_builder(request)
        context.update(
            row=builder.build_row(submission),
            section=builder.formatter.format_section(submission),
            history=sorted(self.list_history(submission)),
            can_add_note=self.has_status_permission(request) and not submission.erased_at,
            note_max_length=NOTE_MAX_LENGTH,
        )
        return super().render_change_form(request, context, *args, **kwargs)

    def list_history(self, submission: Any) -> list[HistoryEntry]:
        return list_history(submission)

    def get_urls(self) -> list[URLPattern]:
        return [
            self.build_action_path(
                "<uuid:pk>/status/<str:expected_status>/<str:status>/", self.change_status, "status"
            ),
            self.build_action_path("<uuid:pk>/notes/", self.add_note, "note"),
            *super().get_urls(),
        ]

    def build_action_path(self, route: str, action: ActionView, name: str) -> URLPattern:
        view = self.admin_site.admin_view(create_action_view(action))
        return path(route, view, name=f"{self.opts.model_name}_{name}")

    def get_action_target(self, request: HttpRequest, pk: UUID | str) -> Any:
        if not self.has_status_permission(request):
            raise PermissionDenied
        return get_object_or_404(self.model, pk=pk)

    def change_status(
        self, request: HttpRequest, pk: UUID, expected_status: str, status: str
    ) -> None:
        submission = self.get_action_target(request, pk)
        self.save_status(
            request,
            submission,
            expected_status=expected_status,
            revision=parse_revision(request.GET.get("revision")),
            status=status,
        )
        messages.success(request, f"{submission}: {submission.get_status_display().lower()}.")

    def save_status(self, request: HttpRequest, submission: Submission, **change: Any) -> None:
        change_status_from_desk(submission, **change, user=cast(User, request.user))

    def add_note(self, request: HttpRequest, pk: UUID) -> None:
        submission = self.get_action_target(request, pk)
        text = request.POST.get("text", "").replace("\r\n", "\n")
        try:
            text = forms.CharField(max_length=NOTE_MAX_LENGTH).clean(text)
        except forms.ValidationError as error:
            message = _("Write a note of up to %(limit)s characters.") % {"limit": NOTE_MAX_LENGTH}
            raise ActionRefusedError(message) from error
        add_note(submission, text=text, user=cast(User, request.user))
        messages.success(request, _("Note added."))
