from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from feed.road_file.features import RoadFileError, parse_road_file
from feed.road_file.importer import import_road


class Command(BaseCommand):
    help = "Load the road from a GeoJSON file. If the file is invalid, nothing changes."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        # GIS tools drop a FeatureCollection's own members, so they can also be given here.
        parser.add_argument("--name", help="Overrides the file's name.")
        parser.add_argument("--attribution", help="Overrides the file's attribution.")
        parser.add_argument(
            "--province",
            action="append",
            dest="provinces",
            help="Overrides the file's provinces. Repeat it for each one.",
        )

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        overrides = {
            key: options[key] for key in ("name", "attribution", "provinces") if options[key]
        }
        try:
            content = file.read_bytes()
        except OSError as error:
            raise CommandError(f"Cannot read {file}: {error.strerror}.") from error
        try:
            counts = import_road(parse_road_file(content, overrides))
        except RoadFileError as error:
            raise CommandError(
                f"The road file is invalid, and nothing changed.\n{error}"
            ) from error
        summary = ", ".join(f"{name}: {count}" for name, count in counts.items())
        self.stdout.write(f"Imported {summary}.")
