"""Reads `multipart/x-mixed-replace`, the endless body of an MJPEG stream."""

import re
from email.message import Message

BLANK_LINE_PATTERN = re.compile(rb"\r?\n\r?\n")
CONTENT_LENGTH_PATTERN = re.compile(rb"content-length:\s*([0-9]{1,12})", re.IGNORECASE)


def get_stream_boundary(content_type: str) -> bytes | None:
    """Return the boundary of a stream, or None for any other `content_type`."""
    message = Message()
    message["Content-Type"] = content_type
    if message.get_content_type() != "multipart/x-mixed-replace":
        return None
    # Cameras differ on whether the parameter includes the delimiter's two leading hyphens.
    return message.get_boundary("").lstrip("-").encode()


def find_first_part(content: bytes, boundary: bytes) -> bytes | None:
    """Return the body of the first part, or None while `content` does not hold all of it."""
    blank_line = BLANK_LINE_PATTERN.search(content, max(content.find(boundary), 0))
    if blank_line is None:
        return None
    headers, body = content[: blank_line.start()], content[blank_line.end() :]

    # With a length, the read does not wait for the next part, which may come seconds later.
    if length_header := CONTENT_LENGTH_PATTERN.search(headers):
        length = int(length_header[1])
        return body[:length] if len(body) >= length else None
    next_delimiter = re.search(rb"\r?\n-{0,72}" + re.escape(boundary), body)
    return body[: next_delimiter.start()] if next_delimiter else None
