from django import forms
from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from road.admin_base import RoadDataAdmin
from road.forms import RoadDataForm
from road.models import Road
from road.validation import FieldValues
from weather.models import Forecast
from weather.validation import clean_forecast


def get_provinces() -> list[str]:
    return Road.objects.get().provinces


class ForecastForm(RoadDataForm):
    province = forms.ChoiceField(
        label=_("Province"), choices=lambda: [(name, name) for name in get_provinces()]
    )

    class Meta:
        model = Forecast
        fields = ["province", "date", "icon", "min_c", "max_c", "rain_pct", "wind_kmh"]

    def apply_rules(self, values: FieldValues) -> FieldValues:
        return clean_forecast(values, get_provinces())


@admin.register(Forecast)
class ForecastAdmin(RoadDataAdmin):
    form = ForecastForm
    list_display = [*ForecastForm.Meta.fields, "updated_at"]
    ordering = ["-date", "province"]

    def save_model(
        self, request: HttpRequest, obj: Forecast, form: forms.ModelForm, change: bool
    ) -> None:
        obj.updated_at = timezone.now()
        super().save_model(request, obj, form, change)
