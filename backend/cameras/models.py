from datetime import timedelta
from pathlib import PurePath
from typing import Self
from uuid import uuid4

from django.db import models
from django.db.models.fields.files import FieldFile
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from road.models import NAME_MAX_LENGTH, RoadPoint

SNAPSHOT_URL_MAX_LENGTH = 2000
# The age at which the app marks a picture as stale.
FRAME_STALE_AFTER = timedelta(minutes=10)


class ImageQuality(models.TextChoices):
    LOW = "low"
    HIGH = "high"


class Camera(RoadPoint):
    name = models.CharField(_("name"), max_length=NAME_MAX_LENGTH)
    snapshot_url = models.URLField(max_length=SNAPSHOT_URL_MAX_LENGTH, blank=True)

    class Meta(RoadPoint.Meta):
        permissions = [("hide_camera", "Can hide and show a camera")]
        verbose_name = _("camera")
        verbose_name_plural = _("cameras")

    def __str__(self) -> str:
        return self.name

    @property
    def latest_frame(self) -> "Frame | None":
        return next(iter(self.frames.all()), None)


class CameraStatus(models.Model):
    """What the desk and the pulls record. It has its own row, which a road import leaves alone."""

    camera = models.OneToOneField(Camera, models.CASCADE, primary_key=True, related_name="status")
    is_hidden = models.BooleanField(default=False)
    # Why the latest pull failed; empty if it succeeded.
    pull_error = models.TextField(blank=True)
    pulled_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.camera_id


class FrameQuerySet(models.QuerySet["Frame"]):
    def filter_public(self) -> Self:
        return self.exclude(camera__status__is_hidden=True)


def generate_frame_path(frame: "Frame", filename: str) -> str:
    return f"frames/{uuid4().hex}{PurePath(filename).suffix}"


class Frame(models.Model):
    """One picture of a camera, in both qualities. It never changes once stored."""

    camera = models.ForeignKey(Camera, models.CASCADE, related_name="frames")
    captured_at = models.DateTimeField()
    pixel_digest = models.CharField(max_length=32)
    low_image = models.FileField(upload_to=generate_frame_path)
    high_image = models.FileField(upload_to=generate_frame_path)

    objects = FrameQuerySet.as_manager()

    class Meta:
        ordering = ["-captured_at"]
        constraints = [
            models.UniqueConstraint(fields=["camera", "captured_at"], name="unique_frame")
        ]

    def __str__(self) -> str:
        return f"{self.camera_id} at {self.captured_at.isoformat()}"

    @property
    def image_url(self) -> str:
        return self._build_url(ImageQuality.HIGH)

    @property
    def thumb_url(self) -> str:
        return self._build_url(ImageQuality.LOW)

    def get_image(self, quality: str) -> FieldFile:
        return self.low_image if quality == ImageQuality.LOW else self.high_image

    def _build_url(self, quality: ImageQuality) -> str:
        query = {"q": quality.value, "frame": str(self.pk)}
        return reverse("camera-image", args=[self.camera_id], query=query)


def build_latest_frame_prefetch(*, include_hidden: bool = False) -> models.Prefetch:
    """Loads `Camera.latest_frame` for any number of cameras in one query."""
    frames = Frame.objects.all() if include_hidden else Frame.objects.filter_public()
    latest_frames = frames.order_by("camera_id", "-captured_at").distinct("camera_id")
    return models.Prefetch("frames", latest_frames)
