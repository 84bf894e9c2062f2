"""Records a source's status and tells admins once an outage."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.selectors import get_active_admins
from gaugewalk.common.localization import LocalizedText
from gaugewalk.notifications.bus import emit_to_roles
from gaugewalk.notifications.models import NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.models import DataSource, SourceStatus, Tag
from gaugewalk.telemetry.signals import source_failed

FAILURE_TITLE = LocalizedText(en="{source_name} is offline", ar="{source_name} غير متصل")
FAILURE_BODY = LocalizedText(
    en="Its values are not updating, and their alarms cannot trigger.",
    ar="قيمه لا تتحدث، ولا يمكن أن تنطلق إنذاراتها.",
)


@transaction.atomic
def record_source_status(*, source_id: UUID, error: SourceError | None) -> None:
    source = DataSource.objects.select_for_update(no_key=True).get(id=source_id)
    status = SourceStatus.OK if error is None else SourceStatus.ERROR
    has_changed = source.status != status
    source.status = status
    source.last_error_code = error.code if error else None
    source.last_error = error.message if error else None
    if has_changed:
        source.status_changed_at = timezone.now()
    source.save(update_fields=["status", "status_changed_at", "last_error_code", "last_error"])
    if not has_changed:
        return
    payload = {"id": source.id, "status": source.status}
    emit_to_roles("source:status", payload, organization_id=source.organization_id, roles=Tag.reader_roles)
    if error is not None:
        _notify_of_failure(source)


def _notify_of_failure(source: DataSource) -> None:
    admins = list(get_active_admins(source.organization_id))
    notify_users(
        users=admins,
        kind=NotificationKind.SOURCE,
        target_id=source.id,
        title=FAILURE_TITLE,
        body=FAILURE_BODY,
        text_values={"source_name": source.name},
    )
    source_failed.send(sender=DataSource, source=source, notified_user_ids=[admin.id for admin in admins])
