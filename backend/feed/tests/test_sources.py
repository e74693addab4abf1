import pytest
from django.core.management import CommandError, call_command

from core.tests.helpers import read_json
from feed.tests.helpers import read_event_ids, read_stale_sections
from feed.tests.records import build_checkpoint, build_event, build_sensor_reading
from traffic.tests.factories import TrafficEventFactory

MINUTE_SECONDS = 60

pytestmark = pytest.mark.usefixtures("road", "frozen_time")


def read_event_types():
    return sorted(event["type"] for event in read_json("/events"))


def read_limits():
    return sorted(checkpoint["limitKmh"] for checkpoint in read_json("/static")["checkpoints"])


class TestOwnership:
    def test_snapshot_leaves_the_records_of_another_source(self, publish, publish_as_other):
        publish(events=[build_event()], checkpoints=[build_checkpoint()])

        publish_as_other(events=[], checkpoints=[])

        assert (read_event_types(), read_limits()) == (["accident"], [70])

    def test_two_sources_may_use_the_same_id(self, publish, publish_as_other):
        publish(events=[build_event()], checkpoints=[build_checkpoint()])

        publish_as_other(
            events=[build_event(type="roadwork")], checkpoints=[build_checkpoint(limitKmh=50)]
        )

        assert (read_event_types(), read_limits()) == (["accident", "roadwork"], [50, 70])

    def test_record_keeps_its_public_id_when_its_namesake_is_cleared(
        self, publish, publish_as_other
    ):
        publish(events=[build_event()])
        publish_as_other(events=[build_event()])
        expected_ids = read_event_ids() - {"event-1"}

        publish(events=[])
        publish_as_other(events=[build_event(endKm=5)])

        assert read_event_ids() == expected_ids

    def test_each_source_has_its_own_document_order(self, publish, publish_as_other):
        publish(events=[])

        publish_as_other(generatedAt="2020-05-17T08:30:00Z", events=[build_event()])

        assert read_event_ids() == {"event-1"}

    @pytest.mark.parametrize("item", [{"Id": "x", "type": "queue"}, {"id": ""}, None], ids=str)
    def test_snapshot_with_an_unidentified_record_clears_nothing(self, publish, item):
        publish(events=[build_event()], checkpoints=[build_checkpoint()])

        result = publish(events=[item], checkpoints=[item])

        assert (read_event_types(), read_limits()) == (["accident"], [70])
        assert "clears nothing" in result["errors"][0]["message"]

    def test_removed_source_loses_its_records(self, publish, publish_as_other):
        publish(events=[build_event()])
        publish_as_other(events=[build_event(type="roadwork")], checkpoints=[build_checkpoint()])

        call_command("remove_feed_source", "other-system")

        assert (read_event_types(), read_limits()) == (["accident"], [])

    def test_removing_an_unknown_source_lists_the_known_ones(self, publish):
        publish()

        with pytest.raises(CommandError, match="operator-system"):
            call_command("remove_feed_source", "unknown")


class TestStaleSections:
    @pytest.mark.parametrize(("age_minutes", "expected"), [(15, []), (16, ["events"])])
    def test_events_go_stale_while_sensors_continue(
        self, publish, time_machine, age_minutes, expected
    ):
        publish(events=[])

        time_machine.shift(age_minutes * MINUTE_SECONDS)
        publish(sensorReadings=[build_sensor_reading()])

        assert read_stale_sections() == expected

    def test_limit_is_a_setting(self, publish, time_machine, settings):
        settings.FEED_STALE_MINUTES = 60
        publish(events=[])

        time_machine.shift(59 * MINUTE_SECONDS)

        assert read_stale_sections() == []

    def test_one_source_does_not_hide_that_another_stopped(
        self, publish, publish_as_other, time_machine
    ):
        publish(events=[])

        time_machine.shift(16 * MINUTE_SECONDS)
        publish_as_other(events=[])

        assert read_stale_sections() == ["events"]

    @pytest.mark.parametrize("item", [{"Id": "x"}, build_event(type="crash")], ids=["id", "type"])
    def test_snapshot_that_cannot_be_used_is_not_fresh(self, publish, time_machine, item):
        publish(events=[])

        time_machine.shift(16 * MINUTE_SECONDS)
        publish(events=[item])

        assert read_stale_sections() == ["events"]

    def test_section_that_is_not_an_array_is_not_fresh(self, publish):
        publish(events={"id": "x"})

        assert read_stale_sections() == ["events"]

    def test_desk_is_never_stale(self, publish, time_machine):
        TrafficEventFactory()

        time_machine.shift(600 * MINUTE_SECONDS)
        publish(sensorReadings=[build_sensor_reading(speedKmh=8)])

        assert read_stale_sections() == []

    def test_removed_source_is_not_stale(self, publish, time_machine):
        publish(events=[])
        time_machine.shift(16 * MINUTE_SECONDS)

        call_command("remove_feed_source", "operator-system")

        assert read_stale_sections() == []
