import struct
from collections.abc import Sequence
from io import BytesIO
from typing import Any

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

UPRIGHT_ORIENTATION = 1
MAX_8_BIT_SAMPLE = 255
MAX_16_BIT_SAMPLE = 65535

JPEG_SCAN_MARKER = b"\xff\xda"
# Each scan is a pass over all pixels, and may take only a few bytes. Encoders write about 10.
MAX_JPEG_SCAN_COUNT = 40

# What Pillow's parsers raise for a malformed file.
MALFORMED_DATA_ERRORS = (IndexError, OSError, SyntaxError, ValueError, struct.error)


class InvalidImageError(Exception):
    pass


def decode_image(content: bytes, *, formats: Sequence[str], max_pixels: int) -> Image.Image:
    """Return the pixels of an image file in RGB, upright and without metadata."""
    too_many_pixels_message = f"The image has more than {max_pixels} pixels."
    try:
        with Image.open(BytesIO(content), formats=list(formats)) as source:
            # Opening reads only the header, so these checks precede decoding.
            if source.width * source.height > max_pixels:
                raise InvalidImageError(too_many_pixels_message)
            is_jpeg = isinstance(source, JpegImageFile)
            if is_jpeg and content.count(JPEG_SCAN_MARKER) > MAX_JPEG_SCAN_COUNT:
                raise InvalidImageError(f"The JPEG has more than {MAX_JPEG_SCAN_COUNT} scans.")
            image = _convert_to_rgb(source)
            orientation = _get_orientation(source)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(too_many_pixels_message) from error
    except MALFORMED_DATA_ERRORS as error:
        message = f"The file is not a complete {' or '.join(formats)} image."
        raise InvalidImageError(message) from error

    # Cleared first: `exif_transpose` re-encodes the other tags, and raises if one is malformed.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    # `convert` clips 16-bit grey samples instead of scaling them.
    if image.mode == "I;16":
        image = image.point(lambda sample: sample * (MAX_8_BIT_SAMPLE / MAX_16_BIT_SAMPLE))
    return image.convert("RGB")


def _get_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except MALFORMED_DATA_ERRORS:
        # The pixels of a file with malformed EXIF are still usable.
        return UPRIGHT_ORIENTATION
