from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings

from feed import writers
from feed.batches import Batch
from feed.records.base import RecordSerializer
from feed.records.checkpoints import FeedCheckpointSerializer
from feed.records.events import FeedEventSerializer
from feed.records.forecasts import FeedForecastSerializer
from feed.records.fuel_prices import FeedFuelPriceSerializer
from feed.records.measurements import FeedSensorReadingSerializer, FeedTravelTimeSerializer


@dataclass(frozen=True)
class FeedSectionType:
    serializer_class: type[RecordSerializer]
    write: Callable[[Batch], None]
    # True if the document's generatedAt orders the records, which have no time of their own.
    is_ordered_by_document: bool = False
    # The age at which the section is stale. None means the FEED_STALE_MINUTES setting.
    max_age: timedelta | None = None

    @property
    def stale_after(self) -> timedelta:
        return self.max_age or timedelta(minutes=settings.FEED_STALE_MINUTES)


SECTION_TYPES = {
    "events": FeedSectionType(
        FeedEventSerializer, writers.write_events, is_ordered_by_document=True
    ),
    "travelTimes": FeedSectionType(FeedTravelTimeSerializer, writers.write_travel_times),
    "sensorReadings": FeedSectionType(FeedSensorReadingSerializer, writers.write_sensor_readings),
    "checkpoints": FeedSectionType(
        FeedCheckpointSerializer,
        writers.write_checkpoints,
        is_ordered_by_document=True,
        max_age=timedelta(days=1),
    ),
    "fuelPrices": FeedSectionType(
        FeedFuelPriceSerializer, writers.write_fuel_prices, max_age=timedelta(days=7)
    ),
    "forecasts": FeedSectionType(
        FeedForecastSerializer,
        writers.write_forecasts,
        is_ordered_by_document=True,
        max_age=timedelta(days=1),
    ),
}
SECTION_NAMES = ", ".join(SECTION_TYPES)
