import pytest

from core.tests.helpers import get_time, read_json
from road.models import Checkpoint
from road.tests.factories import CheckpointFactory
from traffic.broadcasts import broadcast_changes
from traffic.models import EventType, TrafficEvent
from traffic.queues import QUEUE_SOURCE_NAME
from traffic.tasks import broadcast_due_changes
from traffic.tests.factories import TrafficEventFactory
from traffic.tests.helpers import SEGMENT_ID, store_explicit_time

pytestmark = pytest.mark.usefixtures("frozen_time")


@pytest.fixture
def broadcast(emit, run_commit_hooks):
    """Run a broadcast, and return the payloads that it emitted under `name`."""

    def collect_payloads(name=None, function=broadcast_changes):
        emit.reset_mock()
        with run_commit_hooks():
            function()
        return [call.args[1] for call in emit.call_args_list if name in (None, call.args[0])]

    return collect_payloads


def test_emits_nothing_before_the_commit(emit):
    TrafficEventFactory()

    broadcast_changes()

    emit.assert_not_called()


def test_emits_nothing_without_a_change(broadcast):
    TrafficEventFactory(type="closure")
    CheckpointFactory()
    broadcast()

    assert broadcast() == []


def test_a_refetch_after_the_broadcast_contains_the_event(broadcast, client):
    client.get("/events")
    TrafficEventFactory()

    broadcast()

    assert len(client.get("/events").json()) == 1


class TestEvents:
    @pytest.mark.parametrize("event_type", EventType.values)
    def test_new_event_is_sent_as_the_list_shows_it(self, broadcast, event_type):
        TrafficEventFactory(type=event_type)

        assert broadcast("road:alert") == read_json("/events")

    @pytest.mark.parametrize(
        "changes", [{"start_km": 1}, {"type": "closure"}, {"description": "Changed"}], ids=str
    )
    def test_changed_event_is_sent_again(self, broadcast, changes):
        TrafficEventFactory()
        broadcast()

        TrafficEvent.objects.update(**changes)

        assert broadcast("road:alert") == read_json("/events")

    def test_cleared_event_is_sent_by_id(self, broadcast):
        TrafficEventFactory(id="a")
        broadcast()

        TrafficEvent.objects.update(status="cleared")

        assert broadcast("road:clear") == [{"eventIds": ["a"]}]

    def test_reactivated_event_is_sent_again(self, broadcast):
        TrafficEventFactory()
        broadcast()
        TrafficEvent.objects.update(status="cleared")
        broadcast()

        TrafficEvent.objects.update(status="active")

        assert len(broadcast("road:alert")) == 1

    def test_scheduled_event_is_sent_when_it_starts(self, broadcast, time_machine):
        TrafficEventFactory(started_at=get_time(hours=1))
        count_before_start = len(broadcast("road:alert"))

        time_machine.shift(3600)

        assert (count_before_start, len(broadcast("road:alert", broadcast_due_changes))) == (0, 1)

    def test_event_is_cleared_when_it_ends(self, broadcast, time_machine):
        TrafficEventFactory(id="a", ends_at=get_time(hours=1))
        broadcast()

        time_machine.shift(3600)

        assert broadcast("road:clear", broadcast_due_changes) == [{"eventIds": ["a"]}]

    @pytest.mark.parametrize(("remaining_minutes", "expected_count"), [(60, 2), (5, 7)])
    def test_end_that_is_postponed_every_minute_is_sent_only_now_and_then(
        self, broadcast, time_machine, remaining_minutes, expected_count
    ):
        TrafficEventFactory(ends_at=get_time(minutes=remaining_minutes))
        broadcast()

        payloads = []
        for _ in range(30):
            time_machine.shift(60)
            TrafficEvent.objects.update(ends_at=get_time(minutes=remaining_minutes))
            payloads += broadcast("road:alert")

        assert len(payloads) == expected_count

    @pytest.mark.parametrize("minutes", [119, 125])
    def test_other_change_of_the_end_is_sent_at_once(self, broadcast, minutes):
        TrafficEventFactory(ends_at=get_time(hours=2))
        broadcast()

        TrafficEvent.objects.update(ends_at=get_time(minutes=minutes))

        assert len(broadcast("road:alert")) == 1


class TestSensorQueues:
    """The test road has a junction at km 6."""

    @pytest.fixture(autouse=True)
    def _sent_queue(self, frozen_time, broadcast):
        TrafficEventFactory(type="queue", start_km=3, end_km=9, feed_source=QUEUE_SOURCE_NAME)
        broadcast()

    @pytest.mark.parametrize(
        "changes", [{"start_km": 2}, {"start_km": 4}, {"end_km": 10}, {"end_km": 6}], ids=str
    )
    def test_change_that_can_affect_a_warning_is_sent_at_once(self, broadcast, changes):
        TrafficEvent.objects.update(**changes)

        assert broadcast("road:alert") == read_json("/events")

    @pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(179, 0), (180, 1)])
    def test_head_that_recedes_within_its_segment_is_sent_after_three_minutes(
        self, broadcast, time_machine, elapsed_seconds, expected_count
    ):
        TrafficEvent.objects.update(end_km=8)

        time_machine.shift(elapsed_seconds)

        assert len(broadcast("road:alert")) == expected_count


class TestCheckpoints:
    def test_only_the_changed_checkpoint_is_sent(self, broadcast):
        CheckpointFactory(id="a", km=1)
        CheckpointFactory(id="b", km=2)
        broadcast()

        Checkpoint.objects.filter(id="b").update(limit_kmh=60)

        assert broadcast("road:checkpoints") == [
            {"checkpoints": read_json("/static")["checkpoints"][1:], "removedIds": []}
        ]

    def test_removed_checkpoint_is_sent_by_id(self, broadcast):
        CheckpointFactory(id="a")
        broadcast()

        Checkpoint.objects.all().delete()

        assert broadcast("road:checkpoints") == [{"checkpoints": [], "removedIds": ["a"]}]


class TestDelays:
    @pytest.mark.parametrize(
        ("previous_minutes", "minutes", "expected_count"),
        [(5, 13.9, 0), (13.9, 14, 1), (14, 30, 0), (14, 13.9, 1)],
    )
    def test_travel_time_is_sent_when_its_delay_crosses_ten_minutes(
        self, broadcast, previous_minutes, minutes, expected_count
    ):
        store_explicit_time(minutes=previous_minutes)
        broadcast()

        store_explicit_time(minutes=minutes)

        assert broadcast("road:delay") == read_json("/traveltimes") * expected_count

    def test_segment_is_sent_when_it_closes(self, broadcast):
        TrafficEventFactory(type="closure")

        [travel_time] = broadcast("road:delay")

        assert (travel_time["segmentId"], travel_time["speedState"]) == (SEGMENT_ID, "closed")

    def test_reopened_segment_without_data_is_sent_as_stale(self, broadcast):
        TrafficEventFactory(type="closure")
        broadcast()

        TrafficEvent.objects.update(status="cleared")

        [travel_time] = broadcast("road:delay")
        assert travel_time["speedState"] != "closed"
        assert travel_time["updatedAt"] < get_time(minutes=-16).isoformat()
