import pytest

from road.carriageways import load_carriageways
from road.models import MAIN_LINE, Road, RoadSegment
from road.tests.factories import BRANCH, get_branch_position, get_position


@pytest.mark.parametrize("direction", ["E", "W"])
def test_projection_gives_the_km_and_the_distance(direction):
    line = load_carriageways()[MAIN_LINE, direction].line

    projection = line.project(get_position(10, offset_m=80))

    assert projection.measure == pytest.approx(10, abs=0.005)
    assert projection.distance_m == pytest.approx(80, abs=2)


@pytest.mark.parametrize("km", [0, 2.5, 6, 15])
@pytest.mark.parametrize("direction", ["E", "W"])
def test_interpolation_gives_the_position_of_a_km(direction, km):
    line = load_carriageways()[MAIN_LINE, direction].line

    assert line.interpolate(km) == pytest.approx(get_position(km), abs=0.00005)


def test_km_is_proportional_to_length_between_two_junctions():
    RoadSegment.objects.filter(id="w-bravo-charlie").update(end_km=16)

    projection = load_carriageways()[MAIN_LINE, "W"].line.project(get_position(10.5))

    assert projection.measure == pytest.approx(11, abs=0.005)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (get_position(9, offset_m=50), (MAIN_LINE, 9)),
        (get_branch_position(3, offset_m=50), (BRANCH, 3)),
        (get_position(6), (MAIN_LINE, 6)),
    ],
    ids=["main line", "branch", "fork"],
)
def test_nearest_point_is_on_the_nearest_line(position, expected):
    match = load_carriageways().find_nearest(position, direction="E")

    assert (match.carriageway.branch, round(match.km, 1)) == expected


@pytest.mark.parametrize(("direction", "expected_degrees"), [("W", 270), ("E", 90)])
@pytest.mark.parametrize("km", [0, 6, 15])
def test_bearing_is_the_driving_direction(direction, km, expected_degrees):
    carriageway = load_carriageways()[MAIN_LINE, direction]

    assert carriageway.get_bearing_degrees(km) == pytest.approx(expected_degrees, abs=1)


def test_segment_is_found_by_the_km_of_its_own_line():
    assert load_carriageways()[BRANCH, "E"].find_segment(5).id == "e-north-echo-delta"


def test_km_beyond_a_line_has_no_segment():
    assert load_carriageways()[BRANCH, "E"].find_segment(11) is None


def test_no_carriageway_is_loaded_without_a_road():
    Road.objects.all().delete()

    assert not any(load_carriageways())
