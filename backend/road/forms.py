from typing import Any

from django import forms
from django.db.models import BLANK_CHOICE_DASH
from django.utils.translation import gettext_lazy as _

from core.tables import normalize_decimal
from road.carriageways import load_carriageways
from road.km_text import normalize_km
from road.labels import format_choice, get_carriageway_choices, parse_choice
from road.models import Checkpoint
from road.validation import FieldValues, clean_checkpoint


class DecimalCommaMixin(forms.Field):
    """Accepts 12,5 as well as 12.5, which a browser's number input does only in some locales."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs["widget"] = forms.TextInput(attrs={"inputmode": "decimal", "size": 8})
        super().__init__(localize=True, **kwargs)

    def to_python(self, value: Any) -> Any:
        return super().to_python(normalize_decimal(value) if isinstance(value, str) else value)


class FloatField(DecimalCommaMixin, forms.FloatField):
    pass


class DecimalField(DecimalCommaMixin, forms.DecimalField):
    pass


class KmField(FloatField):
    def to_python(self, value: Any) -> Any:
        return super().to_python(normalize_km(value) if isinstance(value, str) else value)


class RoadDataForm(forms.ModelForm):
    """Applies the rules that the feed applies, once each field is valid on its own."""

    def clean(self) -> FieldValues:
        super().clean()
        if self.errors:
            return self.cleaned_data
        return self.apply_rules(self.cleaned_data)

    def apply_rules(self, values: FieldValues) -> FieldValues:
        raise NotImplementedError


class CarriagewayForm(RoadDataForm):
    """Sets the instance's `branch` and `direction` from one list of the road's carriageways.

    `Meta.fields` has `direction` only. `apply_rules` receives both.
    """

    direction = forms.ChoiceField(
        label=_("Direction"), choices=lambda: [*BLANK_CHOICE_DASH, *get_carriageway_choices()]
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.direction:
            self.initial["direction"] = format_choice(self.instance.branch, self.instance.direction)

    def clean_direction(self) -> str:
        carriageway = parse_choice(self.cleaned_data["direction"])
        self.instance.branch = self.cleaned_data["branch"] = carriageway["branch"]
        return carriageway["direction"]


class MobileCheckpointForm(CarriagewayForm):
    km = KmField(label="Km", help_text=_("The position on the map is derived from the km."))

    class Meta:
        model = Checkpoint
        fields = ["direction", "km", "limit_kmh", "active_from", "active_to"]
        help_texts = {"active_to": _("Drivers are alerted until this time.")}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # The read-only page of another source's checkpoint has no such field.
        if "active_to" in self.fields:
            self.fields["active_to"].required = True

    def apply_rules(self, values: FieldValues) -> FieldValues:
        return clean_checkpoint(values, load_carriageways())
