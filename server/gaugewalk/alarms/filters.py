from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django_filters import rest_framework as filters

from gaugewalk.alarms.models import ACTIVE_EVENT_FILTER, OPEN_EVENT_FILTER, Alarm, AlarmEvent
from gaugewalk.common.querysets import select_ids
from gaugewalk.telemetry.models import Tag
from gaugewalk.telemetry.selectors import build_tag_search

STATE_FILTERS = {
    "open": OPEN_EVENT_FILTER,
    "active": ACTIVE_EVENT_FILTER,
    "acknowledged": ACTIVE_EVENT_FILTER & Q(ack_at__isnull=False),
    "unacknowledged": OPEN_EVENT_FILTER & Q(ack_at=None),
    "cleared": Q(cleared_at__isnull=False),
}
# A shorter text has no trigram, so its search would read every note.
MIN_NOTE_QUERY_LENGTH = 3


def build_alarm_search(text: str, organization_id: UUID) -> Q:
    tags = Tag.objects.filter(build_tag_search(text, organization_id))
    return Q(organization_id=organization_id) & (Q(name__icontains=text) | Q(tag__in=tags))


class AlarmFilter(filters.FilterSet):
    tag_id = filters.UUIDFilter()
    device_id = filters.UUIDFilter(field_name="tag__device_id")
    is_shelved = filters.BooleanFilter(field_name="shelved_until", lookup_expr="isnull", exclude=True)
    q = filters.CharFilter(method="filter_by_text")

    def filter_by_text(self, queryset: QuerySet[Alarm], name: str, text: str) -> QuerySet[Alarm]:
        return queryset.filter(build_alarm_search(text, self.request.user.organization_id))


class AlarmEventFilter(filters.FilterSet):
    alarm_id = filters.UUIDFilter()
    tag_id = filters.UUIDFilter()
    device_id = filters.UUIDFilter(method="filter_by_device")
    max_priority = filters.NumberFilter(field_name="priority", lookup_expr="lte")
    start_time = filters.IsoDateTimeFilter(field_name="triggered_at", lookup_expr="gte")
    end_time = filters.IsoDateTimeFilter(field_name="triggered_at", lookup_expr="lt")
    q = filters.CharFilter(
        method="filter_by_text", help_text="Part of an alarm, tag or device name, or of a note."
    )
    state = filters.ChoiceFilter(
        choices=[(state, state) for state in STATE_FILTERS],
        method="filter_by_state",
        help_text="`active` includes acknowledged events. `open` adds those that cleared unacknowledged. "
        "Only `cleared` includes shelved events.",
    )

    def filter_by_state(self, queryset: QuerySet[AlarmEvent], name: str, state: str) -> QuerySet[AlarmEvent]:
        return queryset.filter(STATE_FILTERS[state])

    def filter_by_device(
        self, queryset: QuerySet[AlarmEvent], name: str, device_id: UUID
    ) -> QuerySet[AlarmEvent]:
        has_events = Exists(AlarmEvent.objects.filter(tag=OuterRef("id")))
        tags = Tag.objects.filter(has_events, device_id=device_id)
        return queryset.filter(tag_id__in=select_ids(tags))

    def filter_by_text(self, queryset: QuerySet[AlarmEvent], name: str, text: str) -> QuerySet[AlarmEvent]:
        alarms = Alarm.objects.filter(build_alarm_search(text, self.request.user.organization_id))
        condition = Q(alarm_id__in=select_ids(alarms))
        if len(text) >= MIN_NOTE_QUERY_LENGTH:
            condition |= Q(ack_note__icontains=text)
        return queryset.filter(condition)
