from collections.abc import Callable
from dataclasses import dataclass

from feed import records, writers


@dataclass(frozen=True)
class Section:
    serializer_class: type[records.RecordSerializer]
    write: Callable[[writers.Batch], None]
    # True if the document's generatedAt orders the records, which have no time of their own.
    is_ordered_by_document: bool = False


SECTIONS = {
    "events": Section(
        records.FeedEventSerializer, writers.write_events, is_ordered_by_document=True
    ),
    "travelTimes": Section(records.FeedTravelTimeSerializer, writers.write_travel_times),
    "sensorReadings": Section(records.FeedSensorReadingSerializer, writers.write_sensor_readings),
    "checkpoints": Section(
        records.FeedCheckpointSerializer, writers.write_checkpoints, is_ordered_by_document=True
    ),
    "fuelPrices": Section(records.FeedFuelPriceSerializer, writers.write_fuel_prices),
    "forecasts": Section(
        records.FeedForecastSerializer, writers.write_forecasts, is_ordered_by_document=True
    ),
}
