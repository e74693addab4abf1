from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from core.tests.helpers import get_time, read_json
from history.models import DailyTravelTimes
from history.services import Sample, store_samples
from history.tasks import record_travel_times
from history.tests.helpers import MONDAYS, MORNING_SLOT, SEGMENT_ID, read_usual_minutes
from traffic.models import SpeedState, TravelTime


def get_local_time(date, time="08:00"):
    return timezone.make_aware(datetime.fromisoformat(f"{date}T{time}"))


def store_days(dates, minutes, time="08:00"):
    store_samples(
        Sample(SEGMENT_ID, get_local_time(date, time), value)
        for date, value in zip(dates, minutes, strict=True)
    )


def publish_travel_time(updated_at, speed_state=SpeedState.FREE):
    TravelTime.objects.update_or_create(
        segment_id=SEGMENT_ID,
        is_derived=False,
        defaults={"minutes": 5, "speed_state": speed_state, "updated_at": updated_at},
    )


class TestUsualTime:
    def test_reply_has_96_quarters_of_an_hour_for_each_segment_with_history(self):
        store_days(MONDAYS, [4, 4, 4], time="00:14")

        assert read_json("/traveltimes/usual/1") == {
            "weekday": 1,
            "sections": [{"segmentId": SEGMENT_ID, "minutes": [4] + [None] * 95}],
        }

    def test_one_accident_does_not_move_it(self):
        store_days(MONDAYS, [5, 48, 5])

        assert read_usual_minutes() == {MORNING_SLOT: 5}

    def test_two_days_are_too_little_history(self):
        store_days(MONDAYS[:2], [5, 5])

        assert read_json("/traveltimes/usual/1")["sections"] == []

    def test_other_weekdays_do_not_count(self):
        store_days(MONDAYS, [5, 5, 5])

        assert read_usual_minutes(weekday=2) == {}

    def test_follows_the_local_clock_across_a_change_to_summer_time(self):
        store_days(["2030-03-18", "2030-03-25", "2030-04-01"], [5, 5, 5], time="00:30")

        assert read_usual_minutes() == {2: 5}

    def test_today_does_not_count(self):
        store_days(["2030-04-03", "2030-04-10", "2030-04-17"], [5, 5, 5])

        assert read_usual_minutes(weekday=3) == {}

    def test_days_older_than_eight_weeks_do_not_count(self, time_machine):
        store_days(MONDAYS, [5, 5, 5])

        time_machine.move_to(get_local_time("2030-05-28"))

        assert read_usual_minutes() == {}

    @pytest.mark.parametrize(
        ("later_minutes", "expected"),
        [([10.2, 10.2, 10.2], 10.2), ([9.7, 10.2, 10.7], 10), ([9, 12, 15], 12)],
        ids=["on every day", "within the spread of the days", "over 10 percent"],
    )
    def test_change_between_slots_is_published_unless_it_is_noise(self, later_minutes, expected):
        store_days(MONDAYS, [10, 10, 10], time="08:00")
        store_days(MONDAYS, later_minutes, time="08:15")

        assert read_usual_minutes()[MORNING_SLOT + 1] == expected

    @pytest.mark.parametrize("weekday", [0, 8])
    def test_unknown_weekday_is_not_found(self, client, weekday):
        assert client.get(f"/traveltimes/usual/{weekday}").status_code == 404


class TestRecording:
    def test_published_times_become_the_usual_time(self, time_machine):
        for date in MONDAYS:
            time_machine.move_to(get_local_time(date, "08:05"))
            publish_travel_time(get_time())
            record_travel_times()

        time_machine.shift(timedelta(days=1))

        assert read_usual_minutes() == {MORNING_SLOT: 5}

    def test_stopped_source_fills_no_further_slots(self, time_machine):
        publish_travel_time(get_time())
        record_travel_times()

        time_machine.shift(timedelta(hours=1))
        record_travel_times()

        assert DailyTravelTimes.objects.get().minutes.count(5) == 1

    def test_closed_segment_is_not_recorded(self):
        publish_travel_time(get_time(), SpeedState.CLOSED)

        record_travel_times()

        assert not DailyTravelTimes.objects.exists()

    def test_days_older_than_eight_weeks_are_deleted(self, time_machine):
        store_days(MONDAYS, [5, 5, 5])
        time_machine.move_to(get_local_time("2030-05-28"))

        record_travel_times()

        assert DailyTravelTimes.objects.count() == 2
