import logging
import resource

# The hard limit can be "unlimited", which macOS does not accept as a soft limit.
MAX_OPEN_FILE_COUNT = 65_536

logger = logging.getLogger(__name__)


def raise_file_limit() -> int:
    """Raise the soft limit on open files, 1,024 by default under systemd, and return it."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    new_limit = max(soft_limit, min(hard_limit, MAX_OPEN_FILE_COUNT))
    try:
        resource.setrlimit(resource.RLIMIT_NOFILE, (new_limit, hard_limit))
    except (OSError, ValueError) as error:
        logger.warning("The limit on open files stays at %d: %s", soft_limit, error)
        return soft_limit
    return new_limit
