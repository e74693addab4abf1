import pytest
from django.core.exceptions import ValidationError

from core.tests.helpers import get_time, read_json
from road.models import MAIN_LINE
from road.tests.factories import BRANCH, create_branch
from traffic.models import TrafficEvent
from traffic.services import clear_events, correct_event, publish_event
from traffic.tasks import purge_past_events
from traffic.tests.factories import TrafficEventFactory

STOPPED_VEHICLE = {
    "event_type": "other",
    "subtype": "stopped_vehicle",
    "branch": MAIN_LINE,
    "direction": "W",
    "km": 4,
    "author": "operator",
}


def test_published_event_is_broadcast(emit, run_commit_hooks):
    with run_commit_hooks():
        publish_event(**STOPPED_VEHICLE)

    emit.assert_called_once_with("road:alert", read_json("/events")[0], room=None)


def test_point_outside_the_road_is_refused():
    with pytest.raises(ValidationError, match="outside the road"):
        publish_event(**{**STOPPED_VEHICLE, "km": 40})


def test_corrected_event_keeps_its_id():
    create_branch()
    event = publish_event(**STOPPED_VEHICLE)

    correct_event(event_id=event.id, **{**STOPPED_VEHICLE, "branch": BRANCH, "km": 9})

    [row] = read_json("/events")
    assert (row["id"], row["branch"], row["startKm"], row["endKm"]) == (event.id, BRANCH, 9, 9)


def test_correction_does_not_revive_a_cleared_event():
    event = publish_event(**STOPPED_VEHICLE)
    clear_events(event_ids=[event.id], author="operator")

    correct_event(event_id=event.id, **{**STOPPED_VEHICLE, "km": 9})

    assert read_json("/events") == []


def test_purges_only_the_events_that_are_long_over_and_no_longer_listed():
    TrafficEventFactory(id="recent", status="cleared", updated_at=get_time(days=-29))
    old = {"updated_at": get_time(days=-31), "started_at": get_time(days=-40)}
    TrafficEventFactory(id="active", **old)
    TrafficEventFactory(id="listed", status="cleared", feed_digest="digest", **old)
    TrafficEventFactory(id="cleared", status="cleared", **old)
    TrafficEventFactory(id="ended", ends_at=get_time(days=-31), **old)

    purge_past_events()

    assert {event.id for event in TrafficEvent.objects.all()} == {"recent", "active", "listed"}
