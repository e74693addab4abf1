from traffic.models.broadcasts import Broadcast, BroadcastKind
from traffic.models.events import (
    DESCRIPTION_MAX_LENGTH,
    PLANNING_HORIZON,
    SOURCE_NAME_MAX_LENGTH,
    EventScope,
    EventStatus,
    EventSubtype,
    EventType,
    TrafficEvent,
)
from traffic.models.history import EventChange
from traffic.models.measurements import SensorReading, SpeedState, TravelTime, Trend

__all__ = [
    "DESCRIPTION_MAX_LENGTH",
    "PLANNING_HORIZON",
    "SOURCE_NAME_MAX_LENGTH",
    "Broadcast",
    "BroadcastKind",
    "EventChange",
    "EventScope",
    "EventStatus",
    "EventSubtype",
    "EventType",
    "SensorReading",
    "SpeedState",
    "TrafficEvent",
    "TravelTime",
    "Trend",
]
