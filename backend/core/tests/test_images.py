import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from core.images import decode_upright_pixels

ASCII_TYPE = 2
SHORT_TYPE = 3
RATIONAL_TYPE = 5
OFFSET_BEYOND_EXIF = 10_000
ROTATED_ORIENTATION = 6


def open_jpeg(*entries):
    """Open a 64 x 48 JPEG with the EXIF entries `(tag, type, value)`, whether valid or not."""
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries))
    for tag, tiff_type, value in entries:
        exif += struct.pack("<HHII", tag, tiff_type, 1, value)
    output = BytesIO()
    Image.new("RGB", (64, 48)).save(output, "JPEG", exif=exif + bytes(4))
    return Image.open(output)


def test_orientation_is_applied_despite_another_malformed_tag():
    image = open_jpeg(
        (ExifTags.Base.Orientation, SHORT_TYPE, ROTATED_ORIENTATION),
        (ExifTags.Base.XResolution, ASCII_TYPE, ord("x")),
    )

    assert decode_upright_pixels(image).size == (48, 64)


@pytest.mark.filterwarnings("ignore:Tag data larger", "ignore:Metadata Warning")
def test_truncated_orientation_is_ignored():
    image = open_jpeg((ExifTags.Base.Orientation, RATIONAL_TYPE, OFFSET_BEYOND_EXIF))

    assert decode_upright_pixels(image).size == (64, 48)
