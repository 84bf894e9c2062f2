import json
from collections.abc import Sequence
from urllib.error import HTTPError, URLError
from urllib.parse import quote
from urllib.request import Request, urlopen

from django.core.management.base import CommandError

from dev.ports import SIMULATOR_CONTROL_PORT
from dev.simulator.plant import SignalValue


def hold_signal(signal_name: str, values: Sequence[SignalValue], quality: str = "good") -> None:
    """Write `values` to the signal in order, and return once the last is held."""
    _send_request("PUT", signal_name, json.dumps({"values": values, "quality": quality}).encode())


def release_signal(signal_name: str) -> None:
    _send_request("DELETE", signal_name, None)


def _send_request(method: str, signal_name: str, body: bytes | None) -> None:
    url = f"http://127.0.0.1:{SIMULATOR_CONTROL_PORT}/signals/{quote(signal_name)}"
    try:
        urlopen(Request(url, body, method=method)).close()
    except HTTPError as error:
        raise CommandError(error.read().decode()) from error
    except URLError as error:
        raise CommandError("The simulator is not running. Start it with `npm run dev`.") from error
