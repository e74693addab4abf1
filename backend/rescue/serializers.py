from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from core.fields import NumberField, PreciseTimestampField
from desk.fields import KmField, PhoneNumberField
from desk.serializers import StatusUpdateSerializer
from rescue.models import Rescue, RescueKind, RescueStatus
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE
from road.models import Direction


# drf-spectacular appends "Request" to the component name.
@extend_schema_serializer(component_name="Rescue")
class RescueRequestSerializer(serializers.Serializer[Rescue]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(RescueKind.choices)
    lat = NumberField(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE)
    lng = NumberField(min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE)
    accuracyM = NumberField(source="accuracy_m", min_value=0, required=False, allow_null=True)
    direction = serializers.ChoiceField(Direction.choices, required=False, allow_null=True)
    km = KmField(required=False, allow_null=True)
    phone = PhoneNumberField()


class RescueStatusUpdateSerializer(StatusUpdateSerializer):
    status = serializers.ChoiceField(RescueStatus.choices)


class RescueSerializer(RescueStatusUpdateSerializer):
    """`lat`, `lng` and `phone` are null only after the retention period has erased them."""

    kind = serializers.ChoiceField(RescueKind.choices)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    accuracyM = serializers.FloatField(source="accuracy_m", allow_null=True)
    direction = serializers.ChoiceField(Direction.choices, allow_null=True)
    km = serializers.FloatField(allow_null=True)
    phone = serializers.CharField(allow_null=True)
    createdAt = PreciseTimestampField(source="received_at")
