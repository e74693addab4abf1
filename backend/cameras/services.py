from datetime import datetime
from typing import Any

from django.core.files.base import ContentFile
from django.db import transaction

from cameras.images import EncodedPicture
from cameras.models import Camera, Frame
from core.public_reads import clear_read_cache_on_commit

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

    frame = camera.frames.create(
        captured_at=captured_at,
        pixel_digest=picture.pixel_digest,
        low_image=ContentFile(picture.low_jpeg, name="low.jpg"),
        high_image=ContentFile(picture.high_jpeg, name="high.jpg"),
    )
    Frame.objects.filter(pk__in=camera.frames.all()[RETAINED_FRAME_COUNT:]).delete()
    clear_read_cache_on_commit()
    return frame, True


def delete_frame_files(instance: Frame, **kwargs: Any) -> None:
    """post_delete receiver. It waits for the commit, because a rollback restores the frame."""

    def delete_files() -> None:
        instance.low_image.delete(save=False)
        instance.high_image.delete(save=False)

    transaction.on_commit(delete_files, robust=True)
