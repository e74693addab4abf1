from django.utils.translation import gettext as _

from desk.history import HistoryEntry
from desk.locations import LocationFormatter
from rescue.models import Rescue, RescueCorrection


def list_rescue_history(rescue: Rescue) -> list[HistoryEntry]:
    """Return the corrections, with the values that they replaced, and the desk's actions."""
    formatter = LocationFormatter()
    corrections = [
        HistoryEntry(correction.corrected_at, describe_correction(correction, formatter))
        for correction in rescue.corrections.all()
    ]
    actions = [
        HistoryEntry(action.created_at, str(action), str(action.author))
        for action in rescue.actions.select_related("author")
    ]
    return [*corrections, *actions]


def describe_correction(correction: RescueCorrection, formatter: LocationFormatter) -> str:
    old_values = [
        correction.get_kind_display(),
        formatter.format_location(correction),
        f"{correction.lat:.5f}, {correction.lng:.5f}",
        correction.phone,
    ]
    return _("Corrected by the driver. It was: %(values)s") % {"values": " · ".join(old_values)}
