import json
from contextlib import suppress
from typing import Any

import uvloop
from django.conf import settings
from django.core.management.base import BaseCommand

from dev.ports import MODBUS_PORT, MQTT_PORT, OPCUA_PORT, SIMULATOR_CONTROL_PORT
from dev.simulator.modbus_server import ModbusPlantServer
from dev.simulator.mqtt_server import MqttPlantServer
from dev.simulator.opcua_server import OpcUaPlantServer
from dev.simulator.plant import MODBUS_SIGNALS, MQTT_SIGNALS, SIGNALS
from dev.simulator.simulator import PlantSimulator
from gaugewalk.telemetry.drivers.certificates import KeyPair, generate_key_pair


class Command(BaseCommand):
    help = "Serve the demo plant on loopback, over OPC UA, MQTT and Modbus."

    def handle(self, *args: Any, **options: Any) -> None:
        simulator = PlantSimulator(
            {
                OpcUaPlantServer(OPCUA_PORT, SIGNALS, load_key_pair()): SIGNALS,
                MqttPlantServer(MQTT_PORT, MQTT_SIGNALS): MQTT_SIGNALS,
                ModbusPlantServer(MODBUS_PORT, MODBUS_SIGNALS): MODBUS_SIGNALS,
            }
        )
        with suppress(KeyboardInterrupt):
            uvloop.run(simulator.run(SIMULATOR_CONTROL_PORT))


def load_key_pair() -> KeyPair:
    """The certificate is kept on disk, so that a confirmed fingerprint survives a restart."""
    path = settings.DEV_OUTPUT_DIRECTORY / "simulator_key_pair.json"
    if not path.exists():
        key_pair = generate_key_pair(
            common_name="Plant simulator",
            application_uri="urn:gaugewalk:simulator:server",
            host_name="localhost",
        )
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(json.dumps(vars(key_pair)))
    return KeyPair(**json.loads(path.read_text()))
