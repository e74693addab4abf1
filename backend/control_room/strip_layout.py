"""Maps road points to the strip's SVG coordinates: km along x, and one row for each line."""

from dataclasses import dataclass
from typing import NamedTuple

from road.carriageways import Carriageway, Carriageways
from road.models import MAIN_LINE

WIDTH = 1360
MARGIN_X = 60
# Leaves room for a row of markers above the highest line.
TOP_Y = 48
ROW_HEIGHT = 88
CARRIAGEWAY_OFFSET_Y = 7
# The width over which a branch rises from the main line to its own row.
RAMP_WIDTH = 48


class Point(NamedTuple):
    x: float
    y: float


class Junction(NamedTuple):
    name: str
    km: float


@dataclass(frozen=True)
class Line:
    # The km at which the line starts: the lowest of the main line, or a branch's km at its fork.
    start_km: float
    # The distance of that start from the main line's.
    offset_km: float
    length_km: float
    y: float


class StripLayout:
    def __init__(self, carriageways: Carriageways) -> None:
        self.carriageways = carriageways
        self.main_y = TOP_Y + ROW_HEIGHT * len(carriageways.branch_names)
        main_junctions = self.list_junctions(MAIN_LINE)
        start_km, end_km = main_junctions[0].km, main_junctions[-1].km
        self.lines = {MAIN_LINE: Line(start_km, 0, end_km - start_km, self.main_y)}

        main_km_by_name = dict(main_junctions)
        for row, branch in enumerate(carriageways.branch_names, start=1):
            junctions = self.list_junctions(branch)
            fork = next(junction for junction in junctions if junction.name in main_km_by_name)
            self.lines[branch] = Line(
                start_km=fork.km,
                offset_km=main_km_by_name[fork.name] - start_km,
                length_km=junctions[-1].km - junctions[0].km,
                y=self.main_y - ROW_HEIGHT * row,
            )
        span_km = max(line.offset_km + line.length_km for line in self.lines.values())
        self.width_per_km = (WIDTH - 2 * MARGIN_X) / span_km

    def get_ascending_carriageway(self, branch: str) -> Carriageway:
        return next(
            carriageway
            for carriageway in self.carriageways
            if carriageway.branch == branch and not carriageway.is_km_descending
        )

    def list_junctions(self, branch: str) -> list[Junction]:
        segments = self.get_ascending_carriageway(branch).segments
        junctions = [Junction(segment.from_junction, segment.start_km) for segment in segments]
        return [*junctions, Junction(segments[-1].to_junction, segments[-1].end_km)]

    def get_side(self, direction: str | None) -> int:
        """Return -1 for the upper carriageway, which runs to the right, 1 or, if unknown, 0."""
        if direction is None:
            return 0
        return -1 if direction == self.get_ascending_carriageway(MAIN_LINE).direction else 1

    def get_point(self, branch: str, direction: str | None, km: float) -> Point:
        line = self.lines[branch]
        width = min(abs(km - line.start_km), line.length_km) * self.width_per_km
        rise = (self.main_y - line.y) * min(width / RAMP_WIDTH, 1)
        side = self.get_side(direction)
        # On a ramp, the carriageways are side by side.
        offset_x = side * CARRIAGEWAY_OFFSET_Y / 2 if branch else 0
        return Point(
            MARGIN_X + line.offset_km * self.width_per_km + width + offset_x,
            self.main_y - rise + side * CARRIAGEWAY_OFFSET_Y,
        )

    def get_path(self, branch: str, direction: str, km_range: tuple[float, float]) -> list[Point]:
        low_km, high_km = km_range
        start_km = self.lines[branch].start_km
        ramp_km = RAMP_WIDTH / self.width_per_km
        bends_km = [km for km in (start_km - ramp_km, start_km + ramp_km) if low_km < km < high_km]
        return [self.get_point(branch, direction, km) for km in (low_km, *bends_km, high_km)]
