from datetime import datetime, timedelta

from django.utils import timezone

from dev.ports import MODBUS_PORT, MQTT_PORT, OPCUA_PORT
from dev.simulator import modbus_server, mqtt_server
from dev.simulator.opcua_server import get_node_id
from dev.simulator.plant import MODBUS_SIGNALS, MQTT_SIGNALS, SIGNALS, Signal, SignalValue
from gaugewalk.accounts.models import Organization
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import DataSource, SourceKind, Tag
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import GOOD, Sample

HISTORY_DURATION = timedelta(days=8)
HISTORY_INTERVAL = timedelta(minutes=2)


def get_demo_tag(organization: Organization, signal_name: str) -> Tag:
    return Tag.objects.get(organization=organization, node_id=get_node_id(signal_name))


def seed_plant_data(organization: Organization) -> None:
    def create_source(name: str, kind: SourceKind, endpoint: str) -> DataSource:
        return DataSource.objects.create(organization=organization, name=name, kind=kind, endpoint=endpoint)

    _seed_tags(
        create_source("Pump house PLC", SourceKind.OPCUA, f"opc.tcp://127.0.0.1:{OPCUA_PORT}"),
        {signal: get_node_id(signal.name) for signal in SIGNALS},
    )
    _seed_tags(
        create_source("Wireless sensors", SourceKind.MQTT, f"mqtt://127.0.0.1:{MQTT_PORT}"),
        {signal: mqtt_server.get_node_id(signal) for signal in MQTT_SIGNALS},
    )
    _seed_tags(
        create_source("Compressor controller", SourceKind.MODBUS, f"modbus://127.0.0.1:{MODBUS_PORT}"),
        {signal: modbus_server.get_node_id(MODBUS_SIGNALS, signal) for signal in MODBUS_SIGNALS},
    )


def _seed_tags(source: DataSource, node_ids: dict[Signal, str]) -> None:
    organization = source.organization
    start_time = timezone.now() - HISTORY_DURATION
    timestamps = [
        start_time + index * HISTORY_INTERVAL for index in range(HISTORY_DURATION // HISTORY_INTERVAL)
    ]
    for signal, node_id in node_ids.items():
        device, _ = Device.objects.get_or_create(organization=organization, name=signal.device_name)
        tag = Tag.objects.create(
            organization=organization,
            source=source,
            device=device,
            node_id=node_id,
            name=signal.label,
            unit=signal.unit,
            data_type=signal.data_type,
        )
        if signal.data_type == "number":
            values = {ts: signal.compute_value(ts.timestamp()) for ts in timestamps}
        else:
            values = _build_state_changes(signal.nominal_value, start_time)
        store_samples([Sample(tag.id, ts, value, GOOD) for ts, value in values.items()])


def _build_state_changes(nominal_value: SignalValue, start_time: datetime) -> dict[datetime, SignalValue]:
    """Return the changes of a state that leaves `nominal_value` for 90 minutes a day."""
    other_value = not nominal_value if isinstance(nominal_value, bool) else "Manual"
    values = {start_time: nominal_value}
    for day_index in range(HISTORY_DURATION.days):
        change_time = start_time + timedelta(days=day_index, hours=15)
        values |= {change_time: other_value, change_time + timedelta(minutes=90): nominal_value}
    return values
