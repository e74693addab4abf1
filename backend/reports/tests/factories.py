from uuid import uuid4

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from core.tests.images import create_image_file
from reports.models import Report, ReportPhoto


def create_upload(content=None):
    return SimpleUploadedFile(
        "photo.jpg", content or create_image_file(), content_type="image/jpeg"
    )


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
