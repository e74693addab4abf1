"""Parts that the desk's pages for road data share."""

from datetime import datetime, timedelta
from typing import Any

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest
from django.utils import timezone
from django.utils.html import format_html
from django.utils.timesince import timesince

from road.forms import DecimalField, FloatField
from road.models import Direction, Road, get_direction_choices


def format_badge(text: str, variant: str) -> str:
    return format_html('<span class="badge badge--{}">{}</span>', variant, text)


def format_age(time: datetime, *, stale_after: timedelta) -> str:
    age = timezone.now() - time
    if age < timedelta(minutes=1):
        return format_badge("Just now", "success")
    text = f"{timesince(time, depth=1)} ago"
    if age > stale_after:
        return format_badge(f"Stale: {text}", "warning")
    return format_badge(text, "success")


def format_window_status(start: datetime | None, end: datetime | None) -> str:
    now = timezone.now()
    if end and end <= now:
        return format_badge("Ended", "muted")
    if start and start > now:
        return format_badge("Scheduled", "info")
    return format_badge("Active", "success")


class DirectionFilter(admin.SimpleListFilter):
    title = "direction"
    parameter_name = "direction"

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin) -> list[tuple[str, str]]:
        return get_direction_choices()

    def queryset(self, request: HttpRequest, queryset: models.QuerySet) -> models.QuerySet:
        if self.value() in Direction.values:
            return queryset.filter(direction=self.value())
        return queryset


class RoadDataAdmin(admin.ModelAdmin):
    formfield_overrides = {
        models.DecimalField: {"form_class": DecimalField},
        models.FloatField: {"form_class": FloatField},
    }

    def has_add_permission(self, request: HttpRequest) -> bool:
        """A record cannot be validated until the road has been imported."""
        return super().has_add_permission(request) and Road.objects.exists()


class DirectionAdmin(RoadDataAdmin):
    """For models with a direction, which the desk knows by its destination."""

    def get_queryset(self, request: HttpRequest) -> models.QuerySet:
        labels = [
            models.When(direction=direction, then=models.Value(label))
            for direction, label in get_direction_choices()
        ]
        return super().get_queryset(request).annotate(direction_label=models.Case(*labels))

    def formfield_for_choice_field(
        self, db_field: models.Field, request: HttpRequest, **kwargs: Any
    ) -> forms.TypedChoiceField | None:
        if db_field.name == "direction":
            kwargs["choices"] = [*models.BLANK_CHOICE_DASH, *get_direction_choices()]
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    @admin.display(description="direction", ordering="direction")
    def get_direction_label(self, instance: Any) -> str:
        return instance.direction_label


class ReadOnlyAdmin(admin.ModelAdmin):
    """For records that only the road file and the feed write, whatever the user's permissions."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False
