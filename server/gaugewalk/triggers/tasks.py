import logging
from collections.abc import Callable

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from gaugewalk.common.scheduling import periodic_task
from gaugewalk.triggers.models import TriggerKind, WorkOrderTrigger
from gaugewalk.triggers.services.calendars import advance_calendar
from gaugewalk.triggers.services.meters import advance_meter
from gaugewalk.triggers.services.orders import lock_triggers

logger = logging.getLogger(__name__)


@periodic_task(interval_seconds=15)
def create_calendar_orders() -> None:
    _advance_triggers(Q(next_occurrence_at__lte=timezone.now()), advance_calendar)


@periodic_task(interval_seconds=30)
def create_meter_orders() -> None:
    _advance_triggers(Q(kind=TriggerKind.METER, tag__archived_at=None), advance_meter)


def _advance_triggers(condition: Q, advance_trigger: Callable[[WorkOrderTrigger], None]) -> None:
    """Commit each trigger's orders together with its state. A failure affects only that trigger."""
    for trigger_id in WorkOrderTrigger.objects.filter(condition).values_list("id", flat=True):
        try:
            with transaction.atomic():
                if trigger := lock_triggers().filter(id=trigger_id).first():
                    advance_trigger(trigger)
                    trigger.save()
        except Exception:
            logger.exception("Evaluation of trigger %s failed", trigger_id)
