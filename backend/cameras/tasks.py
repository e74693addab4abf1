import logging
from concurrent.futures import ThreadPoolExecutor, as_completed

from celery import shared_task
from django.conf import settings
from django.utils import timezone

from cameras.images import encode_picture
from cameras.models import Camera
from cameras.services import record_pull, store_frame
from core.downloads import DownloadError, download_file
from core.images import InvalidImageError

logger = logging.getLogger(__name__)


@shared_task
def pull_snapshots() -> None:
    """Store the current picture of each camera that has a snapshot URL.

    Each download has its own thread. With one task per camera, dead cameras would fill the
    worker pool and delay the other cameras and the feed.
    """
    cameras = list(Camera.objects.exclude(snapshot_url=""))
    if not cameras:
        return
    with ThreadPoolExecutor(max_workers=len(cameras)) as executor:
        camera_by_future = {
            executor.submit(_download_snapshot, camera): camera for camera in cameras
        }
        for future in as_completed(camera_by_future):
            camera = camera_by_future[future]
            try:
                picture = encode_picture(future.result())
                store_frame(camera=camera, picture=picture, captured_at=timezone.now())
            except (DownloadError, InvalidImageError, OSError) as error:
                logger.warning("Snapshot of camera %s failed: %s", camera.pk, error)
                record_pull(camera=camera, error=str(error))
            else:
                record_pull(camera=camera, error="")


def _download_snapshot(camera: Camera) -> bytes:
    return download_file(
        camera.snapshot_url,
        timeout_seconds=settings.CAMERA_SNAPSHOT_TIMEOUT_SECONDS,
        max_bytes=settings.CAMERA_SNAPSHOT_MAX_BYTES,
    ).content
