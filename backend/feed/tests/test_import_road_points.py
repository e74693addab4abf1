import pytest
from django.core.management import CommandError

from cameras.models import Camera
from core.tests.helpers import read_json
from feed.tests.road_files import build_branch_features
from road.models import Checkpoint, ServiceArea
from road.tests.factories import BRANCH, get_branch_position, get_position

pytestmark = pytest.mark.django_db


@pytest.fixture
def import_points(run_import, features, tmp_path):
    """Import the forked test road, without its own points, and a CSV of `lines`."""
    lines_and_junctions = {
        name: feature
        for name, feature in (features | build_branch_features()).items()
        if feature["properties"]["type"] in {"carriageway", "junction"}
    }

    def import_lines(*lines):
        path = tmp_path / "points.csv"
        path.write_text("\n".join(lines))
        run_import(lines_and_junctions, path)

    return import_lines


def test_one_table_has_every_type_of_point(import_points):
    import_points(
        "type,id,direction,km,name,kind,limitKmh,stationId",
        "checkpoint,12,E,2.5,,fixed,90,",
        "camera,camera-1,W,7,Overpass,,,",
        "service_area,area-1,W,11,Meadow,,,8614",
    )

    assert Checkpoint.objects.get().limit_kmh == 90
    assert Camera.objects.get().name == "Overpass"
    assert ServiceArea.objects.get().station_id == "8614"


@pytest.mark.parametrize("km", ["12.3", "12,3", "12+300", "km 12+300"])
def test_km_gives_the_position(import_points, km):
    import_points("type;id;direction;name;km", f"camera;a;W;Overpass;{km}")

    [camera] = read_json("/static")["cameras"]
    assert (camera["km"], camera["lng"]) == pytest.approx((12.3, get_position(12.3).lng), abs=5e-5)


def test_km_may_be_on_a_branch(import_points):
    import_points("type,id,direction,name,km,branch", "camera,a,W,Overpass,3,North")

    assert Camera.objects.get().lat == pytest.approx(get_branch_position(3).lat, abs=5e-5)


def test_coordinates_give_the_branch_and_km(import_points):
    coordinates = "{};{}".format(*get_branch_position(3)).replace(".", ",")

    import_points("Type;ID;Direction;Name;Latitude;Longitude", f"Camera;a;w;Overpass;{coordinates}")

    camera = Camera.objects.get()
    assert (camera.branch, camera.km) == (BRANCH, pytest.approx(3, abs=0.002))


def test_whole_numbers_may_have_a_decimal_format(import_points):
    import_points("type;id;direction;km;kind;limitKmh", "checkpoint;12,00;E;2;fixed;90,00")

    assert Checkpoint.objects.get(id="12").limit_kmh == 90


@pytest.mark.parametrize(
    ("row", "pattern"),
    [
        ("camera,a,W,Overpass,,,", "Either km, or both lat and lng"),
        ("camera,a,W,Overpass,7,45,", "lng: This field is required"),
        ("camera,a,W,Overpass,70,,", r"km 70 is outside the road \(km 0 to 15\)"),
        ("camera,a,W,Overpass,7+3000,,", "km: Expected a number"),
        ("junction,a,W,Delta,7,,", "type: Expected one of checkpoint, camera, service_area"),
    ],
)
def test_invalid_row_is_named_by_its_line(import_points, row, pattern):
    with pytest.raises(CommandError, match=rf"points.csv line 3 \(.*\): {pattern}"):
        import_points("type,id,direction,name,km,lat,lng", "", row)


def test_missing_column_is_named(import_points):
    with pytest.raises(CommandError, match=r"points\.csv: .*Missing: direction"):
        import_points("type,id,name,km", "camera,a,Overpass,7")
