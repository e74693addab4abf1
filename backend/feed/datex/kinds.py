"""The mapping from DATEX II record types to events. docs/datex2.md has it as a table."""

from typing import NamedTuple

from traffic.models import EventScope, EventSubtype, EventType


class Kind(NamedTuple):
    type: EventType
    subtype: EventSubtype | None = None
    scope: EventScope = EventScope.CARRIAGEWAY


ACCIDENT = Kind(EventType.ACCIDENT)
QUEUE = Kind(EventType.QUEUE)
ROADWORK = Kind(EventType.ROADWORK)
CLOSURE = Kind(EventType.CLOSURE)
LANE_CLOSURE = Kind(EventType.CLOSURE, scope=EventScope.LANE)
WEATHER = Kind(EventType.WEATHER)
ICE = Kind(EventType.WEATHER, EventSubtype.ICE)
FOG = Kind(EventType.WEATHER, EventSubtype.FOG)
FLOODING = Kind(EventType.WEATHER, EventSubtype.FLOODING)
OTHER = Kind(EventType.OTHER)
STOPPED_VEHICLE = Kind(EventType.OTHER, EventSubtype.STOPPED_VEHICLE)
WRONG_WAY_DRIVER = Kind(EventType.OTHER, EventSubtype.WRONG_WAY_DRIVER)
OBSTACLE = Kind(EventType.OTHER, EventSubtype.OBSTACLE)
PERSON_OR_ANIMAL = Kind(EventType.OTHER, EventSubtype.PERSON_OR_ANIMAL)


class Rule(NamedTuple):
    """`field` is the element with the record type's detail. A kind of None is no event."""

    field: str
    default: Kind | None
    # The values of `field` that give another kind than `default`, separated by spaces.
    values_by_kind: dict[Kind | None, str] = {}


RULE_BY_RECORD_TYPE = {
    "Accident": Rule("accidentType", ACCIDENT),
    "AbnormalTraffic": Rule("abnormalTrafficType", QUEUE, {OTHER: "heavyTraffic"}),
    "MaintenanceWorks": Rule("roadMaintenanceType", ROADWORK),
    "ConstructionWorks": Rule("constructionWorkType", ROADWORK),
    "Roadworks": Rule("roadworksScale", ROADWORK),
    "RoadOrCarriagewayOrLaneManagement": Rule(
        "roadOrCarriagewayOrLaneManagementType",
        OTHER,
        {
            CLOSURE: "carriagewayClosures roadClosed closedPermanentlyForTheWinter "
            "overnightClosures doNotUseSpecifiedLanesOrCarriageways",
            LANE_CLOSURE: "laneClosures",
            ROADWORK: "newRoadworksLayout",
            None: "carPoolLaneInOperation hardShoulderRunningInOperation "
            "hardShoulderRunningNotInOperation roadCleared rushHourLaneInOperation "
            "tidalFlowLaneInOperation useOfSpecifiedLanesOrCarriagewaysAllowed",
        },
    ),
    "VehicleObstruction": Rule(
        "vehicleObstructionType",
        OTHER,
        {
            WRONG_WAY_DRIVER: "vehicleOnWrongCarriageway",
            STOPPED_VEHICLE: "abandonedVehicle brokenDownBus brokenDownHeavyLorry "
            "brokenDownVehicle damagedVehicle unlitVehicleOnTheRoad vehicleInDifficulty "
            "vehicleOnFire vehicleStuck vehicleStuckUnderBridge",
        },
    ),
    "GeneralObstruction": Rule(
        "obstructionType",
        OBSTACLE,
        {
            ACCIDENT: "unprotectedAccidentArea",
            PERSON_OR_ANIMAL: "childrenOnRoadway cyclistsOnRoadway peopleOnRoadway",
            OTHER: "airCrash craneOperating explosionHazard highSpeedChase houseFire "
            "industrialAccident railCrash recklessDriver",
        },
    ),
    "AnimalPresenceObstruction": Rule("animalPresenceType", PERSON_OR_ANIMAL),
    "EnvironmentalObstruction": Rule(
        "environmentalObstructionType",
        OBSTACLE,
        {
            FLOODING: "flooding flashFloods sewerOverflow",
            OTHER: "forestFire grassFire seriousFire smokeOrFumes",
        },
    ),
    "InfrastructureDamageObstruction": Rule(
        "infrastructureDamageType", OTHER, {OBSTACLE: "fallenPowerCables"}
    ),
    "NonWeatherRelatedRoadConditions": Rule(
        "nonWeatherRelatedRoadConditionType", OTHER, {OBSTACLE: "oilOnRoad petrolOnRoad"}
    ),
    "WeatherRelatedRoadConditions": Rule(
        "weatherRelatedRoadConditionType",
        WEATHER,
        {
            ICE: "blackIce freezingOfWetRoads freezingRain glaze ice iceBuildUp "
            "iceWithWheelBarTracks icyPatches wetAndIcyRoad",
            FLOODING: "streamingWater surfaceWater",
            None: "dry moist notDry wet",
        },
    ),
    "PoorEnvironmentConditions": Rule(
        "poorEnvironmentType", WEATHER, {FOG: "denseFog fog freezingFog moderateFog patchyFog"}
    ),
    # The location of a diversion is where it starts, and the other two are not on the lanes.
    "ReroutingManagement": Rule("reroutingManagementType", None),
    "SpeedManagement": Rule("speedManagementType", None),
    "RoadsideAssistance": Rule("roadsideAssistanceType", None),
}
