"""Parts that the desk's pages for road data share."""

from typing import Any

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest

from road.forms import DecimalField, FloatField
from road.models import Direction, Road, get_direction_choices


def build_direction_label() -> models.Case:
    """Return a query expression for the label of a row's `direction`."""
    cases = [
        models.When(direction=direction, then=models.Value(label))
        for direction, label in get_direction_choices()
    ]
    return models.Case(*cases, default=models.Value("Direction unknown"))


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
        return super().get_queryset(request).annotate(direction_label=build_direction_label())

    def formfield_for_choice_field(
        self, db_field: models.Field, request: HttpRequest, **kwargs: Any
    ) -> forms.TypedChoiceField | None:
        if db_field.name == "direction":
            kwargs["choices"] = [*models.BLANK_CHOICE_DASH, *get_direction_choices()]
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    @admin.display(description="direction", ordering="direction")
    def show_direction(self, instance: Any) -> str:
        return instance.direction_label
