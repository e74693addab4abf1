from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from cameras.models import Camera
from core.persistence import replace_rows
from feed.road_file.directions import check_directions
from feed.road_file.features import RoadFile, RoadFileError
from feed.road_file.lines import RoadLine, group_lines
from feed.road_file.points import locate_points
from feed.road_file.segments import build_segments
from road.carriageways import Carriageways
from road.models import Checkpoint, Road, RoadSegment, ServiceArea, Source, lock_road
from road.validation import FieldValues
from traffic.models import EventStatus, TrafficEvent
from weather.models import Forecast


@transaction.atomic
def import_road(road_file: RoadFile) -> dict[str, int]:
    """Replace the stored road, and return the number of records by name.

    A record whose id is unchanged keeps its travel times, prices or frames.
    """
    lines = group_lines(road_file)
    segments = build_segments(lines)
    carriageways = Carriageways(segments)
    check_directions(lines, carriageways)
    checkpoints = [
        Checkpoint(**values, source=Source.ROAD_FILE)
        for values in locate_points(road_file.filter_features("checkpoint"), carriageways)
    ]
    cameras = [
        Camera(**values)
        for values in locate_points(road_file.filter_features("camera"), carriageways)
    ]
    service_areas = [
        ServiceArea(**values)
        for values in locate_points(road_file.filter_features("service_area"), carriageways)
    ]

    _save_road(road_file.header, lines)
    _check_removed_branches(lines)
    replace_rows(RoadSegment.objects.all(), segments)
    replace_rows(Checkpoint.objects.filter(source=Source.ROAD_FILE), checkpoints)
    replace_rows(Camera.objects.all(), cameras)
    replace_rows(ServiceArea.objects.all(), service_areas)
    Forecast.objects.exclude(province__in=road_file.header["provinces"]).delete()
    return {
        "segments": len(segments),
        "checkpoints": len(checkpoints),
        "cameras": len(cameras),
        "service areas": len(service_areas),
    }


def _save_road(header: FieldValues, lines: Sequence[RoadLine]) -> None:
    main_line, *branches = lines
    stored_road = lock_road()
    Road(
        pk=stored_road.pk if stored_road else None,
        destinations=main_line.destinations,
        branches=[{"name": line.branch, "destinations": line.destinations} for line in branches],
        **header,
    ).save()


def _check_removed_branches(lines: Sequence[RoadLine]) -> None:
    """Phones cannot show a record on a branch that the road no longer has."""
    now = timezone.now()
    branches = [line.branch for line in lines]
    events = TrafficEvent.objects.filter(status=EventStatus.ACTIVE).exclude(ends_at__lte=now)
    checkpoints = Checkpoint.objects.exclude_expired(now).exclude(source=Source.ROAD_FILE)
    records: list[TrafficEvent | Checkpoint] = [
        *events.exclude(branch__in=branches),
        *checkpoints.exclude(branch__in=branches),
    ]
    messages = [
        f"{record} (id {record.id!r}): It is on the branch {record.branch!r}, which the file "
        "does not have. End it first, or keep the branch's name."
        for record in records
    ]
    if messages:
        raise RoadFileError(*messages)
