from datetime import datetime
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from cameras.images import EncodedPicture
from cameras.models import Camera, CameraStatus, Frame, generate_frame_path
from core.public_reads import clear_read_cache_on_commit
from devices.realtime import emit_on_commit

LISTED_FRAME_COUNT = 5
# More than are listed, so that a URL stays valid for a while after a phone has received it.
RETAINED_FRAME_COUNT = 10


@transaction.atomic
def store_frame(
    *, camera: Camera, picture: EncodedPicture, captured_at: datetime
) -> tuple[Frame, bool]:
    """Return the camera's latest frame, and whether `picture` became that frame.

    A picture that equals the latest frame is discarded, so that a frozen camera goes stale.
    So is one that is not newer.
    """
    latest = Camera.objects.select_for_update().get(pk=camera.pk).latest_frame
    if latest and (
        captured_at <= latest.captured_at or picture.pixel_digest == latest.pixel_digest
    ):
        return latest, False

    frame = Frame(camera=camera, captured_at=captured_at, pixel_digest=picture.pixel_digest)
    _save_with_files(frame, picture)
    Frame.objects.filter(pk__in=camera.frames.all()[RETAINED_FRAME_COUNT:]).delete()
    clear_read_cache_on_commit()
    return frame, True


def _save_with_files(frame: Frame, picture: EncodedPicture) -> None:
    """Leave no file behind after a failure, such as a full disk."""
    # Named before they are written, so that a partly written file can be deleted too.
    low_name = generate_frame_path(frame, "low.webp")
    high_name = generate_frame_path(frame, "high.jpg")
    try:
        frame.low_image = default_storage.save(low_name, ContentFile(picture.low_webp))
        frame.high_image = default_storage.save(high_name, ContentFile(picture.high_jpeg))
        frame.save()
    except Exception:
        default_storage.delete(low_name)
        default_storage.delete(high_name)
        raise


def record_pull(*, camera: Camera, error: str) -> None:
    fields = {"pull_error": error, "pulled_at": timezone.now()}
    CameraStatus.objects.update_or_create(camera=camera, defaults=fields)


@transaction.atomic
def hide_camera(camera: Camera) -> None:
    """Remove the camera's frames from the API and the phones. The desk still sees new ones."""
    CameraStatus.objects.update_or_create(camera=camera, defaults={"is_hidden": True})
    clear_read_cache_on_commit()
    emit_on_commit("camera:hidden", {"cameraId": camera.pk})


@transaction.atomic
def unhide_camera(camera: Camera) -> None:
    """Serve the camera's next frames. The stored ones are deleted, so they never reappear."""
    # The lock of `store_frame`, so that a frame being stored is deleted too.
    Camera.objects.select_for_update().get(pk=camera.pk)
    if CameraStatus.objects.filter(camera=camera, is_hidden=True).update(is_hidden=False):
        Frame.objects.filter(camera=camera).delete()
        clear_read_cache_on_commit()


def delete_frame_files(instance: Frame, **kwargs: Any) -> None:
    """post_delete receiver. It waits for the commit, because a rollback restores the frame."""

    def delete_files() -> None:
        instance.low_image.delete(save=False)
        instance.high_image.delete(save=False)

    transaction.on_commit(delete_files, robust=True)
