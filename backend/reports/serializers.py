from datetime import datetime, timedelta
from typing import Any

from django.core.files import File
from django.utils import timezone
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from core.fields import PreciseTimestampField
from core.serializers import CamelCaseModelSerializer
from desk.fields import KmField, PhoneNumberField
from desk.serializers import STATUS_FIELDS, SubmissionSerializer
from reports.models import Report
from reports.photos import sanitize_photos
from road.fields import BranchField

MIN_TEXT_LENGTH = 10
MAX_TEXT_LENGTH = 1000
MAX_PHOTO_COUNT = 3
MAX_REPORT_AGE = timedelta(days=365)

DETAIL_FIELDS = [
    "category",
    "subtype",
    "branch",
    "direction",
    "km",
    "text",
    "contactPhone",
    "createdAt",
]


class MultilineTextField(serializers.CharField):
    """Counts a line break as one character, although multipart encoders send CRLF."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).replace("\r\n", "\n")


# drf-spectacular appends "Request" to the component name.
@extend_schema_serializer(component_name="Report")
class ReportRequestSerializer(CamelCaseModelSerializer):
    # Declared without the model's uniqueness validator: a repeated id is a retry.
    id = serializers.UUIDField()
    branch = BranchField(required=False)
    km = KmField(required=False, allow_null=True)
    text = MultilineTextField(min_length=MIN_TEXT_LENGTH, max_length=MAX_TEXT_LENGTH)
    contactPhone = PhoneNumberField(
        source="contact_phone", required=False, allow_null=True, allow_blank=True
    )
    createdAt = PreciseTimestampField(source="created_at", required=False)
    sentAt = PreciseTimestampField(
        source="sent_at",
        required=False,
        help_text="The phone's clock at this upload, which corrects `createdAt` if it is wrong.",
    )
    photos = serializers.ListField(
        child=serializers.FileField(), max_length=MAX_PHOTO_COUNT, required=False
    )

    class Meta:
        model = Report
        fields = ["id", *DETAIL_FIELDS, "sentAt", "photos"]
        extra_kwargs = {"direction": {"allow_blank": False}, "subtype": {"allow_blank": False}}

    def validate_photos(self, uploads: list[File]) -> list[bytes]:
        return sanitize_photos(uploads)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        sent_at = attrs.pop("sent_at", None)
        return {
            **attrs,
            "contact_phone": attrs.get("contact_phone") or None,
            "created_at": convert_created_at(attrs.get("created_at"), sent_at),
        }


def convert_created_at(created_at: datetime | None, sent_at: datetime | None) -> datetime:
    """Convert `created_at` from the phone's clock. An absent or implausible time becomes now."""
    now = timezone.now()
    if created_at is None:
        return now
    age = (sent_at or now) - created_at
    return now - age if timedelta() <= age <= MAX_REPORT_AGE else now


class ReportStatusUpdateSerializer(SubmissionSerializer):
    class Meta:
        model = Report
        fields = [*STATUS_FIELDS, "awaitsPhotos"]


class ReportSerializer(SubmissionSerializer):
    branch = BranchField(read_only=True)
    photoUrls = serializers.ListField(
        source="get_photo_urls", child=serializers.CharField(), read_only=True
    )

    class Meta:
        model = Report
        fields = [*STATUS_FIELDS, *DETAIL_FIELDS, "photoUrls", "awaitsPhotos"]
