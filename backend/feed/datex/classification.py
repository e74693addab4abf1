"""Decides which kind of event a situation record is, and what drivers may read of it."""

from feed.datex import kinds
from feed.datex.elements import (
    Element,
    find_text,
    get_name,
    get_text,
    get_type,
    list_children,
    list_descendants,
    list_texts,
)
from feed.datex.kinds import RULE_BY_RECORD_TYPE, EventKind, MappingRule
from traffic.models import EventScope, EventType

PUBLIC_COMMENT_TYPES = {"", "description", "warning", "other"}
BLOCKED_CONSTRICTIONS = {"carriagewayBlocked", "roadBlocked"}
UNAPPROVED_ACTION_STATUSES = {"requested", "rejected"}
CAR_TYPES = {"anyVehicle", "car", "passengerCar"}
WHOLE_CARRIAGEWAY = "allLanesCompleteCarriageway"
NON_RUNNING_LANES = {"hardShoulder", "emergencyLane", "verge", "centralReservation", "layBy"}


def is_public(situation: Element, record: Element) -> bool:
    """False for tests, exercises, and information that is not meant for the public."""
    confidentiality = find_text(record, "confidentialityOverride")
    confidentiality = confidentiality or find_text(situation, "confidentiality")
    status = find_text(situation, "informationStatus")
    return confidentiality in ("", "noRestriction") and status in ("", "real")


def read_comments(record: Element, language: str) -> list[str]:
    """Return the public comments, each in the publication's `language` if it has several."""
    comments = []
    for comment in list_children(record, "generalPublicComment"):
        values = [value for value in list_descendants(comment, "value") if get_text(value)]
        if values and find_text(comment, "commentType") in PUBLIC_COMMENT_TYPES:
            value = next((item for item in values if item.get("lang") == language), values[0])
            comments.append(" ".join(get_text(value).split()))
    return comments


def classify_record(record: Element, *, has_comment: bool) -> EventKind | None:
    """Return None if the record is no event for drivers."""
    if find_text(record, "operatorActionStatus") in UNAPPROVED_ACTION_STATUSES:
        return None
    rule = _find_rule(record)
    kind = _apply_rule(rule, record) if rule else kinds.OTHER
    is_forecast = find_text(record, "probabilityOfOccurrence") == "riskOf"
    if kind is None or (kind == kinds.QUEUE and is_forecast):
        return None
    if not _applies_to_cars(record):
        return kinds.OTHER if has_comment else None
    kind = _apply_lanes(kind, record)
    if kind.type == EventType.OTHER and kind.subtype is None:
        kind = _refine_other(kind, record)
    # A record of an unlisted type, without a comment, has no content for drivers.
    return kind if rule or has_comment or kind != kinds.OTHER else None


def _find_rule(record: Element) -> MappingRule | None:
    if get_type(record) != "GenericSituationRecord":
        return RULE_BY_RECORD_TYPE.get(get_type(record))
    # Such a record has its detail in `cause`.
    rules = RULE_BY_RECORD_TYPE.values()
    return next((rule for rule in rules if find_text(record, rule.field)), None)


def _apply_rule(rule: MappingRule, record: Element) -> EventKind | None:
    values = set(list_texts(record, rule.field))
    for kind, names in rule.values_by_kind.items():
        if values.intersection(names.split()):
            return kind
    return rule.default


def _applies_to_cars(record: Element) -> bool:
    groups = list_children(record, "forVehiclesWithCharacteristicsOf")
    return not groups or any(
        all(get_name(item) == "vehicleType" for item in group)
        and (len(group) == 0 or not CAR_TYPES.isdisjoint(map(get_text, group)))
        for group in groups
    )


def _apply_lanes(kind: EventKind, record: Element) -> EventKind:
    """Correct `kind` by the lanes that the record names or counts."""
    lanes = set(list_texts(record, "lane", "laneUsage", "laneNumber"))
    restricted_count = find_text(record, "numberOfLanesRestricted")
    is_restricted = restricted_count not in ("", "0")
    has_no_open_lane = is_restricted and find_text(record, "numberOfOperationalLanes") == "0"
    is_some_lanes = bool(lanes) and WHOLE_CARRIAGEWAY not in lanes

    if find_text(record, "trafficConstrictionType") in BLOCKED_CONSTRICTIONS:
        return kinds.CLOSURE._replace(subtype=kind.subtype)
    if has_no_open_lane and kind.type in (EventType.CLOSURE, EventType.ROADWORK):
        return kinds.CLOSURE
    if kind.type != EventType.CLOSURE:
        is_lane_only = (is_restricted or is_some_lanes) and not has_no_open_lane
        return kind._replace(scope=EventScope.LANE) if is_lane_only else kind
    is_beside_lanes = is_some_lanes and lanes <= NON_RUNNING_LANES
    if is_beside_lanes or (kind == kinds.LANE_CLOSURE and restricted_count == "0"):
        return kinds.OTHER
    if find_text(record, "roadOrCarriagewayOrLaneManagementType").startswith("doNotUse"):
        return kinds.LANE_CLOSURE if is_some_lanes else kind
    return kind


def _refine_other(kind: EventKind, record: Element) -> EventKind:
    is_maintenance_vehicle = "constructionOrMaintenanceVehicle" in list_texts(record, "vehicleType")
    if is_maintenance_vehicle or find_text(record, "causeType") in (
        "roadMaintenance",
        "constructionWork",
    ):
        return kind._replace(type=EventType.ROADWORK)
    if (
        get_type(record) == "VehicleObstruction"
        and find_text(record, "mobilityType") == "stationary"
    ):
        return kinds.STOPPED_VEHICLE._replace(scope=kind.scope)
    return kind
