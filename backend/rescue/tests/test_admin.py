import pytest
from pytest_django.asserts import assertContains, assertNotContains

from core.tests.helpers import count_get_queries, get_time
from rescue.models import Rescue, RescueStatus
from rescue.tests.factories import RescueFactory
from rescue.tests.helpers import LIST_PATH
from road.tests.factories import BRANCH, create_branch, create_road

CLOSE_SELECTED_PATH = f"{LIST_PATH}close/"


def list_rescues(client, **query):
    return [row.submission for row in client.get(LIST_PATH, query).context["rows"]]


def test_open_requests_keep_their_order_whatever_their_status(desk_client):
    rescues = [RescueFactory(status=status) for status in ["dispatched", "sent", "acknowledged"]]

    assert list_rescues(desk_client) == rescues


def test_all_open_requests_are_on_one_page(desk_client):
    Rescue.objects.bulk_create(RescueFactory.build_batch(113))

    assert len(list_rescues(desk_client)) == 113


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(30, 1), (90, 0)])
def test_closed_request_keeps_its_row_for_a_minute(desk_client, elapsed_seconds, expected_count):
    RescueFactory(status="closed", status_updated_at=get_time(seconds=-elapsed_seconds))

    assert len(list_rescues(desk_client)) == expected_count


@pytest.mark.parametrize(
    ("query", "values"),
    [
        ({"kind__exact": "medical"}, {"kind": "medical"}),
        ({"position": "far"}, {"road_distance_m": 3000}),
        ({"state": "closed"}, {"status": "cancelled"}),
        ({"direction": f"W:{BRANCH}"}, {"direction": "W", "branch": BRANCH}),
        ({"q": "#900001"}, {"number": 900001}),
        ({"q": "000 123/45"}, {"phone": "+3900012345"}),
    ],
)
def test_filter_or_search_finds_a_request(desk_client, query, values):
    create_road()
    create_branch()
    RescueFactory()
    expected = RescueFactory(**values)

    assert list_rescues(desk_client, **query) == [expected]


def test_search_covers_closed_requests(desk_client):
    rescue = RescueFactory(status="closed", status_updated_at=get_time(days=-1))

    assert list_rescues(desk_client, q=f"#{rescue.number}") == [rescue]


def test_row_shows_number_age_location_and_phone_link(desk_client):
    create_road()
    rescue = RescueFactory(received_at=get_time(minutes=-7), direction="W", km=2.25)

    response = desk_client.get(LIST_PATH)

    assertContains(response, f"#{rescue.number}")
    assertContains(response, "7 min")
    assertContains(response, "km 2.3 · Towards Charlie")
    assertContains(response, 'href="tel:+390000000002"')


@pytest.mark.parametrize(
    ("direction", "expected_text"),
    [("W", "Towards Echo (North branch)"), (None, "Direction unknown (North branch)")],
)
def test_request_on_a_branch_is_not_described_by_the_main_line(
    desk_client, direction, expected_text
):
    create_road()
    create_branch()
    RescueFactory(branch=BRANCH, direction=direction, km=7)

    [row] = desk_client.get(LIST_PATH).context["rows"]

    assert row.location == f"km 7.0 · {expected_text}"
    assert "Between Delta and Echo" in row.details


@pytest.mark.parametrize(
    ("values", "expected_label"),
    [
        ({"kind": "medical"}, "Urgent"),
        ({"road_distance_m": 3000}, "Far from the road"),
        ({"accuracy_m": 800}, "Approximate position"),
    ],
)
def test_row_is_marked(desk_client, values, expected_label):
    RescueFactory(**values)

    [row] = desk_client.get(LIST_PATH).context["rows"]

    assert [tag.label for tag in row.tags] == [expected_label]


def test_detail_page_does_not_show_the_device_id(desk_client):
    rescue = RescueFactory()

    assertNotContains(desk_client.get(rescue.get_absolute_url()), rescue.device_id)


@pytest.mark.parametrize(
    ("current_status", "expected_statuses"),
    [
        ("sent", {"acknowledged", "dispatched", "closed"}),
        ("acknowledged", {"dispatched", "closed"}),
        ("dispatched", {"closed"}),
        ("closed", {"acknowledged"}),
        ("cancelled", set()),
    ],
)
def test_desk_may_skip_a_step_or_reopen(desk_client, current_status, expected_statuses):
    for status in RescueStatus.values:
        rescue = RescueFactory(status=current_status)
        desk_client.post(f"{LIST_PATH}{rescue.id}/status/{current_status}/{status}/")

    changed_rescues = Rescue.objects.filter(status_changes__isnull=False)
    assert {rescue.status for rescue in changed_rescues} == expected_statuses


def test_bulk_close_closes_the_selected_requests(desk_client):
    *selected, unselected = RescueFactory.create_batch(3)

    desk_client.post(CLOSE_SELECTED_PATH, {"selected": [f"{item.id}:sent:0" for item in selected]})

    assert list(Rescue.objects.exclude(status="closed")) == [unselected]


def test_bulk_close_spares_a_request_that_the_driver_has_just_changed(desk_client):
    rescue = RescueFactory(revision=1)

    desk_client.post(CLOSE_SELECTED_PATH, {"selected": [f"{rescue.id}:sent:0"]})

    assert Rescue.objects.get().status == "sent"


def test_list_query_count_does_not_grow_with_rows(desk_client):
    create_road()
    RescueFactory()
    baseline_count = count_get_queries(desk_client, LIST_PATH)

    RescueFactory.create_batch(10)

    assert count_get_queries(desk_client, LIST_PATH) == baseline_count
