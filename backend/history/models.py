from django.db import models

from road.models import RoadSegment

SLOT_MINUTES = 15
SLOTS_PER_DAY = 24 * 60 // SLOT_MINUTES


class DailyTravelTimes(models.Model):
    """A segment's travel times on one date of the road's time zone."""

    segment = models.ForeignKey(RoadSegment, models.CASCADE, related_name="daily_travel_times")
    date = models.DateField()
    minutes = models.JSONField(
        help_text="The last travel time, or null, in each quarter of an hour from midnight."
    )

    class Meta:
        default_permissions = ()
        constraints = [
            models.UniqueConstraint(fields=["date", "segment"], name="unique_daily_travel_times")
        ]

    def __str__(self) -> str:
        return f"{self.segment_id} on {self.date}"
