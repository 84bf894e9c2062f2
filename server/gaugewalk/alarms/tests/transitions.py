from django.utils import timezone

from gaugewalk.alarms.services.events import record_recovery, trigger_alarm


def trigger_event(alarm, **changes):
    type(alarm).objects.filter(id=alarm.id).update(**changes)
    trigger_alarm(alarm_id=alarm.id, revision=0, value=85, triggered_at=timezone.now())
    return alarm.events.filter(cleared_at=None).first()


def clear_alarm(alarm):
    record_recovery(alarm_id=alarm.id, revision=0, cleared_at=timezone.now())
