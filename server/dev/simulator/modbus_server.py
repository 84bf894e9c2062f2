import math
import struct
from collections.abc import Sequence

from pymodbus.server import ModbusTcpServer
from pymodbus.simulator import DataType, SimData, SimDevice

from dev.simulator.plant import Signal, SignalValue

UNIT_ID = 1
REGISTER_COUNT = 200
BIT_COUNT = 64
WRITE_COILS, WRITE_REGISTERS = 15, 16


def get_node_id(signals: Sequence[Signal], signal: Signal) -> str:
    index = signals.index(signal)
    return f"coil:{index}" if signal.data_type == "bool" else f"holding:{2 * index}?type=float32&order=CDAB"


class ModbusPlantServer:
    """Serves the signal at index i as coil i, or as a word-swapped float32 at holding register 2i."""

    def __init__(self, port: int, signals: Sequence[Signal]) -> None:
        self._port = port
        self._indexes = {signal.name: index for index, signal in enumerate(signals)}

    async def start(self) -> None:
        bits = [SimData(0, count=BIT_COUNT, values=False, datatype=DataType.BITS)]
        registers = [SimData(0, count=REGISTER_COUNT, values=0, datatype=DataType.REGISTERS)]
        device = SimDevice(UNIT_ID, (bits, bits, registers, registers))
        self._server = ModbusTcpServer(device, address=("127.0.0.1", self._port))
        await self._server.serve_forever(background=True)

    async def stop(self) -> None:
        await self._server.shutdown()

    async def write_value(self, signal_name: str, value: SignalValue, quality: str = "good") -> None:
        """Modbus has no quality. A bad number is served as NaN."""
        index = self._indexes[signal_name]
        if isinstance(value, bool):
            await self._server.async_setValues(UNIT_ID, WRITE_COILS, index, [value])
            return
        high_word, low_word = struct.unpack(">HH", struct.pack(">f", math.nan if quality == "bad" else value))
        await self._server.async_setValues(UNIT_ID, WRITE_REGISTERS, 2 * index, [low_word, high_word])
