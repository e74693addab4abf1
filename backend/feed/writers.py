"""Storage of each feed section's valid records, in a constant number of queries."""

from django.utils import timezone

from core.digests import compute_json_digest
from core.persistence import upsert_newest_rows, upsert_rows
from feed.adoption import adopt_records
from feed.batches import Batch
from road.models import Checkpoint, FuelPrice, Source
from road.validation import FieldValues
from traffic.models import SensorReading, TrafficEvent, TravelTime
from traffic.record_ids import IdAllocator
from traffic.sensors import store_sensor_readings
from traffic.snapshots import apply_event_snapshot
from traffic.travel_times import store_travel_times
from weather.models import Forecast


def compute_record_digest(record: FieldValues) -> str:
    return compute_json_digest(sorted(record.items()))


def write_events(batch: Batch) -> None:
    source = batch.feed.source
    adopt_records(TrafficEvent.objects.all(), source, batch.listed_ids)
    accepted_ids = {record["id"] for record in batch.records}
    kept_ids = (batch.rejected_ids - accepted_ids).union(batch.feed.kept_event_ids)
    if batch.has_unidentified_record:
        owned_events = TrafficEvent.objects.filter(feed_source=source.name)
        kept_ids = set(owned_events.values_list("feed_id", flat=True))
    events = [event for record in batch.records for event in record["events"]]
    apply_event_snapshot(events, source_name=source.name, kept_feed_ids=kept_ids)


def write_travel_times(batch: Batch) -> None:
    store_travel_times([TravelTime(**record) for record in batch.records], is_derived=False)


def write_sensor_readings(batch: Batch) -> None:
    readings = [SensorReading(**record) for record in batch.records]
    store_sensor_readings(readings, batch.feed.carriageways)


def write_checkpoints(batch: Batch) -> None:
    source = batch.feed.source
    adopt_records(Checkpoint.objects.all(), source, batch.listed_ids)
    owned_checkpoints = Checkpoint.objects.filter(feed_source=source.name)
    if not batch.has_unidentified_record:
        owned_checkpoints.exclude(feed_id__in=batch.listed_ids).delete()

    id_by_feed_id = dict(owned_checkpoints.values_list("feed_id", "id"))
    allocator = IdAllocator(Checkpoint, source.name, batch.listed_ids)
    checkpoints = [
        Checkpoint(**record, source=Source.FEED, feed_source=source.name, feed_id=record["id"])
        for record in batch.records
    ]
    for checkpoint in checkpoints:
        feed_id = checkpoint.feed_id
        checkpoint.id = id_by_feed_id.get(feed_id) or allocator.allocate_id(feed_id)
    upsert_rows(Checkpoint, checkpoints)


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
