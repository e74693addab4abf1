import pytest

from core.tests.helpers import get_time, read_json
from feed.tests import paths
from feed.tests.helpers import get_form_errors, read_version
from feed.tests.records import build_fuel_price, format_relative_time
from road.tests.factories import FuelPriceFactory

pytestmark = pytest.mark.usefixtures("road")


@pytest.fixture
def price(road):
    return FuelPriceFactory(service_area__id="area-1", updated_at=get_time(days=-2))


def edit_price(desk_client, price, text):
    data = {"service_area": "area-1", "fuel": price.fuel, "eur_per_litre": text}
    return desk_client.post(f"{paths.FUEL_PRICES_PATH}{price.pk}/change/", data)


def test_edit_changes_the_version(desk_client, price):
    previous_version = read_version()

    edit_price(desk_client, price, "1.850")

    assert read_version() != previous_version


def test_edit_outlasts_an_older_price_from_the_feed(desk_client, price, publish):
    edit_price(desk_client, price, "1,850")

    publish(fuelPrices=[build_fuel_price(updatedAt=format_relative_time(days=-1))])

    assert read_json("/static")["serviceAreas"][0]["prices"][0]["eurPerLitre"] == 1.85


@pytest.mark.parametrize(("age_days", "is_stale"), [(6.9, False), (7.1, True)])
def test_price_is_stale_after_seven_days(desk_client, age_days, is_stale):
    FuelPriceFactory(updated_at=get_time(days=-age_days))

    assert ("Stale" in desk_client.get(paths.FUEL_PRICES_PATH).text) == is_stale


def test_italian_list_has_a_decimal_comma(desk_client):
    FuelPriceFactory(eur_per_litre="1.824")

    page = desk_client.get(paths.FUEL_PRICES_PATH, headers={"Accept-Language": "it"}).text

    assert 'value="1,824"' in page


@pytest.mark.usefixtures("price")
def test_list_has_no_action_that_enter_would_run_instead_of_save(desk_client):
    assert 'name="index"' not in desk_client.get(paths.FUEL_PRICES_PATH).text


def test_price_out_of_range_is_refused(desk_client, price):
    assert list(get_form_errors(edit_price(desk_client, price, "0"))) == ["eur_per_litre"]
