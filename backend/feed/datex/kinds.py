"""The mapping from DATEX II record types to events. docs/datex2.md has it as a table."""

from typing import NamedTuple

from traffic.models import EventScope, EventSubtype, EventType


class EventKind(NamedTuple):
    type: EventType
    subtype: EventSubtype | None = None
    scope: EventScope = EventScope.CARRIAGEWAY


ACCIDENT = EventKind(EventType.ACCIDENT)
QUEUE = EventKind(EventType.QUEUE)
ROADWORK = EventKind(EventType.ROADWORK)
CLOSURE = EventKind(EventType.CLOSURE)
LANE_CLOSURE = EventKind(EventType.CLOSURE, scope=EventScope.LANE)
WEATHER = EventKind(EventType.WEATHER)
ICE = EventKind(EventType.WEATHER, EventSubtype.ICE)
FOG = EventKind(EventType.WEATHER, EventSubtype.FOG)
FLOODING = EventKind(EventType.WEATHER, EventSubtype.FLOODING)
OTHER = EventKind(EventType.OTHER)
STOPPED_VEHICLE = EventKind(EventType.OTHER, EventSubtype.STOPPED_VEHICLE)
WRONG_WAY_DRIVER = EventKind(EventType.OTHER, EventSubtype.WRONG_WAY_DRIVER)
OBSTACLE = EventKind(EventType.OTHER, EventSubtype.OBSTACLE)
PERSON_OR_ANIMAL = EventKind(EventType.OTHER, EventSubtype.PERSON_OR_ANIMAL)


class MappingRule(NamedTuple):
    """`field` is the element with the record type's detail. A kind of None is no event."""

    field: str
    default: EventKind | None
    # The values of `field` that give another kind than `default`, separated by spaces.
    values_by_kind: dict[EventKind | None, str] = {}


RULE_BY_RECORD_TYPE = {
    "Accident": MappingRule("accidentType", ACCIDENT),
    "AbnormalTraffic": MappingRule("abnormalTrafficType", QUEUE, {OTHER: "heavyTraffic"}),
    "MaintenanceWorks": MappingRule("roadMaintenanceType", ROADWORK),
    "ConstructionWorks": MappingRule("constructionWorkType", ROADWORK),
    "Roadworks": MappingRule("roadworksScale", ROADWORK),
    "RoadOrCarriagewayOrLaneManagement": MappingRule(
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
    "VehicleObstruction": MappingRule(
        "vehicleObstructionType",
        OTHER,
        {
            WRONG_WAY_DRIVER: "vehicleOnWrongCarriageway",
            STOPPED_VEHICLE: "abandonedVehicle brokenDownBus brokenDownHeavyLorry "
            "brokenDownVehicle damagedVehicle unlitVehicleOnTheRoad vehicleInDifficulty "
            "vehicleOnFire vehicleStuck vehicleStuckUnderBridge",
        },
    ),
    "GeneralObstruction": MappingRule(
        "obstructionType",
        OBSTACLE,
        {
            ACCIDENT: "unprotectedAccidentArea",
            PERSON_OR_ANIMAL: "childrenOnRoadway cyclistsOnRoadway peopleOnRoadway",
            OTHER: "airCrash craneOperating explosionHazard highSpeedChase houseFire "
            "industrialAccident railCrash recklessDriver",
        },
    ),
    "AnimalPresenceObstruction": MappingRule("animalPresenceType", PERSON_OR_ANIMAL),
    "EnvironmentalObstruction": MappingRule(
        "environmentalObstructionType",
        OBSTACLE,
        {
            FLOODING: "flooding flashFloods sewerOverflow",
            OTHER: "forestFire grassFire seriousFire smokeOrFumes",
        },
    ),
    "InfrastructureDamageObstruction": MappingRule(
        "infrastructureDamageType", OTHER, {OBSTACLE: "fallenPowerCables"}
    ),
    "NonWeatherRelatedRoadConditions": MappingRule(
        "nonWeatherRelatedRoadConditionType", OTHER, {OBSTACLE: "oilOnRoad petrolOnRoad"}
    ),
    "WeatherRelatedRoadConditions": MappingRule(
        "weatherRelatedRoadConditionType",
        WEATHER,
        {
            ICE: "blackIce freezingOfWetRoads freezingRain glaze ice iceBuildUp "
            "iceWithWheelBarTracks icyPatches wetAndIcyRoad",
            FLOODING: "streamingWater surfaceWater",
            None: "dry moist notDry wet",
        },
    ),
    "PoorEnvironmentConditions": MappingRule(
        "poorEnvironmentType", WEATHER, {FOG: "denseFog fog freezingFog moderateFog patchyFog"}
    ),
    # The location of a diversion is where it starts, and the other two are not on the lanes.
    "ReroutingManagement": MappingRule("reroutingManagementType", None),
    "SpeedManagement": MappingRule("speedManagementType", None),
    "RoadsideAssistance": MappingRule("roadsideAssistanceType", None),
}
