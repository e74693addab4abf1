from datetime import datetime
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Case, Q, QuerySet, When
from django.http import HttpRequest
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html_join
from django.utils.translation import gettext, pgettext
from django.utils.translation import gettext_lazy as _

from core.formatting import format_badge, format_km, format_time_window_badge
from road.admin_base import DirectionAdmin, DirectionFilter, get_past_end_warnings
from road.models import Source, generate_desk_id
from traffic import services
from traffic.forms import NewTrafficEventForm, TrafficEventForm
from traffic.models import EventScope, EventStatus, TrafficEvent
from traffic.queues import QUEUE_SOURCE_NAME

# Two reports of one hazard differ by up to this distance.
DUPLICATE_DISTANCE_KM = 1


def build_over_condition(now: datetime) -> Q:
    return Q(status=EventStatus.CLEARED) | Q(ends_at__lte=now)


class EventStateFilter(admin.SimpleListFilter):
    """Unlike the `status` column, it considers the event's times."""

    title = _("status")
    parameter_name = "state"

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin) -> list[tuple[str, str]]:
        return [
            ("active", pgettext("event", "Active")),
            ("scheduled", gettext("Scheduled")),
            ("over", gettext("Ended or cleared")),
        ]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        now = timezone.now()
        is_over = build_over_condition(now)
        condition_by_state = {
            "active": ~is_over & Q(started_at__lte=now),
            "scheduled": ~is_over & Q(started_at__gt=now),
            "over": is_over,
        }
        return queryset.filter(condition_by_state.get(self.value() or "", Q()))


def get_duplicate_warnings(event: TrafficEvent) -> dict[str, str]:
    """Warn if the new `event` repeats an active hazard, as when two users publish one report."""
    now = timezone.now()
    if not event.is_hazard or event.started_at > now:
        return {}
    duplicates = TrafficEvent.objects.filter_active(now).filter(
        type=event.type,
        subtype=event.subtype,
        scope=event.scope,
        branch=event.branch,
        direction=event.direction,
        start_km__gte=event.start_km - DUPLICATE_DISTANCE_KM,
        start_km__lte=event.start_km + DUPLICATE_DISTANCE_KM,
    )
    if duplicate := duplicates.first():
        message = gettext("Drivers are already warned of: %(event)s.")
        return {"start_km": message % {"event": duplicate}}
    return {}


@admin.register(TrafficEvent)
class TrafficEventAdmin(DirectionAdmin):
    form = TrafficEventForm
    actions = ["clear_events"]
    list_display = [
        "show_name",
        "show_direction",
        "show_km_range",
        "description",
        "show_status",
        "show_times",
        "show_source",
    ]
    list_filter = [EventStateFilter, "type", DirectionFilter, "source"]
    object_history_template = "traffic/event_history.html"
    # Django marks these columns as sorted, whatever `get_ordering` returns. None shows the id.
    ordering = ["id"]
    search_fields = ["description", "id", "feed_source"]
    search_help_text = _("Search by description or source.")

    def get_ordering(self, request: HttpRequest) -> list[Any]:
        """Active events come first, then scheduled ones by their start, then the others."""
        now = timezone.now()
        is_over = build_over_condition(now)
        scheduled_start = Case(When(~is_over & Q(started_at__gt=now), then="started_at"))
        return [
            Case(When(is_over, then=True), default=False).asc(),
            scheduled_start.asc(nulls_first=True),
            "-started_at",
        ]

    def has_delete_permission(self, request: HttpRequest, obj: TrafficEvent | None = None) -> bool:
        """Events are cleared instead: the next snapshot would restore a deleted one."""
        return False

    def get_warnings(self, form: forms.ModelForm) -> dict[str, str]:
        warnings = get_past_end_warnings(form, "ends_at")
        if isinstance(form, NewTrafficEventForm):
            warnings |= get_duplicate_warnings(form.instance)
        return warnings

    def get_form(
        self,
        request: HttpRequest,
        obj: TrafficEvent | None = None,
        change: bool = False,
        **kwargs: Any,
    ) -> type[forms.ModelForm]:
        form_class = TrafficEventForm if obj else NewTrafficEventForm
        return super().get_form(request, obj, change, form=form_class, **kwargs)

    def save_model(
        self, request: HttpRequest, obj: TrafficEvent, form: forms.ModelForm, change: bool
    ) -> None:
        events = [obj]
        if not change:
            obj.id = generate_desk_id()
            obj.source = Source.DESK
            copy_count = form.cleaned_data["night_count"] - 1
            events += services.build_daily_copies(obj, copy_count=copy_count)
        services.save_desk_events(events, author=request.user.get_username())

    @admin.action(description=_("Clear selected events"), permissions=["change"])
    def clear_events(self, request: HttpRequest, queryset: QuerySet[TrafficEvent]) -> None:
        """Count the events that were already cleared too: a double click sends them twice."""
        event_ids = list(queryset.values_list("id", flat=True))
        services.clear_events(event_ids=event_ids, author=request.user.get_username())
        self.message_user(request, _("Events cleared: %(count)d.") % {"count": len(event_ids)})

    @admin.display(description=_("type"), ordering="type")
    def show_name(self, event: TrafficEvent) -> str:
        name = event.get_subtype_display() or event.get_type_display()
        if event.scope == EventScope.CARRIAGEWAY:
            return name
        return f"{name} · {event.get_scope_display()}"

    @admin.display(description="km", ordering="start_km")
    def show_km_range(self, event: TrafficEvent) -> str:
        if event.start_km == event.end_km:
            return format_km(event.start_km)
        return f"{format_km(event.start_km)} → {format_km(event.end_km)}"

    @admin.display(description=_("start and end"), ordering="started_at")
    def show_times(self, event: TrafficEvent) -> str:
        times = [time for time in (event.started_at, event.ends_at) if time]
        texts = [(date_format(timezone.localtime(time), "DATETIME_FORMAT"),) for time in times]
        return format_html_join("", "<div>{}</div>", texts)

    @admin.display(description=_("status"), ordering="status")
    def show_status(self, event: TrafficEvent) -> str:
        if event.status == EventStatus.CLEARED:
            return format_badge(event.get_status_display(), "muted")
        return format_time_window_badge(event.started_at, event.ends_at)

    @admin.display(description=_("source"), ordering="feed_source")
    def show_source(self, event: TrafficEvent) -> str:
        if event.feed_source == QUEUE_SOURCE_NAME:
            return gettext("Sensors")
        return event.feed_source or event.get_source_display()
