"""Parses endpoints, and keeps data sources inside the networks that the operator allows."""

import asyncio
import errno
import socket
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from ipaddress import ip_address, ip_network
from urllib.parse import urlsplit

from django.conf import settings

from gaugewalk.telemetry.drivers.base import ConnectionSettings, SourceError
from gaugewalk.telemetry.models import SecurityMode, SourceKind

CONNECT_TIMEOUT_SECONDS = 4
# The first scheme of each kind is the documented one. The others are what other tools write.
SCHEMES_BY_KIND: dict[str, tuple[str, ...]] = {
    SourceKind.OPCUA: ("opc.tcp",),
    SourceKind.MQTT: ("mqtt", "mqtts", "tcp", "ssl"),
    SourceKind.MODBUS: ("modbus", "modbus.tcp", "modbus+tcp", "modbus-tcp", "tcp"),
}
TLS_SCHEMES = ("mqtts", "ssl")
DEFAULT_PORTS: dict[str, int] = {SourceKind.OPCUA: 4840, SourceKind.MQTT: 1883, SourceKind.MODBUS: 502}
DEFAULT_MQTT_TLS_PORT = 8883

# Lookups against a dead name server must not occupy the threads that store samples.
_resolver_executor = ThreadPoolExecutor(max_workers=32, thread_name_prefix="resolver")


@dataclass(frozen=True)
class Endpoint:
    scheme: str
    host: str
    port: int | None
    path: str


@dataclass(frozen=True)
class ResolvedEndpoint:
    host: str
    ip_address: str
    port: int
    path: str


def parse_endpoint(kind: str, endpoint: str) -> Endpoint:
    schemes = SCHEMES_BY_KIND[kind]
    invalid_error = SourceError("endpoint_invalid", f"endpoint must have the form {schemes[0]}://host:port.")
    try:
        url = urlsplit(endpoint if "://" in endpoint else f"{schemes[0]}://{endpoint}")
        port = url.port
    except ValueError as error:
        raise invalid_error from error
    has_unexpected_path = kind != SourceKind.OPCUA and url.path.strip("/")
    if url.scheme not in schemes or not url.hostname or url.username is not None or has_unexpected_path:
        raise invalid_error
    return Endpoint(url.scheme, url.hostname, port, url.path)


def resolve_host(host: str) -> str:
    """Return the address to connect to. Drivers use it as is, so a second lookup cannot redirect them."""
    try:
        address_infos = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except (OSError, UnicodeError) as error:
        raise SourceError("host_not_found", f"Host {host} does not resolve. Check its spelling.") from error
    networks = [ip_network(network) for network in settings.DATA_SOURCE_NETWORKS]
    addresses = sorted(
        (ip_address(info[4][0]) for info in address_infos), key=lambda address: address.version
    )
    for address in addresses:
        if any(address in network for network in networks):
            return str(address)
    raise SourceError("network_not_allowed", f"Host {host} is outside DATA_SOURCE_NETWORKS.")


async def resolve_endpoint(connection_settings: ConnectionSettings) -> ResolvedEndpoint:
    kind = connection_settings.kind
    endpoint = parse_endpoint(kind, connection_settings.endpoint)
    address = await asyncio.wrap_future(_resolver_executor.submit(resolve_host, endpoint.host))
    is_mqtt_tls = kind == SourceKind.MQTT and connection_settings.security_mode != SecurityMode.NONE
    port = endpoint.port or (DEFAULT_MQTT_TLS_PORT if is_mqtt_tls else DEFAULT_PORTS[kind])
    return ResolvedEndpoint(endpoint.host, address, port, endpoint.path)


def translate_network_error(error: OSError) -> SourceError:
    if isinstance(error, TimeoutError):
        return SourceError("timeout", "The host did not answer in time. Check its address and the firewall.")
    if isinstance(error, ConnectionRefusedError):
        message = "The host refused the connection. Check the port, and that its server is running."
        return SourceError("connection_refused", message)
    if error.errno in (errno.EHOSTUNREACH, errno.ENETUNREACH):
        return SourceError("host_unreachable", "There is no route to the host. Check its address and power.")
    return SourceError("connection_lost", "The connection was lost.")
