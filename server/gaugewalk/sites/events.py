from uuid import UUID

from gaugewalk.accounts.roles import ALL_ROLES
from gaugewalk.notifications.bus import emit_to_roles


def emit_site_change(organization_id: UUID) -> None:
    """Tell clients to refetch sites, zones, markers and devices. The event carries no data."""
    emit_to_roles("site:changed", {}, organization_id=organization_id, roles=ALL_ROLES)
