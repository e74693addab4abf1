"""Errors in a file that an operator imports."""

import re
from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

from django.core.management import CommandError

MAX_GROUP_COUNT = 20
MAX_LOCATION_COUNT = 3
# Quoted values and numbers, in which the repetitions of one error differ.
VALUE_PATTERN = re.compile(r"'[^']*'|\"[^\"]*\"|-?\d[\d.]*")


class InputError(NamedTuple):
    # Such as "line 12" or "features[3] (camera 'Bravo')".
    location: str
    message: str


def format_input_errors(errors: Iterable[InputError]) -> list[str]:
    """Return one line for each kind of error: its first occurrence, and where it repeats."""
    errors_by_kind: dict[str, list[InputError]] = {}
    for error in errors:
        errors_by_kind.setdefault(VALUE_PATTERN.sub("", error.message), []).append(error)
    lines = [_format_group(group) for group in errors_by_kind.values()]
    if len(lines) > MAX_GROUP_COUNT:
        return [*lines[:MAX_GROUP_COUNT], f"Other kinds of error: {len(lines) - MAX_GROUP_COUNT}."]
    return lines


def read_input_file(path: Path) -> bytes:
    try:
        return path.read_bytes()
    except OSError as error:
        raise CommandError(f"Cannot read {path}: {error.strerror}.") from error


def _format_group(errors: list[InputError]) -> str:
    first, *others = errors
    line = f"{first.location}: {first.message}"
    if not others:
        return line
    locations = [error.location for error in others[:MAX_LOCATION_COUNT]]
    ellipsis = ", …" if len(others) > MAX_LOCATION_COUNT else ""
    return f"{line} Likewise {len(others)} more: {', '.join(locations)}{ellipsis}"
