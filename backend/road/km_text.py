import re

from core.tables import normalize_decimal

KM_PREFIX_PATTERN = re.compile(r"^km\s*", re.IGNORECASE)
KM_POST_PATTERN = re.compile(r"(\d{1,4})\s*\+\s*(\d{1,3})")


def normalize_km(text: str) -> str:
    """Return "12.300" for "12,300", "km 12.300" or a km post's "12+300"."""
    number_text = KM_PREFIX_PATTERN.sub("", text.strip())
    if match := KM_POST_PATTERN.fullmatch(number_text):
        return f"{match[1]}.{match[2].zfill(3)}"
    return normalize_decimal(number_text)
