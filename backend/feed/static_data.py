from typing import Any

from django.utils import timezone

from cameras.models import Camera, build_latest_frame_prefetch
from cameras.serializers import CameraFrameSerializer
from core.digests import compute_json_digest
from feed.exceptions import RoadNotImportedError
from feed.serializers import StaticDataSerializer
from road.models import Checkpoint, Road, RoadSegment, ServiceArea


def build_static_data() -> dict[str, Any]:
    """Return the body of /static. Its version is a digest, so no write can forget to change it."""
    road = Road.objects.first()
    if road is None:
        raise RoadNotImportedError
    content = {
        "version": "",
        "road": road,
        "segments": RoadSegment.objects.all(),
        "checkpoints": Checkpoint.objects.exclude_expired(timezone.now()),
        "cameras": Camera.objects.prefetch_related(build_latest_frame_prefetch()),
        "serviceAreas": ServiceArea.objects.prefetch_related("prices"),
    }
    static_data = StaticDataSerializer(content).data
    return {**static_data, "version": _compute_version(static_data)}


def _compute_version(static_data: dict[str, Any]) -> str:
    frame_fields = set(CameraFrameSerializer().fields)
    cameras_without_frames = [
        {field: value for field, value in camera.items() if field not in frame_fields}
        for camera in static_data["cameras"]
    ]
    return compute_json_digest({**static_data, "cameras": cameras_without_frames})
