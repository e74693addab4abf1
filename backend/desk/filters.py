from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.contrib.admin.views.main import SEARCH_VAR, ChangeList
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext

OPEN, CLOSED, ALL = "open", "closed", "all"


def get_state(request: HttpRequest) -> str:
    """A list shows the open submissions by default, and a search covers all."""
    return request.GET.get(StateFilter.parameter_name) or (
        ALL if request.GET.get(SEARCH_VAR) else OPEN
    )


class StateFilter(admin.SimpleListFilter):
    title = _("status")
    parameter_name = "state"

    def __init__(self, request: HttpRequest, *args: Any) -> None:
        super().__init__(request, *args)
        self.state = get_state(request)

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin) -> list[tuple[str, str]]:
        return [
            (OPEN, pgettext("submissions", "Open")),
            (CLOSED, pgettext("submissions", "Closed")),
            (ALL, pgettext("submissions", "All")),
        ]

    def choices(self, changelist: ChangeList) -> Iterator[Any]:
        for state, label in self.lookup_choices:
            yield {
                "selected": state == self.state,
                "query_string": changelist.get_query_string({self.parameter_name: state}),
                "display": label,
            }

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        if self.state == OPEN:
            return queryset.filter(queryset.model.build_open_condition())
        if self.state == CLOSED:
            return queryset.filter(status__in=queryset.model.CLOSED_STATUSES)
        return queryset
