"""Stored records of the feed and the desk that an import would overwrite or leave off the road."""

from django.db.models import Q
from django.utils import timezone

from core.input_errors import InputError
from feed.road_file.features import RoadFile
from road.carriageways import Carriageways
from road.models import Checkpoint, Source
from road.validation import ROAD_END_TOLERANCE_KM, describe_line
from traffic.models import EventStatus, TrafficEvent


def list_id_conflicts(road_file: RoadFile) -> list[InputError]:
    label_by_id = {
        item.values["id"]: item.label for item in road_file.filter_features("checkpoint")
    }
    conflicts = Checkpoint.objects.exclude(source=Source.ROAD_FILE).filter(
        Q(id__in=label_by_id) | Q(feed_id__in=label_by_id)
    )
    return [
        InputError(
            label_by_id.get(checkpoint.id) or label_by_id[checkpoint.feed_id],
            f"id: A checkpoint from the {checkpoint.source} has this id. Use another id, or "
            "remove that checkpoint first.",
        )
        for checkpoint in conflicts
    ]


def list_location_conflicts(carriageways: Carriageways) -> list[InputError]:
    """Phones cannot place a current record on a branch or at a km that the road does not have."""
    now = timezone.now()
    events = TrafficEvent.objects.filter(status=EventStatus.ACTIVE).exclude(ends_at__lte=now)
    checkpoints = Checkpoint.objects.exclude_expired(now).exclude(source=Source.ROAD_FILE)
    records: list[TrafficEvent | Checkpoint] = [*events, *checkpoints]
    return [
        InputError(f"{record} (id {record.id!r})", message)
        for record in records
        if (message := _find_location_error(record, carriageways))
    ]


def _find_location_error(
    record: TrafficEvent | Checkpoint, carriageways: Carriageways
) -> str | None:
    if (record.branch, record.direction) not in carriageways:
        return (
            f"It is on the branch {record.branch!r}, which the file does not have. End it first, "
            "or keep the branch's name."
        )
    carriageway = carriageways[record.branch, record.direction]
    kms = [record.km] if isinstance(record, Checkpoint) else [record.start_km, record.end_km]
    gap_km = max(carriageway.min_km - max(kms), min(kms) - carriageway.max_km)
    if gap_km > ROAD_END_TOLERANCE_KM:
        return (
            f"In the file, {describe_line(record.branch)} has only km {carriageway.min_km:g} to "
            f"{carriageway.max_km:g}. End it first."
        )
    return None
