import pytest

from rescue.models import Rescue
from rescue.tests.helpers import post_rescue
from road.tests.factories import (
    BRANCH,
    create_branch,
    create_road,
    get_branch_position,
    get_position,
)


@pytest.fixture(autouse=True)
def _create_forked_road(db):
    create_road()
    create_branch()


def submit_at(client, position, **overrides):
    post_rescue(client, **position._asdict(), **overrides)
    return Rescue.objects.get()


@pytest.mark.parametrize("stated_branch", [BRANCH, None, "Renamed"])
def test_coordinates_on_a_branch_are_never_placed_on_the_main_line(device_client, stated_branch):
    rescue = submit_at(device_client, get_branch_position(7), branch=stated_branch, km=7)

    assert (rescue.branch, rescue.km) == (BRANCH, pytest.approx(7, abs=0.01))


def test_stated_line_is_kept_at_the_fork(device_client):
    rescue = submit_at(device_client, get_position(6.02), branch=BRANCH, km=0.02)

    assert (rescue.branch, rescue.km) == (BRANCH, 0.02)


def test_missing_km_is_taken_from_the_coordinates(device_client):
    assert submit_at(device_client, get_position(3)).km == pytest.approx(3, abs=0.01)


def test_inaccurate_fix_gives_no_km(device_client):
    assert submit_at(device_client, get_position(3), accuracyM=3000).km is None


@pytest.mark.parametrize(("offset_m", "is_far"), [(-450, False), (-550, True)])
def test_request_far_from_the_road_is_marked(device_client, offset_m, is_far):
    assert submit_at(device_client, get_position(3, offset_m)).is_far_from_road == is_far
