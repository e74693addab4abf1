import pytest

from road.tests.factories import create_branch, create_road


@pytest.fixture(autouse=True)
def _forked_road(db):
    create_road()
    create_branch()
