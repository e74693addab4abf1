from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from feed.models import FeedSource
from feed.sources import remove_source


class Command(BaseCommand):
    help = "Clear a source's events and checkpoints, and stop reporting it as stale."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", help="As on the desk's Feed sections page.")

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        source_by_name = FeedSource.objects.in_bulk()
        if name not in source_by_name:
            raise CommandError(f"No source is named {name!r}. Sources: {list(source_by_name)}.")
        remove_source(source_by_name[name])
        self.stdout.write(f"Removed {name}.")
