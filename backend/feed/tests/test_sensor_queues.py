import json

import pytest

from core.tests.helpers import read_json
from feed.tests.records import build_sensor_reading, build_travel_time
from road.tests.factories import BRANCH, create_branch
from traffic.services import clear_events
from traffic.tasks import expire_queues

# Each sensor's stretch is one whole km. The free-flow speed is 90 km/h.
SENSOR_KMS = [km + 0.5 for km in range(15)]

pytestmark = pytest.mark.usefixtures("frozen_time")


@pytest.fixture
def measure(publish, time_machine):
    """Publish every sensor, 30 s after the last time: `speed_kmh` in the km ranges, else 90."""

    def publish_readings(*km_ranges, speed_kmh=8, direction="W"):
        time_machine.shift(30)
        readings = [
            build_sensor_reading(
                direction=direction,
                km=km,
                speedKmh=speed_kmh if any(low < km < high for low, high in km_ranges) else 90,
            )
            for km in SENSOR_KMS
        ]
        publish(sensorReadings=readings)

    return publish_readings


def read_ranges():
    return [(event["startKm"], event["endKm"]) for event in read_json("/events")]


def read_ids():
    return [event["id"] for event in read_json("/events")]


@pytest.mark.parametrize(("speed_kmh", "expected_ranges"), [(31, [(2, 3)]), (32, [])])
def test_first_reading_below_35_percent_makes_a_queue(measure, speed_kmh, expected_ranges):
    measure((2, 3), speed_kmh=speed_kmh)

    assert read_ranges() == expected_ranges


def test_queue_is_a_hazard(measure):
    measure((2, 3))

    [event] = read_json("/events")
    assert (event["type"], event["isHazard"]) == ("queue", True)


@pytest.mark.parametrize(("direction", "expected_range"), [("W", (4, 8)), ("E", (8, 4))])
def test_adjacent_stretches_make_one_event_across_a_junction(measure, direction, expected_range):
    measure((4, 8), direction=direction)

    assert read_ranges() == [expected_range]


@pytest.mark.parametrize(("speed_kmh", "expected_count"), [(45, 1), (46, 0)])
def test_queue_clears_above_50_percent(measure, speed_kmh, expected_count):
    measure((2, 3))

    measure((2, 3), speed_kmh=speed_kmh)

    assert len(read_ids()) == expected_count


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(299, 1), (300, 0)])
def test_queue_clears_when_its_readings_are_five_minutes_old(
    measure, time_machine, age_seconds, expected_count
):
    measure((2, 3))

    time_machine.shift(age_seconds)
    expire_queues()

    assert len(read_ids()) == expected_count


@pytest.mark.parametrize("km_range", [(5, 10), (6, 8), (9, 10)], ids=["grows", "moves", "shrinks"])
def test_queue_keeps_its_id_when_its_range_changes(measure, km_range):
    measure((8, 10))
    ids = read_ids()

    measure(km_range)

    assert (read_ids(), read_ranges()) == (ids, [km_range])


def test_distant_queue_is_another_event(measure):
    measure((1, 2))
    ids = read_ids()

    measure((9, 10))

    assert read_ids() != ids


def test_merged_queues_keep_the_older_id(measure):
    measure((8, 10))
    ids = read_ids()
    measure((3, 6), (8, 10))

    measure((3, 10))

    assert read_ids() == ids


def test_longest_part_of_a_split_queue_keeps_its_id(measure):
    measure((3, 10))
    [event_id] = read_ids()

    measure((3, 4), (6, 10))

    assert (read_ranges(), read_ids()[1]) == ([(3, 4), (6, 10)], event_id)


@pytest.mark.parametrize(
    "km_range",
    [(3, 9), (5, 9), (4, 10), (4, 8)],
    ids=["tail up", "tail down", "head down", "head up"],
)
def test_each_change_of_the_range_is_published_at_once(measure, km_range):
    measure((3, 10))
    measure((4, 9))

    measure(km_range)

    assert read_ranges() == [km_range]


def test_queue_that_the_desk_cleared_stays_cleared_while_it_is_unchanged(measure):
    measure((2, 3))
    clear_events(event_ids=read_ids(), author="operator")

    measure((2, 3))

    assert read_ids() == []


def test_snapshot_of_events_does_not_clear_a_queue(measure, publish):
    measure((2, 3))

    publish(events=[])

    assert read_ranges() == [(2, 3)]


def test_queue_on_a_branch_names_it(publish):
    create_branch()

    publish(sensorReadings=[build_sensor_reading(branch=BRANCH, km=2, speedKmh=8)])

    assert [event["branch"] for event in read_json("/events")] == [BRANCH]


def test_pushed_queue_is_under_280_bytes(measure, emit, run_commit_hooks):
    with run_commit_hooks():
        measure((2, 3))

    assert len(json.dumps(emit.call_args_list[0].args, separators=(",", ":"))) < 280


class TestSegmentWithoutSensors:
    def test_is_a_queue_as_a_whole(self, publish):
        publish(travelTimes=[build_travel_time(minutes=12)])

        assert read_ranges() == [(0, 6)]

    @pytest.mark.parametrize(("minutes", "expected_count"), [(8, 1), (7.9, 0)])
    def test_clears_above_50_percent(self, publish, minutes, expected_count):
        publish(travelTimes=[build_travel_time(minutes=12)])

        publish(travelTimes=[build_travel_time(minutes=minutes)])

        assert len(read_ids()) == expected_count

    def test_clears_when_its_travel_time_is_stale(self, publish, time_machine):
        publish(travelTimes=[build_travel_time(minutes=12)])

        time_machine.shift(15 * 60 + 1)
        expire_queues()

        assert read_ids() == []
