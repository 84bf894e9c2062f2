from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from dev.simulator.client import hold_signal, release_signal
from gaugewalk.telemetry.samples import GOOD, QUALITIES


class Command(BaseCommand):
    help = "Hold a simulator signal at a value, or let it move again when no value is given."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("signal_name", help="For example P101.BearingTemperature.")
        parser.add_argument("value", nargs="?")
        parser.add_argument("--quality", choices=QUALITIES, default=GOOD)

    def handle(self, *args: Any, signal_name: str, value: str | None, quality: str, **options: Any) -> None:
        if value is None:
            release_signal(signal_name)
        else:
            hold_signal(signal_name, [value], quality)
