from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from gaugewalk.alarms.models import OPEN_EVENT_FILTER, AlarmEvent

STATE_FILTERS = {
    "open": OPEN_EVENT_FILTER,
    "active": Q(cleared_at=None),
    "acknowledged": Q(cleared_at=None, ack_at__isnull=False),
    "cleared": Q(cleared_at__isnull=False),
}


class AlarmFilter(filters.FilterSet):
    tag_id = filters.UUIDFilter()
    device_id = filters.UUIDFilter(field_name="tag__device_id")
    q = filters.CharFilter(field_name="name", lookup_expr="icontains")


class AlarmEventFilter(filters.FilterSet):
    alarm_id = filters.UUIDFilter()
    device_id = filters.UUIDFilter(field_name="tag__device_id")
    state = filters.ChoiceFilter(
        choices=[(state, state) for state in STATE_FILTERS],
        method="filter_by_state",
        help_text="`active` includes acknowledged events. `open` adds those that cleared unacknowledged.",
    )

    def filter_by_state(self, queryset: QuerySet[AlarmEvent], name: str, state: str) -> QuerySet[AlarmEvent]:
        return queryset.filter(STATE_FILTERS[state])
