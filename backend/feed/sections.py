from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from feed import records, writers


@dataclass(frozen=True)
class Section:
    serializer_class: type[records.RecordSerializer]
    write: Callable[[writers.Batch], None]
    # True if the document's generatedAt orders the records, which have no time of their own.
    is_ordered_by_document: bool = False
    # The age at which the desk sees the section as stale.
    stale_after: timedelta = timedelta(minutes=15)


SECTIONS = {
    "events": Section(
        records.FeedEventSerializer, writers.write_events, is_ordered_by_document=True
    ),
    "travelTimes": Section(records.FeedTravelTimeSerializer, writers.write_travel_times),
    "sensorReadings": Section(records.FeedSensorReadingSerializer, writers.write_sensor_readings),
    "checkpoints": Section(
        records.FeedCheckpointSerializer,
        writers.write_checkpoints,
        is_ordered_by_document=True,
        stale_after=timedelta(days=1),
    ),
    "fuelPrices": Section(
        records.FeedFuelPriceSerializer, writers.write_fuel_prices, stale_after=timedelta(days=7)
    ),
    "forecasts": Section(
        records.FeedForecastSerializer,
        writers.write_forecasts,
        is_ordered_by_document=True,
        stale_after=timedelta(days=1),
    ),
}
