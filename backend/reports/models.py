from django.db import models
from django.urls import reverse

from desk.models import StatusChange, Submission


class ReportCategory(models.TextChoices):
    HAZARD = "hazard"
    DAMAGE = "damage"
    DEBRIS = "debris"
    SIGNAGE = "signage"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    PENDING = "pending"
    RECEIVED = "received"
    IN_PROGRESS = "in_progress", "In progress"
    CLOSED = "closed"
    WITHDRAWN = "withdrawn"


class Report(Submission):
    STATUS_EVENT = "report:status"
    DESK_TRANSITIONS = {
        ReportStatus.PENDING: {
            ReportStatus.RECEIVED: "Mark received",
            ReportStatus.IN_PROGRESS: "Start work",
            ReportStatus.CLOSED: "Close",
        },
        ReportStatus.RECEIVED: {
            ReportStatus.IN_PROGRESS: "Start work",
            ReportStatus.CLOSED: "Close",
        },
        ReportStatus.IN_PROGRESS: {ReportStatus.CLOSED: "Close"},
    }
    CLOSED_STATUSES = [ReportStatus.CLOSED, ReportStatus.WITHDRAWN]

    category = models.CharField(max_length=16, choices=ReportCategory)
    text = models.TextField()
    contact_phone = models.CharField(max_length=16, null=True, blank=True)
    # When the driver wrote it, which is before `received_at` if the phone was offline.
    created_at = models.DateTimeField("written at")
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.PENDING)

    def __str__(self) -> str:
        return f"{self.get_category_display()} report"

    def get_photo_urls(self) -> list[str]:
        return [photo.get_absolute_url() for photo in self.photos.all()]

    def erase_personal_data(self) -> None:
        for photo in self.photos.all():
            photo.file.delete(save=False)
            photo.delete()
        self.contact_phone = None
        super().erase_personal_data()


def get_photo_path(photo: "ReportPhoto", filename: str) -> str:
    return f"reports/{photo.report_id}-{photo.index}.jpg"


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
