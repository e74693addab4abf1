from django.core.exceptions import ValidationError

from core.fields import NumberField
from feed.context import FeedContext
from feed.records.base import RecordSerializer
from feed.records.fields import EndTimeField, LatitudeField, LongitudeField, StartTimeField
from road.fields import BranchField, IdField
from road.models import Checkpoint
from road.validation import FieldValues, clean_checkpoint


class FeedCheckpointSerializer(RecordSerializer):
    """Either `km`, or `lat` and `lng`, are required; the other is derived."""

    id = IdField()
    branch = BranchField(required=False)
    km = NumberField(required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    activeFrom = StartTimeField(source="active_from", required=False, allow_null=True)
    activeTo = EndTimeField(source="active_to", required=False, allow_null=True)

    class Meta(RecordSerializer.Meta):
        model = Checkpoint
        fields = [
            "id",
            "kind",
            "branch",
            "direction",
            "km",
            "lat",
            "lng",
            "limitKmh",
            "activeFrom",
            "activeTo",
        ]

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        if values["id"] in feed.reserved_checkpoint_ids:
            message = "This id belongs to a checkpoint from the road file or the desk."
            raise ValidationError({"id": message})
        return clean_checkpoint(values, feed.carriageways)
