import logging
import re

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-?[0-9a-f]{4}){3}-?[0-9a-f]{12}", re.IGNORECASE)
# The lookbehind excludes fractions, such as the microseconds of a timestamp.
PHONE_NUMBER_PATTERN = re.compile(r"\+?\b(?<![0-9]\.)[0-9]{6,15}\b")


class RedactingFormatter(logging.Formatter):
    """Masks whatever could be a device id or a phone number.

    The server's own messages carry neither, but a database or mail error can quote a whole row.
    """

    def format(self, record: logging.LogRecord) -> str:
        text = UUID_PATTERN.sub("[uuid]", super().format(record))
        return PHONE_NUMBER_PATTERN.sub("[number]", text)
