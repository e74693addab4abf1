from datetime import timedelta

from django.utils import timezone

from feed.models import FeedSection
from feed.price_file.rows import FILE_TIME_ZONE
from feed.source_names import PRICE_FILE_SOURCE_NAME

# The file has the prices in force at 08:00, and is published after that.
PULL_HOUR = 10


def is_pull_due() -> bool:
    """True from PULL_HOUR, Italian time, until that day's file has been applied."""
    now = timezone.localtime(timezone=FILE_TIME_ZONE)
    due_at = now.replace(hour=PULL_HOUR, minute=0, second=0, microsecond=0)
    if due_at > now:
        due_at -= timedelta(days=1)
    sections = FeedSection.objects.filter(source__name=PRICE_FILE_SOURCE_NAME)
    return not sections.filter(generated_at__gte=due_at).exists()
