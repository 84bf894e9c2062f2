import re
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.procedures.models import ProcedureVersion
from gaugewalk.sites.models import Device
from gaugewalk.work_orders.models import OPEN_WORK_ORDER_FILTER, WorkOrder, WorkOrderState

OPEN_STATE = "open"
REFERENCE_PATTERN = re.compile(r"(?:wo)?[-# ]*(\d{1,9})", re.IGNORECASE)


class WorkOrderFilter(filters.FilterSet):
    request: Any

    state = filters.ChoiceFilter(
        choices=[(state, state) for state in (OPEN_STATE, *WorkOrderState.values)],
        method="filter_by_state",
        help_text="`open` is `assigned` or `in_progress`.",
    )
    assignee_id = filters.UUIDFilter(field_name="assignees__id")
    procedure_id = filters.UUIDFilter(field_name="procedure_version__procedure_id")
    device_id = filters.UUIDFilter()
    alarm_event_id = filters.UUIDFilter(method="filter_by_alarm")
    alarm_id = filters.UUIDFilter(field_name="alarm_event__alarm_id", method="filter_by_alarm")
    priority = filters.NumberFilter()
    is_training_run = filters.BooleanFilter()
    q = filters.CharFilter(method="filter_by_text", help_text="A number, or part of a title or device name.")

    def filter_by_state(self, queryset: QuerySet[WorkOrder], name: str, state: str) -> QuerySet[WorkOrder]:
        return queryset.filter(OPEN_WORK_ORDER_FILTER if state == OPEN_STATE else Q(state=state))

    def filter_by_alarm(self, queryset: QuerySet[WorkOrder], name: str, value: UUID) -> QuerySet[WorkOrder]:
        can_read_alarms = self.request.user.role in AlarmEvent.reader_roles
        return queryset.filter(**{name: value}) if can_read_alarms else queryset.none()

    def filter_by_text(self, queryset: QuerySet[WorkOrder], name: str, text: str) -> QuerySet[WorkOrder]:
        organization_id = self.request.user.organization_id
        versions = ProcedureVersion.objects.filter(
            procedure__organization_id=organization_id, title__icontains=text
        )
        devices = Device.objects.filter(organization_id=organization_id, name__icontains=text)
        # With literal ids, PostgreSQL combines the indexes; with subqueries under OR, it scans every row.
        condition = Q(procedure_version_id__in=list(versions.values_list("id", flat=True)))
        condition |= Q(device_id__in=list(devices.values_list("id", flat=True)))
        if reference := REFERENCE_PATTERN.fullmatch(text):
            condition |= Q(number=int(reference[1]))
        return queryset.filter(condition)
