from uuid import UUID

from django.db.models import Q, QuerySet

from gaugewalk.accounts.models import ScopedQuerySet, User
from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.alarms.models import Alarm, AlarmEvent


def get_recipients(alarms: QuerySet[Alarm]) -> QuerySet[User]:
    """Return each user once who is named by one of `alarms` or is in one of its groups, and may respond."""
    is_named = Q(id__in=alarms.values("recipients"))
    is_group_member = Q(id__in=alarms.values("groups__members"))
    return _get_responders().filter(is_named | is_group_member)


def get_recipients_by_alarm(alarms: QuerySet[Alarm]) -> dict[UUID, set[User]]:
    users_by_id = get_recipients(alarms).in_bulk()
    recipients: dict[UUID, set[User]] = {}
    for alarm_id, user_id in (
        *alarms.values_list("id", "recipients"),
        *alarms.values_list("id", "groups__members"),
    ):
        if user_id in users_by_id:
            recipients.setdefault(alarm_id, set()).add(users_by_id[user_id])
    return recipients


def get_escalation_recipients(alarm: Alarm) -> QuerySet[User]:
    if alarm.escalation_group_id is None:
        return User.objects.none()
    return _get_responders().filter(work_groups=alarm.escalation_group_id)


def get_events() -> ScopedQuerySet[AlarmEvent]:
    """Return events with the related rows that `AlarmEventSerializer` reads."""
    return AlarmEvent.objects.select_related("alarm", "tag__device", "ack_by")


def _get_responders() -> QuerySet[User]:
    return User.objects.filter(is_active=True, role__in=RESPONDER_ROLES)
