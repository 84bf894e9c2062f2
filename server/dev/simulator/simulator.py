"""Moves the plant's signals, and takes commands over a loopback HTTP API."""

import asyncio
import time

from aiohttp import web

from dev.simulator.opcua_server import STATUS_CODES, OpcUaPlantServer
from dev.simulator.plant import SIGNALS, Signal, SignalValue

UPDATE_INTERVAL_SECONDS = 1
# A subscriber queues 100 changes between publishes, 50 ms apart; this pace leaves room for a slow one.
REPLAY_INTERVAL_SECONDS = 0.002
MAX_REQUEST_BYTES = 50_000_000


class PlantSimulator:
    def __init__(self, opcua_port: int) -> None:
        self._server = OpcUaPlantServer(opcua_port, SIGNALS)
        self._signals_by_name = {signal.name: signal for signal in SIGNALS}
        self._held_names: set[str] = set()

    async def run(self, control_port: int) -> None:
        await self._server.start()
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
            for signal in SIGNALS:
                if signal.name not in self._held_names:
                    await self._server.write_value(signal.name, signal.compute_value(time.time()))
            await asyncio.sleep(UPDATE_INTERVAL_SECONDS)

    async def _hold_signal(self, request: web.Request) -> web.Response:
        """Write each of the body's `values` in order, with its `quality`, and hold the last."""
        signal = self._get_signal(request)
        body = await request.json()
        quality = body.get("quality", "good")
        if quality not in STATUS_CODES:
            raise web.HTTPBadRequest(text=f"quality must be one of {', '.join(STATUS_CODES)}.")
        values = [_parse_value(signal, value) for value in body["values"]]
        self._held_names.add(signal.name)
        for value in values:
            await self._server.write_value(signal.name, value, quality)
            await asyncio.sleep(REPLAY_INTERVAL_SECONDS)
        return web.Response(status=204)

    async def _release_signal(self, request: web.Request) -> web.Response:
        self._held_names.discard(self._get_signal(request).name)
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
