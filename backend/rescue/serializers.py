from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from core.fields import FiniteFloatField, UtcDateTimeField
from desk.fields import KmField, PhoneNumberField
from desk.serializers import StatusUpdateSerializer
from rescue.models import Rescue, RescueKind, RescueStatus
from road.models import Direction


# drf-spectacular appends "Request" to the component name.
@extend_schema_serializer(component_name="Rescue")
class RescueRequestSerializer(serializers.Serializer[Rescue]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(RescueKind.choices)
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)
    accuracyM = FiniteFloatField(source="accuracy_m", min_value=0, required=False, allow_null=True)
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
    createdAt = UtcDateTimeField(source="received_at")
