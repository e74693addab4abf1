import pytest

from cameras.tests.factories import CameraFactory, create_frame
from feed.models import FeedSection
from feed.tests import paths
from feed.tests.records import build_event, format_relative_time

pytestmark = pytest.mark.usefixtures("road")


def test_camera_list_shows_the_last_frame(desk_client):
    frame = create_frame(CameraFactory())

    assert f"/frames/{frame.pk}/low/" in desk_client.get(paths.CAMERAS_PATH).text


@pytest.mark.parametrize(("age_minutes", "is_stale"), [(9.5, False), (10.5, True)])
def test_camera_is_stale_after_ten_minutes(desk_client, age_minutes, is_stale):
    create_frame(CameraFactory(), age_minutes=age_minutes)

    assert ("Stale" in desk_client.get(paths.CAMERAS_PATH).text) == is_stale


def test_camera_page_hides_the_snapshot_url(desk_client):
    camera = CameraFactory(name="Overpass", snapshot_url="http://user:secret@camera.test/")

    page = desk_client.get(f"{paths.CAMERAS_PATH}{camera.id}/change/").text

    assert "Overpass" in page
    assert "secret" not in page


def test_feed_section_shows_its_age(desk_client, publish):
    publish(generatedAt=format_relative_time(minutes=-20), events=[])

    assert "Stale: 20 min ago" in desk_client.get(paths.FEED_SECTIONS_PATH).text


@pytest.mark.parametrize(("age_minutes", "is_stale"), [(14.5, False), (15.5, True)])
def test_traffic_is_stale_after_15_minutes(desk_client, publish, age_minutes, is_stale):
    publish(generatedAt=format_relative_time(minutes=-age_minutes), travelTimes=[])

    assert ("Stale" in desk_client.get(paths.FEED_SECTIONS_PATH).text) == is_stale


def test_feed_section_has_the_name_that_the_overview_gives_it(desk_client, publish):
    publish(travelTimes=[])

    assert ">Travel times<" in desk_client.get(paths.FEED_SECTIONS_PATH).text


def test_feed_section_shows_its_errors(desk_client, publish):
    publish(events=[build_event(startKm=99)])

    page = desk_client.get(f"{paths.FEED_SECTIONS_PATH}{FeedSection.objects.get().pk}/change/").text

    assert "events[0].startKm: km 99 is outside the road" in page
