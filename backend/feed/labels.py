"""The names of the feed sections on the desk."""

from django.utils.translation import gettext_lazy as _

SECTION_LABELS = {
    "events": _("Events"),
    "travelTimes": _("Travel times"),
    "sensorReadings": _("Sensors"),
    "checkpoints": _("Checkpoints"),
    "fuelPrices": _("Fuel prices"),
    "forecasts": _("Forecasts"),
}
