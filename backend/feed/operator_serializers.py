"""The requests and replies of the operator's endpoints."""

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from cameras.images import EncodedPicture, encode_picture
from core.fields import TimestampField
from core.images import InvalidImageError
from feed.records.checkpoints import FeedCheckpointSerializer
from feed.records.events import FeedEventSerializer
from feed.records.forecasts import FeedForecastSerializer
from feed.records.fuel_prices import FeedFuelPriceSerializer
from feed.records.measurements import FeedSensorReadingSerializer, FeedTravelTimeSerializer
from road.validation import validate_not_in_future


class FeedHeaderSerializer(serializers.Serializer):
    generatedAt = TimestampField(
        required=False,
        allow_null=True,
        validators=[validate_not_in_future],
        help_text="Defaults to the time of arrival.",
    )


class FeedDocumentSerializer(FeedHeaderSerializer):
    """An omitted section changes nothing. An invalid record does not block the others."""

    events = FeedEventSerializer(many=True, required=False)
    travelTimes = FeedTravelTimeSerializer(many=True, required=False)
    sensorReadings = FeedSensorReadingSerializer(many=True, required=False)
    checkpoints = FeedCheckpointSerializer(many=True, required=False)
    fuelPrices = FeedFuelPriceSerializer(many=True, required=False)
    forecasts = FeedForecastSerializer(many=True, required=False)


class FeedErrorSerializer(serializers.Serializer):
    section = serializers.CharField(allow_null=True)
    index = serializers.IntegerField(allow_null=True, help_text="Zero-based, within the section.")
    field = serializers.CharField(allow_null=True)
    message = serializers.CharField()


class FeedResultSerializer(serializers.Serializer):
    acceptedCount = serializers.IntegerField(source="accepted_count")

    def get_fields(self) -> dict[str, serializers.Field]:
        # Declared here because a class attribute would shadow Serializer.errors.
        return {**super().get_fields(), "errors": FeedErrorSerializer(many=True)}


class PublicationResultSerializer(FeedResultSerializer):
    recordCount = serializers.IntegerField(source="record_count")
    skippedCounts = serializers.DictField(
        source="skipped_counts",
        child=serializers.IntegerField(),
        help_text="The number of situation records that made no event, by reason.",
    )


class FrameUploadSerializer(serializers.Serializer):
    image = serializers.FileField(help_text="JPEG, PNG or WebP.")
    capturedAt = TimestampField(
        required=False,
        validators=[validate_not_in_future],
        help_text="Defaults to the time of arrival.",
    )

    def validate_image(self, image: UploadedFile) -> EncodedPicture:
        try:
            return encode_picture(image.read())
        except InvalidImageError as error:
            raise serializers.ValidationError(str(error)) from error
