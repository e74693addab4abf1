from typing import NamedTuple

from PIL import Image, ImageOps

from core.digests import compute_digest
from core.images import decode_image, encode_jpeg

SOURCE_FORMATS = ["JPEG", "PNG", "WEBP"]
SOURCE_MAX_PIXELS = 16_000_000

HIGH_MAX_SIZE_PX = (1280, 1280)
HIGH_JPEG_QUALITY = 75

LOW_MAX_SIZE_PX = (480, 960)
LOW_MAX_BYTES = 20_000
LOW_JPEG_QUALITIES = (50, 40, 30, 20, 10, 5)
LOW_DOWNSCALE_FACTOR = 0.75


class EncodedPicture(NamedTuple):
    pixel_digest: str
    low_jpeg: bytes
    high_jpeg: bytes


def encode_picture(content: bytes) -> EncodedPicture:
    """Encode an image file in both qualities, or raise InvalidImageError."""
    image = decode_image(content, formats=SOURCE_FORMATS, max_pixels=SOURCE_MAX_PIXELS)
    # The digest covers pixels only: a frozen camera may still update its EXIF timestamp.
    pixel_digest = compute_digest(image.tobytes())
    image.thumbnail(HIGH_MAX_SIZE_PX)
    high_jpeg = encode_jpeg(image, quality=HIGH_JPEG_QUALITY)
    image.thumbnail(LOW_MAX_SIZE_PX)
    return EncodedPicture(pixel_digest, _encode_low_jpeg(image), high_jpeg)


def _encode_low_jpeg(image: Image.Image) -> bytes:
    """Lower the quality, and as a last resort the size, until the JPEG fits LOW_MAX_BYTES."""
    for quality in LOW_JPEG_QUALITIES:
        jpeg = encode_jpeg(image, quality=quality)
        if len(jpeg) <= LOW_MAX_BYTES:
            return jpeg
    return _encode_low_jpeg(ImageOps.scale(image, LOW_DOWNSCALE_FACTOR))
