"""A small pump house: its signals, and how they move when nobody holds them."""

import math
import random
from dataclasses import dataclass

SECONDS_PER_DAY = 86_400

SignalValue = float | bool | str


@dataclass(frozen=True)
class Signal:
    name: str
    label: str
    device_name: str
    nominal_value: SignalValue
    unit: str = ""
    amplitude: float = 0

    @property
    def data_type(self) -> str:
        if isinstance(self.nominal_value, bool):
            return "bool"
        return "string" if isinstance(self.nominal_value, str) else "number"

    def compute_value(self, timestamp: float) -> SignalValue:
        """Return a daily load cycle with a slower and a faster ripple, and sensor noise."""
        if isinstance(self.nominal_value, bool | str):
            return self.nominal_value
        phase = sum(self.name.encode())
        angle = 2 * math.pi * timestamp / SECONDS_PER_DAY
        cycle = (
            0.6 * math.sin(angle + phase) + 0.25 * math.sin(7 * angle + phase) + 0.1 * math.sin(53 * angle)
        )
        decimal_count = 1 if self.amplitude >= 1 else 2
        return round(
            self.nominal_value + self.amplitude * (cycle + random.uniform(-0.04, 0.04)), decimal_count
        )


SIGNALS = (
    Signal("P101.BearingTemperature", "Bearing temperature", "Feed pump P-101", 65.0, "°C", 6),
    Signal("P101.DischargePressure", "Discharge pressure", "Feed pump P-101", 6.2, "bar", 0.5),
    Signal("P101.MotorCurrent", "Motor current", "Feed pump P-101", 41.0, "A", 4),
    Signal("P101.Flow", "Flow", "Feed pump P-101", 32.0, "m³/h", 5),
    Signal("P101.Running", "Running", "Feed pump P-101", True),
    Signal("P102.BearingTemperature", "Bearing temperature", "Pump P-102", 58.0, "°C", 5),
    Signal("P102.DischargePressure", "Discharge pressure", "Pump P-102", 5.8, "bar", 0.4),
    Signal("T2.Level", "Level", "Buffer tank T-2", 58.0, "%", 22),
    Signal("T2.Temperature", "Temperature", "Buffer tank T-2", 24.0, "°C", 3),
    Signal("M3.Vibration", "Vibration", "Mixer M-3", 3.1, "mm/s", 0.8),
    Signal("M3.Speed", "Speed", "Mixer M-3", 140.0, "rpm", 12),
    Signal("M3.Mode", "Mode", "Mixer M-3", "Auto"),
    Signal("F7.DifferentialPressure", "Differential pressure", "Filter F-7", 0.4, "bar", 0.12),
    Signal("B1.SteamPressure", "Steam pressure", "Boiler B-1", 9.5, "bar", 0.7),
    Signal("B1.FlueTemperature", "Flue temperature", "Boiler B-1", 182.0, "°C", 14),
)

MQTT_SIGNALS = (
    Signal("CT1.SupplyTemperature", "Supply temperature", "Cooling tower CT-1", 27.0, "°C", 2),
    Signal("CT1.ReturnTemperature", "Return temperature", "Cooling tower CT-1", 34.0, "°C", 3),
    Signal("CT1.Conductivity", "Conductivity", "Cooling tower CT-1", 1450.0, "µS/cm", 120),
    Signal("CT1.FanRunning", "Fan running", "Cooling tower CT-1", True),
)

MODBUS_SIGNALS = (
    Signal("C1.LinePressure", "Line pressure", "Air compressor C-1", 7.4, "bar", 0.4),
    Signal("C1.OilTemperature", "Oil temperature", "Air compressor C-1", 78.0, "°C", 5),
    Signal("C1.Power", "Power", "Air compressor C-1", 52.0, "kW", 9),
    Signal("C1.Loaded", "Loaded", "Air compressor C-1", True),
)
