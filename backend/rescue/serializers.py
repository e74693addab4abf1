from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from core.serializers import CamelCaseModelSerializer
from desk.fields import KmField, PhoneNumberField
from desk.serializers import STATUS_FIELDS, SubmissionSerializer
from rescue.models import Rescue
from road.fields import BranchField
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE

DETAIL_FIELDS = ["kind", "lat", "lng", "accuracyM", "branch", "direction", "km", "phone"]


def build_coordinate_options(limit: int) -> dict[str, object]:
    return {"required": True, "allow_null": False, "min_value": -limit, "max_value": limit}


# drf-spectacular appends "Request" to the component name.
@extend_schema_serializer(component_name="Rescue")
class RescueRequestSerializer(CamelCaseModelSerializer):
    # Declared without the model's uniqueness validator: a repeated id is a retry or a correction.
    id = serializers.UUIDField()
    branch = BranchField(required=False)
    km = KmField(required=False, allow_null=True)
    phone = PhoneNumberField()

    class Meta:
        model = Rescue
        fields = ["id", "detailsVersion", *DETAIL_FIELDS]
        extra_kwargs = {
            "lat": build_coordinate_options(MAX_LATITUDE),
            "lng": build_coordinate_options(MAX_LONGITUDE),
            "accuracyM": {"min_value": 0},
            "direction": {"allow_blank": False},
        }


class RescueStatusUpdateSerializer(SubmissionSerializer):
    class Meta:
        model = Rescue
        fields = STATUS_FIELDS


class RescueSerializer(SubmissionSerializer):
    """`lat`, `lng` and `phone` are null only after the retention period has erased them."""

    branch = BranchField(read_only=True)

    class Meta:
        model = Rescue
        fields = [*STATUS_FIELDS, *DETAIL_FIELDS, "createdAt"]
        extra_kwargs = {"createdAt": {"source": "received_at"}}
