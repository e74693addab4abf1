from cameras.images import encode_picture
from cameras.models import Camera
from cameras.services import store_frame
from core.tests.helpers import get_time
from core.tests.images import create_image_file
from road.tests.factories import RoadPointFactory


class CameraFactory(RoadPointFactory):
    class Meta:
        model = Camera

    name = "Overpass"


def create_frame(camera, *, shade=0, age_minutes=0, size=(64, 36)):
    picture = encode_picture(create_image_file(shade=shade, size=size))
    frame, _ = store_frame(
        camera=camera, picture=picture, captured_at=get_time(minutes=-age_minutes)
    )
    return frame
