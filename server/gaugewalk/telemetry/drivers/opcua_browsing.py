import asyncio

from asyncua import Client, Node, ua

from gaugewalk.telemetry.drivers.base import BrowsedNode
from gaugewalk.telemetry.models import DataType

NUMBER_TYPE_IDS = (*range(ua.ObjectIds.SByte, ua.ObjectIds.Double + 1), ua.ObjectIds.Number)
DATA_TYPES_BY_NODE_ID: dict[ua.NodeId, str] = {
    ua.NodeId(ua.Int32(type_id)): data_type
    for type_ids, data_type in (
        (NUMBER_TYPE_IDS, DataType.NUMBER),
        ((ua.ObjectIds.Boolean,), DataType.BOOL),
        ((ua.ObjectIds.String, ua.ObjectIds.LocalizedText), DataType.STRING),
    )
    for type_id in type_ids
}
CONCURRENT_REQUEST_LIMIT = 8


async def browse_children(client: Client, parent: Node) -> list[BrowsedNode]:
    references = await parent.get_children_descriptions(
        nodeclassmask=ua.NodeClass.Object | ua.NodeClass.Variable
    )
    semaphore = asyncio.Semaphore(CONCURRENT_REQUEST_LIMIT)

    async def describe_reference(reference: ua.ReferenceDescription) -> BrowsedNode:
        node = client.get_node(reference.NodeId)
        node_id = node.nodeid.to_string()
        name = reference.DisplayName.Text or reference.BrowseName.Name
        if reference.NodeClass != ua.NodeClass.Variable:
            return BrowsedNode(node_id, name, data_type=None, has_children=True)
        async with semaphore:
            return BrowsedNode(node_id, name, await _read_data_type(node), False, await _read_unit(node))

    # Namespace 0 holds the server's own diagnostics, not plant data.
    plant_references = [reference for reference in references if reference.NodeId.NamespaceIndex != 0]
    return await asyncio.gather(*map(describe_reference, plant_references))


async def _read_data_type(node: Node) -> str | None:
    data_type, value_rank = await node.read_attributes([ua.AttributeIds.DataType, ua.AttributeIds.ValueRank])
    if data_type.Value is None or value_rank.Value is None:
        return None
    is_array = (value_rank.Value.Value or 0) > 0
    return None if is_array else DATA_TYPES_BY_NODE_ID.get(data_type.Value.Value)


async def _read_unit(node: Node) -> str:
    try:
        unit_node = await node.get_child("0:EngineeringUnits")
        unit = await unit_node.read_value()
    except ua.UaStatusCodeError:
        return ""
    return (unit.DisplayName.Text or "") if isinstance(unit, ua.EUInformation) else ""
