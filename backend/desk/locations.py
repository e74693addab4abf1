from typing import Protocol

from django.utils.translation import gettext as _

from core.formatting import format_km
from road.carriageways import load_carriageways
from road.labels import get_carriageway_labels
from road.models import Direction


class Location(Protocol):
    @property
    def branch(self) -> str: ...
    @property
    def direction(self) -> str | None: ...
    @property
    def km(self) -> float | None: ...


class LocationFormatter:
    """Describes any number of locations with one reading of the road."""

    def __init__(self) -> None:
        self.labels = get_carriageway_labels()
        self.carriageways = load_carriageways()

    def format_location(self, location: Location) -> str:
        km_text = _("No km") if location.km is None else f"km {format_km(location.km)}"
        return f"{km_text} · {self.format_direction(location)}"

    def format_direction(self, location: Location) -> str:
        label = self.labels.get((location.branch, location.direction or ""))
        if label:
            return label
        if location.branch:
            return _("Direction unknown (%(branch)s branch)") % {"branch": location.branch}
        return _("Direction unknown")

    def format_section(self, location: Location) -> str:
        """Name the junctions on either side, or return "" if the location is not on the road."""
        key = (location.branch, location.direction or Direction.WEST)
        if location.km is None or key not in self.carriageways:
            return ""
        segment = self.carriageways[key].find_segment(location.km)
        if segment is None:
            return ""
        junctions = {"start": segment.from_junction, "end": segment.to_junction}
        return _("Between %(start)s and %(end)s") % junctions
