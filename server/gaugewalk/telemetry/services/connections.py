"""Short-lived connections for the connection test and browsing, and the settings of every connection."""

import asyncio
from collections.abc import Awaitable, Callable, Collection
from typing import TypeVar
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction
from django.db.models import QuerySet

from gaugewalk.common.errors import ConflictError, InvalidInputError
from gaugewalk.telemetry.drivers.base import (
    BrowsePage,
    ConnectionSettings,
    Driver,
    MonitoredTag,
    NodeIdError,
    ReadingSink,
    ServerInfo,
    SourceError,
)
from gaugewalk.telemetry.drivers.certificates import KeyPair, generate_key_pair
from gaugewalk.telemetry.drivers.endpoints import translate_network_error
from gaugewalk.telemetry.drivers.opcua.node_ids import convert_to_uri_form
from gaugewalk.telemetry.drivers.registry import create_driver, open_connection
from gaugewalk.telemetry.models import ClientCertificate, DataSource, SecurityMode, SourceKind, Tag
from gaugewalk.telemetry.services.leases import COLLECTOR_DOWN_CODE
from gaugewalk.telemetry.services.server_info import record_server_info
from gaugewalk.telemetry.services.source_status import record_source_status

# With the disconnection, this stays below the app's 15 s request timeout.
OPERATION_TIMEOUT_SECONDS = 12
TESTED_TAG_COUNT = 100

ResultT = TypeVar("ResultT")


def get_client_key_pair(organization_id: UUID) -> KeyPair:
    """Return the organization's OPC UA identity, created on first use."""
    row = ClientCertificate.objects.filter(organization_id=organization_id).first()
    if row is None:
        key_pair = generate_key_pair(
            common_name="Gaugewalk", application_uri=f"urn:gaugewalk:{organization_id}", host_name="gaugewalk"
        )
        row, _ = ClientCertificate.objects.get_or_create(
            organization_id=organization_id, defaults=vars(key_pair)
        )
    return KeyPair(row.certificate_pem, row.private_key_pem)


def load_connection_settings(source: DataSource) -> ConnectionSettings:
    needs_key_pair = source.kind == SourceKind.OPCUA and source.security_mode != SecurityMode.NONE
    return ConnectionSettings(
        kind=source.kind,
        endpoint=source.endpoint,
        security_mode=source.security_mode,
        sampling_interval_ms=source.sampling_interval_ms,
        username=source.username,
        password=source.password,
        server_fingerprint=source.server_fingerprint,
        client_key_pair=get_client_key_pair(source.organization_id) if needs_key_pair else None,
        topic_filters=tuple(source.topic_filters),
        unit_id=source.unit_id,
    )


@transaction.atomic
def load_monitored_tags(
    source_id: UUID, tags: QuerySet[Tag], alarm_tag_ids: Collection[UUID] = ()
) -> list[MonitoredTag]:
    # The lock keeps the node ids and the namespace table that they refer to in step.
    source = DataSource.objects.select_for_update(no_key=True).get(id=source_id)
    return [
        MonitoredTag(
            tag_id,
            convert_to_uri_form(node_id, source.namespace_uris) if source.namespace_uris else node_id,
            data_type,
            has_alarm=tag_id in alarm_tag_ids,
            stale_after_seconds=stale_after_seconds,
        )
        for tag_id, node_id, data_type, stale_after_seconds in tags.values_list(
            "id", "node_id", "data_type", "stale_after_seconds"
        )
    ]


def check_source_connection(*, source: DataSource) -> None:
    """Do what the collector does, with a few tags, and record the outcome as the status of `source`."""
    tags = load_monitored_tags(source.id, source.tags.filter(archived_at=None)[:TESTED_TAG_COUNT])
    try:
        _run_operation(source, lambda driver: driver.monitor_tags(tags, ReadingSink(lambda readings: None)))
    except SourceError as error:
        record_source_status(source_id=source.id, error=error)
    else:
        # A reachable source still has no live values while no collector reads it.
        if source.last_error_code != COLLECTOR_DOWN_CODE:
            record_source_status(source_id=source.id, error=None)
    source.refresh_from_db()


def browse_source(
    *, source: DataSource, parent_node_id: str | None, cursor: str, page_size: int
) -> BrowsePage:
    try:
        return _run_operation(source, lambda driver: driver.browse_nodes(parent_node_id, cursor, page_size))
    except NodeIdError as error:
        field = "cursor" if error.code == "cursor_invalid" else "node_id"
        raise InvalidInputError(error.code, str(error), field=field) from error
    except SourceError as error:
        raise ConflictError(error.code, error.message) from error


def _run_operation(source: DataSource, operation: Callable[[Driver], Awaitable[ResultT]]) -> ResultT:
    settings = load_connection_settings(source)

    async def connect_and_run() -> tuple[ResultT, ServerInfo]:
        try:
            async with (
                asyncio.timeout(OPERATION_TIMEOUT_SECONDS),
                open_connection(create_driver(settings)) as driver,
            ):
                return await operation(driver), driver.server_info
        except TimeoutError as error:
            raise translate_network_error(error) from error

    result, server_info = async_to_sync(connect_and_run)()
    record_server_info(source_id=source.id, server_info=server_info)
    return result
