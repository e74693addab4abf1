from django.db import models

from desk.models import StatusChange, Submission


class RescueKind(models.TextChoices):
    BREAKDOWN = "breakdown"
    ACCIDENT = "accident"
    MEDICAL = "medical"
    OTHER = "other"


class RescueStatus(models.TextChoices):
    SENT = "sent", "New"
    ACKNOWLEDGED = "acknowledged"
    DISPATCHED = "dispatched"
    CLOSED = "closed"


class Rescue(Submission):
    STATUS_EVENT = "rescue:status"
    DESK_TRANSITIONS = {
        RescueStatus.SENT: {
            RescueStatus.ACKNOWLEDGED: "Acknowledge",
            RescueStatus.DISPATCHED: "Dispatch",
            RescueStatus.CLOSED: "Close",
        },
        RescueStatus.ACKNOWLEDGED: {
            RescueStatus.DISPATCHED: "Dispatch",
            RescueStatus.CLOSED: "Close",
        },
        RescueStatus.DISPATCHED: {RescueStatus.CLOSED: "Close"},
        RescueStatus.CLOSED: {RescueStatus.ACKNOWLEDGED: "Reopen"},
    }
    CLOSED_STATUSES = [RescueStatus.CLOSED]

    kind = models.CharField("type", max_length=16, choices=RescueKind)
    # The position and phone number are null only after erasure.
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True, blank=True)
    phone = models.CharField(max_length=16, null=True)
    corrected_at = models.DateTimeField(null=True, blank=True)
    status = models.CharField(
        max_length=16, choices=RescueStatus, default=RescueStatus.SENT, db_index=True
    )

    class Meta:
        verbose_name = "rescue request"

    def __str__(self) -> str:
        return f"{self.get_kind_display()} rescue request"

    def erase_personal_data(self) -> None:
        self.lat = None
        self.lng = None
        self.accuracy_m = None
        self.phone = None
        super().erase_personal_data()


class RescueStatusChange(StatusChange):
    rescue = models.ForeignKey(Rescue, on_delete=models.CASCADE, related_name="status_changes")
