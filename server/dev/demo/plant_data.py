from datetime import timedelta

from django.utils import timezone

from dev.ports import OPCUA_PORT
from dev.simulator.opcua_server import get_node_id
from dev.simulator.plant import SIGNALS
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
    source = DataSource.objects.create(
        organization=organization,
        name="Pump house PLC",
        kind=SourceKind.OPCUA,
        endpoint=f"opc.tcp://127.0.0.1:{OPCUA_PORT}",
    )
    start_time = timezone.now() - HISTORY_DURATION
    timestamps = [
        start_time + index * HISTORY_INTERVAL for index in range(HISTORY_DURATION // HISTORY_INTERVAL)
    ]
    for signal in SIGNALS:
        device, _ = Device.objects.get_or_create(organization=organization, name=signal.device_name)
        tag = Tag.objects.create(
            organization=organization,
            source=source,
            device=device,
            node_id=get_node_id(signal.name),
            name=signal.label,
            unit=signal.unit,
            data_type=signal.data_type,
        )
        store_samples([Sample(tag.id, ts, signal.compute_value(ts.timestamp()), GOOD) for ts in timestamps])
