from typing import Any

from django.core.exceptions import ValidationError
from rest_framework import serializers

from core.fields import NumberField, TimestampField
from feed.context import FeedContext
from feed.records.base import RecordSerializer
from feed.records.fields import LatitudeField, LongitudeField
from road.fields import BranchField
from road.validation import FieldValues, clean_road_point, validate_not_in_future
from traffic.models import SensorReading, TravelTime
from traffic.travel_times import MAX_MINUTES, MIN_MINUTES, get_speed_state

MINUTES_RANGE: dict[str, Any] = {"min_value": MIN_MINUTES, "max_value": MAX_MINUTES}
MAX_SENSOR_SPEED_KMH = 300
SEGMENT_ID_MAX_LENGTH = 255


class FeedTravelTimeSerializer(RecordSerializer):
    segmentId = serializers.CharField(source="segment_id", max_length=SEGMENT_ID_MAX_LENGTH)
    minutes = NumberField(**MINUTES_RANGE)
    freeFlowMinutes = NumberField(source="free_flow_minutes", required=False, **MINUTES_RANGE)
    updatedAt = TimestampField(source="updated_at", validators=[validate_not_in_future])

    class Meta(RecordSerializer.Meta):
        model = TravelTime
        fields = ["segmentId", "minutes", "freeFlowMinutes", "speedState", "updatedAt"]
        extra_kwargs = {"speedState": {"required": False}}

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        segment_id = values.pop("segment_id")
        segment = feed.segment_by_id.get(segment_id)
        if segment is None:
            message = f"No segment has the id {segment_id!r}."
            raise ValidationError({"segment_id": message})
        default_speed_state = get_speed_state(
            minutes=values["minutes"],
            free_flow_minutes=values.get("free_flow_minutes", segment.free_flow_minutes),
        )
        return {"segment": segment, "speed_state": default_speed_state, **values}


class FeedSensorReadingSerializer(RecordSerializer):
    """Either `km`, or `lat` and `lng`, are required."""

    branch = BranchField(required=False)
    km = NumberField(required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    speedKmh = NumberField(source="speed_kmh", min_value=0, max_value=MAX_SENSOR_SPEED_KMH)
    measuredAt = TimestampField(source="measured_at", validators=[validate_not_in_future])

    class Meta(RecordSerializer.Meta):
        model = SensorReading
        fields = ["branch", "direction", "km", "lat", "lng", "speedKmh", "measuredAt"]

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        point = clean_road_point(values, feed.carriageways)
        return {name: value for name, value in point.items() if name not in ("lat", "lng")}
