import socket
import time
from typing import Any

from dev.ports import SIMULATOR_CONTROL_PORT
from gaugewalk.collector.management.commands import run_collector


class Command(run_collector.Command):
    help = "Run the collector once the simulator listens, so that a start-up is not reported as an outage."

    def handle(self, *args: Any, **options: Any) -> None:
        while not _is_simulator_listening():
            time.sleep(0.2)
        super().handle(*args, **options)


def _is_simulator_listening() -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", SIMULATOR_CONTROL_PORT)) == 0
