from io import BytesIO
from uuid import uuid4

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from reports.models import Report, ReportPhoto


def encode_image(*, size=(64, 48), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "grey").save(output, image_format, **options)
    return output.getvalue()


def create_upload(content=None):
    return SimpleUploadedFile("photo.jpg", content or encode_image(), content_type="image/jpeg")


def create_report_body(**overrides):
    return {"id": str(uuid4()), "category": "debris", "text": "A tyre on the road.", **overrides}


class ReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Report

    id = factory.LazyFunction(uuid4)
    device_id = factory.LazyFunction(uuid4)
    category = "debris"
    direction = "E"
    km = 2.5
    text = "A tyre on the road."
    contact_phone = "+390000000001"
    created_at = factory.LazyFunction(timezone.now)


class ReportPhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ReportPhoto

    report = factory.SubFactory(ReportFactory)
    index = 0
    file = factory.LazyFunction(create_upload)
