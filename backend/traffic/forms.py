from datetime import timedelta

from django import forms
from django.utils.translation import gettext_lazy as _

from road.carriageways import load_carriageways
from road.forms import CarriagewayForm, KmField
from road.validation import FieldValues
from traffic.models import TrafficEvent
from traffic.validation import clean_event

MAX_NIGHT_COUNT = 31


class TrafficEventForm(CarriagewayForm):
    start_km = KmField(label=_("Start km"))
    end_km = KmField(
        label=_("End km"),
        required=False,
        help_text=_("Leave empty for an event at a single point."),
    )

    class Meta:
        model = TrafficEvent
        fields = [
            "type",
            "subtype",
            "scope",
            "direction",
            "start_km",
            "end_km",
            "description",
            "started_at",
            "ends_at",
            "status",
        ]
        help_texts = {
            "subtype": _("Optional. Drivers are warned of any event that has one."),
            "scope": _(
                "Only a closure of the carriageway closes the road. "
                "For a ramp, give its junction's km."
            ),
            "description": _("Drivers see this text."),
            "ends_at": _("Leave empty to keep the event active until it is cleared."),
        }
        widgets = {"description": forms.Textarea(attrs={"rows": 3, "class": "vLargeTextField"})}

    def apply_rules(self, values: FieldValues) -> FieldValues:
        return clean_event(values, load_carriageways())


class NewTrafficEventForm(TrafficEventForm):
    night_count = forms.IntegerField(
        label=_("Number of nights"),
        required=False,
        min_value=1,
        max_value=MAX_NIGHT_COUNT,
        help_text=_(
            "Repeats the event every day at the same times. "
            "Give the first night's start and end above."
        ),
    )

    def apply_rules(self, values: FieldValues) -> FieldValues:
        night_count = values["night_count"] or 1
        ends_at = values["ends_at"]
        if night_count > 1 and (not ends_at or ends_at - values["started_at"] >= timedelta(days=1)):
            message = _("A repeated event needs an end time within 24 hours of its start.")
            raise forms.ValidationError({"ends_at": message})
        return super().apply_rules({**values, "night_count": night_count})
