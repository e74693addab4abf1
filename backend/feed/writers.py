"""Storage of each feed section's valid records, in a constant number of queries."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from core.digests import compute_json_digest
from core.persistence import upsert_newest_rows, upsert_rows
from feed.context import FeedContext
from road.models import Checkpoint, FuelPrice, Source
from road.validation import FieldValues
from traffic.alerts import broadcast_new_alerts
from traffic.models import EventStatus, SensorReading, TrafficEvent, TravelTime
from traffic.sensors import store_sensor_readings
from traffic.travel_times import store_travel_times
from weather.models import Forecast


@dataclass(frozen=True)
class Batch:
    """One validated section."""

    records: list[FieldValues]
    # Includes the ids of invalid records, which a snapshot must not clear.
    listed_ids: set[str]
    generated_at: datetime
    feed: FeedContext


def compute_record_digest(record: FieldValues) -> str:
    return compute_json_digest(sorted(record.items()))


def write_events(batch: Batch) -> None:
    """Write only the events that the feed changed, so that desk edits to others survive."""
    previously_listed = TrafficEvent.objects.filter(source=Source.FEED).exclude(feed_digest="")
    digest_by_id = dict(previously_listed.values_list("id", "feed_digest"))
    events = [
        TrafficEvent(**record, source=Source.FEED, feed_digest=compute_record_digest(record))
        for record in batch.records
    ]
    changed_events = [event for event in events if event.feed_digest != digest_by_id.get(event.id)]
    upsert_rows(TrafficEvent, changed_events)
    absent_ids = digest_by_id.keys() - batch.listed_ids
    TrafficEvent.objects.filter(id__in=absent_ids).update(
        status=EventStatus.CLEARED, feed_digest=""
    )
    broadcast_new_alerts()


def write_travel_times(batch: Batch) -> None:
    store_travel_times([TravelTime(**record) for record in batch.records], is_derived=False)


def write_sensor_readings(batch: Batch) -> None:
    readings = [SensorReading(**record) for record in batch.records]
    store_sensor_readings(readings, batch.feed.carriageways)


def write_checkpoints(batch: Batch) -> None:
    Checkpoint.objects.filter(source=Source.FEED).exclude(id__in=batch.listed_ids).delete()
    upsert_rows(Checkpoint, [Checkpoint(**record, source=Source.FEED) for record in batch.records])


def write_fuel_prices(batch: Batch) -> None:
    upsert_newest_rows(
        FuelPrice,
        [FuelPrice(**record) for record in batch.records],
        unique_fields=["service_area_id", "fuel"],
        time_field="updated_at",
    )


def write_forecasts(batch: Batch) -> None:
    """Write only the forecasts that the feed changed, so that desk edits to others survive."""
    stored_digests = set(Forecast.objects.values_list("feed_digest", flat=True))
    forecasts = [
        Forecast(**record, updated_at=batch.generated_at, feed_digest=compute_record_digest(record))
        for record in batch.records
    ]
    upsert_newest_rows(
        Forecast,
        [forecast for forecast in forecasts if forecast.feed_digest not in stored_digests],
        unique_fields=["province", "date"],
        time_field="updated_at",
    )
    Forecast.objects.filter(date__lt=timezone.localdate()).delete()
