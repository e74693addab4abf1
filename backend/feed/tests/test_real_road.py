import csv
from io import StringIO

import pytest
from django.core.management import call_command

from core.tests.helpers import get_real_data_path, read_json

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("road_name", "expected_name"),
    [
        ("road.geojson", "expected-km.csv"),
        ("road-with-pisa-branch.geojson", "expected-km-pisa-branch.csv"),
    ],
)
def test_imported_km_agree_with_the_independent_values_within_30_m(road_name, expected_name):
    directory = get_real_data_path("fi-pi-li")
    rows = csv.DictReader((directory / expected_name).read_text().splitlines())
    expected_km_by_id = {row["id"]: float(row["km"]) for row in rows}

    call_command("import_road", directory / road_name, stdout=StringIO())

    static_data = read_json("/static")
    points = static_data["checkpoints"] + static_data["serviceAreas"]
    km_by_id = {point["id"]: point["km"] for point in points if point["id"] in expected_km_by_id}
    assert km_by_id == pytest.approx(expected_km_by_id, abs=0.03)
