"""One OPC UA subscription, on asyncua's batch path: one callback per publish, not per change."""

import itertools
import time
from collections import defaultdict
from collections.abc import Sequence

from asyncua import ua

from gaugewalk.telemetry.drivers.base import MonitoredTag, ReadingSink, SourceError
from gaugewalk.telemetry.drivers.opcua.client import OpcUaClient
from gaugewalk.telemetry.drivers.opcua.node_ids import is_uri_form
from gaugewalk.telemetry.drivers.opcua.values import convert_data_value

PUBLISHING_INTERVAL_MS = 50
KEEP_ALIVE_COUNT = 20
ALARM_SAMPLING_INTERVAL_MS = 50
FAST_QUEUE_SIZE = 100
DEFAULT_QUEUE_SIZE = 10
MAX_ITEMS_PER_CALL = 1000
# Added to the server's keep-alive period before a silent subscription counts as failed.
SILENCE_MARGIN_SECONDS = 5
ITEM_ERROR_CODES = {
    ua.StatusCodes.BadNodeIdUnknown: "node_not_found",
    ua.StatusCodes.BadNodeIdInvalid: "node_not_found",
    ua.StatusCodes.BadTooManyMonitoredItems: "too_many_tags",
    ua.StatusCodes.BadTooManyOperations: "too_many_tags",
    ua.StatusCodes.BadNotReadable: "access_denied",
    ua.StatusCodes.BadUserAccessDenied: "access_denied",
}


class OpcUaSubscription:
    def __init__(self, client: OpcUaClient, sampling_interval_ms: int, sink: ReadingSink) -> None:
        self._client = client
        self._sampling_interval_ms = sampling_interval_ms
        self._sink = sink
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
        limit_id = ua.ObjectIds.Server_ServerCapabilities_OperationLimits_MaxMonitoredItemsPerCall
        self._items_per_call = await self._client.read_operation_limit(limit_id, MAX_ITEMS_PER_CALL)

    @property
    def item_count(self) -> int:
        return len(self._item_ids_by_handle)

    async def replace_tags(self, tags: Sequence[MonitoredTag]) -> None:
        """Monitor exactly `tags`. Those that the server rejected before are tried again."""
        requested_tags = set(tags)
        current_tags = set(self._tags_by_handle.values())
        obsolete_handles = [
            handle for handle, tag in self._tags_by_handle.items() if tag not in requested_tags
        ]
        for index in range(0, len(obsolete_handles), self._items_per_call):
            await self._delete_items(obsolete_handles[index : index + self._items_per_call])
        new_tags = [tag for tag in tags if tag not in current_tags]
        self._sink.reject_tags([tag.id for tag in new_tags if is_uri_form(tag.node_id)], "namespace_missing")
        # If the server runs out of items, the tags with alarms have theirs already.
        pending_tags = sorted(
            (tag for tag in new_tags if not is_uri_form(tag.node_id)), key=lambda tag: not tag.has_alarm
        )
        while pending_tags:
            chunk = pending_tags[: self._items_per_call]
            try:
                await self._create_items(chunk)
            except ua.uaerrors.BadTooManyOperations:
                # The server's limit is lower than the one that it publishes, if any.
                if len(chunk) == 1:
                    raise
                self._items_per_call = len(chunk) // 2
                continue
            except ua.uaerrors.BadTooManyMonitoredItems:
                self._sink.reject_tags([tag.id for tag in chunk], "too_many_tags")
            del pending_tags[: len(chunk)]

    def check_activity(self) -> None:
        if self._is_closed_by_server or time.monotonic() - self._last_publish_time > self._silence_timeout:
            raise SourceError("connection_lost", "The subscription stopped publishing.")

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
        try:
            results = await self._client.uaclient.create_monitored_items(
                ua.CreateMonitoredItemsParameters(
                    SubscriptionId=self._subscription_id,
                    TimestampsToReturn=ua.TimestampsToReturn.Source,
                    ItemsToCreate=[self._build_item(handle, tag) for handle, tag in tags_by_handle.items()],
                )
            )
        except ua.UaStatusCodeError:
            for handle in tags_by_handle:
                del self._tags_by_handle[handle]
            raise
        rejected_ids = defaultdict(list)
        for handle, result in zip(tags_by_handle, results, strict=True):
            if result.StatusCode.is_good():
                self._item_ids_by_handle[handle] = result.MonitoredItemId
            else:
                error_code = ITEM_ERROR_CODES.get(result.StatusCode.value, "read_refused")
                rejected_ids[error_code].append(self._tags_by_handle.pop(handle).id)
        for error_code, tag_ids in rejected_ids.items():
            self._sink.reject_tags(tag_ids, error_code)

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
                self._sink.add_readings(
                    [
                        convert_data_value(tag, item.Value)
                        for item in notification.MonitoredItems
                        if (tag := self._tags_by_handle.get(item.ClientHandle))
                    ]
                )
