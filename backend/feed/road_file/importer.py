from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from cameras.models import Camera
from core.input_errors import InputError
from core.persistence import replace_rows
from feed.road_file.changes import TableChanges, compare_rows, list_changed_fields
from feed.road_file.directions import check_directions
from feed.road_file.features import RoadFile, raise_input_errors
from feed.road_file.lines import group_lines
from feed.road_file.points import locate_points
from feed.road_file.segments import build_segments
from road.carriageways import Carriageways
from road.models import MAIN_LINE, Checkpoint, Road, RoadSegment, ServiceArea, Source, lock_road
from road.signals import road_changed
from traffic.models import EventStatus, TrafficEvent
from weather.models import Forecast


class Table(NamedTuple):
    """`rows` replace the rows of `stored`."""

    name: str
    stored: QuerySet[Any]
    rows: list[Any]


@dataclass(frozen=True)
class RoadChanges:
    road_fields: list[str]
    tables: list[TableChanges]


@transaction.atomic
def import_road(road_file: RoadFile, *, is_dry_run: bool = False) -> RoadChanges:
    """Replace the stored road. A record whose id is unchanged keeps its related rows."""
    road, tables = _build_rows(road_file)
    stored_road = lock_road() or Road()
    road.pk = stored_road.pk
    raise_input_errors(_find_id_conflicts(road_file) + _find_records_on_removed_branches(road))
    changes = RoadChanges(
        road_fields=[name for name in list_changed_fields(stored_road, road) if name != "revision"],
        tables=[compare_rows(*table) for table in tables],
    )
    if not is_dry_run:
        road.save()
        for table in tables:
            replace_rows(table.stored, table.rows)
        Forecast.objects.exclude(province__in=road.provinces).delete()
        road_changed.send(Road)
    return changes


def _build_rows(road_file: RoadFile) -> tuple[Road, list[Table]]:
    lines = group_lines(road_file)
    segments = build_segments(lines)
    carriageways = Carriageways(segments)
    check_directions(lines, carriageways)
    points = locate_points(road_file, carriageways)

    main_line, *branches = lines
    road = Road(
        destinations=main_line.destinations,
        branches=[{"name": line.branch, "destinations": line.destinations} for line in branches],
        **road_file.header,
    )
    checkpoints = [Checkpoint(**values, source=Source.ROAD_FILE) for values in points["checkpoint"]]
    cameras = [Camera(**values) for values in points["camera"]]
    service_areas = [ServiceArea(**values) for values in points["service_area"]]
    return road, [
        Table("segments", RoadSegment.objects.all(), segments),
        Table("checkpoints", Checkpoint.objects.filter(source=Source.ROAD_FILE), checkpoints),
        Table("cameras", Camera.objects.all(), cameras),
        Table("service areas", ServiceArea.objects.all(), service_areas),
    ]


def _find_id_conflicts(road_file: RoadFile) -> list[InputError]:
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


def _find_records_on_removed_branches(road: Road) -> list[InputError]:
    """Phones cannot show a record on a branch that the road no longer has."""
    now = timezone.now()
    branches = [MAIN_LINE, *(branch["name"] for branch in road.branches)]
    events = TrafficEvent.objects.filter(status=EventStatus.ACTIVE).exclude(ends_at__lte=now)
    checkpoints = Checkpoint.objects.exclude_expired(now).exclude(source=Source.ROAD_FILE)
    records: list[TrafficEvent | Checkpoint] = [
        *events.exclude(branch__in=branches),
        *checkpoints.exclude(branch__in=branches),
    ]
    return [
        InputError(
            f"{record} (id {record.id!r})",
            f"It is on the branch {record.branch!r}, which the file does not have. End it first, "
            "or keep the branch's name.",
        )
        for record in records
    ]
