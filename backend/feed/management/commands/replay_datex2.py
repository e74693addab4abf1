from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import APIException

from core.input_errors import read_input_file
from feed.datex.services import apply_publication
from feed.source_names import DATEX_REPLAY_SOURCE_NAME


class Command(BaseCommand):
    help = (
        "Publish a saved DATEX II file as if it were current. For trials: drivers see its events."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="XML, plain or gzipped.")

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            result = apply_publication(
                read_input_file(file), source_name=DATEX_REPLAY_SOURCE_NAME, is_replay=True
            )
        except APIException as error:
            raise CommandError(f"{error.detail} Nothing changed.") from error
        self.stdout.write(f"Records: {result.record_count}. Events: {result.accepted_count}.")
        for reason, count in result.skipped_counts.items():
            self.stdout.write(f"Skipped, {reason}: {count}.")
        for feed_error in result.errors:
            self.stderr.write(str(feed_error))
