import factory
from django.utils import timezone

from gaugewalk.accounts.tests.factories import ScopedFactory, create_related
from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.telemetry.tests.factories import TagFactory


class AlarmFactory(ScopedFactory):
    class Meta:
        model = Alarm

    name = "Bearing temperature high"
    tag = create_related(TagFactory)
    condition = "gt"
    threshold = 80
    deadband = 2
    priority = 1


class AlarmEventFactory(ScopedFactory):
    class Meta:
        model = AlarmEvent

    alarm = create_related(AlarmFactory)
    tag = factory.SelfAttribute("alarm.tag")
    condition = factory.SelfAttribute("alarm.condition")
    threshold = factory.SelfAttribute("alarm.threshold")
    deadband = factory.SelfAttribute("alarm.deadband")
    priority = factory.SelfAttribute("alarm.priority")
    value = 85
    triggered_at = factory.LazyFunction(timezone.now)
