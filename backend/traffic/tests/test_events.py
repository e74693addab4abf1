from datetime import UTC, datetime

import pytest

from core.tests.helpers import get_time, read_json
from traffic.tests.factories import TrafficEventFactory


def test_event_has_every_field_with_times_in_utc_seconds():
    started_at = datetime(2020, 5, 17, 8, 30, 15, 123456, tzinfo=UTC)
    TrafficEventFactory(id="a", description="Lane closed", started_at=started_at)

    assert read_json("/events") == [
        {
            "id": "a",
            "type": "accident",
            "subtype": None,
            "scope": "carriageway",
            "isHazard": True,
            "branch": None,
            "direction": "W",
            "startKm": 2,
            "endKm": 3,
            "description": "Lane closed",
            "startedAt": "2020-05-17T08:30:15Z",
            "endsAt": None,
            "status": "active",
        }
    ]


def test_lists_an_event_that_ends_later():
    TrafficEventFactory(ends_at=get_time(minutes=1))

    assert len(read_json("/events")) == 1


@pytest.mark.parametrize(
    "values",
    [{"status": "cleared"}, {"started_at": get_time(days=1)}, {"ends_at": get_time(seconds=-1)}],
    ids=["cleared", "not started", "ended"],
)
def test_omits_an_inactive_event(values):
    TrafficEventFactory(**values)

    assert read_json("/events") == []


@pytest.mark.parametrize(
    ("values", "is_hazard"),
    [
        ({"type": "accident"}, True),
        ({"type": "queue"}, True),
        ({"type": "closure"}, True),
        ({"type": "closure", "scope": "lane"}, True),
        ({"type": "closure", "scope": "entry"}, False),
        ({"type": "closure", "scope": "exit"}, False),
        ({"type": "roadwork", "scope": "lane"}, False),
        ({"type": "weather"}, False),
        ({"type": "weather", "subtype": "ice"}, True),
        ({"type": "other"}, False),
        ({"type": "other", "subtype": "wrong_way_driver"}, True),
    ],
    ids=str,
)
def test_server_decides_what_is_a_hazard(values, is_hazard):
    TrafficEventFactory(**values)

    assert read_json("/events")[0]["isHazard"] is is_hazard


class TestPlannedEvents:
    def test_lists_those_that_start_within_seven_days_earliest_first(self):
        for hours in [-1, 167, 2, 169]:
            TrafficEventFactory(id=f"in {hours} h", started_at=get_time(hours=hours))

        assert [event["id"] for event in read_json("/events/planned")] == ["in 2 h", "in 167 h"]

    def test_omits_a_cleared_event(self):
        TrafficEventFactory(started_at=get_time(hours=2), status="cleared")

        assert read_json("/events/planned") == []
