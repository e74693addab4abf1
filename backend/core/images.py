import struct
from collections.abc import Sequence
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

UPRIGHT_ORIENTATION = 1

# What Pillow's parsers raise for a malformed file.
MALFORMED_DATA_ERRORS = (IndexError, OSError, SyntaxError, ValueError, struct.error)


class InvalidImageError(Exception):
    pass


def decode_image(content: bytes, *, formats: Sequence[str], max_pixels: int) -> Image.Image:
    """Return the pixels of an image file in RGB, upright and without metadata."""
    too_many_pixels_message = f"The image has more than {max_pixels} pixels."
    try:
        with Image.open(BytesIO(content), formats=list(formats)) as source:
            # Opening reads only the header, so this check precedes decoding.
            if source.width * source.height > max_pixels:
                raise InvalidImageError(too_many_pixels_message)
            image = source.convert("RGB")
            orientation = _get_orientation(source)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(too_many_pixels_message) from error
    except MALFORMED_DATA_ERRORS as error:
        message = f"The file is not a complete {' or '.join(formats)} image."
        raise InvalidImageError(message) from error

    # Cleared first: `exif_transpose` re-encodes the other tags, and raises if one is malformed.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality, optimize=True)
    return buffer.getvalue()


def _get_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except MALFORMED_DATA_ERRORS:
        # The pixels of a file with malformed EXIF are still usable.
        return UPRIGHT_ORIENTATION
