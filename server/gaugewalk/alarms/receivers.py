from typing import Any
from uuid import UUID

from django.dispatch import receiver

from gaugewalk.alarms.models import Alarm
from gaugewalk.alarms.selectors import get_recipients
from gaugewalk.alarms.services.definitions import archive_alarm
from gaugewalk.notifications.models import NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.telemetry.models import DataSource
from gaugewalk.telemetry.services.source_status import FAILURE_BODY, FAILURE_TITLE
from gaugewalk.telemetry.signals import source_failed, tags_archived


@receiver(source_failed)
def notify_recipients_of_outage(source: DataSource, notified_user_ids: list[UUID], **kwargs: Any) -> None:
    alarms = Alarm.objects.filter(tag__source=source, enabled=True, archived_at=None)
    notify_users(
        users=get_recipients(alarms).exclude(id__in=notified_user_ids),
        kind=NotificationKind.SOURCE,
        target_id=source.id,
        title=FAILURE_TITLE,
        body=FAILURE_BODY,
        text_values={"source_name": source.name},
    )


@receiver(tags_archived)
def archive_tag_alarms(tag_ids: list[UUID], **kwargs: Any) -> None:
    for alarm in Alarm.objects.filter(tag_id__in=tag_ids, archived_at=None).select_related("tag"):
        archive_alarm(alarm=alarm)
