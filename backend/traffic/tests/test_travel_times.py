import pytest

from core.tests.helpers import format_time, get_time, read_json
from road.tests.factories import BRANCH, create_branch
from traffic.models import TravelTime
from traffic.tests.factories import TrafficEventFactory
from traffic.tests.helpers import SEGMENT_ID, store_explicit_time, store_reading

pytestmark = pytest.mark.usefixtures("frozen_time")


def read_travel_times():
    return {row["segmentId"]: row for row in read_json("/traveltimes")}


def read_travel_time():
    return read_travel_times()[SEGMENT_ID]


class TestSensors:
    def test_lists_only_the_segment_that_contains_the_sensor(self):
        store_reading(speed_kmh=72)

        assert read_json("/traveltimes") == [
            {
                "segmentId": SEGMENT_ID,
                "minutes": 5,
                "freeFlowMinutes": 4,
                "speedState": "free",
                "trend": "stable",
                "updatedAt": format_time(get_time()),
            }
        ]

    @pytest.mark.parametrize(
        ("direction", "segment_id"), [("W", SEGMENT_ID), ("E", "e-bravo-alpha")]
    )
    def test_weights_each_sensor_by_the_length_that_it_covers(self, direction, segment_id):
        store_reading(direction=direction, km=1, speed_kmh=20)
        store_reading(direction=direction, km=3, speed_kmh=80)

        # 2 km at 20 km/h, then 4 km at 80 km/h.
        assert read_travel_times()[segment_id]["minutes"] == 9

    def test_sensor_at_a_junction_counts_for_both_segments(self):
        store_reading(km=6)

        assert set(read_travel_times()) == {SEGMENT_ID, "w-bravo-charlie"}

    def test_sensors_at_the_same_km_of_two_lines_are_separate(self):
        create_branch()

        store_reading(km=3, speed_kmh=90)
        store_reading(km=3, speed_kmh=20, branch=BRANCH)

        minutes = {segment_id: row["minutes"] for segment_id, row in read_travel_times().items()}
        assert minutes == {SEGMENT_ID: 4, "w-north-bravo-delta": 12}

    def test_stopped_sensor_gives_a_finite_time(self):
        store_reading(speed_kmh=0)

        assert read_travel_time()["minutes"] == 72

    @pytest.mark.parametrize(
        ("speed_kmh", "expected_state"), [(64, "free"), (62, "slow"), (32, "slow"), (31, "queued")]
    )
    def test_speed_state_follows_the_ratio_to_free_flow(self, speed_kmh, expected_state):
        store_reading(speed_kmh=speed_kmh)

        assert read_travel_time()["speedState"] == expected_state

    @pytest.mark.parametrize(("lag_minutes", "expected_minutes"), [(5, 8), (6, 4)])
    def test_sensor_is_ignored_once_it_lags_the_others(self, lag_minutes, expected_minutes):
        store_reading(km=1, speed_kmh=30, age_minutes=lag_minutes)
        store_reading(km=5, speed_kmh=90)

        assert read_travel_time()["minutes"] == expected_minutes

    def test_older_reading_does_not_replace_a_newer_one(self):
        store_reading(speed_kmh=90)
        store_reading(speed_kmh=10, age_minutes=1)

        assert read_travel_time()["minutes"] == 4

    def test_segment_goes_stale_while_only_other_segments_have_readings(self):
        store_reading(km=3, age_minutes=20)
        store_reading(km=7)

        assert read_travel_time()["updatedAt"] == format_time(get_time(minutes=-20))


class TestExplicitTimes:
    @pytest.mark.parametrize(("age_minutes", "expected_minutes"), [(0, 7), (10, 7), (11, 4)])
    def test_wins_over_sensors_while_it_is_recent(self, age_minutes, expected_minutes):
        store_explicit_time(minutes=7, age_minutes=age_minutes)
        store_reading(speed_kmh=90)

        assert read_travel_time()["minutes"] == expected_minutes

    def test_older_time_does_not_replace_a_newer_one(self):
        store_explicit_time(minutes=7)
        store_explicit_time(minutes=20, age_minutes=1)

        assert read_travel_time()["minutes"] == 7


class TestTrend:
    @pytest.mark.parametrize(
        ("minutes", "expected_trend"),
        [(11.1, "increasing"), (10.9, "stable"), (9.1, "stable"), (8.9, "decreasing")],
    )
    def test_compares_with_ten_minutes_earlier(self, minutes, expected_trend):
        store_explicit_time(minutes=30, age_minutes=14)
        store_explicit_time(minutes=10, age_minutes=10)
        store_explicit_time(minutes=2, age_minutes=6)
        store_explicit_time(minutes=minutes)

        assert read_travel_time()["trend"] == expected_trend

    @pytest.mark.parametrize("age_minutes", [4, 16])
    def test_is_stable_without_a_value_from_about_ten_minutes_earlier(self, age_minutes):
        store_explicit_time(minutes=4, age_minutes=age_minutes)
        store_explicit_time(minutes=20)

        assert read_travel_time()["trend"] == "stable"

    def test_history_stays_bounded_under_frequent_updates(self):
        for index in reversed(range(80)):
            store_explicit_time(minutes=4, age_minutes=index / 4)

        assert len(TravelTime.objects.get().history) <= 16


class TestClosures:
    @pytest.mark.parametrize(
        ("direction", "start_km", "end_km", "expected_ids"),
        [
            ("W", 0, 6, {"w-alpha-bravo"}),
            ("W", 5, 7, {"w-alpha-bravo", "w-bravo-charlie"}),
            ("W", 5.96, 9, {"w-bravo-charlie"}),
            ("W", 5.7, 9, {"w-alpha-bravo", "w-bravo-charlie"}),
            ("W", 2, 6.4, {"w-alpha-bravo"}),
            ("E", 9, 5.6, {"e-charlie-bravo"}),
            ("W", 3, 3, {"w-alpha-bravo"}),
            ("W", 6, 6, {"w-bravo-charlie"}),
            ("E", 6, 0, {"e-bravo-alpha"}),
            ("E", 6, 6, {"e-bravo-alpha"}),
        ],
    )
    def test_closes_the_segments_that_it_covers(self, direction, start_km, end_km, expected_ids):
        store_reading(km=6, direction="W")
        store_reading(km=6, direction="E")
        TrafficEventFactory(type="closure", direction=direction, start_km=start_km, end_km=end_km)

        rows = read_json("/traveltimes")

        assert {row["segmentId"] for row in rows if row["speedState"] == "closed"} == expected_ids

    def test_closes_a_segment_that_has_never_had_data(self):
        TrafficEventFactory(type="closure")

        assert read_travel_time()["speedState"] == "closed"

    def test_closed_segment_without_readings_is_as_recent_as_the_others(self):
        store_reading(km=3, age_minutes=60)
        TrafficEventFactory(type="closure", started_at=get_time(minutes=-60))
        store_reading(km=7, age_minutes=1)

        assert read_travel_time()["updatedAt"] == format_time(get_time(minutes=-1))

    def test_closed_segment_goes_stale_when_the_feed_stops(self):
        TrafficEventFactory(type="closure", started_at=get_time(minutes=-60))
        store_reading(km=7, age_minutes=20)

        assert read_travel_time()["updatedAt"] == format_time(get_time(minutes=-20))

    def test_desk_closure_is_current_on_a_road_without_measurements(self):
        TrafficEventFactory(type="closure", started_at=get_time(hours=-3))

        assert read_travel_time()["updatedAt"] == format_time(get_time().replace(second=0))

    def test_feed_closure_is_as_recent_as_its_latest_snapshot(self):
        listed_at = get_time(minutes=-2)
        TrafficEventFactory(
            type="closure", source="feed", started_at=get_time(hours=-3), updated_at=listed_at
        )

        assert read_travel_time()["updatedAt"] == format_time(listed_at)

    @pytest.mark.parametrize(
        "values",
        [
            {"type": "closure", "status": "cleared"},
            {"type": "closure", "scope": "lane"},
            {"type": "closure", "scope": "entry"},
            {"type": "closure", "scope": "exit"},
            {"type": "closure", "branch": "Delta"},
            {"type": "queue"},
        ],
    )
    def test_only_an_active_closure_of_its_carriageway_closes_a_segment(self, values):
        store_reading()
        TrafficEventFactory(**values)

        assert read_travel_time()["speedState"] == "free"
