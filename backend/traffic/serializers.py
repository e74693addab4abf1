from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import TimestampField
from road.fields import BranchField
from road.models import Direction
from traffic.models import EventStatus, EventType, SpeedState, Trend

MINUTES_DECIMALS = 1
MIN_PUBLISHED_MINUTES = 0.1


@extend_schema_field(OpenApiTypes.DOUBLE)
class MinutesField(serializers.Field):
    def to_representation(self, value: float) -> float:
        return max(round(value, MINUTES_DECIMALS), MIN_PUBLISHED_MINUTES)


class TrafficEventSerializer(serializers.Serializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(EventType.choices)
    branch = BranchField()
    direction = serializers.ChoiceField(Direction.choices)
    startKm = serializers.FloatField(source="start_km")
    endKm = serializers.FloatField(source="end_km")
    description = serializers.CharField()
    startedAt = TimestampField(source="started_at")
    endsAt = TimestampField(source="ends_at", allow_null=True)
    status = serializers.ChoiceField(EventStatus.choices)


class TravelTimeSerializer(serializers.Serializer):
    segmentId = serializers.CharField(source="segment_id")
    minutes = MinutesField()
    freeFlowMinutes = MinutesField(source="effective_free_flow_minutes")
    speedState = serializers.ChoiceField(SpeedState.choices, source="speed_state")
    trend = serializers.ChoiceField(Trend.choices)
    updatedAt = TimestampField(source="updated_at")
