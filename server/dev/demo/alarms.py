from datetime import timedelta

from django.utils import timezone

from dev.demo.plant_data import get_demo_tag
from dev.demo.team import get_demo_user
from gaugewalk.accounts.models import Group, Organization
from gaugewalk.accounts.roles import Role
from gaugewalk.alarms.models import Alarm, AlarmEvent, ClearReason, Condition
from gaugewalk.alarms.services.definitions import create_alarm
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import GOOD, Sample

# Name, signal, condition, threshold, deadband, priority.
ALARMS = (
    ("Bearing temperature high", "P101.BearingTemperature", Condition.GREATER_THAN, 80, 2, 1),
    ("Tank level low", "T2.Level", Condition.LESS_THAN, 20, 3, 2),
    ("Vibration high", "M3.Vibration", Condition.GREATER_THAN, 4.5, 0.3, 3),
    ("Filter pressure high", "F7.DifferentialPressure", Condition.GREATER_THAN, 0.8, 0.1, 4),
)


def seed_alarms(organization: Organization) -> None:
    groups = list(Group.objects.filter(organization=organization))
    for name, signal_name, condition, threshold, deadband, priority in ALARMS:
        rule = {"condition": condition, "threshold": threshold, "deadband": deadband, "priority": priority}
        tag = get_demo_tag(organization, signal_name)
        alarm = create_alarm(
            organization_id=organization.id, values={"name": name, "tag": tag, "groups": groups, **rule}
        )
        _seed_past_event(alarm, timedelta(days=2, hours=3 * priority), is_acknowledged=True)
        if priority > 2:
            _seed_past_event(alarm, timedelta(hours=priority, minutes=17), is_acknowledged=False)


def _seed_past_event(alarm: Alarm, age: timedelta, *, is_acknowledged: bool) -> None:
    triggered_at = timezone.now() - age
    direction = 1 if alarm.condition == Condition.GREATER_THAN else -1
    value = round(alarm.threshold + direction * alarm.deadband, 2)
    store_samples([Sample(alarm.tag_id, triggered_at, value, GOOD)])
    AlarmEvent.objects.create(
        organization_id=alarm.organization_id,
        alarm=alarm,
        tag=alarm.tag,
        condition=alarm.condition,
        threshold=alarm.threshold,
        deadband=alarm.deadband,
        priority=alarm.priority,
        value=value,
        triggered_at=triggered_at,
        ack_by=get_demo_user(Role.TECH) if is_acknowledged else None,
        ack_at=triggered_at + timedelta(minutes=1) if is_acknowledged else None,
        cleared_at=triggered_at + timedelta(minutes=2),
        clear_reason=ClearReason.RECOVERED,
    )
