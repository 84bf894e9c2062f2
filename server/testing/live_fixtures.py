"""Real loopback servers and clients, on one background event loop, for synchronous tests."""

import asyncio
import threading
from collections import defaultdict

import pytest
import socketio
import uvicorn

from dev.simulator.opcua_server import OpcUaPlantServer
from dev.simulator.plant import SIGNALS
from gaugewalk.accounts.services.sessions import start_session
from gaugewalk.collector.collector import Collector
from testing.waiting import get_free_port, wait_until


class BackgroundLoop:
    def __init__(self):
        self.loop = asyncio.new_event_loop()
        threading.Thread(target=self.loop.run_forever, daemon=True).start()

    def start(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop)

    def run(self, coroutine):
        return self.start(coroutine).result(timeout=60)


class Plc:
    """The simulator's OPC UA server, with every signal steady until it is written."""

    def __init__(self, background_loop):
        self._loop = background_loop
        self._server = None
        self.port = get_free_port()
        self.endpoint = f"opc.tcp://127.0.0.1:{self.port}"

    def start(self):
        self._server = OpcUaPlantServer(self.port, SIGNALS)
        self._loop.run(self._server.start())

    def stop(self):
        if self._server:
            self._loop.run(self._server.stop())
        self._server = None

    def write_value(self, signal_name, value, quality="good"):
        self._loop.run(self._server.write_value(signal_name, value, quality))


class RunningCollector:
    def __init__(self, background_loop):
        self._loop = background_loop
        self._future = None

    def start(self):
        self._stop_event = asyncio.Event()
        self._future = self._loop.start(Collector().run(self._stop_event))

    def stop(self):
        if self._future:
            self._loop.loop.call_soon_threadsafe(self._stop_event.set)
            self._future.result(timeout=30)
        self._future = None


class SocketClient:
    """A Socket.IO client that keeps each payload in `events[event_name]`."""

    def __init__(self, background_loop):
        self._loop = background_loop
        self.events = defaultdict(list)
        self.client = socketio.AsyncClient(reconnection=False)
        self.client.on("*", lambda event_name, payload: self.events[event_name].append(payload))

    def call(self, event_name, payload):
        return self._loop.run(self.client.call(event_name, payload))


@pytest.fixture(scope="session")
def background_loop():
    return BackgroundLoop()


@pytest.fixture
def plc(background_loop):
    plc = Plc(background_loop)
    plc.start()
    yield plc
    plc.stop()


@pytest.fixture
def collector(transactional_db, background_loop):
    collector = RunningCollector(background_loop)
    collector.start()
    yield collector
    collector.stop()


@pytest.fixture
def web_url(transactional_db, background_loop):
    port = get_free_port()
    server = uvicorn.Server(uvicorn.Config("config.asgi:application", port=port, log_config=None))
    future = background_loop.start(server.serve())
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    future.result(timeout=30)


@pytest.fixture
def connect_socket(web_url, background_loop):
    """Return a function that connects a socket as `user`, or with `token`."""
    sockets = []

    def connect_socket(user=None, token=None):
        socket = SocketClient(background_loop)
        sockets.append(socket)
        auth = {"token": start_session(user=user).access if user else token}
        background_loop.run(
            socket.client.connect(web_url, auth=auth, transports=["websocket"], wait_timeout=20)
        )
        return socket

    yield connect_socket
    for socket in sockets:
        background_loop.run(socket.client.disconnect())
