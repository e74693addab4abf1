from io import BytesIO

from django.core.files import File
from PIL import Image
from rest_framework.exceptions import ValidationError

from core.images import decode_upright_pixels

MAX_PHOTO_BYTES = 500 * 1024
# The app sends at most 1280 x 1280 px. Decoding takes 4 bytes of memory per pixel.
MAX_PHOTO_PIXELS = 4_000_000
JPEG_QUALITY = 85

TOO_MANY_PIXELS_MESSAGE = f"The photo has more than {MAX_PHOTO_PIXELS} pixels."


def sanitize_photo(upload: File) -> bytes:
    """Return `upload` as an upright JPEG without metadata, or raise ValidationError."""
    if upload.size > MAX_PHOTO_BYTES:
        raise ValidationError(f"The photo is larger than {MAX_PHOTO_BYTES // 1024} KB.")

    try:
        with Image.open(upload, formats=["JPEG"]) as image:
            # Opening reads only the header, so this check precedes decoding.
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise ValidationError(TOO_MANY_PIXELS_MESSAGE)
            upright_image = decode_upright_pixels(image)
    except Image.DecompressionBombError as error:
        raise ValidationError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError("The photo is not a complete JPEG file.") from error

    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
