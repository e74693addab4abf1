import pytest

from road.geometry import load_carriageways
from road.models import RoadSegment
from road.tests.factories import create_road, get_position

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _road():
    create_road()


@pytest.mark.parametrize("direction", ["E", "W"])
def test_projection_gives_the_km_and_the_distance(direction):
    line = load_carriageways()[direction].line

    projection = line.project(get_position(10, offset_m=80))

    assert projection.measure == pytest.approx(10, abs=0.005)
    assert projection.distance_m == pytest.approx(80, abs=2)


@pytest.mark.parametrize("km", [0, 2.5, 6, 15])
@pytest.mark.parametrize("direction", ["E", "W"])
def test_interpolation_gives_the_position_of_a_km(direction, km):
    line = load_carriageways()[direction].line

    assert line.interpolate(km) == pytest.approx(get_position(km), abs=0.00005)


def test_km_is_proportional_to_length_between_two_junction_markers():
    RoadSegment.objects.filter(id="w-bravo-charlie").update(end_km=16)

    projection = load_carriageways()["W"].line.project(get_position(10.5))

    assert projection.measure == pytest.approx(11, abs=0.005)
