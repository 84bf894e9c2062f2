"""Records a source's status, and tells admins once an outage and once on recovery."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.accounts.selectors import get_active_admins
from gaugewalk.common.localization import LocalizedText
from gaugewalk.notifications.bus import emit_to_roles
from gaugewalk.notifications.models import Notification, NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.models import DataSource, SourceStatus, Tag
from gaugewalk.telemetry.signals import source_failed

FAILURE_TITLE = LocalizedText(en="{source_name} is offline", ar="{source_name} غير متصل")
FAILURE_BODY = LocalizedText(
    en="Its values are not updating, and their alarms cannot trigger.",
    ar="قيمه لا تتحدث، ولا يمكن أن تنطلق إنذاراتها.",
)
COLLECTOR_DOWN_BODY = LocalizedText(
    en="The collector has stopped: values are stale and alarms cannot trigger.",
    ar="توقف جامع البيانات: القيم قديمة ولا يمكن أن تنطلق الإنذارات.",
)
RECOVERY_TITLE = LocalizedText(en="{source_name} is back online", ar="عاد {source_name} إلى الاتصال")
RECOVERY_BODY = LocalizedText(
    en="Its values are updating again, and their alarms can trigger.",
    ar="عادت قيمه إلى التحديث، ويمكن أن تنطلق إنذاراتها.",
)
# Every secure source passes through these while it is being set up.
SETUP_ERROR_CODES = ("certificate_unconfirmed", "certificate_rejected")


@transaction.atomic
def record_source_status(*, source_id: UUID, error: SourceError | None, revision: int | None = None) -> None:
    """An `error` seen at an older `revision` than the source's is ignored: an edit may have fixed it."""
    source = DataSource.objects.select_for_update(no_key=True).get(id=source_id)
    if error is not None and revision is not None and revision < source.revision:
        return
    previous_state = source.status, source.last_error_code
    outage_start_time = source.status_changed_at if source.status == SourceStatus.ERROR else None
    source.status = SourceStatus.OK if error is None else SourceStatus.ERROR
    source.last_error_code = error.code if error else None
    source.last_error = error.message if error else None
    source.offered_certificate = error.certificate if error else None
    if source.status != previous_state[0]:
        source.status_changed_at = timezone.now()
    source.save(
        update_fields=["status", "status_changed_at", "last_error_code", "last_error", "offered_certificate"]
    )
    if (source.status, source.last_error_code) == previous_state:
        return
    payload = {"id": source.id, "status": source.status}
    emit_to_roles("source:status", payload, organization_id=source.organization_id, roles=Tag.reader_roles)
    notified_users = _list_notified_users(source, outage_start_time) if outage_start_time else []
    if error is None:
        _notify_of_status(source, notified_users, RECOVERY_TITLE, RECOVERY_BODY)
    elif not notified_users and (error.code not in SETUP_ERROR_CODES or source.tags.exists()):
        admins = list(get_active_admins(source.organization_id))
        body = COLLECTOR_DOWN_BODY if error.code == "collector_down" else FAILURE_BODY
        _notify_of_status(source, admins, FAILURE_TITLE, body)
        source_failed.send(sender=DataSource, source=source, notified_user_ids=[admin.id for admin in admins])


def _list_notified_users(source: DataSource, start_time: datetime) -> list[User]:
    notifications = Notification.objects.filter(
        kind=NotificationKind.SOURCE, target_id=source.id, created_at__gte=start_time
    )
    return list(User.objects.filter(id__in=notifications.values("user_id"), is_active=True))


def _notify_of_status(
    source: DataSource, users: list[User], title: LocalizedText, body: LocalizedText
) -> None:
    notify_users(
        users=users,
        kind=NotificationKind.SOURCE,
        target_id=source.id,
        title=title,
        body=body,
        text_values={"source_name": source.name},
    )
