"""Parts that the desk's pages for road data share."""

from typing import Any

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from core.admin import DeskAdmin
from road.forms import DecimalField, FloatField
from road.labels import build_carriageway_label, get_carriageway_choices, parse_choice
from road.models import Road, lock_road


class DirectionFilter(admin.SimpleListFilter):
    title = _("direction")
    parameter_name = "direction"

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin) -> list[tuple[str, str]]:
        return get_carriageway_choices()

    def queryset(self, request: HttpRequest, queryset: models.QuerySet) -> models.QuerySet:
        choice = self.value()
        return queryset.filter(**parse_choice(choice)) if choice else queryset


class RoadDataAdmin(DeskAdmin):
    formfield_overrides = {
        models.DecimalField: {"form_class": DecimalField},
        models.FloatField: {"form_class": FloatField},
    }

    def lock_records(self) -> None:
        lock_road()

    def has_add_permission(self, request: HttpRequest) -> bool:
        """A record cannot be validated until the road has been imported."""
        return super().has_add_permission(request) and Road.objects.exists()


class DirectionAdmin(RoadDataAdmin):
    """For models with a branch and direction, which the desk shows as their destination."""

    def get_queryset(self, request: HttpRequest) -> models.QuerySet:
        return super().get_queryset(request).annotate(direction_label=build_carriageway_label())

    @admin.display(description=_("direction"), ordering="direction")
    def show_direction(self, instance: Any) -> str:
        return instance.direction_label


def get_past_end_warnings(form: forms.ModelForm, field_name: str) -> dict[str, str]:
    """Warn if the end time in `field_name` has passed, so that no driver would see the record."""
    end_time = getattr(form.instance, field_name)
    if end_time is None or end_time > timezone.now():
        return {}
    return {field_name: gettext("This time has already passed, so drivers will see nothing.")}
