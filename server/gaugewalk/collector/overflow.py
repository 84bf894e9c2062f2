"""Tells admins how much did not fit in the collector's buffers while the database was unavailable."""

from collections import Counter
from uuid import UUID

from django.db import transaction

from gaugewalk.accounts.selectors import get_active_admins
from gaugewalk.alarms.models import Alarm
from gaugewalk.common.localization import LocalizedText
from gaugewalk.notifications.models import NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.telemetry.models import DataSource, Tag

TITLE = LocalizedText(en="{source_name} has a gap in its history", ar="في سجل {source_name} فجوة")
SAMPLES_BODY = LocalizedText(
    en="The database was down too long. Values not recorded: {lost_count}.",
    ar="توقفت قاعدة البيانات طويلًا. القيم التي لم تُسجَّل: {lost_count}.",
)
TRANSITIONS_BODY = LocalizedText(
    en="The database was down too long. Alarm changes not recorded: {lost_count}.",
    ar="توقفت قاعدة البيانات طويلًا. تغيّرات الإنذارات التي لم تُسجَّل: {lost_count}.",
)


def report_lost_samples(counts_by_tag_id: Counter[UUID]) -> None:
    source_ids = dict(Tag.objects.filter(id__in=counts_by_tag_id).values_list("id", "source_id"))
    _notify_admins(counts_by_tag_id, source_ids, SAMPLES_BODY)


def report_lost_transitions(counts_by_alarm_id: Counter[UUID]) -> None:
    source_ids = dict(Alarm.objects.filter(id__in=counts_by_alarm_id).values_list("id", "tag__source_id"))
    _notify_admins(counts_by_alarm_id, source_ids, TRANSITIONS_BODY)


@transaction.atomic
def _notify_admins(
    counts_by_id: Counter[UUID], source_ids_by_id: dict[UUID, UUID], body: LocalizedText
) -> None:
    counts_by_source_id: Counter[UUID] = Counter()
    for row_id, source_id in source_ids_by_id.items():
        counts_by_source_id[source_id] += counts_by_id[row_id]
    for source in DataSource.objects.filter(id__in=counts_by_source_id):
        notify_users(
            users=get_active_admins(source.organization_id),
            kind=NotificationKind.SOURCE,
            target_id=source.id,
            title=TITLE,
            body=body,
            text_values={"source_name": source.name, "lost_count": counts_by_source_id[source.id]},
        )
