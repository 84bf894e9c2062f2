"""One OPC UA subscription, on asyncua's batch path: one callback per publish, not per change."""

import itertools
import time
from collections.abc import Iterator, Sequence
from typing import TypeVar

from asyncua import Client, ua

from gaugewalk.telemetry.drivers.base import MonitoredTag, ReadingHandler, SourceError
from gaugewalk.telemetry.drivers.opcua_values import convert_data_value
from gaugewalk.telemetry.samples import BAD

PUBLISHING_INTERVAL_MS = 50
KEEP_ALIVE_COUNT = 20
ALARM_SAMPLING_INTERVAL_MS = 50
FAST_QUEUE_SIZE = 100
DEFAULT_QUEUE_SIZE = 10
MAX_ITEMS_PER_CALL = 1000
# Added to the server's keep-alive period before a silent subscription counts as failed.
SILENCE_MARGIN_SECONDS = 5

ItemT = TypeVar("ItemT")


class OpcUaSubscription:
    def __init__(self, client: Client, sampling_interval_ms: int, handle_readings: ReadingHandler) -> None:
        self._client = client
        self._sampling_interval_ms = sampling_interval_ms
        self._handle_readings = handle_readings
        self._client_handles = itertools.count(1)
        self._tags_by_handle: dict[int, MonitoredTag] = {}
        self._item_ids_by_handle: dict[int, int] = {}
        self._last_publish_time = time.monotonic()
        self._is_closed_by_server = False

    async def start(self) -> None:
        parameters = ua.CreateSubscriptionParameters(
            RequestedPublishingInterval=PUBLISHING_INTERVAL_MS,
            RequestedLifetimeCount=KEEP_ALIVE_COUNT * 30,
            RequestedMaxKeepAliveCount=KEEP_ALIVE_COUNT,
            PublishingEnabled=True,
        )
        result = await self._client.uaclient.create_subscription(parameters, self._handle_publish)
        self._subscription_id = result.SubscriptionId
        keep_alive_seconds = result.RevisedPublishingInterval * result.RevisedMaxKeepAliveCount / 1000
        self._silence_timeout = keep_alive_seconds + SILENCE_MARGIN_SECONDS
        limit_node = self._client.get_node(
            ua.ObjectIds.Server_ServerCapabilities_OperationLimits_MaxMonitoredItemsPerCall
        )
        limit = (await limit_node.read_data_value(raise_on_bad_status=False)).Value
        self._items_per_call = min((limit and limit.Value) or MAX_ITEMS_PER_CALL, MAX_ITEMS_PER_CALL)

    async def replace_tags(self, tags: Sequence[MonitoredTag]) -> None:
        requested_tags = set(tags)
        current_tags = set(self._tags_by_handle.values())
        obsolete_handles = [
            handle for handle, tag in self._tags_by_handle.items() if tag not in requested_tags
        ]
        for handles in self._split_into_calls(obsolete_handles):
            await self._delete_items(handles)
        for new_tags in self._split_into_calls([tag for tag in tags if tag not in current_tags]):
            await self._create_items(new_tags)

    def check_activity(self) -> None:
        if self._is_closed_by_server or time.monotonic() - self._last_publish_time > self._silence_timeout:
            raise SourceError("connection_lost", "The subscription stopped publishing.")

    def _split_into_calls(self, items: list[ItemT]) -> Iterator[list[ItemT]]:
        for start_index in range(0, len(items), self._items_per_call):
            yield items[start_index : start_index + self._items_per_call]

    async def _delete_items(self, handles: list[int]) -> None:
        for handle in handles:
            del self._tags_by_handle[handle]
        item_ids = [self._item_ids_by_handle.pop(handle) for handle in handles]
        await self._client.uaclient.delete_monitored_items(
            ua.DeleteMonitoredItemsParameters(SubscriptionId=self._subscription_id, MonitoredItemIds=item_ids)
        )

    async def _create_items(self, tags: list[MonitoredTag]) -> None:
        tags_by_handle = {next(self._client_handles): tag for tag in tags}
        # Registered first: the initial values can be published before the call returns.
        self._tags_by_handle.update(tags_by_handle)
        results = await self._client.uaclient.create_monitored_items(
            ua.CreateMonitoredItemsParameters(
                SubscriptionId=self._subscription_id,
                TimestampsToReturn=ua.TimestampsToReturn.Source,
                ItemsToCreate=[self._build_item(handle, tag) for handle, tag in tags_by_handle.items()],
            )
        )
        rejected_tags = []
        for handle, result in zip(tags_by_handle, results, strict=True):
            if result.StatusCode.is_good():
                self._item_ids_by_handle[handle] = result.MonitoredItemId
            else:
                rejected_tags.append(self._tags_by_handle.pop(handle))
        self._handle_readings([(tag.id, None, None, BAD) for tag in rejected_tags])

    def _build_item(self, handle: int, tag: MonitoredTag) -> ua.MonitoredItemCreateRequest:
        interval_ms = self._sampling_interval_ms
        if tag.has_alarm:
            interval_ms = min(interval_ms, ALARM_SAMPLING_INTERVAL_MS)
        return ua.MonitoredItemCreateRequest(
            ItemToMonitor=ua.ReadValueId(
                NodeId=ua.NodeId.from_string(tag.node_id), AttributeId=ua.AttributeIds.Value
            ),
            MonitoringMode=ua.MonitoringMode.Reporting,
            RequestedParameters=ua.MonitoringParameters(
                ClientHandle=handle,
                SamplingInterval=interval_ms,
                QueueSize=FAST_QUEUE_SIZE
                if interval_ms <= ALARM_SAMPLING_INTERVAL_MS
                else DEFAULT_QUEUE_SIZE,
                DiscardOldest=True,
            ),
        )

    def _handle_publish(self, result: ua.PublishResult) -> None:
        self._last_publish_time = time.monotonic()
        for notification in result.NotificationMessage.NotificationData or []:
            if isinstance(notification, ua.StatusChangeNotification):
                self._is_closed_by_server = True
            elif isinstance(notification, ua.DataChangeNotification):
                self._handle_readings(
                    [
                        convert_data_value(tag, item.Value)
                        for item in notification.MonitoredItems
                        if (tag := self._tags_by_handle.get(item.ClientHandle))
                    ]
                )
