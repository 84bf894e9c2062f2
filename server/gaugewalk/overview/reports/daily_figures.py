"""Counts and durations for each day of a period. Sums are kept, so that any span's mean is exact."""

from collections.abc import Iterable
from dataclasses import dataclass, fields
from datetime import date, timedelta
from typing import Any

from django.db.models import Count, F, Q, Sum
from django.db.models.functions import TruncDate

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.overview.reports.period import ReportPeriod
from gaugewalk.work_orders.models import WorkOrder

ZERO_DURATION = timedelta(0)


@dataclass
class Figures:
    date: date
    event_count: int = 0
    acknowledged_count: int = 0
    acknowledgement_duration: timedelta = ZERO_DURATION
    completed_count: int = 0
    on_time_count: int = 0
    repair_count: int = 0
    repair_duration: timedelta = ZERO_DURATION

    @property
    def mean_acknowledgement_seconds(self) -> float | None:
        return _divide(self.acknowledgement_duration.total_seconds(), self.acknowledged_count)

    @property
    def mean_repair_seconds(self) -> float | None:
        return _divide(self.repair_duration.total_seconds(), self.repair_count)

    @property
    def on_time_ratio(self) -> float | None:
        return _divide(self.on_time_count, self.completed_count)


def get_daily_figures(user: User, period: ReportPeriod) -> list[Figures]:
    """An event counts on the day that it triggered, a work order on the day that it was completed."""
    # A shelved event reaches nobody, so it is no part of the operators' load.
    events = AlarmEvent.objects.visible_to(user).filter(triggered_at__gte=period.start_time, is_shelved=False)
    event_rows = events.values(date=TruncDate("triggered_at", tzinfo=period.time_zone)).annotate(
        event_count=Count("*"),
        acknowledged_count=Count("ack_at"),
        acknowledgement_duration=Sum(F("ack_at") - F("triggered_at"), default=ZERO_DURATION),
    )
    orders = WorkOrder.objects.visible_to(user).filter(
        completed_at__gte=period.start_time, is_training_run=False
    )
    is_repair = Q(completed_at__gte=F("alarm_event__triggered_at"))
    order_rows = orders.values(date=TruncDate("completed_at", tzinfo=period.time_zone)).annotate(
        completed_count=Count("*"),
        on_time_count=Count("id", filter=Q(completed_at__lte=F("due_at"))),
        repair_count=Count("id", filter=is_repair),
        repair_duration=Sum(
            F("completed_at") - F("alarm_event__triggered_at"), filter=is_repair, default=ZERO_DURATION
        ),
    )
    values_by_date: dict[date, dict[str, Any]] = {day: {"date": day} for day in period.dates}
    for row in (*event_rows, *order_rows):
        # A phone whose clock ran ahead can have completed an order on a future date.
        values_by_date.get(row["date"], {}).update(row)
    return [Figures(**values) for values in values_by_date.values()]


def add_figures(days: list[Figures]) -> Figures:
    """Return the figures of `days` together, dated by the first."""
    total = Figures(days[0].date)
    for field in fields(Figures)[1:]:
        values: Iterable[int] = (getattr(day, field.name) for day in days)
        setattr(total, field.name, sum(values, getattr(total, field.name)))
    return total


def _divide(total: float, count: int) -> float | None:
    return total / count if count else None
