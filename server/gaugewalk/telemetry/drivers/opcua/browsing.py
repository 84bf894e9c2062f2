"""Lists one page of a node's children in a fixed number of requests."""

from collections.abc import Sequence

from asyncua import ua

from gaugewalk.telemetry.drivers.base import BrowsedNode, BrowsePage, NodeIdError, sanitize_text
from gaugewalk.telemetry.drivers.opcua.client import OpcUaClient
from gaugewalk.telemetry.drivers.opcua.values import convert_variant
from gaugewalk.telemetry.models import DataType

NUMBER_TYPE_IDS = (*range(ua.ObjectIds.SByte, ua.ObjectIds.Double + 1), ua.ObjectIds.Number)
DATA_TYPES_BY_NODE_ID: dict[ua.NodeId, str] = {
    ua.NodeId(type_id): data_type
    for type_ids, data_type in (
        (NUMBER_TYPE_IDS, DataType.NUMBER),
        ((ua.ObjectIds.Boolean,), DataType.BOOL),
        ((ua.ObjectIds.String, ua.ObjectIds.LocalizedText), DataType.STRING),
    )
    for type_id in type_ids
}
MAX_REFERENCES_PER_CALL = 1000
MAX_NODES_PER_CALL = 500
MAX_UNIT_LENGTH = 30


async def browse_children(client: OpcUaClient, parent: ua.NodeId, offset: int, page_size: int) -> BrowsePage:
    end_index = offset + page_size
    references = await _list_references(client, parent, minimum_count=end_index + 1)
    page = references[offset:end_index]
    variable_ids = [_get_node_id(item) for item in page if item.NodeClass == ua.NodeClass.Variable]
    type_ids = await _read_attribute(client, variable_ids, ua.AttributeIds.DataType)
    value_ranks = await _read_attribute(client, variable_ids, ua.AttributeIds.ValueRank)
    scalar_ids = [node_id for node_id, rank in value_ranks.items() if rank.Value is None or rank.Value < 0]
    variants = await _read_attribute(client, scalar_ids, ua.AttributeIds.Value)
    units = await _read_units(client, scalar_ids)

    def describe_reference(reference: ua.ReferenceDescription) -> BrowsedNode:
        node_id = _get_node_id(reference)
        text_id = node_id.to_string()
        name = sanitize_text(reference.DisplayName.Text or reference.BrowseName.Name or text_id)
        if reference.NodeClass != ua.NodeClass.Variable:
            return BrowsedNode(text_id, name, has_children=True)
        # PLCs expose the members of an array or a structure as its children.
        if node_id not in variants or isinstance(variants[node_id].Value, list):
            return BrowsedNode(text_id, name, has_children=True, unsupported_reason="array")
        data_type = DATA_TYPES_BY_NODE_ID.get(type_ids[node_id].Value) or _infer_data_type(
            variants[node_id].Value
        )
        if data_type is None:
            return BrowsedNode(text_id, name, has_children=True, unsupported_reason="complex_type")
        value = convert_variant(variants[node_id], data_type)
        return BrowsedNode(text_id, name, data_type, unit=units.get(node_id, ""), value=value)

    next_cursor = str(end_index) if len(references) > end_index else None
    return BrowsePage([describe_reference(reference) for reference in page], next_cursor)


def _get_node_id(reference: ua.ReferenceDescription) -> ua.NodeId:
    expanded = reference.NodeId
    return ua.NodeId(expanded.Identifier, expanded.NamespaceIndex, expanded.NodeIdType)


def _infer_data_type(value: object) -> str | None:
    """Classify a variable of an enumeration, an abstract type or a vendor's subtype by its value."""
    if isinstance(value, bool):
        return DataType.BOOL
    if isinstance(value, int | float):
        return DataType.NUMBER
    return DataType.STRING if isinstance(value, str) else None


async def _list_references(
    client: OpcUaClient, parent: ua.NodeId, minimum_count: int
) -> list[ua.ReferenceDescription]:
    """Follow continuation points until `minimum_count`. Closing the session releases the last one."""
    description = ua.BrowseDescription(
        NodeId=parent,
        BrowseDirection=ua.BrowseDirection.Forward,
        ReferenceTypeId=ua.NodeId(ua.ObjectIds.HierarchicalReferences),
        IncludeSubtypes=True,
        NodeClassMask=ua.NodeClass.Object | ua.NodeClass.Variable,
        ResultMask=ua.BrowseResultMask.All,
    )
    parameters = ua.BrowseParameters(
        RequestedMaxReferencesPerNode=MAX_REFERENCES_PER_CALL, NodesToBrowse=[description]
    )
    parameters.View.Timestamp = ua.get_win_epoch()
    [result] = await client.uaclient.browse(parameters)
    if result.StatusCode.value == ua.StatusCodes.BadNodeIdUnknown:
        raise NodeIdError(f"The server has no node {parent.to_string()}.", code="node_not_found")
    references: dict[ua.NodeId, ua.ReferenceDescription] = {}
    while True:
        result.StatusCode.check()
        # Namespace 0 holds the server's own diagnostics, not plant data.
        references |= {
            _get_node_id(item): item for item in result.References or [] if item.NodeId.NamespaceIndex != 0
        }
        if not result.ContinuationPoint or len(references) >= minimum_count:
            return list(references.values())
        [result] = await client.uaclient.browse_next(
            ua.BrowseNextParameters(
                ReleaseContinuationPoints=False, ContinuationPoints=[result.ContinuationPoint]
            )
        )


async def _read_attribute(
    client: OpcUaClient, node_ids: Sequence[ua.NodeId], attribute_id: ua.AttributeIds
) -> dict[ua.NodeId, ua.Variant]:
    """Map each of `node_ids` to its attribute, or to a null variant if that cannot be read."""
    limit_id = ua.ObjectIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerRead
    chunk_size = await client.read_operation_limit(limit_id, MAX_NODES_PER_CALL) if node_ids else 1
    data_values = []
    for index in range(0, len(node_ids), chunk_size):
        data_values += await client.uaclient.read_attributes(
            node_ids[index : index + chunk_size], attribute_id
        )
    return {
        node_id: data_value.Value if data_value.Value and not data_value.StatusCode.is_bad() else ua.Variant()
        for node_id, data_value in zip(node_ids, data_values, strict=True)
    }


async def _read_units(client: OpcUaClient, node_ids: Sequence[ua.NodeId]) -> dict[ua.NodeId, str]:
    element = ua.RelativePathElement(
        ReferenceTypeId=ua.NodeId(ua.ObjectIds.HasProperty),
        IsInverse=False,
        IncludeSubtypes=True,
        TargetName=ua.QualifiedName("EngineeringUnits"),
    )
    paths = [ua.BrowsePath(node_id, ua.RelativePath([element])) for node_id in node_ids]
    limit_id = ua.ObjectIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerTranslateBrowsePathsToNodeIds
    chunk_size = await client.read_operation_limit(limit_id, MAX_NODES_PER_CALL)
    results = []
    try:
        for index in range(0, len(paths), chunk_size):
            results += await client.uaclient.translate_browsepaths_to_nodeids(
                paths[index : index + chunk_size]
            )
    except ua.UaStatusCodeError:
        return {}  # Small embedded servers lack this service, and units are optional.
    property_ids = {
        node_id: result.Targets[0].TargetId
        for node_id, result in zip(node_ids, results, strict=True)
        if result.Targets
    }
    units = await _read_attribute(client, list(property_ids.values()), ua.AttributeIds.Value)
    return {
        node_id: sanitize_text(unit.DisplayName.Text or "")[:MAX_UNIT_LENGTH]
        for node_id, property_id in property_ids.items()
        if isinstance(unit := units[property_id].Value, ua.EUInformation)
    }
