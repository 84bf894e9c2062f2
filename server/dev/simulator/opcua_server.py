from collections.abc import Sequence
from datetime import UTC, datetime

from asyncua import Node, Server, ua

from dev.simulator.plant import Signal, SignalValue
from gaugewalk.telemetry.drivers.certificates import KeyPair, get_application_uri

NAMESPACE_URI = "urn:gaugewalk:simulator"
STATUS_CODES = {"good": ua.StatusCodes.Good, "uncertain": ua.StatusCodes.Uncertain, "bad": ua.StatusCodes.Bad}


def get_node_id(signal_name: str) -> str:
    return f"ns=2;s={signal_name}"


class OpcUaPlantServer:
    """Serves `signals` over OPC UA on loopback, as one object for each device."""

    def __init__(self, port: int, signals: Sequence[Signal], key_pair: KeyPair | None = None) -> None:
        self.endpoint = f"opc.tcp://127.0.0.1:{port}"
        self._signals = signals
        self._key_pair = key_pair
        self._server = Server()

    async def start(self) -> None:
        await self._server.init()
        self._server.set_endpoint(self.endpoint)
        await self._configure_security()
        namespace_index = await self._server.register_namespace(NAMESPACE_URI)
        device_nodes: dict[str, Node] = {}
        for signal in self._signals:
            if signal.device_name not in device_nodes:
                device_node = await self._server.nodes.objects.add_object(namespace_index, signal.device_name)
                device_nodes[signal.device_name] = device_node
            await self._add_variable(device_nodes[signal.device_name], signal, namespace_index)
        await self._server.start()

    async def stop(self) -> None:
        await self._server.stop()

    async def write_value(self, signal_name: str, value: SignalValue, quality: str = "good") -> None:
        data_value = ua.DataValue(
            ua.Variant(value),
            ua.StatusCode(ua.UInt32(STATUS_CODES[quality])),
            SourceTimestamp=datetime.now(UTC),
        )
        await self._server.write_attribute_value(ua.NodeId.from_string(get_node_id(signal_name)), data_value)

    async def _configure_security(self) -> None:
        """With a key pair, also offer Sign and SignAndEncrypt, to any client certificate."""
        policies = [ua.SecurityPolicyType.NoSecurity]
        if self._key_pair is not None:
            await self._server.set_application_uri(get_application_uri(self._key_pair.load_certificate()))
            await self._server.load_certificate(self._key_pair.certificate_pem.encode(), "pem")
            await self._server.load_private_key(self._key_pair.private_key_pem.encode(), format="pem")
            policies += [
                ua.SecurityPolicyType.Basic256Sha256_Sign,
                ua.SecurityPolicyType.Basic256Sha256_SignAndEncrypt,
            ]
        self._server.set_security_policy(policies)

    async def _add_variable(self, device_node: Node, signal: Signal, namespace_index: int) -> None:
        node_id = ua.NodeId.from_string(get_node_id(signal.name))
        node = await device_node.add_variable(
            node_id, f"{namespace_index}:{signal.label}", signal.nominal_value
        )
        if signal.unit:
            unit = ua.EUInformation(DisplayName=ua.LocalizedText(signal.unit))
            await node.add_property(f"{get_node_id(signal.name)}.Unit", "0:EngineeringUnits", unit)
