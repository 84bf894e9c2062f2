"""Notifies the recipients of urgent alarms from memory, while the database cannot store the event."""

import asyncio
import logging
from datetime import datetime
from uuid import UUID

from django.db import Error as DatabaseError

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import LOWEST_URGENT_PRIORITY, Alarm
from gaugewalk.alarms.selectors import get_recipients_by_alarm
from gaugewalk.alarms.services.events import build_event
from gaugewalk.alarms.services.notifying import build_event_notifications
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.notifications.bus import build_emit_message, get_user_room, publish_message
from gaugewalk.notifications.models import Notification
from gaugewalk.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

RELOAD_INTERVAL_SECONDS = 15


class OutageNotifier:
    def __init__(self) -> None:
        self._alarms: dict[UUID, Alarm] = {}
        self._recipients: dict[UUID, set[User]] = {}

    async def run(self) -> None:
        while True:
            try:
                self._alarms, self._recipients = await run_in_database_thread(_load_urgent_alarms)
            except DatabaseError as error:
                logger.warning("Reloading alarm recipients failed; the previous ones remain: %s", error)
            await asyncio.sleep(RELOAD_INTERVAL_SECONDS)

    async def notify_recipients(
        self, *, alarm_id: UUID, event_id: UUID, value: float | None, triggered_at: datetime
    ) -> list[Notification]:
        """Emit `notification:new` to open sockets, and return the unsaved notifications."""
        alarm = self._alarms.get(alarm_id)
        if alarm is None or alarm.is_shelved:
            return []
        event = build_event(alarm, event_id=event_id, value=value, triggered_at=triggered_at)
        notifications = build_event_notifications(users=self._recipients.get(alarm_id, ()), event=event)
        for notification in notifications:
            payload = NotificationSerializer(notification).data
            await publish_message(
                build_emit_message("notification:new", payload, [get_user_room(notification.user_id)])
            )
        return notifications


def _load_urgent_alarms() -> tuple[dict[UUID, Alarm], dict[UUID, set[User]]]:
    alarms = Alarm.objects.filter(enabled=True, archived_at=None, priority__lte=LOWEST_URGENT_PRIORITY)
    return alarms.select_related("tag__device").in_bulk(), get_recipients_by_alarm(alarms)
