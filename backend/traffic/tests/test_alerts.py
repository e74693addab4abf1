import pytest

from core.tests.helpers import get_time, read_json
from traffic.models import TrafficEvent
from traffic.tasks import broadcast_scheduled_alerts
from traffic.tests.factories import TrafficEventFactory


@pytest.fixture
def broadcast(emit, run_commit_hooks):
    def run_task():
        with run_commit_hooks():
            broadcast_scheduled_alerts()

    return run_task


@pytest.mark.parametrize("event_type", ["accident", "queue", "closure"])
def test_broadcasts_a_new_hazard_as_the_events_list_shows_it(broadcast, emit, event_type):
    TrafficEventFactory(type=event_type)

    broadcast()

    emit.assert_called_once_with("road:alert", read_json("/events")[0], room=None)


@pytest.mark.parametrize("event_type", ["roadwork", "weather", "other"])
def test_does_not_broadcast_other_types(broadcast, emit, event_type):
    TrafficEventFactory(type=event_type)

    broadcast()

    emit.assert_not_called()


def test_emits_nothing_before_the_commit(emit):
    TrafficEventFactory()

    broadcast_scheduled_alerts()

    emit.assert_not_called()


def test_does_not_broadcast_again_when_a_queue_grows(broadcast, emit):
    TrafficEventFactory(type="queue")
    broadcast()

    TrafficEvent.objects.update(start_km=1)
    broadcast()

    assert emit.call_count == 1


def test_broadcasts_a_scheduled_hazard_when_it_starts(broadcast, emit, time_machine):
    TrafficEventFactory(type="closure", started_at=get_time(hours=1))
    broadcast()
    count_before_start = emit.call_count

    time_machine.move_to(get_time(hours=1, seconds=1))
    broadcast()

    assert (count_before_start, emit.call_count) == (0, 1)


def test_broadcasts_again_after_reactivation(broadcast, emit):
    TrafficEventFactory()

    for status in ["active", "cleared", "active"]:
        TrafficEvent.objects.update(status=status)
        broadcast()

    assert emit.call_count == 2


def test_broadcasts_again_when_the_hazard_changes_type(broadcast, emit):
    TrafficEventFactory(type="queue")
    broadcast()

    TrafficEvent.objects.update(type="closure")
    broadcast()

    assert [call.args[1]["type"] for call in emit.call_args_list] == ["queue", "closure"]


def test_a_refetch_after_the_alert_contains_the_event(broadcast, client):
    client.get("/events")
    TrafficEventFactory()

    broadcast()

    assert len(client.get("/events").json()) == 1
