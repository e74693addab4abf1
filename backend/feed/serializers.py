from rest_framework import serializers

from cameras.serializers import CameraSerializer
from road.serializers import (
    CheckpointSerializer,
    RoadSegmentSerializer,
    RoadSerializer,
    ServiceAreaSerializer,
)


class FeedVersionSerializer(serializers.Serializer):
    version = serializers.CharField(help_text="Changes when /static does, camera frames excepted.")
    plannedVersion = serializers.CharField(help_text="Changes when /events/planned does.")
    staleSections = serializers.ListField(
        child=serializers.CharField(),
        help_text="The feed sections, such as `events`, of which a source has stopped publishing.",
    )


class StaticDataSerializer(serializers.Serializer):
    version = serializers.CharField(help_text="As in /feed/version.")
    road = RoadSerializer()
    segments = RoadSegmentSerializer(many=True)
    checkpoints = CheckpointSerializer(many=True)
    cameras = CameraSerializer(many=True)
    serviceAreas = ServiceAreaSerializer(many=True)
