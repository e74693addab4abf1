from core.tests.helpers import get_time
from road.carriageways import load_carriageways
from road.models import MAIN_LINE
from traffic.models import SensorReading, TravelTime
from traffic.sensors import store_sensor_readings
from traffic.travel_times import store_travel_times

# 6 km long, and 4 minutes at free flow.
SEGMENT_ID = "w-alpha-bravo"


def store_reading(*, km=3, speed_kmh=90, age_minutes=0, direction="W", branch=MAIN_LINE):
    reading = SensorReading(
        branch=branch,
        direction=direction,
        km=km,
        speed_kmh=speed_kmh,
        measured_at=get_time(minutes=-age_minutes),
    )
    store_sensor_readings([reading], load_carriageways())


def store_explicit_time(*, minutes, age_minutes=0):
    travel_time = TravelTime(
        segment_id=SEGMENT_ID,
        minutes=minutes,
        speed_state="slow",
        updated_at=get_time(minutes=-age_minutes),
    )
    store_travel_times([travel_time], is_derived=False)
