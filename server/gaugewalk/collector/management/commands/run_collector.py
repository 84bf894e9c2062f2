import asyncio
import gc
import signal
from typing import Any

import uvloop
from django.core.management.base import BaseCommand

from gaugewalk.collector.collector import Collector


class Command(BaseCommand):
    help = "Read data sources, evaluate alarms and store samples until SIGINT or SIGTERM."

    def handle(self, *args: Any, **options: Any) -> None:
        # asyncua defines thousands of classes that every full collection would otherwise traverse.
        gc.freeze()
        uvloop.run(self._run_collector())

    async def _run_collector(self) -> None:
        stop_event = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
        await Collector().run(stop_event)
