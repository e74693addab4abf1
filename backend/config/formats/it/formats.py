"""The desk shows 24-hour times."""

DATETIME_FORMAT = "j M Y, H:i"
TIME_FORMAT = "H:i"
# Forms render the first.
TIME_INPUT_FORMATS = ["%H:%M:%S", "%H:%M", "%H.%M", "%H"]
