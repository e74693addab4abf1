from django.db import models
from rest_framework import serializers

from core.fields import PreciseTimestampField
from core.serializers import ReadOnlyModelSerializer
from desk.models import Submission

STATUS_FIELDS = ["id", "number", "status", "statusUpdatedAt"]


class StatusEventSerializer(serializers.Serializer[Submission]):
    """The payload of `report:status` and `rescue:status`."""

    id = serializers.UUIDField(source="client_id")
    number = serializers.IntegerField()
    status = serializers.CharField()
    statusUpdatedAt = PreciseTimestampField(source="status_updated_at")


class SubmissionSerializer(ReadOnlyModelSerializer):
    serializer_field_mapping = {
        **ReadOnlyModelSerializer.serializer_field_mapping,
        models.DateTimeField: PreciseTimestampField,
    }

    id = serializers.UUIDField(source="client_id", read_only=True)
