"""Converts node ids between the index form `ns=2;s=X` and the URI form `nsu=urn:plant;s=X`.

A server may renumber its namespaces at every start, so only the URI form identifies a node for good.
"""

import re
from collections.abc import Sequence

from asyncua import ua

from gaugewalk.telemetry.drivers.base import NodeIdError

NODE_ID_PATTERN = re.compile(r"(?:ns=(?P<index>[0-9]{1,5});|nsu=(?P<uri>[^;]+);)?(?P<identifier>[isgb]=.+)")
# Index 0 is the standard's namespace and index 1 the server's own, whose URI holds its host name.
FIRST_MOVABLE_INDEX = 2
MAX_NAMESPACE_INDEX = 2**16 - 1
MAX_NUMERIC_IDENTIFIER = 2**32 - 1


def parse_node_id(node_id: str) -> ua.NodeId | None:
    """Return None for a valid `node_id` in URI form, which names no index."""
    match = _match_node_id(node_id)
    index = int(match["index"] or 0)
    try:
        parsed = ua.NodeId.from_string(f"ns={index};{match['identifier']}")
    except ua.UaError as error:
        raise NodeIdError(f"node_id {node_id!r} has a malformed identifier.") from error
    is_numeric = isinstance(parsed.Identifier, int)
    if index > MAX_NAMESPACE_INDEX or (is_numeric and not 0 <= parsed.Identifier <= MAX_NUMERIC_IDENTIFIER):
        raise NodeIdError(f"node_id {node_id!r} has a number that is out of range.")
    return None if match["uri"] else parsed


def is_uri_form(node_id: str) -> bool:
    return node_id.startswith("nsu=")


def convert_to_uri_form(node_id: str, namespace_uris: Sequence[str]) -> str:
    match = _match_node_id(node_id)
    index = int(match["index"] or 0)
    if not FIRST_MOVABLE_INDEX <= index < len(namespace_uris) or not namespace_uris[index]:
        return node_id
    return f"nsu={namespace_uris[index].replace(';', '%3B')};{match['identifier']}"


def convert_to_index_form(node_id: str, namespace_uris: Sequence[str]) -> str:
    """Return `node_id` unchanged if `namespace_uris` lacks its namespace."""
    match = _match_node_id(node_id)
    uri = match["uri"] and match["uri"].replace("%3B", ";")
    if uri not in namespace_uris:
        return node_id
    return f"ns={namespace_uris.index(uri)};{match['identifier']}"


def _match_node_id(node_id: str) -> re.Match[str]:
    match = NODE_ID_PATTERN.fullmatch(node_id)
    if match is None:
        raise NodeIdError(f"node_id {node_id!r} is not an OPC UA node id such as ns=2;s=Pump.Speed.")
    return match
