"""The desk shows 24-hour times."""

DATETIME_FORMAT = "j M Y, H:i"
TIME_FORMAT = "H:i"
