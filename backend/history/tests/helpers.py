from core.tests.helpers import read_json

SEGMENT_ID = "w-alpha-bravo"
MONDAY = 1
MONDAYS = ["2030-04-01", "2030-04-08", "2030-04-15"]
# 08:00 to 08:15.
MORNING_SLOT = 32


def read_usual_minutes(weekday=MONDAY):
    """Return the test segment's minutes by slot index, without the null ones."""
    sections = read_json(f"/traveltimes/usual/{weekday}")["sections"]
    minutes = next((item["minutes"] for item in sections if item["segmentId"] == SEGMENT_ID), [])
    return {index: value for index, value in enumerate(minutes) if value is not None}
