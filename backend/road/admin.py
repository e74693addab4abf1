from datetime import timedelta
from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from django.utils.safestring import SafeString
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from core.formatting import format_age_badge, format_time_window_badge
from road.admin_base import DirectionAdmin, DirectionFilter, RoadDataAdmin, get_past_end_warnings
from road.forms import MobileCheckpointForm
from road.models import Checkpoint, CheckpointKind, FuelPrice, Source, generate_desk_id, lock_road
from road.signals import road_changed

# The age at which the app notes that a price may be outdated.
FUEL_PRICE_STALE_AFTER = timedelta(days=7)
# A price outside this range is more likely a misplaced comma.
USUAL_FUEL_PRICE_MIN_EUR = Decimal("0.5")
USUAL_FUEL_PRICE_MAX_EUR = Decimal("3.5")


@admin.register(Checkpoint)
class CheckpointAdmin(DirectionAdmin):
    """Only the desk's own checkpoints are editable: the others would be overwritten."""

    form = MobileCheckpointForm
    list_display = [
        "__str__",
        "show_direction",
        "limit_kmh",
        "show_status",
        "active_from",
        "active_to",
        "source",
    ]
    list_filter = ["kind", DirectionFilter, "source"]
    ordering = ["source", "-active_to", "branch", "km"]

    def has_change_permission(self, request: HttpRequest, obj: Checkpoint | None = None) -> bool:
        return _is_desk_owned(obj) and super().has_change_permission(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: Checkpoint | None = None) -> bool:
        return _is_desk_owned(obj) and super().has_delete_permission(request, obj)

    def action_checkbox(self, obj: Checkpoint) -> SafeString:
        return super().action_checkbox(obj) if _is_desk_owned(obj) else SafeString()

    def get_warnings(self, form: forms.ModelForm) -> dict[str, str]:
        return get_past_end_warnings(form, "active_to")

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"active_from": timezone.now()}

    def save_model(
        self, request: HttpRequest, obj: Checkpoint, form: forms.ModelForm, change: bool
    ) -> None:
        if not change:
            obj.id = generate_desk_id()
            obj.kind = CheckpointKind.MOBILE
            obj.source = Source.DESK
        obj.lat, obj.lng = form.cleaned_data["lat"], form.cleaned_data["lng"]
        lock_road()
        super().save_model(request, obj, form, change)
        road_changed.send(Checkpoint)

    def delete_model(self, request: HttpRequest, obj: Checkpoint) -> None:
        self.delete_queryset(request, Checkpoint.objects.filter(pk=obj.pk))

    @transaction.atomic
    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Checkpoint]) -> None:
        lock_road()
        queryset.delete()
        road_changed.send(Checkpoint)

    @admin.display(description=_("status"))
    def show_status(self, checkpoint: Checkpoint) -> str:
        return format_time_window_badge(checkpoint.active_from, checkpoint.active_to)


def _is_desk_owned(checkpoint: Checkpoint | None) -> bool:
    return checkpoint is None or checkpoint.source == Source.DESK


@admin.register(FuelPrice)
class FuelPriceAdmin(RoadDataAdmin):
    # Enter in a price field would press an action's button, which precedes Save.
    actions = None
    fields = ["service_area", "fuel", "eur_per_litre", "is_attended"]
    list_display = ["show_service_area", "fuel", "eur_per_litre", "show_service", "show_age"]
    list_editable = ["eur_per_litre"]
    list_filter = ["fuel", "service_area"]
    list_select_related = ["service_area"]
    ordering = ["service_area__branch", "service_area__km", "service_area", "fuel"]

    def get_warnings(self, form: forms.ModelForm) -> dict[str, str]:
        if USUAL_FUEL_PRICE_MIN_EUR <= form.instance.eur_per_litre <= USUAL_FUEL_PRICE_MAX_EUR:
            return {}
        return {"eur_per_litre": gettext("This price is far from the usual ones.")}

    def save_model(
        self, request: HttpRequest, obj: FuelPrice, form: forms.ModelForm, change: bool
    ) -> None:
        obj.updated_at = timezone.now()
        super().save_model(request, obj, form, change)

    @admin.display(description=_("service area"), ordering="service_area__km")
    def show_service_area(self, price: FuelPrice) -> str:
        """Unlike a foreign key's own column, this one wraps."""
        return str(price.service_area)

    @admin.display(description=_("service"), ordering="is_attended")
    def show_service(self, price: FuelPrice) -> str:
        return gettext("Attended") if price.is_attended else gettext("Self-service")

    @admin.display(description=_("updated"), ordering="updated_at")
    def show_age(self, price: FuelPrice) -> str:
        return format_age_badge(price.updated_at, stale_after=FUEL_PRICE_STALE_AFTER)
