from datetime import datetime, timedelta
from typing import Any

from django.core.files import File
from django.utils import timezone
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from core.fields import PreciseTimestampField
from desk.fields import KmField, PhoneNumberField
from desk.serializers import StatusUpdateSerializer
from reports.models import Report, ReportCategory, ReportStatus
from reports.photos import sanitize_photo
from road.models import Direction

MIN_TEXT_LENGTH = 10
MAX_TEXT_LENGTH = 1000
MAX_PHOTO_COUNT = 3
MAX_REPORT_AGE = timedelta(days=365)


class MultilineTextField(serializers.CharField):
    """Counts a line break as one character, although multipart encoders send CRLF."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).replace("\r\n", "\n")


# drf-spectacular appends "Request" to the component name.
@extend_schema_serializer(component_name="Report")
class ReportRequestSerializer(serializers.Serializer[Report]):
    id = serializers.UUIDField()
    category = serializers.ChoiceField(ReportCategory.choices)
    direction = serializers.ChoiceField(Direction.choices, required=False, allow_null=True)
    km = KmField(required=False, allow_null=True)
    text = MultilineTextField(min_length=MIN_TEXT_LENGTH, max_length=MAX_TEXT_LENGTH)
    contactPhone = PhoneNumberField(
        source="contact_phone", required=False, allow_null=True, allow_blank=True
    )
    createdAt = PreciseTimestampField(source="created_at", required=False)
    photos = serializers.ListField(
        child=serializers.FileField(), max_length=MAX_PHOTO_COUNT, required=False
    )

    def validate_photos(self, uploads: list[File]) -> list[bytes]:
        return [sanitize_photo(upload) for upload in uploads]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {
            **attrs,
            "contact_phone": attrs.get("contact_phone") or None,
            "created_at": get_plausible_time(attrs.get("created_at")),
        }


def get_plausible_time(phone_time: datetime | None) -> datetime:
    """Return `phone_time`, or the current time if it is absent or the phone's clock is wrong."""
    now = timezone.now()
    if phone_time and now - MAX_REPORT_AGE <= phone_time <= now:
        return phone_time
    return now


class ReportStatusUpdateSerializer(StatusUpdateSerializer):
    status = serializers.ChoiceField(ReportStatus.choices)


class ReportSerializer(ReportStatusUpdateSerializer):
    category = serializers.ChoiceField(ReportCategory.choices)
    direction = serializers.ChoiceField(Direction.choices, allow_null=True)
    km = serializers.FloatField(allow_null=True)
    text = serializers.CharField()
    photoUrls = serializers.ListField(source="get_photo_urls", child=serializers.CharField())
    contactPhone = serializers.CharField(source="contact_phone", allow_null=True)
    createdAt = PreciseTimestampField(source="created_at")
