"""Record handling that feed documents and road files share."""

from collections.abc import Iterator
from typing import Any

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings


def omit_empty_values(data: Any) -> Any:
    """Drop null and blank members: table exports write every column for every record."""
    if not isinstance(data, dict):
        return data
    return {key: value for key, value in data.items() if value is not None and value != ""}


def iterate_field_errors(error: ValidationError) -> Iterator[tuple[str | None, str]]:
    """Yield (field, message) pairs. `field` is None for an error of the whole object."""
    for field, messages in as_serializer_error(error).items():
        for message in messages:
            yield (None if field == api_settings.NON_FIELD_ERRORS_KEY else field), str(message)
