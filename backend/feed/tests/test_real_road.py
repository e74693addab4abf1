import csv
from io import StringIO

import pytest
from django.core.management import call_command

from core.tests.helpers import get_real_data_path, read_json

pytestmark = pytest.mark.django_db


def test_imported_km_agree_with_the_independent_values_within_30_m():
    [expected_path] = get_real_data_path(".").glob("*/expected-km.csv")
    rows = csv.DictReader(expected_path.read_text().splitlines())
    expected_km_by_id = {row["id"]: float(row["km"]) for row in rows}

    call_command("import_road", expected_path.with_name("road.geojson"), stdout=StringIO())

    static_data = read_json("/static")
    points = static_data["checkpoints"] + static_data["serviceAreas"]
    assert {point["id"]: point["km"] for point in points} == pytest.approx(
        expected_km_by_id, abs=0.03
    )
