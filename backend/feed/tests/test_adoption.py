"""The records that were stored before records had owners."""

from datetime import UTC, datetime

import pytest
from django.utils import timezone

from feed.models import FeedSource
from feed.source_names import UNKNOWN_SOURCE_NAME
from feed.tests.helpers import read_event_ids
from feed.tests.records import build_event
from traffic.models import TrafficEvent
from traffic.tests.factories import TrafficEventFactory

# What version 1.0 stored for `build_event()`.
STORED_DIGEST = "126faa22d102c53b"


@pytest.fixture(autouse=True)
def _unowned_event(road):
    TrafficEventFactory(
        id="event-1",
        started_at=datetime(2020, 5, 17, 8, 30, tzinfo=UTC),
        source="feed",
        feed_source=UNKNOWN_SOURCE_NAME,
        feed_id="event-1",
        feed_digest=STORED_DIGEST,
    )
    mark_as_migrated("operator-system")


def mark_as_migrated(name):
    FeedSource.objects.create(name=name, migrated_at=timezone.now())


def test_listed_record_keeps_its_id(publish):
    publish(events=[build_event(endKm=5)])

    assert read_event_ids() == {"event-1"}


def test_its_publisher_clears_it(publish):
    publish(events=[])

    assert read_event_ids() == set()


def test_desk_clearance_survives_the_same_record(publish):
    TrafficEvent.objects.update(status="cleared")

    publish(events=[build_event()])

    assert read_event_ids() == set()


def test_newer_source_neither_clears_nor_replaces_it(publish_as_other):
    publish_as_other(events=[build_event(type="roadwork")])

    assert TrafficEvent.objects.filter_active(timezone.now()).get(id="event-1").type == "accident"


class TestTwoMigratedSources:
    @pytest.fixture(autouse=True)
    def _other_source(self):
        mark_as_migrated("other-system")

    def test_one_does_not_clear_it_while_the_other_may_claim_it(self, publish_as_other):
        publish_as_other(events=[])

        assert read_event_ids() == {"event-1"}

    def test_it_is_cleared_once_both_omit_it(self, publish, publish_as_other):
        publish_as_other(events=[])

        publish(events=[])

        assert read_event_ids() == set()

    def test_it_is_cleared_if_the_other_stays_silent(self, publish, time_machine):
        time_machine.move_to(timezone.now())
        time_machine.shift(16 * 60)

        publish(events=[])

        assert read_event_ids() == set()
