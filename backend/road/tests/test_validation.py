import pytest
from django.core.exceptions import ValidationError

from road.carriageways import load_carriageways
from road.models import MAIN_LINE
from road.tests.factories import BRANCH, get_branch_position, get_position
from road.validation import clean_road_point


def clean_point(**values):
    return clean_road_point({"direction": "W", **values}, load_carriageways())


def test_km_without_a_branch_is_on_the_main_line():
    point = clean_point(km=3)

    assert point["branch"] == MAIN_LINE
    assert (point["lat"], point["lng"]) == pytest.approx(get_position(3), abs=0.00005)


def test_km_with_a_branch_is_on_that_branch():
    point = clean_point(branch=BRANCH, km=3)

    assert (point["lat"], point["lng"]) == pytest.approx(get_branch_position(3), abs=0.00005)


def test_branch_name_ignores_letter_case():
    assert clean_point(branch="NORTH", km=3)["branch"] == BRANCH


def test_coordinates_alone_select_the_line():
    point = clean_point(**get_branch_position(3)._asdict())

    assert (point["branch"], point["km"]) == (BRANCH, pytest.approx(3, abs=0.005))


def test_stated_km_is_kept_beside_its_coordinates():
    assert clean_point(km=3.3, **get_position(3)._asdict())["km"] == 3.3


@pytest.mark.parametrize(
    ("values", "pattern"),
    [
        ({"branch": "South", "km": 3}, "no branch 'South'. Expected 'North' or none"),
        ({"branch": BRANCH, "km": 12}, r"outside the North branch \(km 0 to 10\)"),
        ({"branch": BRANCH, **get_position(9)._asdict()}, "m from the North branch"),
        ({"km": 3, **get_branch_position(3)._asdict()}, "on the North branch: name it"),
    ],
)
def test_refuses_a_point_that_is_not_on_its_line(values, pattern):
    with pytest.raises(ValidationError, match=pattern):
        clean_point(**values)
