from collections.abc import Set
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from feed.models import FeedSource
from road.carriageways import Carriageways, load_carriageways
from road.models import Checkpoint, Road, RoadSegment, ServiceArea, Source
from traffic.models import TrafficEvent


@dataclass
class FeedContext:
    """One document's source, and the stored data that its records are validated against."""

    road: Road
    source: FeedSource
    # The time from which the document's freshness counts; None if it cannot count as fresh.
    usable_at: datetime | None
    kept_event_ids: Set[str]

    @cached_property
    def segment_by_id(self) -> dict[str, RoadSegment]:
        return {segment.id: segment for line in self.carriageways for segment in line.segments}

    @cached_property
    def carriageways(self) -> Carriageways:
        return load_carriageways()

    @cached_property
    def service_area_ids(self) -> set[str]:
        return set(ServiceArea.objects.values_list("id", flat=True))

    @cached_property
    def desk_event_ids(self) -> set[str]:
        return set(TrafficEvent.objects.filter(source=Source.DESK).values_list("id", flat=True))

    @cached_property
    def reserved_checkpoint_ids(self) -> set[str]:
        return set(Checkpoint.objects.exclude(source=Source.FEED).values_list("id", flat=True))
