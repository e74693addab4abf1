from datetime import datetime, timedelta
from typing import Self

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext, pgettext_lazy
from django.utils.translation import gettext_lazy as _

from core.formatting import format_km
from road.models import ID_MAX_LENGTH, MAIN_LINE, NAME_MAX_LENGTH, Direction, Source

DESCRIPTION_MAX_LENGTH = 500
SOURCE_NAME_MAX_LENGTH = 200
PLANNING_HORIZON = timedelta(days=7)


class EventType(models.TextChoices):
    ACCIDENT = "accident", _("Accident")
    QUEUE = "queue", _("Queue")
    ROADWORK = "roadwork", _("Roadwork")
    CLOSURE = "closure", _("Closure")
    WEATHER = "weather", _("Weather")
    OTHER = "other", _("Other")


class EventScope(models.TextChoices):
    CARRIAGEWAY = "carriageway", _("Carriageway")
    LANE = "lane", _("Lane")
    ENTRY = "entry", _("Entry ramp")
    EXIT = "exit", _("Exit ramp")


class EventSubtype(models.TextChoices):
    STOPPED_VEHICLE = "stopped_vehicle", _("Stopped vehicle")
    WRONG_WAY_DRIVER = "wrong_way_driver", _("Wrong-way driver")
    OBSTACLE = "obstacle", _("Object on the road")
    PERSON_OR_ANIMAL = "person_or_animal", _("Person or animal")
    ICE = "ice", _("Ice")
    FOG = "fog", _("Fog")
    FLOODING = "flooding", _("Flooding")


class EventStatus(models.TextChoices):
    ACTIVE = "active", pgettext_lazy("event", "Active")
    CLEARED = "cleared", pgettext_lazy("event", "Cleared")


class TrafficEventQuerySet(models.QuerySet["TrafficEvent"]):
    def filter_active(self, now: datetime) -> Self:
        """Keep the events that have started, have not ended and are not cleared."""
        return self.filter(status=EventStatus.ACTIVE, started_at__lte=now).exclude(ends_at__lte=now)

    def filter_planned(self, now: datetime) -> Self:
        """Keep the events that start within PLANNING_HORIZON and are not cleared."""
        return self.filter(
            status=EventStatus.ACTIVE, started_at__gt=now, started_at__lte=now + PLANNING_HORIZON
        )

    def filter_ended_by(self, time: datetime) -> Self:
        """Keep the events that were cleared or had ended by `time`, and that no source lists."""
        is_over = models.Q(status=EventStatus.CLEARED) | models.Q(ends_at__lte=time)
        return self.filter(is_over, updated_at__lte=time, feed_digest="")


class TrafficEvent(models.Model):
    """`start_km` to `end_km` runs in driving order."""

    id = models.CharField(primary_key=True, max_length=ID_MAX_LENGTH, editable=False)
    type = models.CharField(_("type"), max_length=10, choices=EventType)
    subtype = models.CharField(
        _("kind of danger"), max_length=20, choices=EventSubtype, null=True, blank=True
    )
    scope = models.CharField(
        _("affects"), max_length=20, choices=EventScope, default=EventScope.CARRIAGEWAY
    )
    branch = models.CharField(
        _("branch"), max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE
    )
    direction = models.CharField(_("direction"), max_length=1, choices=Direction)
    start_km = models.FloatField(_("start km"))
    end_km = models.FloatField(_("end km"))
    description = models.TextField(_("description"), max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    started_at = models.DateTimeField(_("start time"), default=timezone.now)
    ends_at = models.DateTimeField(_("end time"), null=True, blank=True)
    status = models.CharField(
        _("status"), max_length=10, choices=EventStatus, default=EventStatus.ACTIVE, db_index=True
    )
    source = models.CharField(_("source"), max_length=10, choices=Source, editable=False)
    updated_at = models.DateTimeField(
        default=timezone.now,
        editable=False,
        help_text="When the event was last changed, or listed in a snapshot.",
    )
    feed_source = models.CharField(max_length=SOURCE_NAME_MAX_LENGTH, blank=True, editable=False)
    feed_id = models.CharField(
        max_length=ID_MAX_LENGTH, blank=True, editable=False, help_text="The source's own id."
    )
    feed_part = models.CharField(
        max_length=1,
        blank=True,
        editable=False,
        help_text="The direction, if the source's record is for both directions.",
    )
    feed_digest = models.CharField(
        max_length=32,
        blank=True,
        editable=False,
        help_text="Digest of the event's record in the latest feed snapshot; empty if absent.",
    )
    feed_ends_at = models.DateTimeField(
        null=True, editable=False, help_text="The end time in the record of `feed_digest`."
    )

    objects = TrafficEventQuerySet.as_manager()

    class Meta:
        verbose_name = _("event")
        verbose_name_plural = _("events")
        ordering = ["branch", "direction", "start_km", "id"]

    def __str__(self) -> str:
        name = self.get_subtype_display() or self.get_type_display()
        return gettext("%(name)s at km %(km)s") % {"name": name, "km": format_km(self.start_km)}

    @property
    def is_hazard(self) -> bool:
        """Whether drivers are warned of the event."""
        if self.subtype or self.type in (EventType.ACCIDENT, EventType.QUEUE):
            return True
        is_on_main_lanes = self.scope in (EventScope.CARRIAGEWAY, EventScope.LANE)
        return self.type == EventType.CLOSURE and is_on_main_lanes
