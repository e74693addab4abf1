import pytest

from feed.datex.tests.publications import (
    EASTBOUND_DEGREES,
    build_coordinates,
    build_element,
    build_gml_line,
    build_line,
    build_management,
    build_part,
    build_point,
    build_record,
    read_fields,
    read_locations,
)
from feed.tests.helpers import read_stale_sections
from road.tests.factories import BRANCH, create_branch, get_branch_position, get_position

BOTH_WAYS = build_element("tpegDirection", "bothWays")
ALERT_C = build_element("alertCLinear", build_element("specificLocation", 7324))


def build_ends(start, end, *details):
    ends = [
        build_element("to", build_coordinates(end)),
        build_element("from", build_coordinates(start)),
    ]
    return build_element("tpegLinearLocation", *details, *ends)


def build_tpeg_point(direction):
    point = build_element("point", build_coordinates(get_position(3)))
    return build_element("tpegPointLocation", build_element("tpegDirection", direction), point)


def build_path(*points):
    """A line through (km, metres north of the road) pairs."""
    return build_gml_line([get_position(*point) for point in points])


def build_itinerary(*locations):
    return "".join(
        build_element("locationContainedInItinerary", build_element("location", item))
        for item in locations
    )


LOCATIONS = {
    "line": (build_line(2, 4), [("W", 2, 4)]),
    "reversed line": (build_line(4, 2), [("E", 4, 2)]),
    "line from another map": (build_line(2, 4, offset_m=30), [("W", 2, 4)]),
    "short line": (build_line(2, 2.01), [("W", 2, 2)]),
    "line of zero length": (build_line(2, 2), [("E", 2, 2), ("W", 2, 2)]),
    "line past the road's end": (build_line(12, 40), [("W", 12, 15)]),
    "line that leaves the road": (build_path((2, 0), (4, 0), (5, 900), (6, 9000)), [("W", 2, 4)]),
    "longitude first": (
        build_gml_line([get_position(km).swap_axes() for km in (2, 4)]),
        [("W", 2, 4)],
    ),
    "two ends": (build_ends(get_position(9), get_position(2)), [("E", 9, 2)]),
    "two ends, one before the road": (build_ends(get_position(-5), get_position(2)), [("W", 0, 2)]),
    "both ways": (
        build_ends(get_position(2), get_position(4), BOTH_WAYS),
        [("E", 4, 2), ("W", 2, 4)],
    ),
    "opposite carriageway": (build_part("oppositeCarriageway") + build_line(2, 4), [("E", 4, 2)]),
    "itinerary": (build_itinerary(build_line(2, 4), ALERT_C, build_line(4, 7)), [("W", 2, 7)]),
    "point with a bearing": (build_point(3, bearing=EASTBOUND_DEGREES), [("E", 3, 3)]),
    "point with a compass direction": (build_tpeg_point("westBound"), [("W", 3, 3)]),
    "point without a direction": (build_point(3, bearing=None), [("E", 3, 3), ("W", 3, 3)]),
    "group of a line and its point": (
        "".join(
            build_element("locationContainedInGroup", item)
            for item in (build_line(), build_point(2))
        ),
        [("W", 2, 4)],
    ),
}

OTHER_ROADS = {
    "distant": build_line(offset_m=5000),
    "parallel": build_line(offset_m=60),
    "crossing": build_path((3, -300), (3, -20), (3.005, 20), (3, 300)),
    "diverging": build_path((3, 0), (3.3, 35), (4, 400), (5, 1500)),
    "point on an overpass": build_point(bearing=0),
    "parallel carriageway": build_part("parallelCarriageway") + build_line(),
    "ramp of a crossing road": build_part("exitSlipRoad")
    + build_path((3, 20), (3, 200), (3.2, 400)),
}


@pytest.mark.parametrize("name", LOCATIONS)
def test_location_gives_its_directions_and_km(publish, name):
    location, expected = LOCATIONS[name]

    publish(build_record(location=location))

    assert read_locations() == expected


@pytest.mark.parametrize("name", OTHER_ROADS)
def test_record_on_another_road_is_counted_and_is_no_error(publish, name):
    reply = publish(build_management(location=OTHER_ROADS[name]))

    assert (reply["skippedCounts"], reply["errors"], read_locations()) == ({"elsewhere": 1}, [], [])


@pytest.mark.parametrize(
    ("location", "reason"),
    [
        (ALERT_C, "only ALERT-C codes"),
        (build_element("roadName", "A1"), "no coordinates"),
        (build_gml_line([get_position(2)], srsName="EPSG:31370"), "coordinate system EPSG:31370"),
        (
            build_element("gmlLineString", build_element("posList", "154002 214715")),
            "coordinates that are not in degrees",
        ),
        (
            build_element("gmlLineString", build_element("posList", "45 10 45")),
            "invalid coordinates",
        ),
    ],
    ids=["ALERT-C", "none", "named system", "unnamed system", "invalid"],
)
def test_record_that_cannot_be_located_is_counted_by_cause(publish, location, reason):
    assert publish(build_record(location=location))["skippedCounts"] == {reason: 1}


def test_publication_in_which_nothing_can_be_located_is_not_fresh(publish):
    publish(build_record(location=ALERT_C))

    assert read_stale_sections() == ["events"]


def test_situation_that_loses_its_coordinates_keeps_its_event(publish):
    publish(build_record(location=build_line(2, 4)))

    publish(build_record(location=ALERT_C))

    assert read_locations() == [("W", 2, 4)]


def test_situation_without_coordinates_does_not_keep_the_event_of_another(publish):
    publish(build_record(), situation_id="s1")

    publish(build_record(location=ALERT_C), situation_id="s2")

    assert read_locations() == []


def test_diversion_route_is_no_location(publish):
    diversion = build_element("alternativeRoute", build_line())

    publish(build_management("roadClosed", diversion, location=build_line(offset_m=5000)))

    assert read_locations() == []


@pytest.mark.parametrize(
    ("carriageway", "points", "expected"),
    [
        ("exitSlipRoad", [(5.7, 0), (5.9, 20), (6, 150)], ("exit", "W")),
        ("entrySlipRoad", [(6, -150), (5.9, -20), (5.7, 0)], ("entry", "E")),
        ("connectingCarriageway", [(6, 150), (6.1, 20), (6.3, 0)], ("entry", "W")),
    ],
)
def test_closed_ramp_is_an_exit_or_an_entry(publish, carriageway, points, expected):
    publish(build_management(location=build_part(carriageway) + build_path(*points)))

    assert read_fields("scope", "direction") == [expected]


class TestBranch:
    @pytest.fixture(autouse=True)
    def _branch(self, road):
        create_branch()

    def test_line_from_the_fork_is_only_on_the_branch(self, publish):
        publish(build_record(location=build_gml_line(map(get_branch_position, (0, 0.02, 1, 2)))))

        assert read_fields("branch") == [(BRANCH,)]

    def test_line_through_the_fork_makes_an_event_on_each_line(self, publish):
        publish(build_record(location=build_ends(get_position(4), get_branch_position(2))))

        assert read_fields("branch") == [(None,), (BRANCH,)]
        assert read_locations() == [("W", 4, 6), ("W", 0, 2)]
