from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from dev.demo.plant_data import get_demo_tag
from dev.demo.team import get_demo_user
from gaugewalk.accounts.models import Organization
from gaugewalk.accounts.roles import Role
from gaugewalk.alarms.models import Alarm
from gaugewalk.procedures.models import Procedure
from gaugewalk.procedures.services import create_procedure
from gaugewalk.sites.models import Device
from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.triggers.services.definitions import create_trigger

BEARING_SIGNAL_NAME = "P101.BearingTemperature"
BEARING_PROCEDURE_TITLE = "Cool an overheated bearing"
# The index of the step that removes the cause.
REPAIR_STEP_INDEX = 1


def seed_triggers(organization: Organization) -> None:
    manager, tech = get_demo_user(Role.MANAGER), get_demo_user(Role.TECH)
    bearing_tag = get_demo_tag(organization, BEARING_SIGNAL_NAME)
    reading = {"type": "data", "unit": "°C", "tag": bearing_tag, "tolerance": 10}
    steps: list[dict[str, Any]] = [
        {**reading, "text": "Read the bearing temperature\nAim the thermometer at the drive end."},
        {"type": "instruction", "text": "Top up the oil and clear the fan cowl\nFill to the sight glass."},
        {**reading, "text": "Read it again once it has cooled", "min": 20, "max": 78},
    ]
    create_procedure(actor=manager, title=BEARING_PROCEDURE_TITLE, steps=steps)

    def add_trigger(title: str, **fields: Any) -> WorkOrderTrigger:
        procedure = Procedure.objects.get(organization=organization, title=title)
        return create_trigger(
            actor=manager, procedure=procedure, assignees=[tech], rate_per_hour=Decimal(85), **fields
        )

    add_trigger(BEARING_PROCEDURE_TITLE, alarm=Alarm.objects.get(tag=bearing_tag), due_after_hours=2)

    morning = timezone.localtime(timezone=organization.get_time_zone()).replace(hour=8, minute=0, second=0)
    for title, device_name, unit, days_ahead in (
        ("Boiler walk-round", "Boiler B-1", "days", 2),
        ("Weekly pump check", "Pump P-102", "weeks", 7),
    ):
        device = Device.objects.get(organization=organization, name=device_name)
        starts_at = morning + timedelta(days=days_ahead)
        add_trigger(
            title, kind="calendar", device=device, starts_at=starts_at, interval=1, interval_unit=unit
        )

    running_tag = get_demo_tag(organization, "P101.Running")
    meter = add_trigger(
        "Replace shaft seal", kind="meter", tag=running_tag, interval=4000, interval_unit="run_hours"
    )
    meter.interval_start_usage -= 3120
    meter.save()
