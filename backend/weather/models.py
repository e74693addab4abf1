from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from road.models import NAME_MAX_LENGTH

MIN_TEMPERATURE_C = -60
MAX_TEMPERATURE_C = 60
MAX_RAIN_PCT = 100
MAX_WIND_KMH = 300

TEMPERATURE_VALIDATORS = [
    MinValueValidator(MIN_TEMPERATURE_C),
    MaxValueValidator(MAX_TEMPERATURE_C),
]


class ForecastIcon(models.TextChoices):
    SUNNY = "sunny", _("Sunny")
    PARTLY_CLOUDY = "partly_cloudy", _("Partly cloudy")
    CLOUDY = "cloudy", _("Cloudy")
    FOG = "fog", _("Fog")
    SHOWERS = "showers", _("Showers")
    RAIN = "rain", _("Rain")
    THUNDERSTORM = "thunderstorm", _("Thunderstorm")
    SNOW = "snow", _("Snow")


class Forecast(models.Model):
    province = models.CharField(_("province"), max_length=NAME_MAX_LENGTH)
    date = models.DateField(_("date"))
    icon = models.CharField(_("conditions"), max_length=20, choices=ForecastIcon)
    min_c = models.FloatField(_("minimum (°C)"), validators=TEMPERATURE_VALIDATORS)
    max_c = models.FloatField(_("maximum (°C)"), validators=TEMPERATURE_VALIDATORS)
    rain_pct = models.PositiveSmallIntegerField(
        _("rain probability (%)"), validators=[MaxValueValidator(MAX_RAIN_PCT)]
    )
    wind_kmh = models.PositiveSmallIntegerField(
        _("wind (km/h)"), validators=[MaxValueValidator(MAX_WIND_KMH)]
    )
    updated_at = models.DateTimeField(_("updated"))
    feed_digest = models.CharField(
        max_length=32,
        blank=True,
        editable=False,
        help_text="Digest of the feed record that was last applied.",
    )

    class Meta:
        verbose_name = _("forecast")
        verbose_name_plural = _("forecasts")
        ordering = ["province", "date"]
        constraints = [models.UniqueConstraint(fields=["province", "date"], name="unique_forecast")]

    def __str__(self) -> str:
        return f"{self.province}, {self.date}"
