import pytest

from road.carriageways import load_carriageways
from road.models import Road

pytestmark = pytest.mark.django_db


def test_no_carriageway_is_loaded_without_a_road():
    Road.objects.all().delete()

    assert not any(load_carriageways())
