from uuid import UUID


def parse_device_id(value: object) -> UUID | None:
    """Return the UUID in `value`, or None if it is not a UUID string."""
    if not isinstance(value, str):
        return None
    try:
        return UUID(value)
    except ValueError:
        return None
