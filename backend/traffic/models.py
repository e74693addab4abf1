from datetime import datetime
from typing import Self

from django.db import models
from django.utils import timezone

from road.models import ID_MAX_LENGTH, MAIN_LINE, NAME_MAX_LENGTH, Direction, RoadSegment, Source

DESCRIPTION_MAX_LENGTH = 500


class EventType(models.TextChoices):
    ACCIDENT = "accident"
    QUEUE = "queue"
    ROADWORK = "roadwork"
    CLOSURE = "closure"
    WEATHER = "weather"
    OTHER = "other"


class EventStatus(models.TextChoices):
    ACTIVE = "active"
    CLEARED = "cleared"


class SpeedState(models.TextChoices):
    FREE = "free"
    SLOW = "slow"
    QUEUED = "queued"
    CLOSED = "closed"


class Trend(models.TextChoices):
    INCREASING = "increasing"
    STABLE = "stable"
    DECREASING = "decreasing"


class TrafficEventQuerySet(models.QuerySet["TrafficEvent"]):
    def filter_active(self, now: datetime) -> Self:
        """Keep the events that have started, have not ended and are not cleared."""
        return self.filter(status=EventStatus.ACTIVE, started_at__lte=now).exclude(ends_at__lte=now)


class TrafficEvent(models.Model):
    """`start_km` to `end_km` runs in driving order."""

    id = models.CharField(primary_key=True, max_length=ID_MAX_LENGTH, editable=False)
    type = models.CharField(max_length=10, choices=EventType)
    branch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE)
    direction = models.CharField(max_length=1, choices=Direction)
    start_km = models.FloatField()
    end_km = models.FloatField()
    description = models.TextField(max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    started_at = models.DateTimeField(default=timezone.now)
    ends_at = models.DateTimeField(null=True, blank=True)
    status = models.CharField(
        max_length=10, choices=EventStatus, default=EventStatus.ACTIVE, db_index=True
    )
    source = models.CharField(max_length=10, choices=Source, editable=False)
    feed_digest = models.CharField(
        max_length=32,
        blank=True,
        editable=False,
        help_text="Digest of the event's record in the latest feed snapshot; empty if absent.",
    )

    objects = TrafficEventQuerySet.as_manager()

    class Meta:
        verbose_name = "event"
        ordering = ["direction", "start_km", "id"]

    def __str__(self) -> str:
        return f"{self.get_type_display()} at km {self.start_km:g}"


class RoadAlert(models.Model):
    """Records that a currently active event has been broadcast, and as which type."""

    event = models.OneToOneField(
        TrafficEvent, models.CASCADE, primary_key=True, related_name="alert"
    )
    event_type = models.CharField(max_length=10, choices=EventType)

    def __str__(self) -> str:
        return f"Alert for {self.event_id}"


class SensorReading(models.Model):
    """The latest reading of one sensor, which its direction and km identify."""

    direction = models.CharField(max_length=1, choices=Direction)
    km = models.FloatField()
    speed_kmh = models.FloatField()
    measured_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["direction", "km"], name="unique_sensor")]

    def __str__(self) -> str:
        return f"{self.speed_kmh:g} km/h at km {self.km:g} {self.direction}"


class TravelTime(models.Model):
    """A segment's latest travel time, either stated by the feed or derived from sensors."""

    segment = models.ForeignKey(RoadSegment, models.CASCADE, related_name="travel_times")
    is_derived = models.BooleanField()
    minutes = models.FloatField()
    free_flow_minutes = models.FloatField(
        null=True, help_text="Overrides the segment's value when the feed states one."
    )
    speed_state = models.CharField(max_length=10, choices=SpeedState)
    trend = models.CharField(max_length=10, choices=Trend, default=Trend.STABLE)
    updated_at = models.DateTimeField()
    history = models.JSONField(
        default=list, help_text="Recent [Unix time, minutes] samples, oldest first."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["segment", "is_derived"], name="unique_travel_time")
        ]

    def __str__(self) -> str:
        return f"{self.segment_id}: {self.minutes:g} min"

    @property
    def effective_free_flow_minutes(self) -> float:
        return self.free_flow_minutes or self.segment.free_flow_minutes
