from django.core.exceptions import ValidationError

from core.fields import CaseInsensitiveChoiceField, NumberField
from feed.context import FeedContext
from feed.records.base import RecordSerializer
from feed.records.fields import EndTimeField, LatitudeField, LongitudeField, StartTimeField
from road.fields import BranchField, IdField, SpeedLimitField
from road.models import CheckpointKind, Direction
from road.validation import FieldValues, clean_checkpoint


class FeedCheckpointSerializer(RecordSerializer):
    """Either `km`, or `lat` and `lng`, are required; the other is derived."""

    id = IdField()
    kind = CaseInsensitiveChoiceField(CheckpointKind.choices)
    branch = BranchField(required=False)
    direction = CaseInsensitiveChoiceField(Direction.choices)
    km = NumberField(required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    limitKmh = SpeedLimitField(source="limit_kmh")
    activeFrom = StartTimeField(source="active_from", required=False, allow_null=True)
    activeTo = EndTimeField(source="active_to", required=False, allow_null=True)

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        if values["id"] in feed.reserved_checkpoint_ids:
            message = "This id belongs to a checkpoint from the road file or the desk."
            raise ValidationError({"id": message})
        return clean_checkpoint(values, feed.carriageways)
