from road.carriageways import Carriageways
from road.validation import FieldValues, clean_km, select_carriageway, validate_time_window
from traffic.models import EventSubtype, EventType

INCIDENT_SUBTYPES = {
    EventSubtype.STOPPED_VEHICLE,
    EventSubtype.WRONG_WAY_DRIVER,
    EventSubtype.OBSTACLE,
    EventSubtype.PERSON_OR_ANIMAL,
}


def is_incident(values: FieldValues) -> bool:
    """Whether the event cannot be planned, so that a start in the future is a clock error."""
    if values["type"] == EventType.OTHER:
        return values["subtype"] in INCIDENT_SUBTYPES
    return values["type"] == EventType.ACCIDENT


def clean_event(values: FieldValues, carriageways: Carriageways) -> FieldValues:
    """Validate the time window and the km range, and put the range in driving order.

    An event without `end_km` is at a single point.
    """
    validate_time_window(values["started_at"], values.get("ends_at"), end_field="ends_at")
    carriageway = select_carriageway(values, carriageways)
    start_km = end_km = clean_km(values["start_km"], carriageway, field="start_km")
    if values.get("end_km") is not None:
        end_km = clean_km(values["end_km"], carriageway, field="end_km")
    start_km, end_km = sorted((start_km, end_km), reverse=carriageway.is_km_descending)
    return {**values, "branch": carriageway.branch, "start_km": start_km, "end_km": end_km}
