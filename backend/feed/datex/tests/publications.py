"""Builds DATEX II XML for the test road, on which direction W has ascending km."""

from core.tests.helpers import read_json
from road.tests.factories import get_position

# A Wednesday, at 12:00 in the road's time zone.
NOW = "2030-05-15T10:00:00Z"
START = "2030-05-15T09:00:00Z"
NAMESPACE = "http://datex2.eu/schema/3/situation"
XSI_NAMESPACE = "http://www.w3.org/2001/XMLSchema-instance"
WESTBOUND_DEGREES = 270
EASTBOUND_DEGREES = 90


def build_element(name, *children, **attributes):
    """`xsi_type` gives the attribute xsi:type."""
    pairs = "".join(f' {key.replace("_", ":")}="{value}"' for key, value in attributes.items())
    return f"<{name}{pairs}>{''.join(map(str, children))}</{name}>"


def build_coordinates(position, name="pointCoordinates"):
    return build_element(
        name, build_element("latitude", position.lat), build_element("longitude", position.lng)
    )


def build_point(km=3, *, offset_m=0, bearing=WESTBOUND_DEGREES):
    bearing_tag = "" if bearing is None else build_element("bearing", bearing)
    return build_element(
        "pointByCoordinates", bearing_tag, build_coordinates(get_position(km, offset_m))
    )


def build_gml_line(positions, **attributes):
    numbers = " ".join(f"{position.lat} {position.lng}" for position in positions)
    return build_element("gmlLineString", build_element("posList", numbers), **attributes)


def build_line(start_km=2, end_km=4, *, offset_m=0):
    kms = [start_km + (end_km - start_km) * index / 4 for index in range(5)]
    return build_gml_line([get_position(km, offset_m) for km in kms])


def build_part(carriageway, *lanes):
    lane_tags = [build_element("lane", build_element("laneUsage", lane)) for lane in lanes]
    part = build_element("carriageway", build_element("carriageway", carriageway), *lane_tags)
    return build_element("supplementaryPositionalDescription", part)


def build_validity(*parts, start=START, end=None, status="definedByValidityTimeSpec", extra=""):
    times = [
        build_element("overallStartTime", start),
        build_element("overallEndTime", end) if end else "",
    ]
    specification = build_element("validityTimeSpecification", *times, *parts)
    return build_element("validity", build_element("validityStatus", status), extra, specification)


def build_comment(text, comment_type=None, name="generalPublicComment"):
    type_tag = build_element("commentType", comment_type) if comment_type else ""
    return build_element(
        name,
        build_element("comment", build_element("values", build_element("value", text, lang="en"))),
        type_tag,
    )


def build_record(record_type="Accident", *details, location=None, validity=None, record_id=None):
    return build_element(
        "situationRecord",
        build_element("situationRecordCreationTime", START),
        validity or build_validity(),
        build_element("locationReference", location or build_line()),
        *details,
        xsi_type=record_type,
        id=record_id or record_type,
    )


def build_management(management_type="carriagewayClosures", *details, **options):
    detail = build_element("roadOrCarriagewayOrLaneManagementType", management_type)
    options = {"record_id": management_type, **options}
    return build_record("RoadOrCarriagewayOrLaneManagement", detail, *details, **options)


def build_situation(*records, situation_id="s1", confidentiality="noRestriction", status="real"):
    header = [
        build_element("confidentiality", confidentiality),
        build_element("informationStatus", status),
    ]
    return build_element(
        "situation", build_element("headerInformation", *header), *records, id=situation_id
    )


def build_publication(*situations, time=NOW, publication_type="SituationPublication"):
    attributes = {"xmlns": NAMESPACE, "xmlns_xsi": XSI_NAMESPACE, "xsi_type": publication_type}
    return build_element(
        "payload", build_element("publicationTime", time), *situations, lang="en", **attributes
    )


def read_fields(*names, path="/events"):
    return [tuple(event[name] for name in names) for event in read_json(path)]


def read_locations():
    """Return the direction and km range of each event, to 100 m."""
    rows = read_fields("direction", "startKm", "endKm")
    return [(direction, round(start, 1), round(end, 1)) for direction, start, end in rows]
