from PIL import ExifTags, Image, ImageOps

UPRIGHT_ORIENTATION = 1


def decode_upright_pixels(image: Image.Image) -> Image.Image:
    """Return `image` in RGB, with its orientation applied and without any metadata."""
    orientation = get_orientation(image)
    pixels = image.convert("RGB")
    # Cleared first: `exif_transpose` re-encodes the other tags, and raises if one is malformed.
    pixels.info.clear()
    pixels.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(pixels)


def get_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except IndexError:
        # Pillow raises it for a truncated orientation tag. The pixels are still usable.
        return UPRIGHT_ORIENTATION
