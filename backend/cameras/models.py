from uuid import uuid4

from django.db import models
from django.urls import reverse

from road.models import NAME_MAX_LENGTH, RoadPoint

SNAPSHOT_URL_MAX_LENGTH = 2000


class ImageQuality(models.TextChoices):
    LOW = "low"
    HIGH = "high"


class Camera(RoadPoint):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    snapshot_url = models.URLField(max_length=SNAPSHOT_URL_MAX_LENGTH, blank=True)

    def __str__(self) -> str:
        return self.name

    @property
    def latest_frame(self) -> "Frame | None":
        return next(iter(self.frames.all()), None)


def generate_frame_path(frame: "Frame", filename: str) -> str:
    return f"frames/{uuid4().hex}.jpg"


class Frame(models.Model):
    """One picture of a camera, in both qualities. It never changes once stored."""

    camera = models.ForeignKey(Camera, models.CASCADE, related_name="frames")
    captured_at = models.DateTimeField()
    pixel_digest = models.CharField(max_length=32)
    low_image = models.FileField(upload_to=generate_frame_path)
    high_image = models.FileField(upload_to=generate_frame_path)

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

    def _build_url(self, quality: ImageQuality) -> str:
        query = {"q": quality.value, "frame": str(self.pk)}
        return reverse("camera-image", args=[self.camera_id], query=query)


def build_latest_frame_prefetch() -> models.Prefetch:
    """Loads `Camera.latest_frame` for any number of cameras in one query."""
    frames = Frame.objects.order_by("camera_id", "-captured_at").distinct("camera_id")
    return models.Prefetch("frames", frames)
