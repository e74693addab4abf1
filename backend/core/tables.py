"""CSV files, as spreadsheets and other systems save them."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import NamedTuple

import charset_normalizer

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Title lines may precede the header.
MAX_HEADER_LINE_NUMBER = 20
ZERO_FRACTION_PATTERN = re.compile(r"(\d+)[.,]0+")


class TableError(Exception):
    """The file as a whole is not a table with the required columns."""


class TableRow(NamedTuple):
    line_number: int
    # The non-empty cells, by the column names that the caller asked for.
    cells: dict[str, str]


class Header(NamedTuple):
    line_number: int
    delimiter: str
    names: list[str]


def read_table(
    content: bytes, *, required: Sequence[str], optional: Sequence[str] = ()
) -> Iterator[TableRow]:
    """Yield the non-empty rows. Column names ignore case, spaces and punctuation."""
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise TableError("Expected a text file. Save the table as CSV in UTF-8.")
    lines = io.TextIOWrapper(io.BytesIO(content), encoding=match.encoding, newline="")
    header = _read_header(lines, required)
    column_by_index = _index_columns(header, [*required, *optional])

    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    try:
        for values in reader:
            line_number = header.line_number + reader.line_num
            if any(value.strip() for value in values[len(header.names) :]):
                raise TableError(
                    f"line {line_number} has more cells than the header's {len(header.names)}. "
                    f"Put a value that contains {header.delimiter!r} in double quotes."
                )
            cells = {
                column_by_index[index]: value.strip()
                for index, value in enumerate(values)
                if index in column_by_index and value.strip()
            }
            if cells:
                yield TableRow(line_number, cells)
    except csv.Error as error:
        line_number = header.line_number + reader.line_num
        raise TableError(f"line {line_number} is not valid CSV: {error}.") from error


def normalize_name(name: str) -> str:
    """Return the key under which `limitKmh`, `LIMIT_KMH` and `Limit (km/h)` are equal."""
    return re.sub(r"[\W_]", "", name).casefold()


def normalize_decimal(text: str) -> str:
    """Return a number's text with a decimal point in place of a decimal comma."""
    return text.replace(",", ".")


def remove_zero_fraction(text: str) -> str:
    """A spreadsheet column with a decimal format writes the whole number 12 as 12.0 or 12,00."""
    match = ZERO_FRACTION_PATTERN.fullmatch(text)
    return match[1] if match else text


def _read_header(lines: Iterator[str], required: Sequence[str]) -> Header:
    """Consume `lines` up to the first one that has the `required` names, with any delimiter."""
    missing = list(required)
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter), [])
            names = [normalize_name(cell) for cell in cells]
            line_missing = [name for name in required if normalize_name(name) not in names]
            if not line_missing:
                return Header(line_number, delimiter, names)
            missing = min(missing, line_missing, key=len)
    raise TableError(
        f"Expected a CSV header with the columns {', '.join(required)}. "
        f"Missing: {', '.join(missing)}."
    )


def _index_columns(header: Header, columns: Sequence[str]) -> dict[int, str]:
    column_by_index = {}
    for column in columns:
        name = normalize_name(column)
        if header.names.count(name) > 1:
            raise TableError(f"line {header.line_number} has the column {column} more than once.")
        if name in header.names:
            column_by_index[header.names.index(name)] = column
    return column_by_index
