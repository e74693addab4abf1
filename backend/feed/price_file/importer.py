"""Storage of the price file's rows, as fuelPrices records of the feed."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from core.input_errors import InputError, format_input_errors
from core.tables import TableError
from feed.price_file.rows import PriceRow, read_price_rows
from feed.services import apply_feed
from feed.source_names import PRICE_FILE_SOURCE_NAME
from road.models import FuelPrice, ServiceArea


@dataclass(frozen=True)
class PriceFileResult:
    imported_count: int
    # Prices that the desk or another source has set since the file's time, which are kept.
    outdated_count: int
    rejections: list[str]
    area_ids_without_prices: list[str]


def apply_price_file(content: bytes) -> PriceFileResult:
    """Store the prices of the road's stations. Raises TableError if the file is invalid."""
    area_ids_by_station_id = defaultdict(list)
    areas = list(ServiceArea.objects.all())
    for area in areas:
        area_ids_by_station_id[area.station_id or area.id].append(area.id)
    rows = _select_preferred(read_price_rows(content, area_ids_by_station_id))
    if not rows:
        raise TableError(
            "No idImpianto in the file is the id or stationId of one of the road's "
            f"{len(areas)} service areas."
        )

    records = [_build_record(row) for row in rows]
    result = apply_feed({"fuelPrices": records}, source_name=PRICE_FILE_SOURCE_NAME)
    rejections = [
        InputError(f"line {rows[error.index].line_number}", f"{error.field}: {error.message}")
        for error in result.errors
        if error.index is not None
    ]
    outdated_count = _count_outdated(rows)
    priced_area_ids = {row.service_area_id for row in rows}
    return PriceFileResult(
        imported_count=max(result.accepted_count - outdated_count, 0),
        outdated_count=outdated_count,
        rejections=format_input_errors(rejections),
        area_ids_without_prices=[area.id for area in areas if area.id not in priced_area_ids],
    )


def _select_preferred(rows: list[PriceRow]) -> list[PriceRow]:
    """Return one row for each area and fuel: self-service if there is one, then the newest."""
    ordered_rows = sorted(rows, key=lambda row: (not row.is_attended, row.updated_at))
    return list({(row.service_area_id, row.fuel): row for row in ordered_rows}.values())


def _build_record(row: PriceRow) -> dict[str, Any]:
    return {
        "serviceAreaId": row.service_area_id,
        "fuel": row.fuel,
        "eurPerLitre": row.eur_per_litre,
        "isAttended": row.is_attended,
        "updatedAt": row.updated_at.isoformat(),
    }


def _count_outdated(rows: list[PriceRow]) -> int:
    time_by_key = {(row.service_area_id, row.fuel): row.updated_at for row in rows}
    return sum(
        price.updated_at > time_by_key.get((price.service_area_id, price.fuel), price.updated_at)
        for price in FuelPrice.objects.all()
    )
