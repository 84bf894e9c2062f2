import asyncio
import json
from collections.abc import Sequence
from pathlib import Path

from paho.mqtt.client import Client
from paho.mqtt.enums import CallbackAPIVersion

from dev.simulator.node_process import NodeProcess
from dev.simulator.plant import Signal, SignalValue

BROKER_SCRIPT_PATH = Path(__file__).with_name("mqtt_broker.mjs")


def get_topic(signal_name: str) -> str:
    return f"plant/{signal_name.replace('.', '/')}"


def get_node_id(signal: Signal) -> str:
    return get_topic(signal.name) + ("#/value" if signal.unit else "")


class MqttPlantServer:
    """Runs a broker and publishes `signals`: as JSON if they have a unit, else as plain text."""

    def __init__(self, port: int, signals: Sequence[Signal]) -> None:
        self._port = port
        self._units = {signal.name: signal.unit for signal in signals}
        self._broker = NodeProcess(BROKER_SCRIPT_PATH, {"port": port})
        self._client = Client(CallbackAPIVersion.VERSION2)

    async def start(self) -> None:
        await self._broker.start()
        await asyncio.to_thread(self._client.connect, "127.0.0.1", self._port)
        self._client.loop_start()

    async def stop(self) -> None:
        self._client.disconnect()
        await asyncio.to_thread(self._client.loop_stop)
        await self._broker.stop()

    async def write_value(self, signal_name: str, value: SignalValue, quality: str = "good") -> None:
        """MQTT has no quality. A bad value is published as null."""
        payload = None if quality == "bad" else value
        unit = self._units[signal_name]
        document = {"value": payload, "unit": unit} if unit else payload
        self._client.publish(get_topic(signal_name), json.dumps(document), qos=1)
