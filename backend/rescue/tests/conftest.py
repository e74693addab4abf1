import pytest

from rescue.tests.factories import RescueFactory
from road.tests.factories import create_road, get_position


@pytest.fixture
def dispatched_rescue(db, device_id):
    """At km 3 towards Charlie, from the device of `device_client`."""
    create_road()
    position = get_position(3)._asdict()
    return RescueFactory(device_id=device_id, status="dispatched", direction="W", km=3, **position)
