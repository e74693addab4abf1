import pytest
from django.core.management import CommandError

from core.tests.helpers import read_json
from feed.tests.road_files import (
    build_branch_features,
    build_features,
    get_coordinates,
    get_vertices,
)
from road.geometry import WGS84
from road.models import Checkpoint, RoadSegment, Source
from road.tests.factories import BRANCH, FORK_KM, CheckpointFactory
from traffic.tests.factories import TrafficEventFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def features():
    return build_features() | build_branch_features()


def get_branch_km_ranges():
    segments = RoadSegment.objects.filter(branch=BRANCH)
    return {segment.id: (segment.start_km, segment.end_km) for segment in segments}


def set_branch_kms(features, kms):
    for name, km in zip(["Bravo", "Delta", "Echo"], kms, strict=True):
        features[f"branch {name}"]["properties"]["km"] = km


def rotate_branch(features, degrees):
    fork = get_coordinates(FORK_KM)
    for name in build_branch_features():
        for vertex in get_vertices(features[name]):
            azimuth_degrees, _, distance_m = WGS84.inv(*fork, *vertex)
            vertex[:] = WGS84.fwd(*fork, azimuth_degrees + degrees, distance_m)[:2]


def test_road_lists_the_branch_with_its_destinations(run_import, features):
    run_import(features)

    assert read_json("/static")["road"]["branches"] == [
        {"name": BRANCH, "destinations": {"E": "Alpha", "W": "Echo"}}
    ]


def test_km_may_restart_at_0(run_import, features):
    run_import(features)

    assert get_branch_km_ranges() == {
        "w-bravo-delta": (0, 4),
        "w-delta-echo": (4, 10),
        "e-echo-delta": (10, 4),
        "e-delta-bravo": (4, 0),
    }


@pytest.mark.parametrize("kms", [(6, 10, 16), (10, 6, 0)], ids=["continued", "descending"])
def test_km_may_start_at_any_value(run_import, features, kms):
    set_branch_kms(features, kms)

    run_import(features)

    assert get_branch_km_ranges()["w-bravo-delta"] == kms[:2]


def test_main_line_is_the_same_as_without_the_branch(run_import, features):
    run_import(build_features())
    expected = read_json("/static")["segments"]

    run_import(features)

    assert [item for item in read_json("/static")["segments"] if not item["branch"]] == expected


def test_fork_name_may_have_decomposed_accents(run_import, features):
    features["Bravo"]["properties"]["name"] = "Citt\u00e0"
    features["branch Bravo"]["properties"]["name"] = "Citta\u0300"

    run_import(features)

    assert RoadSegment.objects.get(id="w-citta-delta").from_junction == "Citt\u00e0"


@pytest.mark.parametrize("branch", [BRANCH, " north ", None])
def test_point_gets_the_km_of_its_branch(run_import, features, branch):
    features["branch checkpoint"]["properties"]["branch"] = branch

    run_import(features)

    checkpoint = Checkpoint.objects.get(id="13")
    assert (checkpoint.branch, checkpoint.km) == (BRANCH, pytest.approx(2.5, abs=0.002))


@pytest.mark.parametrize(
    ("name", "properties", "pattern"),
    [
        ("inbound", {"branch": "Nort"}, r"direction W is missing .*features\[9\].*'Nort'"),
        ("branch Bravo", {"name": "Fork"}, "No junction of the North branch has the name of"),
        ("branch Echo", {"name": "Charlie"}, "'Bravo'.*'Charlie'.*meets the main line once"),
        ("branch Bravo", {"km": 5}, "'Bravo'.*lowest or highest km"),
        ("branch Bravo", {"name": "Alpha"}, r"'Alpha'\) is 6000 m from"),
        ("branch checkpoint", {"branch": "South"}, "'13'.*no branch 'South'. Expected 'North'"),
        ("checkpoint", {"branch": BRANCH}, "'12'.*m from the North branch"),
    ],
)
def test_refuses_wrong_property(run_import, features, name, properties, pattern):
    features[name]["properties"].update(properties)

    with pytest.raises(CommandError, match=pattern):
        run_import(features)


def test_refuses_branch_carriageway_drawn_backwards(run_import, features):
    get_vertices(features["inbound"]).reverse()

    with pytest.raises(CommandError, match="both start at 'Bravo'"):
        run_import(features)


def test_refuses_branch_that_leaves_against_the_traffic(run_import, features):
    rotate_branch(features, 60)

    with pytest.raises(CommandError, match=r"'W'\) leaves the main line against its traffic"):
        run_import(features)


@pytest.mark.parametrize(
    "create_record", [TrafficEventFactory, CheckpointFactory], ids=["event", "checkpoint"]
)
def test_refuses_to_remove_a_branch_with_a_current_record(run_import, features, create_record):
    run_import(features)
    create_record(id="live", branch=BRANCH, source=Source.DESK)

    with pytest.raises(CommandError, match=r"'live'\): It is on the branch 'North'"):
        run_import(build_features())


def test_removes_a_branch_that_the_file_no_longer_has(run_import, features):
    run_import(features)

    run_import(build_features())

    assert (read_json("/static")["road"]["branches"], get_branch_km_ranges()) == ([], {})
