import gzip
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from core.downloads import DownloadError
from core.tables import TableError
from core.tests.helpers import get_real_data_path, read_json
from feed.models import FeedSource
from feed.tasks import pull_fuel_prices
from road.models import FuelPrice, ServiceArea
from road.tests.factories import FuelPriceFactory, ServiceAreaFactory

HEADER = ["Estrazione del 2030-05-17", "idImpianto|descCarburante|prezzo|isSelf|dtComu"]
TIME = "02/05/2030 07:30:15"
DIESEL_ROW = f"71|Gasolio|1.789|1|{TIME}"
PRICES_URL = "https://prices.example/prezzo_alle_8.csv"


@pytest.fixture(autouse=True)
def _area_71(road, time_machine):
    time_machine.move_to(datetime(2030, 5, 17, 9, tzinfo=UTC), tick=False)
    ServiceAreaFactory(id="71")


def build_file(*rows):
    return "\n".join([*HEADER, *rows]).encode()


def import_path(path):
    output = StringIO()
    call_command("import_fuel_prices", path, stdout=output)
    return output.getvalue()


@pytest.fixture
def run_import(tmp_path):
    def import_content(content):
        path = tmp_path / "prices.csv"
        path.write_bytes(content)
        return import_path(path)

    return import_content


def read_prices():
    return [price for area in read_json("/static")["serviceAreas"] for price in area["prices"]]


@pytest.mark.parametrize(
    "content",
    [
        build_file(DIESEL_ROW),
        gzip.compress(build_file(DIESEL_ROW)),
        build_file(DIESEL_ROW).replace(b"|", b";"),
        build_file(DIESEL_ROW).replace(b"1.789", b"1,789"),
        build_file(f"71.0|Gasolio|1.789|1.0|{TIME}"),
    ],
    ids=["as published", "gzipped", "semicolons", "decimal comma", "decimal format"],
)
def test_row_becomes_a_price_with_its_italian_time(run_import, content):
    run_import(content)

    assert read_prices() == [
        {
            "fuel": "diesel",
            "eurPerLitre": 1.789,
            "isAttended": False,
            "updatedAt": "2030-05-02T05:30:15Z",
        }
    ]


def test_only_the_four_standard_fuels_are_taken(run_import):
    names = ["Benzina", "Gasolio", "GPL", "Metano", "Blue Diesel", "Benzina speciale"]

    run_import(build_file(*(f"71|{name}|1.{index}|1|{TIME}" for index, name in enumerate(names))))

    prices = {price["fuel"]: price["eurPerLitre"] for price in read_prices()}
    assert prices == {"petrol": 1.0, "diesel": 1.1, "lpg": 1.2, "methane": 1.3}


def test_self_service_price_wins_over_a_newer_attended_one(run_import):
    run_import(build_file(DIESEL_ROW, "71|Gasolio|2.1|0|03/05/2030 07:30:15"))

    assert [price["eurPerLitre"] for price in read_prices()] == [1.789]


def test_attended_price_is_marked(run_import):
    run_import(build_file(f"71|GPL|0.8|0|{TIME}"))

    assert [price["isAttended"] for price in read_prices()] == [True]


def test_station_id_replaces_the_id_of_its_area(run_import):
    ServiceArea.objects.update(station_id="72")

    run_import(build_file(DIESEL_ROW, f"72|Gasolio|1.5|1|{TIME}"))

    assert [price["eurPerLitre"] for price in read_prices()] == [1.5]


def test_rows_of_other_stations_are_not_validated(run_import):
    assert run_import(build_file(DIESEL_ROW, "99|Gasolio|n/a||")) == "Imported prices: 1.\n"


def test_newer_stored_price_is_kept_and_counted(run_import):
    FuelPriceFactory(service_area=ServiceArea.objects.get(), eur_per_litre="1.700")

    output = run_import(build_file(DIESEL_ROW))

    assert [price["eurPerLitre"] for price in read_prices()] == [1.7]
    assert output == "Imported prices: 0.\nSkipped, older than the stored price: 1.\n"


def test_implausible_price_is_rejected_alone(run_import):
    output = run_import(build_file(DIESEL_ROW, f"71|GPL|0.001|0|{TIME}"))

    assert output.startswith("Imported prices: 1.\nRejected line 4: eurPerLitre: ")


@pytest.mark.parametrize(
    ("content", "pattern"),
    [
        (build_file(DIESEL_ROW, f"71|GPL|n/a|0|{TIME}"), "line 4: prezzo: "),
        (build_file(DIESEL_ROW, f"71|GPL|0.8|2|{TIME}"), "line 4: isSelf: "),
        (build_file(DIESEL_ROW, "71|GPL|0.8|0|05/16/2030 07:30"), "line 4: dtComu: .*day-first"),
        (build_file(f"99|GPL|0.8|0|{TIME}"), "No idImpianto .* id or stationId"),
        (b"<html>Maintenance</html>", "Expected a CSV header with the columns idImpianto"),
        (gzip.compress(build_file(DIESEL_ROW))[:-12], "gzip data is damaged"),
    ],
    ids=["price", "isSelf", "time", "other stations", "web page", "truncated"],
)
def test_invalid_file_names_the_cause_and_changes_nothing(run_import, content, pattern):
    with pytest.raises(CommandError, match=pattern):
        run_import(content)

    assert not FuelPrice.objects.exists()


def test_real_file_gives_32_prices_on_the_real_main_line():
    call_command("import_road", get_real_data_path("fi-pi-li/road.geojson"), stdout=StringIO())

    output = import_path(get_real_data_path("fuel-prices/prezzo_alle_8.csv.gz"))

    assert output == "Imported prices: 32.\nService areas with no price in the file: 60850.\n"


class TestPull:
    @pytest.fixture
    def route(self, settings, respx_mock):
        settings.FUEL_PRICES_URL = PRICES_URL
        return respx_mock.get(PRICES_URL).respond(content=build_file(DIESEL_ROW))

    def test_does_nothing_without_an_address(self):
        pull_fuel_prices()

        assert not FeedSource.objects.exists()

    def test_stores_the_prices(self, route):
        pull_fuel_prices()

        assert [price["eurPerLitre"] for price in read_prices()] == [1.789]

    def test_downloads_once_a_day(self, route, time_machine):
        for _ in range(30):
            pull_fuel_prices()
            time_machine.shift(timedelta(hours=1))

        assert route.call_count == 2

    def test_failed_pull_is_repeated(self, route):
        route.respond(503)
        with pytest.raises(DownloadError):
            pull_fuel_prices()
        route.respond(content=build_file(DIESEL_ROW))

        pull_fuel_prices()

        assert FuelPrice.objects.exists()

    def test_invalid_file_is_recorded_for_the_desk(self, route):
        route.respond(content=b"<html>Maintenance</html>")

        with pytest.raises(TableError):
            pull_fuel_prices()

        assert "Expected a CSV header" in FeedSource.objects.get().pull_error
