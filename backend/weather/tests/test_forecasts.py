from datetime import UTC, date, datetime

import pytest

from core.tests.helpers import read_json
from weather.tests.factories import ForecastFactory

pytestmark = pytest.mark.django_db


def test_forecast_has_every_field(time_machine):
    time_machine.move_to(datetime(2030, 5, 17, 8, tzinfo=UTC), tick=False)
    ForecastFactory()

    assert read_json("/forecasts") == [
        {
            "province": "Northshire",
            "date": "2030-05-17",
            "icon": "sunny",
            "minC": 4,
            "maxC": 12,
            "rainPct": 10,
            "windKmh": 8,
            "updatedAt": "2030-05-17T08:00:00Z",
        }
    ]


def test_lists_three_days_from_today_in_the_time_zone_of_the_road(time_machine, settings):
    settings.TIME_ZONE = "Europe/Athens"
    time_machine.move_to(datetime(2030, 5, 16, 23, tzinfo=UTC))
    for day in range(16, 21):
        ForecastFactory(date=date(2030, 5, day))

    dates = [forecast["date"] for forecast in read_json("/forecasts")]

    assert dates == ["2030-05-17", "2030-05-18", "2030-05-19"]
