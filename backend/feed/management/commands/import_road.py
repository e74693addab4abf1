from collections.abc import Iterator
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from feed.road_file.features import RoadFileError
from feed.road_file.importer import RoadChanges, import_road
from feed.road_file.reader import read_road_files


class Command(BaseCommand):
    help = "Replace the road with the one in the given files. If any is invalid, nothing changes."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "files",
            type=Path,
            nargs="+",
            metavar="file",
            help="A GeoJSON file, or a CSV of checkpoints, cameras and service areas.",
        )
        parser.add_argument("--dry-run", action="store_true", help="Print what would change.")
        # GIS tools drop a FeatureCollection's own members, so they can also be given here.
        parser.add_argument("--name", help="Overrides the file's name.")
        parser.add_argument("--attribution", help="Overrides the file's attribution.")
        parser.add_argument(
            "--province",
            action="append",
            dest="provinces",
            help="Overrides the file's provinces. Repeat it for each one.",
        )

    def handle(self, *args: Any, files: list[Path], dry_run: bool, **options: Any) -> None:
        overrides = {
            key: options[key] for key in ("name", "attribution", "provinces") if options[key]
        }
        try:
            changes = import_road(read_road_files(files, overrides), is_dry_run=dry_run)
        except RoadFileError as error:
            raise CommandError(
                f"The road file is invalid, and nothing changed.\n{error}"
            ) from error
        summary = ", ".join(f"{table.name}: {table.row_count}" for table in changes.tables)
        if dry_run:
            lines = [
                f"Would import {summary}.",
                *(list(_describe_changes(changes)) or ["No change."]),
            ]
        else:
            lines = [f"Imported {summary}."] + [
                f"Removed {table.name}: {', '.join(table.removed_ids)}."
                for table in changes.tables
                if table.removed_ids
            ]
        self.stdout.write("\n".join(lines))


def _describe_changes(changes: RoadChanges) -> Iterator[str]:
    if changes.road_fields:
        yield f"Would change the road: {', '.join(changes.road_fields)}."
    for table in changes.tables:
        changed = [
            f"{key} ({', '.join(fields)})" for key, fields in table.changed_fields_by_id.items()
        ]
        items_by_verb = {"add": table.added_ids, "change": changed, "remove": table.removed_ids}
        for verb, items in items_by_verb.items():
            if items:
                yield f"Would {verb} {table.name}: {', '.join(items)}."
