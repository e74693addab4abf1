from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import ReadOnlyModelSerializer
from road.fields import BranchField
from traffic.models import TrafficEvent, TravelTime

MINUTES_DECIMALS = 1
MIN_PUBLISHED_MINUTES = 0.1


@extend_schema_field(OpenApiTypes.DOUBLE)
class MinutesField(serializers.Field):
    def to_representation(self, value: float) -> float:
        return max(round(value, MINUTES_DECIMALS), MIN_PUBLISHED_MINUTES)


class TrafficEventSerializer(ReadOnlyModelSerializer):
    branch = BranchField()

    class Meta:
        model = TrafficEvent
        fields = [
            "id",
            "type",
            "subtype",
            "scope",
            "isHazard",
            "branch",
            "direction",
            "startKm",
            "endKm",
            "description",
            "startedAt",
            "endsAt",
            "status",
        ]


class TravelTimeSerializer(ReadOnlyModelSerializer):
    segmentId = serializers.CharField(source="segment_id")
    minutes = MinutesField()
    freeFlowMinutes = MinutesField(source="effective_free_flow_minutes")

    class Meta:
        model = TravelTime
        fields = ["segmentId", "minutes", "freeFlowMinutes", "speedState", "trend", "updatedAt"]
