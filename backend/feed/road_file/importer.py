from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db import transaction
from django.db.models import QuerySet

from cameras.models import Camera
from core.persistence import replace_rows
from feed.road_file.changes import TableChanges, compare_rows, list_changed_fields
from feed.road_file.conflicts import list_id_conflicts, list_location_conflicts
from feed.road_file.directions import check_directions
from feed.road_file.features import RoadFile, raise_input_errors
from feed.road_file.lines import RoadLine, group_lines
from feed.road_file.points import locate_points
from feed.road_file.segments import build_segments
from road.carriageways import Carriageways
from road.models import Checkpoint, Road, RoadSegment, ServiceArea, Source, lock_road
from road.signals import road_changed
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
    lines = group_lines(road_file)
    segments = build_segments(lines)
    carriageways = Carriageways(segments)
    check_directions(lines, carriageways)
    road = _build_road(road_file, lines)
    tables = [
        Table("segments", RoadSegment.objects.all(), segments),
        *_build_point_tables(road_file, carriageways),
    ]

    stored_road = lock_road() or Road()
    road.pk = stored_road.pk
    raise_input_errors(list_id_conflicts(road_file) + list_location_conflicts(carriageways))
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


def _build_road(road_file: RoadFile, lines: list[RoadLine]) -> Road:
    main_line, *branches = lines
    return Road(
        destinations=main_line.destinations,
        branches=[{"name": line.branch, "destinations": line.destinations} for line in branches],
        **road_file.header,
    )


def _build_point_tables(road_file: RoadFile, carriageways: Carriageways) -> list[Table]:
    points = locate_points(road_file, carriageways)
    checkpoints = [Checkpoint(**values, source=Source.ROAD_FILE) for values in points["checkpoint"]]
    cameras = [Camera(**values) for values in points["camera"]]
    service_areas = [ServiceArea(**values) for values in points["service_area"]]
    return [
        Table("checkpoints", Checkpoint.objects.filter(source=Source.ROAD_FILE), checkpoints),
        Table("cameras", Camera.objects.all(), cameras),
        Table("service areas", ServiceArea.objects.all(), service_areas),
    ]
