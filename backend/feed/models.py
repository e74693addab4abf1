from django.db import models
from django.db.models import Max
from django.utils import timezone


class FeedSection(models.Model):
    """The outcome of the newest feed document that contained one section."""

    name = models.CharField(primary_key=True, max_length=20)
    generated_at = models.DateTimeField()
    accepted_count = models.PositiveIntegerField("accepted records")
    rejected_count = models.PositiveIntegerField("rejected records")
    errors = models.JSONField(help_text="The first errors, as in the reply to the feed.")

    class Meta:
        ordering = ["name"]
        permissions = [("publish_feed", "Can publish feed documents and camera frames")]

    def __str__(self) -> str:
        return self.name


def get_feed_age_seconds() -> int | None:
    """Return the age of the newest feed document, or None before the first."""
    generated_at = FeedSection.objects.aggregate(newest=Max("generated_at"))["newest"]
    if generated_at is None:
        return None
    return max(0, round((timezone.now() - generated_at).total_seconds()))
