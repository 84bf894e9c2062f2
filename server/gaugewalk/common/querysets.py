from typing import Any
from uuid import UUID

from django.db.models import QuerySet

MAX_INLINE_ID_COUNT = 200


def select_ids(rows: QuerySet[Any]) -> list[UUID] | QuerySet[Any, Any]:
    """Return the ids of `rows` for an `__in` lookup: as constants if they are few, otherwise as a subquery.

    PostgreSQL chooses a selective index only for constants, and thousands of constants are slow to plan.
    """
    ids = rows.values_list("id", flat=True)
    first_ids = list(ids[: MAX_INLINE_ID_COUNT + 1])
    return first_ids if len(first_ids) <= MAX_INLINE_ID_COUNT else ids
