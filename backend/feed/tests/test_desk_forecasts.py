import pytest

from core.tests.helpers import read_json
from feed.tests import paths
from feed.tests.helpers import get_form_errors
from weather.tests.factories import ForecastFactory

pytestmark = pytest.mark.usefixtures("road")


def edit_forecast(desk_client, **overrides):
    forecast = ForecastFactory()
    values = {"icon": "fog", "min_c": "-1,5", "max_c": "6", "rain_pct": "0", "wind_kmh": "3"}
    data = {"province": forecast.province, "date": forecast.date, **values, **overrides}
    return desk_client.post(f"{paths.FORECASTS_PATH}{forecast.pk}/change/", data)


def test_edit_is_published(desk_client):
    edit_forecast(desk_client)

    [forecast] = read_json("/forecasts")
    assert (forecast["icon"], forecast["minC"]) == ("fog", -1.5)


def test_minimum_above_the_maximum_is_refused(desk_client):
    assert list(get_form_errors(edit_forecast(desk_client, min_c="7"))) == ["max_c"]
