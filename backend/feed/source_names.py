"""A token's source has its user's name. The others contain a space, which a username cannot."""

JSON_PULL_SOURCE_NAME = "Pulled JSON feed"
DATEX_PULL_SOURCE_NAME = "Pulled DATEX II"
DATEX_REPLAY_SOURCE_NAME = "Replayed DATEX II"
PRICE_FILE_SOURCE_NAME = "Fuel price file"
# Owns the records that were stored before records had owners, until their source claims them.
UNKNOWN_SOURCE_NAME = "Unknown source"


def get_datex_source_name(username: str) -> str:
    """One token's DATEX II and JSON snapshots are separate, so that neither clears the other."""
    return f"{username} (DATEX II)"
