from traffic.models.events import (
    DESCRIPTION_MAX_LENGTH,
    EventScope,
    EventStatus,
    EventSubtype,
    EventType,
    RoadAlert,
    TrafficEvent,
)
from traffic.models.measurements import SensorReading, SpeedState, TravelTime, Trend

__all__ = [
    "DESCRIPTION_MAX_LENGTH",
    "EventScope",
    "EventStatus",
    "EventSubtype",
    "EventType",
    "RoadAlert",
    "SensorReading",
    "SpeedState",
    "TrafficEvent",
    "TravelTime",
    "Trend",
]
