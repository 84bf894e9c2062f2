import csv
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.simulator.client import hold_signal


class Command(BaseCommand):
    help = "Write one column of a comma-separated UTF-8 file to a simulator signal, in file order."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("signal_name")
        parser.add_argument("path", type=Path)
        parser.add_argument("--column", default="value")

    def handle(self, *args: Any, signal_name: str, path: Path, column: str, **options: Any) -> None:
        try:
            rows = csv.DictReader(path.read_text(encoding="utf-8-sig").splitlines())
        except (OSError, UnicodeDecodeError) as error:
            raise CommandError(f"Cannot read {path} as UTF-8 text: {error}") from error
        if column not in (rows.fieldnames or []):
            raise CommandError(
                f"The first line of {path} has no column {column!r}; it has {rows.fieldnames}."
            )
        values = [row[column] for row in rows if row[column]]
        hold_signal(signal_name, values)
        self.stdout.write(f"Replayed {len(values)} values into {signal_name}.")
