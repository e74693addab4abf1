from datetime import datetime
from typing import Self
from uuid import UUID

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext, pgettext_lazy
from django.utils.translation import gettext_lazy as _

from desk.models import Note, StatusChange, Submission, build_next_number
from road.models import MAIN_LINE, NAME_MAX_LENGTH, Direction
from traffic.models import TrafficEvent

# Beyond a service area's car park or a junction's ramps.
FAR_FROM_ROAD_M = 500


class RescueKind(models.TextChoices):
    BREAKDOWN = "breakdown", _("Breakdown")
    ACCIDENT = "accident", _("Accident")
    MEDICAL = "medical", _("Medical")
    OTHER = "other", _("Other")


class RescueStatus(models.TextChoices):
    SENT = "sent", pgettext_lazy("submission", "New")
    ACKNOWLEDGED = "acknowledged", pgettext_lazy("submission", "Acknowledged")
    DISPATCHED = "dispatched", pgettext_lazy("submission", "Dispatched")
    CLOSED = "closed", pgettext_lazy("submission", "Closed")
    CANCELLED = "cancelled", pgettext_lazy("submission", "Cancelled")


class RescueQuerySet(models.QuerySet["Rescue"]):
    def filter_client_id(self, client_id: UUID) -> Self:
        return self.filter(models.Q(id=client_id) | models.Q(later_ids__contains=[client_id]))


class Rescue(Submission):
    STATUS_EVENT = "rescue:status"
    DESK_TRANSITIONS = {
        RescueStatus.SENT: [
            RescueStatus.ACKNOWLEDGED,
            RescueStatus.DISPATCHED,
            RescueStatus.CLOSED,
        ],
        RescueStatus.ACKNOWLEDGED: [RescueStatus.DISPATCHED, RescueStatus.CLOSED],
        RescueStatus.DISPATCHED: [RescueStatus.CLOSED],
        RescueStatus.CLOSED: [RescueStatus.ACKNOWLEDGED],
    }
    CLOSED_STATUSES = [RescueStatus.CLOSED, RescueStatus.CANCELLED]

    number = models.PositiveIntegerField(
        db_default=build_next_number("rescue_number"), db_index=True
    )
    # The ids under which the device sent this request again, oldest first.
    later_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    # The greatest `detailsVersion` that the device has sent under `client_id`.
    details_version = models.PositiveIntegerField(default=0)
    kind = models.CharField(_("type"), max_length=16, choices=RescueKind)
    # The position and phone number are null only after erasure.
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True, blank=True)
    # From `lat` and `lng` to the nearest carriageway.
    road_distance_m = models.FloatField(null=True, blank=True)
    phone = models.CharField(max_length=16, null=True)
    corrected_at = models.DateTimeField(null=True, blank=True)
    status = models.CharField(
        max_length=16, choices=RescueStatus, default=RescueStatus.SENT, db_index=True
    )
    # The number of corrections and cancellations. A desk action names the revision that it saw.
    revision = models.PositiveIntegerField(default=0)
    has_unconfirmed_change = models.BooleanField(default=False, db_index=True)
    # The events that "Warn drivers" published: two if the direction was unknown.
    warning_events = models.ManyToManyField(TrafficEvent, blank=True, related_name="+")

    objects = RescueQuerySet.as_manager()

    class Meta:
        verbose_name = _("rescue request")
        verbose_name_plural = _("rescue requests")

    def __str__(self) -> str:
        return gettext("Rescue request #%(number)s") % {"number": self.number}

    @classmethod
    def build_open_condition(cls) -> models.Q:
        return super().build_open_condition() | models.Q(has_unconfirmed_change=True)

    @classmethod
    def build_activity_condition(cls, *, since: datetime) -> models.Q:
        return (
            super().build_activity_condition(since=since)
            | models.Q(corrected_at__gte=since)
            | models.Q(actions__created_at__gte=since)
        )

    @property
    def client_id(self) -> UUID:
        return self.later_ids[-1] if self.later_ids else self.id

    @property
    def title(self) -> str:
        # `get_kind_display` translates every choice, which slows a long list.
        return str(RescueKind(self.kind).label)

    @property
    def is_far_from_road(self) -> bool:
        return self.road_distance_m is not None and self.road_distance_m > FAR_FROM_ROAD_M

    @property
    def is_alarming(self) -> bool:
        return self.status == RescueStatus.SENT or self.has_unconfirmed_change

    def get_revision(self) -> int:
        return self.revision

    def get_active_warnings(self) -> list[TrafficEvent]:
        return list(self.warning_events.filter_active(timezone.now()))

    def erase_personal_data(self) -> None:
        self.corrections.all().delete()
        self.warning_events.clear()
        self.lat = None
        self.lng = None
        self.accuracy_m = None
        self.road_distance_m = None
        self.phone = None
        self.has_unconfirmed_change = False
        super().erase_personal_data()


class RescueCorrection(models.Model):
    """The values that a driver's correction replaced."""

    rescue = models.ForeignKey(Rescue, on_delete=models.CASCADE, related_name="corrections")
    corrected_at = models.DateTimeField()
    is_confirmed = models.BooleanField(default=False)
    kind = models.CharField(max_length=16, choices=RescueKind)
    phone = models.CharField(max_length=16)
    lat = models.FloatField()
    lng = models.FloatField()
    accuracy_m = models.FloatField(null=True)
    branch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE)
    direction = models.CharField(max_length=1, choices=Direction, null=True)
    km = models.FloatField(null=True)

    class Meta:
        default_permissions = ()
        ordering = ["id"]

    def __str__(self) -> str:
        return f"Correction at {self.corrected_at.isoformat()}"


class RescueActionKind(models.TextChoices):
    CONFIRMED = "confirmed", _("Change confirmed")
    WARNED = "warned", _("Drivers warned")
    WARNING_CLEARED = "warning_cleared", _("Warning cleared")


class RescueAction(models.Model):
    """The audit record of a desk action that leaves the status as it is."""

    rescue = models.ForeignKey(Rescue, on_delete=models.CASCADE, related_name="actions")
    kind = models.CharField(max_length=16, choices=RescueActionKind)
    created_at = models.DateTimeField(default=timezone.now)
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT)

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return self.get_kind_display()


class RescueStatusChange(StatusChange):
    rescue = models.ForeignKey(Rescue, on_delete=models.CASCADE, related_name="status_changes")


class RescueNote(Note):
    rescue = models.ForeignKey(Rescue, on_delete=models.CASCADE, related_name="notes")
