from dataclasses import dataclass, field
from math import dist

from django.contrib.admin.utils import quote
from django.urls import reverse
from django.utils import timezone

from control_room.strip_layout import StripLayout
from desk.locations import Location, LocationFormatter
from reports.models import Report
from rescue.models import Rescue, RescueKind
from traffic.models import EventSubtype, EventType, TrafficEvent

MARKER_OFFSET_Y = 24
MARKER_DIAMETER = 30

VARIANT_BY_EVENT_TYPE: dict[str, str] = {
    EventType.CLOSURE: "closed",
    EventType.ROADWORK: "warning",
}


@dataclass(frozen=True)
class EventLocation:
    branch: str
    direction: str
    km: float


@dataclass
class Marker:
    location: Location
    name: str
    url: str
    variant: str
    # A symbol of icons.svg. A rescue request shows its number instead.
    icon: str = ""
    number: int | None = None
    x: int = 0
    y: int = 0
    # The marker's own description, then those of the markers that it covers.
    descriptions: list[str] = field(default_factory=list)


def lay_out_markers(
    layout: StripLayout, rescues: list[Rescue], reports: list[Report]
) -> list[Marker]:
    """Markers that would overlap share the most urgent one, which counts and names them."""
    formatter = LocationFormatter()
    visible_markers: list[Marker] = []
    for marker in list_markers(rescues, reports):
        location = marker.location
        if location.km is None or location.branch not in layout.lines:
            continue
        point = layout.get_point(location.branch, location.direction, location.km)
        marker.x = round(point.x)
        marker.y = round(point.y + layout.get_side(location.direction) * MARKER_OFFSET_Y)
        top_marker = next((other for other in visible_markers if is_overlap(marker, other)), marker)
        top_marker.descriptions.append(f"{marker.name} · {formatter.format_location(location)}")
        if top_marker is marker:
            visible_markers.append(marker)
    return visible_markers


def is_overlap(marker: Marker, other: Marker) -> bool:
    return dist((marker.x, marker.y), (other.x, other.y)) < MARKER_DIAMETER


def list_markers(rescues: list[Rescue], reports: list[Report]) -> list[Marker]:
    """Return the most urgent first."""
    open_rescues = sorted(
        (rescue for rescue in rescues if not rescue.is_closed),
        key=lambda rescue: (rescue.kind != RescueKind.MEDICAL, not rescue.is_alarming),
    )
    events = sorted(
        TrafficEvent.objects.filter_active(timezone.now()), key=lambda event: not event.is_hazard
    )
    return [
        *map(create_rescue_marker, open_rescues),
        *(create_report_marker(report) for report in reports if report.is_alarming),
        *map(create_event_marker, events),
        *(create_report_marker(report) for report in reports if not report.is_alarming),
    ]


def create_rescue_marker(rescue: Rescue) -> Marker:
    name = f"{rescue} · {rescue.title}"
    return Marker(rescue, name, rescue.get_absolute_url(), "alarm", number=rescue.number)


def create_event_marker(event: TrafficEvent) -> Marker:
    return Marker(
        EventLocation(event.branch, event.direction, event.start_km),
        event.get_subtype_display() or event.get_type_display(),
        reverse("admin:traffic_trafficevent_change", args=[quote(event.pk)]),
        VARIANT_BY_EVENT_TYPE.get(event.type, "danger" if event.is_hazard else "muted"),
        icon=event.subtype or event.type,
    )


def create_report_marker(report: Report) -> Marker:
    name = f"{report} · {report.title}"
    url = report.get_absolute_url()
    if report.is_alarming:
        return Marker(report, name, url, "alarm", icon=EventSubtype.WRONG_WAY_DRIVER)
    return Marker(report, name, url, "info", icon="report")
