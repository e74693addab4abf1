from datetime import UTC, datetime

import pytest

from road.tests.factories import create_road


@pytest.fixture(autouse=True)
def _road_on_a_wednesday(db, time_machine):
    """17 April 2030. Europe/Rome has been at UTC+2 since 31 March, and at UTC+1 before."""
    time_machine.move_to(datetime(2030, 4, 17, 10, tzinfo=UTC), tick=False)
    create_road()
