from collections.abc import Callable, Mapping, Sequence
from datetime import datetime, timedelta
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from django.conf import settings
from django.db import models
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from road.models import MAIN_LINE, NAME_MAX_LENGTH, Direction

NOTE_MAX_LENGTH = 2000
# Both kinds of submission have this status, and a driver cannot set it.
CLOSED_STATUS = "closed"
# A closed submission keeps its row this long, so that a mistake can be seen and undone.
CLOSED_ROW_DURATION = timedelta(minutes=1)


def build_next_number(sequence_name: str) -> models.Func:
    return models.Func(models.Value(sequence_name), function="nextval")


class StatusChange(models.Model):
    """The audit record of one status change of a report or rescue request."""

    status = models.CharField(max_length=16)
    changed_at = models.DateTimeField()
    # Null when the driver made the change, or when retention set CLOSED_STATUS.
    changed_by = models.ForeignKey(settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT)

    class Meta:
        abstract = True
        default_permissions = ()
        ordering = ["changed_at"]

    def __str__(self) -> str:
        return self.status


class Note(models.Model):
    """What a member of staff wrote about a submission. It is never edited."""

    text = models.TextField(max_length=NOTE_MAX_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT)

    class Meta:
        abstract = True
        default_permissions = ()
        ordering = ["created_at"]

    def __str__(self) -> str:
        return self.text


class Submission(models.Model):
    """What a driver sends to the desk: a report or a rescue request."""

    # The Socket.IO event that announces a status change.
    STATUS_EVENT: ClassVar[str]
    # The statuses that the desk may set, by current status.
    DESK_TRANSITIONS: ClassVar[Mapping[str, Sequence[str]]]
    # The statuses from which the retention period runs.
    CLOSED_STATUSES: ClassVar[Sequence[str]]

    # The reverse relations of the subclass's StatusChange and Note models.
    status_changes: models.Manager[Any]
    notes: models.Manager[Any]
    # Django generates it from the subclass's choices.
    get_status_display: Callable[[], str]

    # Generated on the phone, so that a retry is recognised.
    id = models.UUIDField(primary_key=True)
    # The reference that staff and drivers quote. Each subclass redeclares it with its own sequence.
    number = models.PositiveIntegerField()
    device_id = models.UUIDField(db_index=True)
    branch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default=MAIN_LINE)
    direction = models.CharField(max_length=1, choices=Direction, null=True, blank=True)
    km = models.FloatField(null=True, blank=True)
    received_at = models.DateTimeField(_("received at"), default=timezone.now)
    # Each subclass redeclares it with its own choices.
    status = models.CharField(max_length=16)
    status_updated_at = models.DateTimeField(default=timezone.now)
    erased_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True

    def get_absolute_url(self) -> str:
        return reverse(
            f"admin:{self._meta.app_label}_{self._meta.model_name}_change", args=[self.pk]
        )

    @classmethod
    def build_open_condition(cls) -> models.Q:
        """Return the condition for the desk's lists of open submissions."""
        is_recent = models.Q(status_updated_at__gt=timezone.now() - CLOSED_ROW_DURATION)
        return ~models.Q(status__in=cls.CLOSED_STATUSES) | is_recent

    @classmethod
    def build_activity_condition(cls, *, since: datetime) -> models.Q:
        """Return the condition for a submission on which the desk or the driver has acted."""
        return models.Q(status_updated_at__gte=since) | models.Q(notes__created_at__gte=since)

    @property
    def client_id(self) -> UUID:
        """The id under which the phone knows the submission."""
        return self.id

    @property
    def title(self) -> str:
        """What the submission is about, without any text that the driver typed."""
        raise NotImplementedError

    @property
    def is_closed(self) -> bool:
        return self.status in self.CLOSED_STATUSES

    def get_revision(self) -> int:
        """Return how often the driver has changed the submission."""
        return 0

    def get_desk_transitions(self) -> Sequence[str]:
        if self.erased_at:
            return []
        return self.DESK_TRANSITIONS.get(self.status, [])

    def erase_personal_data(self) -> None:
        """Erase the position and the notes. Subclasses add their own fields."""
        self.notes.all().delete()
        self.branch = MAIN_LINE
        self.direction = None
        self.km = None
        self.erased_at = timezone.now()
        self.save()


SubmissionT = TypeVar("SubmissionT", bound=Submission)


class MailPriority(models.IntegerChoices):
    """The lowest value is sent first."""

    MEDICAL = 0
    URGENT = 1
    NORMAL = 2


class QueuedMail(models.Model):
    """A mail to the desk that has not been sent yet.

    Requests only insert rows, so a slow mail server never holds a lock that they wait for.
    """

    # Of the rows that share it, only the newest is sent.
    submission_id = models.UUIDField(db_index=True)
    subject = models.TextField()
    body = models.TextField()
    priority = models.PositiveSmallIntegerField(choices=MailPriority, default=MailPriority.NORMAL)
    created_at = models.DateTimeField(default=timezone.now)
    due_at = models.DateTimeField(default=timezone.now)
    failure_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.subject
