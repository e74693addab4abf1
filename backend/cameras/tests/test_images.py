import random

import pytest
from PIL import ExifTags, Image

from cameras.images import encode_picture
from core.images import InvalidImageError
from core.tests.helpers import get_real_data_path
from core.tests.images import create_exif, create_image_file, open_image, save_image


def test_qualities_are_480_and_1280_pixels_wide():
    picture = encode_picture(create_image_file(size=(1920, 1080)))

    assert open_image(picture.low_webp).size == (480, 270)
    assert open_image(picture.high_jpeg).size == (1280, 720)


@pytest.mark.parametrize("size", [(480, 270), (480, 960)])
def test_low_quality_of_incompressible_noise_fits_20_kb(size):
    pixels = bytes(random.Random(0).choices([0, 255], k=3 * size[0] * size[1]))
    noise = save_image(Image.frombytes("RGB", size, pixels), "PNG")

    assert len(encode_picture(noise).low_webp) <= 20_000


def test_low_quality_of_real_frames_fits_20_kb_at_full_width():
    paths = sorted(get_real_data_path("camera-frames").glob("*/0.jpg"))

    images = [encode_picture(path.read_bytes()).low_webp for path in paths]

    assert max(len(image) for image in images) <= 20_000
    assert {open_image(image).width for image in images} == {480}


def test_applies_the_exif_orientation():
    content = create_image_file(size=(64, 36), exif=create_exif(ExifTags.Base.Orientation, 6))

    assert open_image(encode_picture(content).high_jpeg).size == (36, 64)


def test_removes_metadata():
    content = create_image_file(exif=create_exif(ExifTags.Base.Make, "private"), comment="private")

    assert b"private" not in encode_picture(content).high_jpeg


def test_digest_ignores_a_changed_exif_timestamp():
    first, second = (
        encode_picture(create_image_file(exif=create_exif(ExifTags.Base.DateTime, time)))
        for time in ["2030:05:17 08:00:00", "2030:05:17 08:01:00"]
    )

    assert first.pixel_digest == second.pixel_digest


@pytest.mark.parametrize(
    "content",
    [
        b"<html>",
        create_image_file(size=(640, 360))[:-500],
        save_image(Image.new("L", (8, 8)), "TIFF"),
    ],
    ids=["text", "truncated", "unsupported format"],
)
def test_rejects_a_file_that_is_not_a_supported_image(content):
    with pytest.raises(InvalidImageError, match="not a complete JPEG"):
        encode_picture(content)


def test_accepts_16_million_pixels():
    content = save_image(Image.new("1", (4000, 4000)), "PNG")

    assert open_image(encode_picture(content).high_jpeg).size == (1280, 1280)


def test_rejects_more_than_16_million_pixels():
    content = save_image(Image.new("1", (4001, 4000)), "PNG")

    with pytest.raises(InvalidImageError, match="more than 16000000 pixels"):
        encode_picture(content)


@pytest.mark.parametrize("size", [(1, 16000), (16000, 1)])
def test_rejects_an_image_that_would_scale_to_no_pixels(size):
    with pytest.raises(InvalidImageError, match="at most 20 times the other"):
        encode_picture(save_image(Image.new("L", size), "PNG"))


def test_16_bit_png_keeps_its_brightness():
    content = save_image(Image.new("I;16", (64, 36), 0x4040), "PNG")

    pixel = open_image(encode_picture(content).high_jpeg).getpixel((0, 0))

    assert pixel == pytest.approx((0x40, 0x40, 0x40), abs=2)
