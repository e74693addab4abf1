from datetime import datetime
from decimal import Decimal
from typing import Self
from uuid import uuid4

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from core.formatting import format_km

ID_MAX_LENGTH = 100
NAME_MAX_LENGTH = 100
SPEED_LIMIT_MIN_KMH = 10
SPEED_LIMIT_MAX_KMH = 200
FUEL_PRICE_DECIMALS = 3
FUEL_PRICE_MIN_EUR = Decimal("0.1")
FUEL_PRICE_MAX_EUR = Decimal("9.999")
# The `branch` of a record on the main line. The API writes it as null.
MAIN_LINE = ""


class Direction(models.TextChoices):
    EAST = "E", _("eastbound")
    WEST = "W", _("westbound")


class Source(models.TextChoices):
    """The owner of a record. A road file or feed snapshot replaces only its own records."""

    ROAD_FILE = "road_file", _("Road file")
    FEED = "feed", _("Feed")
    DESK = "desk", _("Desk")


class CheckpointKind(models.TextChoices):
    FIXED = "fixed", _("Fixed")
    MOBILE = "mobile", _("Mobile")
    AVERAGE_START = "average_start", _("Average-speed zone start")
    AVERAGE_END = "average_end", _("Average-speed zone end")


class Fuel(models.TextChoices):
    PETROL = "petrol", _("Petrol")
    DIESEL = "diesel", _("Diesel")
    LPG = "lpg", _("LPG")
    METHANE = "methane", _("Methane")


def generate_desk_id() -> str:
    return f"desk-{uuid4().hex[:12]}"


class Road(models.Model):
    """The one road that an installation covers."""

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    attribution = models.TextField(blank=True)
    provinces = models.JSONField(help_text="Province names, in display order.")
    destinations = models.JSONField(help_text="The destination name of each direction.")
    branches = models.JSONField(default=list, help_text="The name and destinations of each branch.")
    revision = models.UUIDField(default=uuid4, help_text="Changes with each import.")

    def __str__(self) -> str:
        return self.name


def lock_road() -> Road | None:
    """Return the road, locked until the transaction ends, which serialises its writers."""
    return Road.objects.select_for_update().first()


class RoadSegment(models.Model):
    """One carriageway between two consecutive junctions, in driving order."""

    id = models.CharField(primary_key=True, max_length=255)
    from_junction = models.CharField(max_length=NAME_MAX_LENGTH)
    to_junction = models.CharField(max_length=NAME_MAX_LENGTH)
    branch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE)
    direction = models.CharField(max_length=1, choices=Direction)
    start_km = models.FloatField()
    end_km = models.FloatField()
    polyline = models.JSONField(help_text="[lat, lng] pairs.")
    free_flow_minutes = models.FloatField()

    class Meta:
        ordering = ["branch", "direction", "start_km"]

    def __str__(self) -> str:
        return f"{self.from_junction} → {self.to_junction}"

    @property
    def km_range(self) -> tuple[float, float]:
        """The lowest and the highest km, whatever the driving order."""
        return min(self.start_km, self.end_km), max(self.start_km, self.end_km)


class RoadPoint(models.Model):
    """A feature at one position of one carriageway."""

    id = models.CharField(primary_key=True, max_length=ID_MAX_LENGTH, editable=False)
    branch = models.CharField(
        _("branch"), max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE
    )
    direction = models.CharField(_("direction"), max_length=1, choices=Direction)
    km = models.FloatField()
    lat = models.FloatField(_("latitude"))
    lng = models.FloatField(_("longitude"))

    class Meta:
        abstract = True
        ordering = ["branch", "direction", "km", "id"]

    @property
    def km_label(self) -> str:
        if not self.branch:
            return f"km {format_km(self.km)}"
        return _("km %(km)s of the %(branch)s branch") % {
            "km": format_km(self.km),
            "branch": self.branch,
        }


class CheckpointQuerySet(models.QuerySet["Checkpoint"]):
    def exclude_expired(self, now: datetime) -> Self:
        return self.exclude(active_to__lte=now)


class Checkpoint(RoadPoint):
    kind = models.CharField(_("kind"), max_length=20, choices=CheckpointKind)
    limit_kmh = models.PositiveSmallIntegerField(
        _("speed limit (km/h)"),
        validators=[MinValueValidator(SPEED_LIMIT_MIN_KMH), MaxValueValidator(SPEED_LIMIT_MAX_KMH)],
    )
    active_from = models.DateTimeField(_("active from"), null=True, blank=True)
    active_to = models.DateTimeField(_("active to"), null=True, blank=True)
    source = models.CharField(_("source"), max_length=10, choices=Source, editable=False)
    # For a checkpoint from the feed: the name of its source, and the id that the source gives it.
    feed_source = models.CharField(max_length=200, blank=True, editable=False)
    feed_id = models.CharField(max_length=ID_MAX_LENGTH, blank=True, editable=False)

    objects = CheckpointQuerySet.as_manager()

    class Meta(RoadPoint.Meta):
        verbose_name = _("checkpoint")
        verbose_name_plural = _("checkpoints")

    def __str__(self) -> str:
        return f"{self.get_kind_display()}, {self.km_label}"


class ServiceArea(RoadPoint):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    station_id = models.CharField(
        max_length=ID_MAX_LENGTH,
        blank=True,
        help_text="Its id in the national fuel price file, if that differs from `id`.",
    )

    def __str__(self) -> str:
        # Areas on opposite carriageways often share a name.
        return f"{self.name} ({self.km_label}, {self.get_direction_display()})"


class FuelPrice(models.Model):
    service_area = models.ForeignKey(
        ServiceArea, models.CASCADE, related_name="prices", verbose_name=_("service area")
    )
    fuel = models.CharField(_("fuel"), max_length=10, choices=Fuel)
    eur_per_litre = models.DecimalField(
        _("price (€ per litre; methane per kg)"),
        max_digits=4,
        decimal_places=FUEL_PRICE_DECIMALS,
        validators=[MinValueValidator(FUEL_PRICE_MIN_EUR), MaxValueValidator(FUEL_PRICE_MAX_EUR)],
    )
    is_attended = models.BooleanField(_("attended service"), default=False)
    updated_at = models.DateTimeField()

    class Meta:
        verbose_name = _("fuel price")
        verbose_name_plural = _("fuel prices")
        ordering = ["fuel"]
        constraints = [
            models.UniqueConstraint(fields=["service_area", "fuel"], name="unique_fuel_price")
        ]

    def __str__(self) -> str:
        return self.get_fuel_display()
