from contextlib import suppress
from typing import Any

import uvloop
from django.core.management.base import BaseCommand

from dev.ports import OPCUA_PORT, SIMULATOR_CONTROL_PORT
from dev.simulator.simulator import PlantSimulator


class Command(BaseCommand):
    help = "Serve the demo plant on loopback."

    def handle(self, *args: Any, **options: Any) -> None:
        with suppress(KeyboardInterrupt):
            uvloop.run(PlantSimulator(OPCUA_PORT).run(SIMULATOR_CONTROL_PORT))
