from datetime import timedelta

from django.utils import timezone

from dev.demo.plant_data import get_demo_tag
from dev.demo.team import get_demo_user
from gaugewalk.accounts.models import Group, Organization
from gaugewalk.accounts.roles import Role
from gaugewalk.alarms.models import Alarm, AlarmEvent, ClearReason, Condition
from gaugewalk.alarms.services.definitions import create_alarm
from gaugewalk.alarms.services.shelving import shelve_alarm
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import GOOD, Sample

# Name, signal, condition, threshold, deadband, priority.
ALARMS = (
    ("Bearing temperature high", "P101.BearingTemperature", Condition.GREATER_THAN, 80, 2, 1),
    ("Tank level low", "T2.Level", Condition.LESS_THAN, 20, 3, 2),
    ("Vibration high", "M3.Vibration", Condition.GREATER_THAN, 4.5, 0.3, 3),
    ("Filter pressure high", "F7.DifferentialPressure", Condition.GREATER_THAN, 0.8, 0.1, 4),
    ("Flue temperature high", "B1.FlueTemperature", Condition.GREATER_THAN, 205, 5, 2),
)
# By alarm name: the corrective action, and the note of its past event.
RESPONSES = {
    "Bearing temperature high": (
        "Start P-102 and stop P-101. Check the oil level and the cooling fan before restarting.",
        "Topped up the bearing oil.",
    ),
    "Tank level low": (
        "Check that inlet valve V-12 is open. Below 10 %, stop both pumps.",
        "V-12 was left closed after flushing.",
    ),
    "Vibration high": ("Reduce the speed to 100 rpm and inspect the coupling.", ""),
    "Filter pressure high": ("Backwash the filter.", "Backwashed."),
    "Flue temperature high": (
        "Reduce the firing rate and check the economizer.",
        "Thermocouple lead is loose.",
    ),
}
SHELVED_ALARM_NAME = "Flue temperature high"


def seed_alarms(organization: Organization) -> None:
    groups = list(Group.objects.filter(organization=organization))
    for name, signal_name, condition, threshold, deadband, priority in ALARMS:
        rule = {"condition": condition, "threshold": threshold, "deadband": deadband, "priority": priority}
        tag = get_demo_tag(organization, signal_name)
        values = {"name": name, "tag": tag, "groups": groups, "corrective_action": RESPONSES[name][0]}
        alarm = create_alarm(organization_id=organization.id, values={**values, **rule})
        if name == SHELVED_ALARM_NAME:
            reason = "Loose thermocouple lead; repair booked for this afternoon."
            shelve_alarm(
                alarm=alarm, actor=get_demo_user(Role.TECH), duration=timedelta(hours=8), reason=reason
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
        ack_note=RESPONSES[alarm.name][1] if is_acknowledged else "",
        cleared_at=triggered_at + timedelta(minutes=2),
        clear_reason=ClearReason.RECOVERED,
    )
