import struct

import pytest
from PIL import ExifTags

from core.images import InvalidImageError, decode_image
from core.tests.images import create_image_file

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
ASCII_TYPE = 2
SHORT_TYPE = 3
RATIONAL_TYPE = 5
OFFSET_BEYOND_EXIF = 10_000
ROTATED_ORIENTATION = 6


def create_raw_exif(*entries):
    """Return EXIF with the entries `(tag, type, value)`, whether valid or not."""
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries))
    for tag, tiff_type, value in entries:
        exif += struct.pack("<HHII", tag, tiff_type, 1, value)
    return exif + bytes(4)


def get_decoded_size(exif, image_format):
    content = create_image_file(size=(64, 48), image_format=image_format, exif=exif)
    return decode_image(content, formats=[image_format], max_pixels=64 * 48).size


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_orientation_is_applied_despite_another_malformed_tag(image_format):
    exif = create_raw_exif(
        (ExifTags.Base.Orientation, SHORT_TYPE, ROTATED_ORIENTATION),
        (ExifTags.Base.XResolution, ASCII_TYPE, ord("x")),
    )

    assert get_decoded_size(exif, image_format) == (48, 64)


@pytest.mark.filterwarnings("ignore:Tag data larger", "ignore:Metadata Warning")
@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
@pytest.mark.parametrize(
    "exif",
    [
        create_raw_exif((ExifTags.Base.Orientation, RATIONAL_TYPE, OFFSET_BEYOND_EXIF)),
        b"Exif\0\0II*\0\x08",
        b"Exif\0\0not TIFF",
    ],
    ids=["truncated orientation", "truncated header", "wrong header"],
)
def test_malformed_exif_is_ignored(exif, image_format):
    assert get_decoded_size(exif, image_format) == (64, 48)


def test_progressive_jpeg_is_accepted():
    content = create_image_file(progressive=True)

    assert decode_image(content, formats=["JPEG"], max_pixels=64 * 48).size == (64, 48)


def test_jpeg_with_too_many_scans_is_refused():
    content = create_image_file(progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]

    with pytest.raises(InvalidImageError, match="more than 40 scans"):
        decode_image(content[:-2] + last_scan * 40, formats=["JPEG"], max_pixels=64 * 48)
