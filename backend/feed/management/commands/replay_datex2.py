from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import APIException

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
                file.read_bytes(), source_name=DATEX_REPLAY_SOURCE_NAME, is_replay=True
            )
        except OSError as error:
            raise CommandError(f"Cannot read {file}: {error.strerror}.") from error
        except APIException as error:
            raise CommandError(f"{error.detail} Nothing changed.") from error
        self.stdout.write(f"Records: {result.record_count}. Events: {result.accepted_count}.")
        for reason, count in result.skipped_counts.items():
            self.stdout.write(f"Skipped, {reason}: {count}.")
        for feed_error in result.errors:
            self.stderr.write(str(feed_error))
