import factory

from core.tests.helpers import get_time
from road.models import Source
from traffic.models import TrafficEvent


class TrafficEventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TrafficEvent

    id = factory.Sequence(lambda index: f"desk-event-{index}")
    type = "accident"
    direction = "W"
    start_km = 2
    end_km = 3
    started_at = factory.LazyFunction(lambda: get_time(minutes=-5))
    source = Source.DESK
