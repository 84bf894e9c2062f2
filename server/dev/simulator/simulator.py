"""Moves the plant's signals, and takes commands over a loopback HTTP API."""

import asyncio
import time
from collections.abc import Mapping, Sequence
from typing import Protocol

from aiohttp import web

from dev.simulator.opcua_server import STATUS_CODES
from dev.simulator.plant import Signal, SignalValue

UPDATE_INTERVAL_SECONDS = 1
# A subscriber queues 100 changes between publishes, 50 ms apart; this pace leaves room for a slow one.
REPLAY_INTERVAL_SECONDS = 0.002
MAX_REQUEST_BYTES = 50_000_000


class PlantServer(Protocol):
    async def start(self) -> None: ...

    async def write_value(self, signal_name: str, value: SignalValue, quality: str = "good") -> None: ...


class PlantSimulator:
    def __init__(self, signals_by_server: Mapping[PlantServer, Sequence[Signal]]) -> None:
        self._servers = list(signals_by_server)
        self._servers_by_name = {
            signal.name: server for server, signals in signals_by_server.items() for signal in signals
        }
        self._signals_by_name = {
            signal.name: signal for signals in signals_by_server.values() for signal in signals
        }
        # The value and the quality of each held signal.
        self._held_values: dict[str, tuple[SignalValue, str]] = {}

    async def run(self, control_port: int) -> None:
        for server in self._servers:
            await server.start()
        application = web.Application(client_max_size=MAX_REQUEST_BYTES)
        application.add_routes(
            [
                web.put("/signals/{name}", self._hold_signal),
                web.delete("/signals/{name}", self._release_signal),
            ]
        )
        runner = web.AppRunner(application)
        await runner.setup()
        await web.TCPSite(runner, "127.0.0.1", control_port).start()
        while True:
            for name, signal in self._signals_by_name.items():
                # A held value is written again: an MQTT tag whose publisher is silent turns stale.
                value, quality = self._held_values.get(name) or (signal.compute_value(time.time()), "good")
                await self._servers_by_name[name].write_value(name, value, quality)
            await asyncio.sleep(UPDATE_INTERVAL_SECONDS)

    async def _hold_signal(self, request: web.Request) -> web.Response:
        """Write each of the body's `values` in order, with its `quality`, and hold the last."""
        signal = self._get_signal(request)
        body = await request.json()
        quality = body.get("quality", "good")
        if quality not in STATUS_CODES:
            raise web.HTTPBadRequest(text=f"quality must be one of {', '.join(STATUS_CODES)}.")
        values = [_parse_value(signal, value) for value in body["values"]]
        for value in values:
            self._held_values[signal.name] = value, quality
            await self._servers_by_name[signal.name].write_value(signal.name, value, quality)
            await asyncio.sleep(REPLAY_INTERVAL_SECONDS)
        return web.Response(status=204)

    async def _release_signal(self, request: web.Request) -> web.Response:
        self._held_values.pop(self._get_signal(request).name, None)
        return web.Response(status=204)

    def _get_signal(self, request: web.Request) -> Signal:
        name = request.match_info["name"]
        if name not in self._signals_by_name:
            raise web.HTTPNotFound(text=f"No signal {name!r}. Signals: {', '.join(self._signals_by_name)}.")
        return self._signals_by_name[name]


def _parse_value(signal: Signal, value: SignalValue) -> SignalValue:
    if signal.data_type == "string":
        return str(value)
    if signal.data_type == "bool":
        return str(value).lower() in {"1", "true", "on"}
    try:
        return float(value)
    except ValueError as error:
        raise web.HTTPBadRequest(text=f"Value {value!r} of signal {signal.name} is not a number.") from error
