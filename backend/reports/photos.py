from django.core.files import File
from rest_framework.exceptions import ValidationError

from core.image_slots import reserve_image_slot
from core.images import InvalidImageError, decode_image, encode_image

MAX_PHOTO_BYTES = 500 * 1024
# The app sends at most 1280 x 1280 px. Decoding takes 4 bytes of memory per pixel.
MAX_PHOTO_PIXELS = 4_000_000
JPEG_QUALITY = 85


def sanitize_photos(uploads: list[File]) -> list[bytes]:
    if not uploads:
        return []
    with reserve_image_slot():
        return [_sanitize_photo(upload) for upload in uploads]


def _sanitize_photo(upload: File) -> bytes:
    """Return `upload` as an upright JPEG without metadata, or raise ValidationError."""
    if upload.size > MAX_PHOTO_BYTES:
        raise ValidationError(f"The photo is larger than {MAX_PHOTO_BYTES // 1024} KB.")

    try:
        image = decode_image(upload.read(), formats=["JPEG"], max_pixels=MAX_PHOTO_PIXELS)
    except InvalidImageError as error:
        raise ValidationError(str(error)) from error
    return encode_image(image, "JPEG", quality=JPEG_QUALITY)
