from collections.abc import Iterable

from gaugewalk.accounts.models import User
from gaugewalk.common.localization import LocalizedText
from gaugewalk.notifications.models import NotificationKind
from gaugewalk.notifications.services import notify_users
from gaugewalk.work_orders.models import WorkOrder

TITLE = LocalizedText(en="{title}", ar="{title}")
ASSIGNED_BODY = LocalizedText(
    en="{actor_name} assigned {reference} to you", ar="أسند {actor_name} إليك أمر العمل {reference}"
)
CHANGED_BODY = LocalizedText(
    en="{actor_name} changed {reference}", ar="عدّل {actor_name} أمر العمل {reference}"
)
UNASSIGNED_BODY = LocalizedText(
    en="{reference} is no longer assigned to you", ar="لم يعد أمر العمل {reference} مسندًا إليك"
)
CANCELLED_BODY = LocalizedText(
    en="{actor_name} cancelled {reference}", ar="ألغى {actor_name} أمر العمل {reference}"
)


def notify_assignees(
    users: Iterable[User], body: LocalizedText, *, work_order: WorkOrder, actor: User
) -> None:
    notify_users(
        users=[user for user in users if user.is_active],
        kind=NotificationKind.WORK_ORDER,
        target_id=work_order.id,
        title=TITLE,
        body=body,
        text_values={
            "title": work_order.title,
            "reference": work_order.reference,
            "actor_name": actor.display_name,
        },
    )
