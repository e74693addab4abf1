"""A straight test road: Alpha (km 0), Bravo (km 6), Charlie (km 15). km ascends westbound.

Its optional branch, North, runs due north from Bravo, and its km restart: Bravo (km 0),
Delta (km 4), Echo (km 10). Direction W leads away from the main line.
"""

from itertools import pairwise
from uuid import uuid4

import factory
from django.utils import timezone
from django.utils.text import slugify

from road.geometry import WGS84, Position
from road.models import MAIN_LINE, Checkpoint, FuelPrice, Road, RoadSegment, ServiceArea, Source

JUNCTIONS = [("Alpha", 0), ("Bravo", 6), ("Charlie", 15)]
BRANCH = "North"
BRANCH_JUNCTIONS = [("Bravo", 0), ("Delta", 4), ("Echo", 10)]
FORK_KM = 6
ORIGIN = Position(45, 10)
FREE_FLOW_SPEED_KMH = 90


def get_position(km, offset_m=0):
    """Return the position at `km`, `offset_m` north of the road."""
    lng, lat, _ = WGS84.fwd(ORIGIN.lng, ORIGIN.lat, 270, km * 1000)
    lng, lat, _ = WGS84.fwd(lng, lat, 0, offset_m)
    return Position(lat, lng)


def get_branch_position(km, offset_m=0):
    """Return the position at `km` of the branch, `offset_m` east of it."""
    fork = get_position(FORK_KM)
    lng, lat, _ = WGS84.fwd(fork.lng, fork.lat, 0, km * 1000)
    lng, lat, _ = WGS84.fwd(lng, lat, 90, offset_m)
    return Position(lat, lng)


def get_line_position(branch, km):
    return (get_branch_position(km) if branch else get_position(km)).round()


def create_segments(branch, junctions):
    for direction, ordered_junctions in [("W", junctions), ("E", junctions[::-1])]:
        for (from_junction, start_km), (to_junction, end_km) in pairwise(ordered_junctions):
            RoadSegment.objects.create(
                id=slugify(f"{direction} {branch} {from_junction} {to_junction}"),
                branch=branch,
                direction=direction,
                from_junction=from_junction,
                to_junction=to_junction,
                start_km=start_km,
                end_km=end_km,
                polyline=[get_line_position(branch, km) for km in (start_km, end_km)],
                free_flow_minutes=60 * abs(end_km - start_km) / FREE_FLOW_SPEED_KMH,
            )


def create_road():
    create_segments(MAIN_LINE, JUNCTIONS)
    return Road.objects.create(
        name="Test Expressway",
        provinces=["Northshire", "Southshire"],
        destinations={"E": "Alpha", "W": "Charlie"},
    )


def create_branch():
    """Add the branch to the test road. Its first segment is `w-north-bravo-delta`."""
    create_segments(BRANCH, BRANCH_JUNCTIONS)
    Road.objects.update(
        revision=uuid4(), branches=[{"name": BRANCH, "destinations": {"E": "Alpha", "W": "Echo"}}]
    )


class RoadPointFactory(factory.django.DjangoModelFactory):
    id = factory.Sequence(lambda index: f"point-{index}")
    branch = MAIN_LINE
    direction = "W"
    km = 3
    lat = factory.LazyAttribute(lambda point: get_line_position(point.branch, point.km).lat)
    lng = factory.LazyAttribute(lambda point: get_line_position(point.branch, point.km).lng)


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
