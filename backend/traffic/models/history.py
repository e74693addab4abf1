from typing import Any

from django.contrib.admin.utils import display_for_field
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from traffic.models.events import SOURCE_NAME_MAX_LENGTH, TrafficEvent


class EventChange(models.Model):
    """One entry of an event's history."""

    event = models.ForeignKey(TrafficEvent, models.CASCADE, related_name="changes")
    author = models.CharField(
        max_length=SOURCE_NAME_MAX_LENGTH, help_text="A source's name or a desk username."
    )
    changed_at = models.DateTimeField()
    values = models.JSONField(
        encoder=DjangoJSONEncoder, help_text="[old value, new value] by field name."
    )

    class Meta:
        ordering = ["-id"]

    def __str__(self) -> str:
        return f"{self.event_id} by {self.author}"

    def format_values(self) -> list[tuple[str, str, str]]:
        """Return the label, old value and new value of each changed field."""
        fields = [field for field in TrafficEvent._meta.fields if field.name in self.values]
        return [
            (
                str(field.verbose_name),
                _format_value(field, self.values[field.name][0]),
                _format_value(field, self.values[field.name][1]),
            )
            for field in fields
        ]


def _format_value(field: models.Field, value: Any) -> str:
    return display_for_field(field.to_python(value), field, empty_value_display="")
