import pytest

from feed.datex.tests.publications import (
    build_comment,
    build_element,
    build_line,
    build_management,
    build_part,
    build_point,
    build_record,
    read_fields,
    read_locations,
)

ROADWORKS_CAUSE = build_element("cause", build_element("causeType", "roadMaintenance"))


def build_impact(restricted_count, operational_count):
    counts = [
        build_element("numberOfLanesRestricted", restricted_count),
        build_element("numberOfOperationalLanes", operational_count),
    ]
    return build_element("impact", *counts)


def build_vehicles(*characteristics):
    return build_element("forVehiclesWithCharacteristicsOf", *characteristics)


def read_kinds():
    return read_fields("type", "subtype", "scope")


@pytest.mark.parametrize(
    ("record_type", "field", "value", "expected"),
    [
        ("Accident", "accidentType", "collision", ("accident", None)),
        ("AbnormalTraffic", "abnormalTrafficType", "stationaryTraffic", ("queue", None)),
        ("ConstructionWorks", "constructionWorkType", "constructionWork", ("roadwork", None)),
        (
            "VehicleObstruction",
            "vehicleObstructionType",
            "brokenDownVehicle",
            ("other", "stopped_vehicle"),
        ),
        (
            "VehicleObstruction",
            "vehicleObstructionType",
            "vehicleOnWrongCarriageway",
            ("other", "wrong_way_driver"),
        ),
        ("VehicleObstruction", "mobilityType", "stationary", ("other", "stopped_vehicle")),
        (
            "VehicleObstruction",
            "vehicleType",
            "constructionOrMaintenanceVehicle",
            ("roadwork", None),
        ),
        ("GeneralObstruction", "obstructionType", "shedLoad", ("other", "obstacle")),
        ("GeneralObstruction", "obstructionType", "peopleOnRoadway", ("other", "person_or_animal")),
        (
            "AnimalPresenceObstruction",
            "animalPresenceType",
            "herdOfAnimalsOnTheRoad",
            ("other", "person_or_animal"),
        ),
        (
            "EnvironmentalObstruction",
            "environmentalObstructionType",
            "flooding",
            ("weather", "flooding"),
        ),
        (
            "WeatherRelatedRoadConditions",
            "weatherRelatedRoadConditionType",
            "blackIce",
            ("weather", "ice"),
        ),
        ("PoorEnvironmentConditions", "poorEnvironmentType", "denseFog", ("weather", "fog")),
        ("PoorEnvironmentConditions", "poorEnvironmentType", "strongWinds", ("weather", None)),
        (
            "GenericSituationRecord",
            "vehicleObstructionType",
            "vehicleStuck",
            ("other", "stopped_vehicle"),
        ),
    ],
)
def test_record_type_and_detail_give_type_and_subtype(publish, record_type, field, value, expected):
    publish(build_record(record_type, build_element(field, value)))

    assert read_fields("type", "subtype") == [expected]


LANE_CASES = {
    "carriageway closure": (build_management(), ("closure", "carriageway")),
    "lane closure": (build_management("laneClosures"), ("closure", "lane")),
    "every lane closed": (
        build_management("laneClosures", build_impact(2, 0)),
        ("closure", "carriageway"),
    ),
    "no lane closed": (
        build_management("laneClosures", build_impact(0, 2), ROADWORKS_CAUSE),
        ("roadwork", "carriageway"),
    ),
    "hard shoulder closed": (
        build_management(
            "laneClosures", location=build_part("mainCarriageway", "hardShoulder") + build_line()
        ),
        ("other", "carriageway"),
    ),
    "works on one lane": (
        build_record("MaintenanceWorks", build_impact(1, 1)),
        ("roadwork", "lane"),
    ),
    "works on every lane": (
        build_record("MaintenanceWorks", build_impact(2, 0)),
        ("closure", "carriageway"),
    ),
    "blocked by an accident": (
        build_record("Accident", build_element("trafficConstrictionType", "carriagewayBlocked")),
        ("closure", "carriageway"),
    ),
    "closed to any vehicle": (
        build_management("roadClosed", build_vehicles(build_element("vehicleType", "anyVehicle"))),
        ("closure", "carriageway"),
    ),
    "closed to lorries": (
        build_management(
            "roadClosed",
            build_vehicles(build_element("vehicleType", "lorry")),
            build_comment("No lorries"),
        ),
        ("other", "carriageway"),
    ),
}


@pytest.mark.parametrize("name", LANE_CASES)
def test_lanes_and_vehicles_give_type_and_scope(publish, name):
    record, expected = LANE_CASES[name]

    publish(record)

    assert read_fields("type", "scope") == [expected]


@pytest.mark.parametrize(
    "record",
    [
        build_management("hardShoulderRunningInOperation"),
        build_management("roadClosed", build_vehicles(build_element("heightCharacteristic"))),
        build_management("roadClosed", build_element("operatorActionStatus", "requested")),
        build_record("ReroutingManagement", build_comment("Follow the diversion")),
        build_record("SpeedManagement"),
        build_record("EquipmentOrSystemFault"),
    ],
    ids=["hard shoulder", "height limit", "unapproved", "diversion", "speed", "unlisted type"],
)
def test_record_that_is_no_event_is_counted(publish, record):
    assert (publish(record)["skippedCounts"], read_kinds()) == ({"no event for drivers": 1}, [])


@pytest.mark.parametrize(
    "options", [{"confidentiality": "internalUse"}, {"status": "test"}], ids=str
)
def test_situation_that_is_not_public_is_counted(publish, options):
    assert publish(build_record(), **options)["skippedCounts"] == {"not public": 1}


def test_only_public_comments_reach_drivers(publish):
    comments = [
        build_comment("Call the depot", "internalNote"),
        build_comment("Driver is known to us", name="nonGeneralPublicComment"),
        build_comment("Right lane\n  blocked.", "description"),
    ]

    publish(build_record("Accident", *comments))

    assert read_fields("description") == [("Right lane blocked.",)]


def test_long_comment_is_shortened(publish):
    publish(build_record("Accident", build_comment("x" * 600)))

    assert len(read_fields("description")[0][0]) == 500


class TestOneSituation:
    def test_records_at_one_location_make_the_most_serious_event(self, publish):
        publish(
            build_record("MaintenanceWorks", build_comment("Resurfacing.")),
            build_management(location=build_point(2), record_id="start"),
            build_management(),
        )

        assert read_fields("type", "description") == [("closure", "Resurfacing.")]

    def test_accident_takes_the_scope_of_its_lane_closure(self, publish):
        publish(build_management("laneClosures"), build_record("Accident"))

        assert read_kinds() == [("accident", None, "lane")]

    def test_closure_keeps_its_cause_as_the_subtype(self, publish):
        wrong_way = build_element("vehicleObstructionType", "vehicleOnWrongCarriageway")

        publish(build_record("VehicleObstruction", wrong_way), build_management())

        assert read_kinds() == [("closure", "wrong_way_driver", "carriageway")]

    def test_queue_before_an_accident_is_its_own_event(self, publish):
        publish(build_record("Accident", location=build_point(4)), build_record("AbnormalTraffic"))

        assert read_fields("type") == [("queue",), ("accident",)]

    def test_point_without_a_direction_takes_that_of_the_other_records(self, publish):
        publish(
            build_management(location=build_point(2, bearing=None), record_id="start"),
            build_management(),
        )

        assert read_locations() == [("W", 2, 4)]

    def test_event_keeps_its_id_when_it_moves(self, publish):
        publish(build_record("AbnormalTraffic", location=build_line(3, 4)))
        ids = read_fields("id")

        publish(build_record("AbnormalTraffic", location=build_line(1, 4)))

        assert read_fields("id") == ids
