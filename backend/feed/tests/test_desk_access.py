import pytest

from feed.tests import paths
from road.models import Road

pytestmark = pytest.mark.usefixtures("road")


@pytest.mark.parametrize("path", paths.DESK_LIST_PATHS)
def test_group_can_open_the_list(desk_client, path):
    assert desk_client.get(path).status_code == 200


def test_nothing_can_be_added_until_a_road_is_imported(desk_client):
    Road.objects.all().delete()

    assert desk_client.get(f"{paths.EVENTS_PATH}add/").status_code == 403
