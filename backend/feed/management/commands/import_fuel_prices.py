from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.input_errors import read_input_file
from core.tables import TableError
from feed.price_file.importer import apply_price_file


class Command(BaseCommand):
    help = "Load the service areas' prices from Italy's national price file, plain or gzipped."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            result = apply_price_file(read_input_file(file))
        except TableError as error:
            raise CommandError(f"The file is invalid, and nothing changed.\n{error}") from error
        lines = [f"Imported prices: {result.imported_count}."]
        if result.outdated_count:
            lines.append(f"Skipped, older than the stored price: {result.outdated_count}.")
        if result.area_ids_without_prices:
            area_ids = ", ".join(result.area_ids_without_prices)
            lines.append(f"Service areas with no price in the file: {area_ids}.")
        lines += [f"Rejected {rejection}" for rejection in result.rejections]
        self.stdout.write("\n".join(lines))
