from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from django.conf import settings
from django.db import models
from django.utils import timezone

from road.models import Direction


class StatusChange(models.Model):
    """The audit record of one status change of a report or rescue request."""

    status = models.CharField(max_length=16)
    changed_at = models.DateTimeField()
    # Null when the driver made the change.
    changed_by = models.ForeignKey(settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT)

    class Meta:
        abstract = True
        default_permissions = ()
        ordering = ["changed_at"]

    def __str__(self) -> str:
        return self.status.replace("_", " ").capitalize()


class Submission(models.Model):
    """What a driver sends to the desk: a report or a rescue request."""

    # The Socket.IO event that announces a status change.
    STATUS_EVENT: ClassVar[str]
    # The statuses that the desk may set, with their button labels, by current status.
    DESK_TRANSITIONS: ClassVar[Mapping[str, Mapping[str, str]]]
    # The statuses from which the retention period runs.
    CLOSED_STATUSES: ClassVar[Sequence[str]]

    # The reverse relation of the subclass's StatusChange model.
    status_changes: models.Manager[Any]

    # Generated on the phone, so that a retry is recognised.
    id = models.UUIDField(primary_key=True)
    device_id = models.UUIDField(db_index=True)
    direction = models.CharField(max_length=1, choices=Direction, null=True, blank=True)
    km = models.FloatField(null=True, blank=True)
    received_at = models.DateTimeField(default=timezone.now)
    # Each subclass redeclares it with its own choices.
    status = models.CharField(max_length=16)
    status_updated_at = models.DateTimeField(default=timezone.now)
    erased_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True

    def get_desk_transitions(self) -> Mapping[str, str]:
        if self.erased_at:
            return {}
        return self.DESK_TRANSITIONS.get(self.status, {})

    def erase_personal_data(self) -> None:
        """Erase the phone number, position and photos. Subclasses add their own fields."""
        self.direction = None
        self.km = None
        self.erased_at = timezone.now()
        self.save()


class QueuedMail(models.Model):
    """A mail to the desk that has not been sent yet.

    It has its own row so that a slow mail server never holds a lock on a submission.
    """

    subject = models.TextField()
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    failure_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.subject
