from django import forms
from django.contrib import admin
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from core.formatting import format_badge, format_time_window_badge
from road.admin_base import DirectionAdmin, DirectionFilter
from road.carriageways import load_carriageways
from road.forms import CarriagewayForm, FloatField
from road.models import Source, generate_desk_id, lock_road
from road.validation import FieldValues
from traffic.alerts import broadcast_new_alerts
from traffic.models import EventStatus, TrafficEvent
from traffic.validation import clean_event


class TrafficEventForm(CarriagewayForm):
    end_km = FloatField(required=False, help_text="Leave empty for an event at a single point.")

    class Meta:
        model = TrafficEvent
        fields = [
            "type",
            "direction",
            "start_km",
            "end_km",
            "description",
            "started_at",
            "ends_at",
            "status",
        ]
        help_texts = {
            "description": "Drivers see this text.",
            "ends_at": "Leave empty to keep the event active until it is cleared.",
        }
        widgets = {"description": forms.Textarea(attrs={"rows": 3, "class": "vLargeTextField"})}

    def apply_rules(self, values: FieldValues) -> FieldValues:
        return clean_event(values, load_carriageways())


@admin.register(TrafficEvent)
class TrafficEventAdmin(DirectionAdmin):
    form = TrafficEventForm
    actions = ["clear_events"]
    list_display = [
        "type",
        "show_direction",
        "show_km_range",
        "description",
        "show_status",
        "started_at",
        "source",
    ]
    list_filter = ["status", "type", DirectionFilter, "source"]
    ordering = ["status", "-started_at"]
    search_fields = ["description", "id"]

    def has_delete_permission(self, request: HttpRequest, obj: TrafficEvent | None = None) -> bool:
        """Events are cleared instead: the next snapshot would restore a deleted one."""
        return False

    def save_model(
        self, request: HttpRequest, obj: TrafficEvent, form: forms.ModelForm, change: bool
    ) -> None:
        # Taken before the event's row lock, as the feed does, to rule out a deadlock.
        lock_road()
        if not change:
            obj.id = generate_desk_id()
            obj.source = Source.DESK
        super().save_model(request, obj, form, change)
        broadcast_new_alerts()

    @admin.action(description="Clear selected events", permissions=["change"])
    @transaction.atomic
    def clear_events(self, request: HttpRequest, queryset: QuerySet[TrafficEvent]) -> None:
        lock_road()
        events = list(queryset.filter(status=EventStatus.ACTIVE))
        for event in events:
            event.status = EventStatus.CLEARED
            event.save(update_fields=["status"])
            self.log_change(request, event, "Cleared.")
        broadcast_new_alerts()
        self.message_user(request, f"Events cleared: {len(events)}.")

    @admin.display(description="km", ordering="start_km")
    def show_km_range(self, event: TrafficEvent) -> str:
        if event.start_km == event.end_km:
            return f"{event.start_km:g}"
        return f"{event.start_km:g} → {event.end_km:g}"

    @admin.display(description="status", ordering="status")
    def show_status(self, event: TrafficEvent) -> str:
        if event.status == EventStatus.CLEARED:
            return format_badge("Cleared", "muted")
        return format_time_window_badge(event.started_at, event.ends_at)
