from collections.abc import Sequence

from django.core.exceptions import ValidationError
from django.db import transaction

from cameras.models import Camera
from core.persistence import replace_rows
from feed.road_file.features import Feature, RoadFile, RoadFileError, require_unique
from feed.road_file.segments import build_segments
from road.carriageways import Carriageways
from road.models import Checkpoint, Road, RoadSegment, ServiceArea, Source, lock_road
from road.validation import FieldValues, project_to_km, select_carriageway
from weather.models import Forecast


@transaction.atomic
def import_road(road_file: RoadFile) -> dict[str, int]:
    """Replace the stored road, and return the number of records by name.

    A record whose id is unchanged keeps its travel times, prices or frames.
    """
    segments = build_segments(road_file)
    carriageways = Carriageways(segments)
    checkpoints = [
        Checkpoint(**values, source=Source.ROAD_FILE)
        for values in _locate_points(road_file.filter_features("checkpoint"), carriageways)
    ]
    cameras = [
        Camera(**values)
        for values in _locate_points(road_file.filter_features("camera"), carriageways)
    ]
    service_areas = [
        ServiceArea(**values)
        for values in _locate_points(road_file.filter_features("service_area"), carriageways)
    ]

    _save_road(road_file)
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


def _save_road(road_file: RoadFile) -> None:
    destinations = {
        feature.values["direction"]: feature.values["destination"]
        for feature in road_file.filter_features("carriageway")
    }
    stored_road = lock_road()
    road_id = stored_road.pk if stored_road else None
    Road(pk=road_id, destinations=destinations, **road_file.header).save()


def _locate_points(features: Sequence[Feature], carriageways: Carriageways) -> list[FieldValues]:
    """Return each feature's values with its km and coordinates."""
    require_unique(features, "id")
    points = []
    messages = []
    for feature in features:
        position = feature.positions[0]
        try:
            km = project_to_km(
                position, select_carriageway(feature.values, carriageways), field="geometry"
            )
        except ValidationError as error:
            messages.append(f"{feature.label}: {error.messages[0]}")
        else:
            points.append({**feature.values, "km": km, **position.round()._asdict()})
    if messages:
        raise RoadFileError(*messages)
    return points
