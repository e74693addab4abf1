import json
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


def parse_json(content: bytes) -> Any:
    """Parse UTF-8, UTF-16 or UTF-32 JSON, with or without a byte order mark."""
    try:
        return json.loads(content)
    except UnicodeDecodeError as error:
        raise ParseError(
            f"Byte {error.start} is not valid UTF-8. Save the JSON as UTF-8."
        ) from error
    except (ValueError, RecursionError) as error:
        raise ParseError(f"Invalid JSON: {error}.") from error


class JsonParser(JSONParser):
    """Answers deeply nested JSON with 400, where DRF's parser gives 500."""

    def parse(self, stream: IO[bytes], *args: Any, **kwargs: Any) -> Any:
        return parse_json(stream.read())
