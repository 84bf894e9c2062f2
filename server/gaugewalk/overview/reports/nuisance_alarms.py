"""The alarms that most need attention from whoever tunes them, as ISA-18.2 classifies them."""

from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import Count, F, Q, Window
from django.db.models.functions import Coalesce, Lag

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import Alarm, AlarmEvent
from gaugewalk.overview.reports.period import ReportPeriod

CHATTER_EVENT_COUNT = 3
CHATTER_WINDOW = timedelta(minutes=1)
STALE_DURATION = timedelta(hours=24)


@dataclass(frozen=True)
class RankedAlarm:
    alarm: Alarm
    count: int


def get_nuisance_alarms(user: User, period: ReportPeriod, limit: int | None) -> dict[str, list[RankedAlarm]]:
    """Rank by events; by events that are the third within a minute; and by events active for over 24 h."""
    all_events = AlarmEvent.objects.visible_to(user)
    is_in_period = Q(triggered_at__gte=period.start_time)
    events = all_events.filter(is_in_period)
    earlier_time = Window(
        Lag("triggered_at", CHATTER_EVENT_COUNT - 1), partition_by="alarm_id", order_by="triggered_at"
    )
    bursts = events.annotate(span=F("triggered_at") - earlier_time).filter(span__lte=CHATTER_WINDOW)
    stale_events = all_events.filter(is_in_period | Q(cleared_at=None)).filter(
        triggered_at__lt=Coalesce("cleared_at", period.end_time) - STALE_DURATION
    )
    rankings: dict[str, Counter[UUID]] = {
        "frequent": Counter(dict(events.values_list("alarm_id").annotate(Count("alarm_id")))),
        "chattering": Counter(bursts.values_list("alarm_id", flat=True)),
        "stale": Counter(stale_events.values_list("alarm_id", flat=True)),
    }
    top_counts = {name: counts.most_common(limit) for name, counts in rankings.items()}
    alarm_ids = {alarm_id for counts in top_counts.values() for alarm_id, _ in counts}
    alarms = Alarm.objects.select_related("tag__device").in_bulk(alarm_ids)
    return {
        name: [RankedAlarm(alarms[alarm_id], count) for alarm_id, count in counts]
        for name, counts in top_counts.items()
    }
