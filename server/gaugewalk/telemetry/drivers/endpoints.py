"""Keeps data sources inside the networks that the operator allows."""

import socket
from dataclasses import dataclass
from ipaddress import ip_address, ip_network
from urllib.parse import urlsplit

from django.conf import settings

from gaugewalk.telemetry.drivers.base import SourceError

DEFAULT_PORTS = {"opc.tcp": 4840}


@dataclass(frozen=True)
class ResolvedEndpoint:
    ip_address: str
    port: int


def resolve_endpoint(endpoint: str) -> ResolvedEndpoint:
    """Return the address to connect to. Drivers use it as is, so a second lookup cannot redirect them."""
    host, port = _parse_endpoint(endpoint)
    try:
        address_infos = socket.getaddrinfo(host, port, type=socket.SOCK_STREAM)
    except (OSError, UnicodeError) as error:
        raise SourceError("host_not_found", f"Host {host} does not resolve.") from error
    networks = [ip_network(network) for network in settings.DATA_SOURCE_NETWORKS]
    addresses = sorted(
        (ip_address(info[4][0]) for info in address_infos), key=lambda address: address.version
    )
    for address in addresses:
        if any(address in network for network in networks):
            return ResolvedEndpoint(str(address), port)
    raise SourceError("network_not_allowed", f"Host {host} is outside DATA_SOURCE_NETWORKS.")


def _parse_endpoint(endpoint: str) -> tuple[str, int]:
    invalid_error = SourceError("endpoint_invalid", "endpoint must have the form opc.tcp://host:port.")
    try:
        url = urlsplit(endpoint)
        port = url.port
    except ValueError as error:
        raise invalid_error from error
    if url.scheme not in DEFAULT_PORTS or not url.hostname or url.username is not None:
        raise invalid_error
    return url.hostname, port or DEFAULT_PORTS[url.scheme]
