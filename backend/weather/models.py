from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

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
    SUNNY = "sunny"
    PARTLY_CLOUDY = "partly_cloudy", "Partly cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    SHOWERS = "showers"
    RAIN = "rain"
    THUNDERSTORM = "thunderstorm"
    SNOW = "snow"


class Forecast(models.Model):
    province = models.CharField(max_length=NAME_MAX_LENGTH)
    date = models.DateField()
    icon = models.CharField("conditions", max_length=20, choices=ForecastIcon)
    min_c = models.FloatField("minimum (°C)", validators=TEMPERATURE_VALIDATORS)
    max_c = models.FloatField("maximum (°C)", validators=TEMPERATURE_VALIDATORS)
    rain_pct = models.PositiveSmallIntegerField(
        "rain probability (%)", validators=[MaxValueValidator(MAX_RAIN_PCT)]
    )
    wind_kmh = models.PositiveSmallIntegerField(
        "wind (km/h)", validators=[MaxValueValidator(MAX_WIND_KMH)]
    )
    updated_at = models.DateTimeField()
    feed_digest = models.CharField(
        max_length=32,
        blank=True,
        editable=False,
        help_text="Digest of the feed record that was last applied.",
    )

    class Meta:
        ordering = ["province", "date"]
        constraints = [models.UniqueConstraint(fields=["province", "date"], name="unique_forecast")]

    def __str__(self) -> str:
        return f"{self.province}, {self.date}"
