from django.db import models
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext, pgettext_lazy
from django.utils.translation import gettext_lazy as _

from desk.models import Note, StatusChange, Submission, build_next_number
from reports.storage import delete_photo_file
from traffic.models import EventSubtype

PHOTO_DIRECTORY = "reports"


class ReportCategory(models.TextChoices):
    HAZARD = "hazard", _("Hazard")
    DAMAGE = "damage", _("Damage")
    DEBRIS = "debris", _("Debris")
    SIGNAGE = "signage", _("Signage")
    OTHER = "other", _("Other")


class ReportStatus(models.TextChoices):
    PENDING = "pending", pgettext_lazy("submission", "New")
    RECEIVED = "received", pgettext_lazy("submission", "Received")
    IN_PROGRESS = "in_progress", pgettext_lazy("submission", "In progress")
    CLOSED = "closed", pgettext_lazy("submission", "Closed")
    WITHDRAWN = "withdrawn", pgettext_lazy("submission", "Withdrawn")


class Report(Submission):
    STATUS_EVENT = "report:status"
    DESK_TRANSITIONS = {
        ReportStatus.PENDING: [
            ReportStatus.RECEIVED,
            ReportStatus.IN_PROGRESS,
            ReportStatus.CLOSED,
        ],
        ReportStatus.RECEIVED: [ReportStatus.IN_PROGRESS, ReportStatus.CLOSED],
        ReportStatus.IN_PROGRESS: [ReportStatus.CLOSED],
    }
    CLOSED_STATUSES = [ReportStatus.CLOSED, ReportStatus.WITHDRAWN]

    number = models.PositiveIntegerField(
        db_default=build_next_number("report_number"), db_index=True
    )
    category = models.CharField(_("category"), max_length=16, choices=ReportCategory)
    subtype = models.CharField(
        _("kind of danger"), max_length=20, choices=EventSubtype, null=True, blank=True
    )
    text = models.TextField(_("text"))
    contact_phone = models.CharField(max_length=16, null=True, blank=True)
    # The photos that are only on the phone, because storage was unavailable.
    unsaved_photo_count = models.PositiveSmallIntegerField(default=0)
    # When the driver wrote it, which is before `received_at` if the phone was offline.
    created_at = models.DateTimeField(_("written at"))
    status = models.CharField(
        max_length=16, choices=ReportStatus, default=ReportStatus.PENDING, db_index=True
    )

    class Meta:
        verbose_name = _("report")
        verbose_name_plural = _("reports")

    def __str__(self) -> str:
        return gettext("Report #%(number)s") % {"number": self.number}

    @property
    def title(self) -> str:
        return self.get_subtype_display() or self.get_category_display()

    @property
    def is_wrong_way_driver(self) -> bool:
        return self.subtype == EventSubtype.WRONG_WAY_DRIVER

    @property
    def is_alarming(self) -> bool:
        return self.is_wrong_way_driver and self.status == ReportStatus.PENDING

    @property
    def awaits_photos(self) -> bool:
        """Whether the phone should repeat the report, because its photos are not stored yet."""
        is_discarded = self.status == ReportStatus.WITHDRAWN or self.erased_at is not None
        return self.unsaved_photo_count > 0 and not is_discarded

    def get_photo_urls(self) -> list[str]:
        return [photo.get_absolute_url() for photo in self.photos.all()]

    def erase_personal_data(self) -> None:
        for photo in self.photos.all():
            delete_photo_file(photo.file.name)
            photo.delete()
        self.contact_phone = None
        self.text = ""
        super().erase_personal_data()


def get_photo_path(photo: "ReportPhoto", filename: str) -> str:
    return f"{PHOTO_DIRECTORY}/{photo.report_id}-{photo.index}.jpg"


class ReportPhoto(models.Model):
    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="photos")
    index = models.PositiveSmallIntegerField()
    file = models.FileField(upload_to=get_photo_path)

    class Meta:
        default_permissions = ()
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["report", "index"], name="unique_photo_index")
        ]

    def __str__(self) -> str:
        return f"Photo {self.index + 1}"

    def get_absolute_url(self) -> str:
        return reverse("report-photo", args=[self.report_id, self.index])


class ReportStatusChange(StatusChange):
    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="status_changes")


class ReportNote(Note):
    report = models.ForeignKey(Report, on_delete=models.CASCADE, related_name="notes")


class AddressUsage(models.Model):
    """One report from a network address, kept for the rate limit's window only."""

    address_digest = models.CharField(max_length=64, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return self.address_digest
