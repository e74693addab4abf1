from django.db import models


class BroadcastKind(models.TextChoices):
    EVENT = "event"
    CHECKPOINT = "checkpoint"
    DELAY = "delay"


class Broadcast(models.Model):
    """The latest push of an active event, a checkpoint or a delayed segment."""

    kind = models.CharField(max_length=10, choices=BroadcastKind)
    object_id = models.CharField(max_length=255)
    state = models.JSONField()
    sent_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["kind", "object_id"], name="unique_broadcast")
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.object_id}"
