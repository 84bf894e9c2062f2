"""Ports of the development processes. `PORT_OFFSET` moves them all, so two stacks can run at once."""

import os

_PORT_OFFSET = int(os.environ.get("PORT_OFFSET") or 0)

SMTP_PORT = 1025 + _PORT_OFFSET
OPCUA_PORT = 4840 + _PORT_OFFSET
SIMULATOR_CONTROL_PORT = 4841 + _PORT_OFFSET
MQTT_PORT = 1884 + _PORT_OFFSET
MODBUS_PORT = 5020 + _PORT_OFFSET
