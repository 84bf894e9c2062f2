import asyncio

from pymodbus.client import AsyncModbusTcpClient
from pymodbus.constants import ExcCodes
from pymodbus.exceptions import ModbusException
from pymodbus.pdu import PDUexception

from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.drivers.endpoints import ResolvedEndpoint, translate_network_error
from gaugewalk.telemetry.drivers.modbus.points import BIT_TABLES, MAX_UNIT_ID

REQUEST_TIMEOUT_SECONDS = 2
BUSY_CODES = (ExcCodes.ACKNOWLEDGE, ExcCodes.DEVICE_BUSY)
GATEWAY_CODES = (ExcCodes.GATEWAY_PATH_UNAVIABLE, ExcCodes.GATEWAY_NO_RESPONSE)


class ReadRefusedError(Exception):
    """The unit answered, but not with the data."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


class UnitSilentError(SourceError):
    def __init__(self, unit_id: int) -> None:
        message = (
            f"The host accepts connections, but unit {unit_id} does not answer. Check unit_id and the port."
        )
        super().__init__("unit_not_responding", message)


class ModbusConnection:
    def __init__(self, endpoint: ResolvedEndpoint) -> None:
        self._endpoint = endpoint
        # With a nonzero `reconnect_delay`, pymodbus reconnects in the background and hides the outage.
        self._client = AsyncModbusTcpClient(
            endpoint.ip_address,
            port=endpoint.port,
            timeout=REQUEST_TIMEOUT_SECONDS,
            retries=1,
            reconnect_delay=0,
        )
        # By default a few silent units behind a gateway close the connection to all of them.
        self._client.set_max_no_responses(2 * MAX_UNIT_ID)

    async def open(self) -> None:
        if await self._client.connect():
            return
        # pymodbus logs the cause and returns False. A plain socket raises it.
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                _, writer = await asyncio.open_connection(self._endpoint.ip_address, self._endpoint.port)
        except OSError as error:
            raise translate_network_error(error) from error
        writer.close()
        raise SourceError("connection_lost", "The host accepts connections only intermittently.")

    def close(self) -> None:
        self._client.close()

    async def read_block(self, unit_id: int, table: str, address: int, count: int) -> list[int]:
        """Return `count` registers or bits. Raise `ReadRefusedError` or a `SourceError`."""
        if not self._client.connected:  # Devices close idle connections, which is not an outage.
            await self.open()
        read = {
            "coil": self._client.read_coils,
            "discrete": self._client.read_discrete_inputs,
            "input": self._client.read_input_registers,
            "holding": self._client.read_holding_registers,
        }[table]
        try:
            response = await read(address, count=count, device_id=unit_id)
        except ModbusException as error:
            if not self._client.connected:
                raise SourceError("connection_lost", "The connection was lost.") from error
            raise UnitSilentError(unit_id) from error
        if isinstance(response, PDUexception):  # pymodbus returns a device's exception instead of raising it.
            if response.exception_code in GATEWAY_CODES:
                raise UnitSilentError(unit_id)
            if response.exception_code in BUSY_CODES:
                raise ReadRefusedError("device_busy")
            is_unknown_address = response.exception_code == ExcCodes.ILLEGAL_ADDRESS
            raise ReadRefusedError("node_not_found" if is_unknown_address else "read_refused")
        # Bits arrive padded to whole bytes.
        values = [int(bit) for bit in response.bits[:count]] if table in BIT_TABLES else response.registers
        if len(values) != count:
            raise ReadRefusedError("read_refused")
        return list(values)
