from django.db import models

from road.models import MAIN_LINE, NAME_MAX_LENGTH, Direction, RoadSegment


class SpeedState(models.TextChoices):
    FREE = "free"
    SLOW = "slow"
    QUEUED = "queued"
    CLOSED = "closed"


class Trend(models.TextChoices):
    INCREASING = "increasing"
    STABLE = "stable"
    DECREASING = "decreasing"


class SensorReading(models.Model):
    """The latest reading of one sensor, which its branch, direction and km identify."""

    branch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE)
    direction = models.CharField(max_length=1, choices=Direction)
    km = models.FloatField()
    speed_kmh = models.FloatField()
    measured_at = models.DateTimeField()
    is_queued = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["branch", "direction", "km"], name="unique_sensor")
        ]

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
    is_queued = models.BooleanField(
        default=False, help_text="True from a queued state until the speed has recovered."
    )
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
