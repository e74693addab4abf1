from dataclasses import dataclass

from django.urls import reverse

from cameras.models import FRAME_STALE_AFTER, Camera, ImageQuality
from core.formatting import format_age_badge
from rescue.models import Rescue
from road.geometry import WGS84


@dataclass(frozen=True)
class CameraPanel:
    name: str
    km: float
    # Both are empty if the camera has no frame.
    frame_url: str = ""
    age_badge: str = ""


def build_camera_panel(rescue: Rescue) -> CameraPanel | None:
    camera = find_nearest_camera(rescue)
    if camera is None:
        return None
    frame = camera.latest_frame
    if frame is None:
        return CameraPanel(camera.name, camera.km)
    return CameraPanel(
        camera.name,
        camera.km,
        frame_url=reverse("admin:camera_frame", args=[frame.pk, ImageQuality.HIGH]),
        age_badge=format_age_badge(frame.captured_at, stale_after=FRAME_STALE_AFTER),
    )


def find_nearest_camera(rescue: Rescue) -> Camera | None:
    """Only a camera on the request's own line counts."""
    if rescue.lat is None or rescue.lng is None:
        return None

    def get_distance_m(camera: Camera) -> float:
        _, _, distance_m = WGS84.inv(rescue.lng, rescue.lat, camera.lng, camera.lat)
        return distance_m

    return min(Camera.objects.filter(branch=rescue.branch), key=get_distance_m, default=None)
