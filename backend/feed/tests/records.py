"""Valid feed records for the test road."""

from django.utils import timezone

from core.tests.helpers import format_time, get_time


def format_relative_time(**offset):
    return format_time(get_time(**offset))


def build_event(**overrides):
    return {
        "id": "event-1",
        "type": "accident",
        "direction": "W",
        "startKm": 2,
        "endKm": 3,
        "description": "Right lane blocked",
        "startedAt": "2020-05-17T08:30:00Z",
        **overrides,
    }


def build_travel_time(**overrides):
    updated_at = format_relative_time()
    return {"segmentId": "w-alpha-bravo", "minutes": 8, "updatedAt": updated_at, **overrides}


def build_sensor_reading(**overrides):
    measured_at = format_relative_time()
    return {"direction": "W", "km": 8, "speedKmh": 60, "measuredAt": measured_at, **overrides}


def build_checkpoint(**overrides):
    return {
        "id": "mobile-1",
        "kind": "mobile",
        "direction": "W",
        "km": 4,
        "limitKmh": 70,
        **overrides,
    }


def build_fuel_price(**overrides):
    return {
        "serviceAreaId": "area-1",
        "fuel": "diesel",
        "eurPerLitre": 1.789,
        "updatedAt": format_relative_time(),
        **overrides,
    }


def build_forecast(**overrides):
    return {
        "province": "Northshire",
        "date": timezone.localdate().isoformat(),
        "icon": "rain",
        "minC": 4,
        "maxC": 12,
        "rainPct": 80,
        "windKmh": 15,
        **overrides,
    }


BUILDER_BY_SECTION = {
    "events": build_event,
    "travelTimes": build_travel_time,
    "sensorReadings": build_sensor_reading,
    "checkpoints": build_checkpoint,
    "fuelPrices": build_fuel_price,
    "forecasts": build_forecast,
}


def build_document():
    return {section: [build_record()] for section, build_record in BUILDER_BY_SECTION.items()}
