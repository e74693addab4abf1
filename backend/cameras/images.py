from typing import NamedTuple

from PIL import Image, ImageOps

from core.digests import compute_digest
from core.image_slots import reserve_image_slot
from core.images import InvalidImageError, decode_image, encode_image

SOURCE_FORMATS = ["JPEG", "PNG", "WEBP"]
SOURCE_MAX_PIXELS = 16_000_000
# Keeps the shorter side above zero pixels in both qualities.
SOURCE_MAX_ASPECT_RATIO = 20

HIGH_MAX_SIZE_PX = (1280, 1280)
HIGH_JPEG_QUALITY = 75

LOW_MAX_SIZE_PX = (480, 960)
LOW_MAX_BYTES = 20_000
LOW_WEBP_QUALITIES = (40, 25, 10)
# The slowest method, with the smallest output: a frame is encoded once and downloaded often.
LOW_WEBP_METHOD = 6
LOW_DOWNSCALE_FACTOR = 0.75


class EncodedPicture(NamedTuple):
    pixel_digest: str
    low_webp: bytes
    high_jpeg: bytes


@reserve_image_slot()
def encode_picture(content: bytes) -> EncodedPicture:
    """Encode an image file in both qualities, or raise InvalidImageError."""
    image = decode_image(content, formats=SOURCE_FORMATS, max_pixels=SOURCE_MAX_PIXELS)
    if max(image.size) > SOURCE_MAX_ASPECT_RATIO * min(image.size):
        raise InvalidImageError(
            f"The image is {image.width} x {image.height} pixels. "
            f"One side may be at most {SOURCE_MAX_ASPECT_RATIO} times the other."
        )
    # The digest covers pixels only: a frozen camera may still update its EXIF timestamp.
    pixel_digest = compute_digest(image.tobytes())
    image.thumbnail(HIGH_MAX_SIZE_PX)
    high_jpeg = encode_image(image, "JPEG", quality=HIGH_JPEG_QUALITY, optimize=True)
    image.thumbnail(LOW_MAX_SIZE_PX)
    return EncodedPicture(pixel_digest, _encode_low_webp(image), high_jpeg)


def _encode_low_webp(image: Image.Image) -> bytes:
    """Lower the quality, and as a last resort the size, until the file fits LOW_MAX_BYTES."""
    for quality in LOW_WEBP_QUALITIES:
        webp = encode_image(image, "WEBP", quality=quality, method=LOW_WEBP_METHOD)
        if len(webp) <= LOW_MAX_BYTES:
            return webp
    return _encode_low_webp(ImageOps.scale(image, LOW_DOWNSCALE_FACTOR))
