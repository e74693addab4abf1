from io import BytesIO

from PIL import Image

from cameras.images import encode_picture
from cameras.models import Camera
from cameras.services import store_frame
from road.tests.factories import RoadPointFactory
from road.tests.helpers import get_time


class CameraFactory(RoadPointFactory):
    class Meta:
        model = Camera

    name = "Overpass"


def save_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(shade=0, size=(64, 36), **options):
    """Return a grey picture. Different shades, from 0 to 25, are different pictures."""
    return save_image(Image.new("L", size, shade * 10), **options)


def create_frame(camera, *, shade=0, age_minutes=0, size=(64, 36)):
    picture = encode_picture(create_jpeg(shade, size))
    frame, _ = store_frame(
        camera=camera, picture=picture, captured_at=get_time(minutes=-age_minutes)
    )
    return frame
