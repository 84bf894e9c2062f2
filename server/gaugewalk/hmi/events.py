from collections.abc import Iterable
from uuid import UUID

from gaugewalk.accounts.roles import EMPLOYEE_ROLES
from gaugewalk.notifications.bus import emit_to_roles, emit_to_users


def emit_hub_change(user_ids: Iterable[UUID]) -> None:
    """Tell clients to refetch hubs. The event carries no data."""
    emit_to_users("hub:changed", {}, user_ids=user_ids)


def emit_anchor_change(organization_id: UUID) -> None:
    """Tell clients to refetch anchored widgets. The event carries no data."""
    emit_to_roles("anchor:changed", {}, organization_id=organization_id, roles=EMPLOYEE_ROLES)
