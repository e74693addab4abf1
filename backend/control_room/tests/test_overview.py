import pytest
from pytest_django.asserts import assertContains, assertNotContains

from cameras.tests.factories import CameraFactory
from core.tests.helpers import count_get_queries, get_time
from feed.labels import SECTION_LABELS
from feed.section_types import SECTION_TYPES
from feed.services import apply_feed
from reports.tests.factories import ReportFactory
from rescue.tests.factories import RescueFactory
from road.models import Road
from road.tests.factories import BRANCH, create_branch, create_road, get_position
from traffic.models import TravelTime
from traffic.tests.factories import TrafficEventFactory

OVERVIEW_PATH = "/desk/"


@pytest.fixture(autouse=True)
def _create_forked_road(db):
    create_road()
    create_branch()


def read_context(client, name):
    return client.get(OVERVIEW_PATH).context[name]


def read_markers(client):
    return read_context(client, "strip").markers


def test_request_on_a_branch_is_drawn_above_the_main_line(desk_client):
    RescueFactory(direction="W", km=7)
    RescueFactory(direction="W", km=7, branch=BRANCH)

    main_marker, branch_marker = read_markers(desk_client)

    assert branch_marker.y < main_marker.y


def test_branch_whose_km_restart_is_drawn_from_its_fork(desk_client):
    RescueFactory(direction="W", km=10)
    RescueFactory(direction="W", km=4, branch=BRANCH)

    main_marker, branch_marker = read_markers(desk_client)

    assert branch_marker.x == pytest.approx(main_marker.x, abs=5)


def test_strip_has_requests_events_and_new_reports(desk_client):
    RescueFactory(km=2)
    TrafficEventFactory(type="accident", start_km=8, end_km=8)
    ReportFactory(km=12)

    assert [marker.icon for marker in read_markers(desk_client)] == ["", "accident", "report"]


def test_overlapping_markers_share_the_medical_one(desk_client):
    RescueFactory(km=2)
    medical_rescue = RescueFactory(km=2.05, kind="medical")

    [marker] = read_markers(desk_client)

    assert (marker.number, len(marker.descriptions)) == (medical_rescue.number, 2)


def test_wrong_way_report_is_not_covered_by_an_event(desk_client):
    TrafficEventFactory(type="accident", direction="W", start_km=8, end_km=8)
    ReportFactory(subtype="wrong_way_driver", direction="W", km=8)

    [marker] = read_markers(desk_client)

    assert (marker.icon, marker.variant) == ("wrong_way_driver", "alarm")


@pytest.mark.parametrize(("age_minutes", "is_green"), [(14, True), (16, False)])
def test_stretch_is_green_only_with_a_recent_travel_time(desk_client, age_minutes, is_green):
    TravelTime.objects.create(
        segment_id="w-alpha-bravo",
        is_derived=False,
        minutes=4,
        speed_state="free",
        updated_at=get_time(minutes=-age_minutes),
    )

    states = {stretch.speed_state for stretch in read_context(desk_client, "strip").stretches}

    assert states == ({"free", "unknown"} if is_green else {"unknown"})


def test_camera_is_the_nearest_on_the_requests_line(desk_client):
    CameraFactory(name="Far", km=14)
    CameraFactory(name="Near", km=8)
    CameraFactory(name="On the branch", km=7, branch=BRANCH)
    RescueFactory(km=7, **get_position(7)._asdict())

    assert read_context(desk_client, "camera").name == "Near"


def test_old_wrong_way_report_is_listed_among_many_newer_ones(desk_client):
    report = ReportFactory(subtype="wrong_way_driver")
    ReportFactory.create_batch(21)

    assert read_context(desk_client, "report_rows")[0].submission == report


def test_stopped_source_is_shown(desk_client):
    apply_feed({"generatedAt": get_time(hours=-2).isoformat(), "events": []}, source_name="feed")

    assertContains(desk_client.get(OVERVIEW_PATH), "Stale: 2 h 0 min ago")


def test_every_feed_section_has_a_label():
    assert set(SECTION_LABELS) == set(SECTION_TYPES)


def test_failed_health_check_is_shown(desk_client, settings):
    settings.MIN_FREE_DISK_MB = 2**40

    assert dict(read_context(desk_client, "source_rows"))["Disk space"].label == "Needs attention"


def test_cameras_without_a_picture_are_counted(desk_client):
    CameraFactory.create_batch(2)

    assertContains(desk_client.get(OVERVIEW_PATH), "2 of 2 have no recent picture")


def test_overview_opens_before_a_road_is_imported(desk_client):
    Road.objects.all().delete()

    assertContains(desk_client.get(OVERVIEW_PATH), "No road yet")


def test_staff_without_permissions_see_no_request(desk_client, desk_user):
    rescue = RescueFactory()
    desk_user.groups.clear()

    assertNotContains(desk_client.get(OVERVIEW_PATH), rescue.phone)


def test_query_count_does_not_grow_with_rows(desk_client):
    def create_rows(count):
        for factory in [RescueFactory, ReportFactory, TrafficEventFactory]:
            factory.create_batch(count)

    create_rows(1)
    baseline_count = count_get_queries(desk_client, OVERVIEW_PATH)

    create_rows(5)

    assert count_get_queries(desk_client, OVERVIEW_PATH) == baseline_count
