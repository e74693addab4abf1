from django.core.exceptions import ValidationError
from django.utils import timezone

from core.fields import CaseInsensitiveChoiceField, NumberField
from feed.context import FeedContext
from feed.records.base import RecordSerializer
from feed.records.fields import EndTimeField, LatitudeField, LongitudeField, StartTimeField
from road.carriageways import Carriageway, Carriageways
from road.fields import BranchField, IdField
from road.geometry import Position
from road.models import MAIN_LINE, Direction
from road.validation import (
    MAX_CLOCK_SKEW,
    FieldValues,
    clean_road_point,
    is_near_line,
    project_to_km,
    select_carriageway,
    select_line,
)
from traffic.models import EventScope, EventStatus, TrafficEvent
from traffic.snapshots import EventRecord
from traffic.validation import clean_event, is_incident

BOTH_DIRECTIONS = "both"
EVENT_DIRECTIONS = [*Direction.values, BOTH_DIRECTIONS]
COORDINATE_FIELDS = ["lat", "lng", "end_lat", "end_lng"]
DEFAULT_VALUES = {
    "subtype": None,
    "scope": EventScope.CARRIAGEWAY,
    "branch": MAIN_LINE,
    "description": "",
    "ends_at": None,
    "status": EventStatus.ACTIVE,
}


class FeedEventSerializer(RecordSerializer):
    """Either `startKm`, or `lat` and `lng`, are required. `both` makes one event per direction."""

    id = IdField()
    branch = BranchField(required=False)
    direction = CaseInsensitiveChoiceField(EVENT_DIRECTIONS)
    startKm = NumberField(source="start_km", required=False)
    endKm = NumberField(source="end_km", required=False, allow_null=True)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    endLat = LatitudeField(source="end_lat", required=False)
    endLng = LongitudeField(source="end_lng", required=False)
    startedAt = StartTimeField(source="started_at")
    endsAt = EndTimeField(source="ends_at", required=False, allow_null=True)

    class Meta(RecordSerializer.Meta):
        model = TrafficEvent
        fields = [
            "id",
            "type",
            "subtype",
            "scope",
            "branch",
            "direction",
            "startKm",
            "endKm",
            "lat",
            "lng",
            "endLat",
            "endLng",
            "description",
            "startedAt",
            "endsAt",
            "status",
        ]
        extra_kwargs = {"subtype": {"allow_blank": False}}

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        """Return the record's `id`, and its `events` as one EventRecord per direction."""
        values = DEFAULT_VALUES | values
        feed_id = values.pop("id")
        if feed_id in feed.desk_event_ids:
            raise ValidationError({"id": "This id belongs to an event from the desk."})
        is_both = values["direction"] == BOTH_DIRECTIONS
        events = []
        for direction in Direction.values if is_both else [values["direction"]]:
            located = _convert_coordinates({**values, "direction": direction}, feed.carriageways)
            event = clean_event(located, feed.carriageways)
            events.append(EventRecord(feed_id, event, part=direction if is_both else ""))
        return {"id": feed_id, "events": events}

    def list_warnings(self, record: FieldValues) -> list[tuple[str | None, str]]:
        values = record["events"][0].values
        if not is_incident(values) or values["started_at"] <= timezone.now() + MAX_CLOCK_SKEW:
            return []
        message = (
            f"{values['started_at'].isoformat()} is in the future, and this kind of event cannot "
            "be planned, so drivers see it from now. Check the sender's clock and UTC offset."
        )
        return [("startedAt", message)]


def _convert_coordinates(values: FieldValues, carriageways: Carriageways) -> FieldValues:
    """Replace the coordinates by km. A stated km wins, and the coordinates are then ignored."""
    lat, lng, end_lat, end_lng = (values.get(name) for name in COORDINATE_FIELDS)
    values = {name: value for name, value in values.items() if name not in COORDINATE_FIELDS}
    if "start_km" not in values:
        if lat is None or lng is None:
            raise ValidationError(
                {"start_km": "Either startKm, or both lat and lng, are required."}
            )
        start = clean_road_point({**values, "lat": lat, "lng": lng}, carriageways)
        values |= {"branch": start["branch"], "start_km": start["km"]}
    if "end_km" not in values and (end_lat is not None or end_lng is not None):
        if end_lat is None or end_lng is None:
            raise ValidationError({"end_lat": "endLat and endLng must be given together."})
        carriageway = select_carriageway(values, carriageways)
        values["end_km"] = _project_end(Position(end_lat, end_lng), carriageway, carriageways)
    return values


def _project_end(end: Position, carriageway: Carriageway, carriageways: Carriageways) -> float:
    end_branch = select_line(end, carriageway, carriageways).branch
    if end_branch != carriageway.branch and not is_near_line(end, carriageway.line):
        message = "The start and the end are on different lines. Publish one record for each line."
        raise ValidationError({"end_lat": message})
    return project_to_km(end, carriageway, field="end_lat")
