from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.input_errors import read_input_file
from core.tables import TableError
from history.importer import import_history


class Command(BaseCommand):
    help = "Load past travel times from a CSV with the columns segmentId, updatedAt and minutes."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            result = import_history(read_input_file(file))
        except TableError as error:
            raise CommandError(f"The file is invalid, and nothing changed.\n{error}") from error
        self.stdout.write(f"Imported travel times: {result.imported_count}.")
        count_by_note = {
            "Skipped, older than eight weeks": result.too_old_count,
            "Skipped, without minutes": result.no_minutes_count,
            f"Without a UTC offset, so read as {settings.TIME_ZONE}": result.local_time_count,
        }
        for note, count in count_by_note.items():
            if count:
                self.stdout.write(f"{note}: {count}.")
