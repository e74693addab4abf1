from rest_framework import serializers

from cameras.models import Camera, Frame, ImageQuality
from core.fields import TimestampField
from core.serializers import ReadOnlyModelSerializer
from road.fields import BranchField


class CameraFrameSerializer(ReadOnlyModelSerializer):
    class Meta:
        model = Frame
        fields = ["capturedAt", "imageUrl", "thumbUrl"]


class CameraSerializer(ReadOnlyModelSerializer):
    """The frame fields are null until the camera has a frame, and while it is hidden."""

    branch = BranchField()
    capturedAt = TimestampField(source="latest_frame.captured_at", allow_null=True)
    imageUrl = serializers.CharField(source="latest_frame.image_url", allow_null=True)
    thumbUrl = serializers.CharField(source="latest_frame.thumb_url", allow_null=True)

    class Meta:
        model = Camera
        fields = [
            "id",
            "branch",
            "direction",
            "km",
            "lat",
            "lng",
            "name",
            "capturedAt",
            "imageUrl",
            "thumbUrl",
        ]


class ImageQuerySerializer(serializers.Serializer):
    q = serializers.ChoiceField(ImageQuality.choices, default=ImageQuality.HIGH.value)
    frame = serializers.IntegerField(
        required=False, help_text="Selects one immutable frame instead of the latest."
    )
