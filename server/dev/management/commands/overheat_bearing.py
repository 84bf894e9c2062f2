import time
from collections.abc import Sequence
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.demo.team import DEMO_ORGANIZATION_NAME
from dev.demo.triggers import BEARING_PROCEDURE_TITLE, BEARING_SIGNAL_NAME, REPAIR_STEP_INDEX
from dev.simulator.client import hold_signal, release_signal
from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.work_orders.models import OPEN_STATES, OPEN_WORK_ORDER_FILTER, WorkOrder

HEATING_VALUES = (71, 74, 77, 80, 83, 86, 88)
COOLING_VALUES = (85, 81, 77, 73, 70)
POLL_INTERVAL_SECONDS = 0.5
ORDER_TIMEOUT_SECONDS = 60


class Command(BaseCommand):
    help = "Overheat the bearing of the demo plant's feed pump until its automatic work order repairs it."

    def handle(self, *args: Any, **options: Any) -> None:
        trigger = WorkOrderTrigger.objects.filter(
            organization__name=DEMO_ORGANIZATION_NAME, procedure__title=BEARING_PROCEDURE_TITLE
        ).first()
        if trigger is None:
            raise CommandError(f"The demo plant has no trigger for procedure {BEARING_PROCEDURE_TITLE!r}.")
        try:
            _ramp_signal(HEATING_VALUES)
            work_order = _wait_for_order(trigger)
            self.stdout.write(
                f"The bearing is at {HEATING_VALUES[-1]} °C. Sign in as the technician and run "
                f"{work_order.reference}; it cools after step {REPAIR_STEP_INDEX + 1}."
            )
            _wait_for_repair(work_order)
            _ramp_signal(COOLING_VALUES)
            self.stdout.write("The bearing has cooled.")
        except KeyboardInterrupt:
            self.stdout.write("Stopped. The bearing returns to its normal temperature.")
        finally:
            release_signal(BEARING_SIGNAL_NAME)


def _ramp_signal(values: Sequence[float]) -> None:
    for value in values:
        hold_signal(BEARING_SIGNAL_NAME, [value])
        time.sleep(POLL_INTERVAL_SECONDS)


def _wait_for_order(trigger: WorkOrderTrigger) -> WorkOrder:
    deadline = time.monotonic() + ORDER_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if work_order := trigger.work_orders.filter(OPEN_WORK_ORDER_FILTER).first():
            return work_order
        time.sleep(POLL_INTERVAL_SECONDS)
    raise CommandError(f"No order after {ORDER_TIMEOUT_SECONDS} s. Is the alarm shelved or the trigger off?")


def _wait_for_repair(work_order: WorkOrder) -> None:
    while work_order.state in OPEN_STATES and len(work_order.completed_step_ids) <= REPAIR_STEP_INDEX:
        time.sleep(POLL_INTERVAL_SECONDS)
        work_order.refresh_from_db()
