from typing import Any

from django.dispatch import receiver

from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.alarms.signals import alarm_triggered
from gaugewalk.triggers.services.orders import create_alarm_orders


@receiver(alarm_triggered)
def handle_alarm_event(event: AlarmEvent, **kwargs: Any) -> None:
    create_alarm_orders(event=event)
