import pytest

from core.tests.helpers import format_time, get_time, read_json
from feed.tests import paths
from feed.tests.helpers import read_event_ids
from feed.tests.records import build_checkpoint, build_event, format_relative_time
from road.tests.factories import BRANCH, create_branch, get_branch_position, get_position
from traffic.models import TrafficEvent
from traffic.services import clear_events

pytestmark = pytest.mark.usefixtures("road", "frozen_time")

NEVER = "9999-12-31T23:59:59Z"


def read_event():
    [event] = read_json("/events")
    return event


def test_scope_and_subtype_are_published(publish):
    publish(events=[build_event(type="other", scope="Exit", subtype="OBSTACLE")])

    assert (read_event()["scope"], read_event()["subtype"]) == ("exit", "obstacle")


class TestLocation:
    def test_branch_is_spelled_as_in_the_road_file(self, publish):
        create_branch()

        publish(events=[build_event(branch="north")])

        assert read_event()["branch"] == BRANCH

    def test_checkpoint_can_be_on_a_branch(self, publish):
        create_branch()

        publish(checkpoints=[build_checkpoint(branch=BRANCH)])

        assert read_json("/static")["checkpoints"][0]["branch"] == BRANCH

    def test_coordinates_replace_the_km(self, publish):
        start, end = get_position(4), get_position(9)
        coordinates = {"lat": start.lat, "lng": start.lng, "endLat": end.lat, "endLng": end.lng}

        publish(events=[build_event(startKm=None, endKm=None, **coordinates)])

        assert (read_event()["startKm"], read_event()["endKm"]) == pytest.approx((4, 9), abs=0.005)

    def test_coordinates_on_both_sides_of_a_fork_are_reported_as_such(self, publish):
        create_branch()
        end = get_branch_position(3)

        result = publish(events=[build_event(endKm=None, endLat=end.lat, endLng=end.lng)])

        assert "on different lines" in result["errors"][0]["message"]

    def test_coordinates_select_the_nearest_line(self, publish):
        create_branch()

        publish(events=[build_event(startKm=None, endKm=None, **get_branch_position(3)._asdict())])

        assert read_event()["branch"] == BRANCH

    def test_both_directions_make_two_events_in_driving_order(self, publish):
        publish(events=[build_event(id="a", direction="both")])

        assert [(row["id"], row["startKm"], row["endKm"]) for row in read_json("/events")] == [
            ("a-E", 3, 2),
            ("a-W", 2, 3),
        ]

    def test_invalid_record_keeps_both_of_its_events(self, publish):
        publish(events=[build_event(id="a", direction="both")])

        publish(events=[build_event(id="a", direction="both", startKm=99)])

        assert read_event_ids() == {"a-E", "a-W"}

    def test_record_that_narrows_to_one_direction_clears_the_other(self, publish):
        publish(events=[build_event(direction="both")])

        publish(events=[build_event(direction="E")])

        assert read_event()["direction"] == "E"


class TestTimes:
    def test_postponed_end_does_not_revive_an_event_that_the_desk_cleared(self, publish):
        publish(events=[build_event(endsAt=format_relative_time(minutes=30))])
        clear_events(event_ids=["event-1"], author="operator")

        publish(events=[build_event(endsAt=format_relative_time(minutes=31))])

        assert read_event_ids() == set()

    def test_postponed_end_does_not_replace_the_end_that_the_desk_set(self, publish):
        publish(events=[build_event(endsAt=format_relative_time(minutes=30))])
        TrafficEvent.objects.update(ends_at=get_time(minutes=-1))

        publish(events=[build_event(endsAt=format_relative_time(minutes=31))])

        assert read_event_ids() == set()

    def test_postponed_end_is_published(self, publish):
        publish(events=[build_event(endsAt=format_relative_time(minutes=30))])

        publish(events=[build_event(endsAt=format_relative_time(minutes=31))])

        assert read_event()["endsAt"] == format_relative_time(minutes=31)

    @pytest.mark.parametrize("values", [{}, {"type": "other", "subtype": "wrong_way_driver"}])
    def test_incident_in_the_future_is_reported_and_shown_from_now(self, publish, values):
        result = publish(events=[build_event(startedAt=format_relative_time(hours=1), **values)])

        assert [error["field"] for error in result["errors"]] == ["startedAt"]
        assert read_event()["startedAt"] == format_time(get_time())

    def test_accident_within_the_clock_skew_is_shown_without_an_error(self, publish):
        result = publish(events=[build_event(startedAt=format_relative_time(seconds=30))])

        assert (result["errors"], read_event_ids()) == ([], {"event-1"})

    def test_closure_in_the_future_is_planned(self, publish):
        record = build_event(type="closure", startedAt=format_relative_time(hours=1))

        result = publish(events=[record])

        assert (result["errors"], len(read_json("/events/planned"))) == ([], 1)

    def test_planned_version_changes_with_the_planned_events(self, publish):
        version = read_json("/feed/version")["plannedVersion"]

        publish(events=[build_event(type="closure", startedAt=format_relative_time(hours=1))])

        assert read_json("/feed/version")["plannedVersion"] != version

    @pytest.mark.parametrize("ends_at", [NEVER, "9999-12-31T23:59:59-05:00"])
    def test_year_9999_means_no_end(self, publish, ends_at):
        publish(events=[build_event(endsAt=ends_at)])

        assert read_event()["endsAt"] is None

    @pytest.mark.parametrize(
        "path",
        [paths.EVENTS_PATH, f"{paths.EVENTS_PATH}event-1/change/", paths.CHECKPOINTS_PATH],
    )
    def test_desk_shows_records_with_extreme_times(self, publish, desk_client, settings, path):
        settings.TIME_ZONE = "Atlantic/Azores"
        publish(
            events=[build_event(startedAt="0001-01-01T00:00:00Z", endsAt=NEVER)],
            checkpoints=[build_checkpoint(activeFrom="0001-01-01T00:00:00Z", activeTo=NEVER)],
        )

        assert desk_client.get(path).status_code == 200
