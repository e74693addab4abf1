"""The road as a strip, with its speeds, events, rescue requests and new reports."""

from dataclasses import dataclass

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import pgettext_lazy

from control_room.strip_layout import WIDTH, StripLayout
from control_room.strip_markers import Marker, lay_out_markers
from core.formatting import format_km
from reports.models import Report
from rescue.models import Rescue
from road.carriageways import load_carriageways
from road.models import MAIN_LINE, Road
from traffic.models import SpeedState
from traffic.selectors import list_current_travel_times
from traffic.travel_times import TRAVEL_TIME_MAX_AGE

UNKNOWN_SPEED_STATE = "unknown"
SPEED_LABELS = {
    SpeedState.FREE: pgettext_lazy("speed", "Free"),
    SpeedState.SLOW: pgettext_lazy("speed", "Slow"),
    SpeedState.QUEUED: pgettext_lazy("speed", "Queued"),
    SpeedState.CLOSED: pgettext_lazy("speed", "Closed"),
    UNKNOWN_SPEED_STATE: pgettext_lazy("speed", "No data"),
}
LABEL_OFFSET_Y = 68
LABEL_HEIGHT = 28
# Approximates Barlow at the labels' size.
CHARACTER_WIDTH = 7.5
LABEL_GAP = 12


@dataclass(frozen=True)
class Stretch:
    points: str
    speed_state: str
    description: str


@dataclass(frozen=True)
class Label:
    name: str
    km_text: str
    x: int
    y: int


@dataclass(frozen=True)
class Strip:
    road_name: str
    caption: str
    width: int
    height: int
    main_y: int
    stretches: list[Stretch]
    junction_labels: list[Label]
    branch_labels: list[Label]
    markers: list[Marker]
    legend = tuple(SPEED_LABELS.items())


def build_strip(rescues: list[Rescue], reports: list[Report]) -> Strip | None:
    """Return None until a road has been imported."""
    road = Road.objects.first()
    if road is None:
        return None
    layout = StripLayout(load_carriageways())
    return Strip(
        road_name=road.name,
        caption=build_caption(road, layout),
        width=WIDTH,
        height=layout.main_y + LABEL_OFFSET_Y + LABEL_HEIGHT,
        main_y=layout.main_y,
        stretches=list_stretches(layout),
        junction_labels=list_junction_labels(layout),
        branch_labels=list_branch_labels(layout),
        markers=lay_out_markers(layout, rescues, reports),
    )


def build_caption(road: Road, layout: StripLayout) -> str:
    all_destinations = [road.destinations, *(branch["destinations"] for branch in road.branches)]
    names_by_side: dict[int, dict[str, None]] = {-1: {}, 1: {}}
    for destinations in all_destinations:
        for direction, name in destinations.items():
            names_by_side[layout.get_side(direction)][name] = None
    return _("Upper line: towards %(upper)s. Lower line: towards %(lower)s.") % {
        "upper": ", ".join(names_by_side[-1]),
        "lower": ", ".join(names_by_side[1]),
    }


def list_stretches(layout: StripLayout) -> list[Stretch]:
    """Branches come first, so that the main line is drawn over them at a fork."""
    now = timezone.now()
    time_by_segment_id = {
        travel_time.segment_id: travel_time
        for travel_time in list_current_travel_times(now)
        if now - travel_time.updated_at <= TRAVEL_TIME_MAX_AGE
    }
    stretches = []
    for carriageway in reversed(list(layout.carriageways)):
        for segment in carriageway.segments:
            travel_time = time_by_segment_id.get(segment.id)
            path = layout.get_path(segment.branch, segment.direction, segment.km_range)
            speed_state = travel_time.speed_state if travel_time else UNKNOWN_SPEED_STATE
            stretches.append(
                Stretch(
                    points=" ".join(f"{point.x:.0f},{point.y:.0f}" for point in path),
                    speed_state=speed_state,
                    description=f"{segment}: {SPEED_LABELS[speed_state]}",
                )
            )
    return stretches


def list_junction_labels(layout: StripLayout) -> list[Label]:
    """Label the main line's ends, and each junction between them that has room."""
    first, *middle, last = layout.list_junctions(MAIN_LINE)
    labels: list[Label] = []
    for junction in [first, last, *middle]:
        x = round(layout.get_point(MAIN_LINE, None, junction.km).x)
        y = layout.main_y + LABEL_OFFSET_Y
        label = Label(junction.name, format_km(junction.km), x, y)
        if not any(is_overlap(label, other) for other in labels):
            labels.append(label)
    return labels


def is_overlap(label: Label, other: Label) -> bool:
    half_widths = (len(label.name) + len(other.name)) * CHARACTER_WIDTH / 2
    return abs(label.x - other.x) < half_widths + LABEL_GAP


def list_branch_labels(layout: StripLayout) -> list[Label]:
    labels = []
    for branch in layout.carriageways.branch_names:
        junctions = layout.list_junctions(branch)
        end = max(layout.get_point(branch, None, junction.km) for junction in junctions)
        labels.append(Label(branch, "", round(end.x), round(end.y)))
    return labels
