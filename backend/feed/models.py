from django.db import models
from django.utils.translation import gettext_lazy as _

from traffic.models import SOURCE_NAME_MAX_LENGTH


class FeedSource(models.Model):
    """A token or a pull address. It owns the events and checkpoints that it publishes."""

    name = models.CharField(_("name"), primary_key=True, max_length=SOURCE_NAME_MAX_LENGTH)
    pull_error = models.TextField(blank=True, help_text="Why the latest pull failed, if it did.")
    migrated_at = models.DateTimeField(
        null=True, help_text="Set if the source existed before records had owners."
    )

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


class FeedSection(models.Model):
    """The outcome of one source's newest document that contained one feed section."""

    source = models.ForeignKey(
        FeedSource, models.CASCADE, related_name="sections", verbose_name=_("source")
    )
    name = models.CharField(_("section"), max_length=20)
    generated_at = models.DateTimeField(_("time of the latest document"), null=True)
    usable_at = models.DateTimeField(
        null=True, help_text="The `generated_at` of the newest document that could be used."
    )
    accepted_count = models.PositiveIntegerField(_("accepted records"), default=0)
    rejected_count = models.PositiveIntegerField(_("rejected records"), default=0)
    errors = models.JSONField(
        default=list, help_text="The first errors, as in the reply to the feed."
    )
    skipped_counts = models.JSONField(
        default=dict, help_text="The number of DATEX II records that made no event, by reason."
    )

    class Meta:
        verbose_name = _("feed section")
        verbose_name_plural = _("feed sections")
        ordering = ["source", "name"]
        constraints = [
            models.UniqueConstraint(fields=["source", "name"], name="unique_feed_section")
        ]
        permissions = [("publish_feed", "Can publish feed documents and camera frames")]

    def __str__(self) -> str:
        return f"{self.source_id}: {self.name}"
