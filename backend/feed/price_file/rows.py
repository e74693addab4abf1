"""Reading of Italy's national fuel price file (MIMIT Osservaprezzi)."""

import re
from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.conf import settings

from core.compression import DecompressionError, decompress_if_gzipped
from core.input_errors import InputError, format_input_errors
from core.tables import TableError, normalize_decimal, read_table, remove_zero_fraction
from road.models import Fuel

COLUMNS = ["idImpianto", "descCarburante", "prezzo", "isSelf", "dtComu"]
# The file's other fuels are brands' own blends.
FUEL_BY_NAME = {
    "benzina": Fuel.PETROL,
    "gasolio": Fuel.DIESEL,
    "gpl": Fuel.LPG,
    "metano": Fuel.METHANE,
}
IS_ATTENDED_BY_IS_SELF = {"0": True, "1": False}
FILE_TIME_ZONE = ZoneInfo("Europe/Rome")
# Day first. A spreadsheet that saves the file drops the seconds.
TIME_PATTERN = re.compile(r"(\d\d?)/(\d\d?)/(\d{4}) (\d\d?):(\d\d)(?::(\d\d))?")


class PriceRow(NamedTuple):
    line_number: int
    service_area_id: str
    fuel: str
    eur_per_litre: float
    is_attended: bool
    updated_at: datetime


def read_price_rows(
    content: bytes, area_ids_by_station_id: Mapping[str, list[str]]
) -> list[PriceRow]:
    """Return the standard fuels of the given stations. No other row is validated."""
    rows = []
    errors = []
    for line_number, cells in read_table(_decompress_file(content), required=COLUMNS):
        area_ids = area_ids_by_station_id.get(remove_zero_fraction(cells.get("idImpianto", "")))
        fuel = FUEL_BY_NAME.get(cells.get("descCarburante", "").casefold())
        if not area_ids or not fuel:
            continue
        try:
            price = _parse_price(cells.get("prezzo", ""))
            is_attended = _parse_is_attended(remove_zero_fraction(cells.get("isSelf", "")))
            updated_at = _parse_time(cells.get("dtComu", ""))
        except ValueError as error:
            errors.append(InputError(f"line {line_number}", str(error)))
        else:
            rows += [
                PriceRow(line_number, area_id, fuel, price, is_attended, updated_at)
                for area_id in area_ids
            ]
    if errors:
        raise TableError("\n".join(format_input_errors(errors)))
    return rows


def _decompress_file(content: bytes) -> bytes:
    try:
        return decompress_if_gzipped(content, max_bytes=settings.FUEL_PRICES_MAX_BYTES)
    except DecompressionError as error:
        raise TableError(str(error)) from error


def _parse_price(text: str) -> float:
    try:
        return float(normalize_decimal(text))
    except ValueError as error:
        raise ValueError(f"prezzo: Expected a number such as 1.879; received {text!r}.") from error


def _parse_is_attended(text: str) -> bool:
    if text not in IS_ATTENDED_BY_IS_SELF:
        raise ValueError(f"isSelf: Expected 0 or 1; received {text!r}.")
    return IS_ATTENDED_BY_IS_SELF[text]


def _parse_time(text: str) -> datetime:
    message = f"dtComu: Expected a day-first time such as 24/12/2030 19:30:14; received {text!r}."
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(message)
    day, month, year, hour, minute, second = map(int, match.groups(default="0"))
    try:
        return datetime(year, month, day, hour, minute, second, tzinfo=FILE_TIME_ZONE)
    except ValueError as error:
        raise ValueError(message) from error
