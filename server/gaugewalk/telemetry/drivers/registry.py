from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from gaugewalk.telemetry.drivers.base import Driver
from gaugewalk.telemetry.drivers.opcua import OpcUaDriver
from gaugewalk.telemetry.models import DataSource


@asynccontextmanager
async def connect_to_source(source: DataSource) -> AsyncIterator[Driver]:
    driver = OpcUaDriver(source)
    try:
        await driver.connect()
        yield driver
    finally:
        await driver.disconnect()
