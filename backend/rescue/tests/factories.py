from uuid import uuid4

import factory

from rescue.models import Rescue


def create_rescue_body(**overrides):
    return {
        "id": str(uuid4()),
        "kind": "breakdown",
        "lat": 45.0,
        "lng": 10.03,
        "phone": "+390000000002",
        **overrides,
    }


class RescueFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Rescue

    id = factory.LazyFunction(uuid4)
    device_id = factory.LazyFunction(uuid4)
    kind = "breakdown"
    lat = 45.0
    lng = 10.03
    accuracy_m = 8
    direction = "E"
    km = 2.5
    phone = "+390000000002"
