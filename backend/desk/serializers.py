from rest_framework import serializers

from core.fields import PreciseTimestampField
from desk.models import Submission


class StatusUpdateSerializer(serializers.Serializer[Submission]):
    id = serializers.UUIDField()
    status: serializers.Field = serializers.CharField()
    statusUpdatedAt = PreciseTimestampField(source="status_updated_at")
