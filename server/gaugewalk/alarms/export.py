"""The rows of the alarm history's CSV file."""

from collections.abc import Iterator

from django.db.models import Q, QuerySet

from gaugewalk.alarms.models import AlarmEvent
from gaugewalk.common.spreadsheets import Cell

BATCH_SIZE = 5000
FIELDS_BY_HEADER = {
    "triggered_at": "triggered_at",
    "alarm": "alarm__name",
    "priority": "priority",
    "device": "tag__device__name",
    "tag": "tag__name",
    "condition": "condition",
    "threshold": "threshold",
    "value": "value",
    "unit": "tag__unit",
    "acknowledged_at": "ack_at",
    "acknowledged_by": "ack_by__display_name",
    "note": "ack_note",
    "escalated_at": "escalated_at",
    "cleared_at": "cleared_at",
    "clear_reason": "clear_reason",
    "shelved": "is_shelved",
}


def iterate_event_rows(events: QuerySet[AlarmEvent]) -> Iterator[tuple[Cell, ...]]:
    """Yield the rows newest first, one query a batch, so that memory does not grow with the file."""
    rows = events.order_by("-triggered_at", "-id").values_list("id", *FIELDS_BY_HEADER.values())
    batch = list(rows[:BATCH_SIZE])
    while batch:
        yield from (row[1:] for row in batch)
        last_id, last_time = batch[-1][:2]
        is_after_batch = Q(triggered_at__lt=last_time) | Q(id__lt=last_id)
        batch = list(rows.filter(is_after_batch, triggered_at__lte=last_time)[:BATCH_SIZE])
