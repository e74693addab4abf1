from typing import Any

from rest_framework import serializers

from reports.serializers import ReportStatusUpdateSerializer
from rescue.serializers import RescueStatusUpdateSerializer


class DeviceStatusSerializer(serializers.Serializer[dict[str, Any]]):
    reports = ReportStatusUpdateSerializer(many=True)
    rescues = RescueStatusUpdateSerializer(many=True)
