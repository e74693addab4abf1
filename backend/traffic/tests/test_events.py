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
