from io import BytesIO

from PIL import Image


def save_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_image_file(*, shade=0, size=(64, 48), **options):
    """Return a grey picture. Different shades, from 0 to 25, are different pictures."""
    return save_image(Image.new("L", size, shade * 10), **options)


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def open_image(content):
    return Image.open(BytesIO(content))
