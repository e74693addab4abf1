import pytest

from road.tests.factories import create_road


@pytest.fixture(autouse=True)
def road(db):
    return create_road()
