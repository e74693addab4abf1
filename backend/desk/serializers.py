from rest_framework import serializers

from core.fields import UtcDateTimeField
from desk.models import Submission


class StatusUpdateSerializer(serializers.Serializer[Submission]):
    id = serializers.UUIDField()
    status: serializers.Field = serializers.CharField()
    statusUpdatedAt = UtcDateTimeField(source="status_updated_at")
