"""A straight test road: Alpha (km 0), Bravo (km 6), Charlie (km 15). km ascends westbound."""

from itertools import pairwise

import factory
from django.utils import timezone

from road.geometry import WGS84, Position
from road.models import Checkpoint, FuelPrice, Road, RoadSegment, ServiceArea, Source

JUNCTIONS = [("Alpha", 0), ("Bravo", 6), ("Charlie", 15)]
ORIGIN = Position(45, 10)
FREE_FLOW_SPEED_KMH = 90


def get_position(km, offset_m=0):
    """Return the position at `km`, `offset_m` north of the road."""
    lng, lat, _ = WGS84.fwd(ORIGIN.lng, ORIGIN.lat, 270, km * 1000)
    lng, lat, _ = WGS84.fwd(lng, lat, 0, offset_m)
    return Position(lat, lng)


def create_road():
    for direction, junctions in [("W", JUNCTIONS), ("E", JUNCTIONS[::-1])]:
        for (from_junction, start_km), (to_junction, end_km) in pairwise(junctions):
            RoadSegment.objects.create(
                id=f"{direction}-{from_junction}-{to_junction}".lower(),
                direction=direction,
                from_junction=from_junction,
                to_junction=to_junction,
                start_km=start_km,
                end_km=end_km,
                polyline=[get_position(start_km).round(), get_position(end_km).round()],
                free_flow_minutes=60 * abs(end_km - start_km) / FREE_FLOW_SPEED_KMH,
            )
    return Road.objects.create(
        name="Test Expressway",
        provinces=["Northshire", "Southshire"],
        destinations={"E": "Alpha", "W": "Charlie"},
    )


class RoadPointFactory(factory.django.DjangoModelFactory):
    id = factory.Sequence(lambda index: f"point-{index}")
    direction = "W"
    km = 3
    lat = factory.LazyAttribute(lambda point: get_position(point.km).round().lat)
    lng = factory.LazyAttribute(lambda point: get_position(point.km).round().lng)


class CheckpointFactory(RoadPointFactory):
    class Meta:
        model = Checkpoint

    kind = "fixed"
    limit_kmh = 90
    source = Source.ROAD_FILE


class ServiceAreaFactory(RoadPointFactory):
    class Meta:
        model = ServiceArea

    name = "Meadow"


class FuelPriceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FuelPrice

    service_area = factory.SubFactory(ServiceAreaFactory)
    fuel = "diesel"
    eur_per_litre = "1.700"
    updated_at = factory.LazyFunction(timezone.now)
