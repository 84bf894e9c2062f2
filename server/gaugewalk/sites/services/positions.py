from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES
from gaugewalk.common.errors import InvalidInputError
from gaugewalk.notifications.bus import emit_to_roles, emit_to_users
from gaugewalk.sites.models import POSITION_LIFETIME, Site, UserPosition


@transaction.atomic
def record_position(
    *, user: User, site_id: UUID, x: float, y: float, recorded_at: datetime | None = None
) -> None:
    """Store and publish a position, unless it has expired or a later one is stored."""
    if not Site.objects.visible_to(user).filter(id=site_id).exists():
        raise InvalidInputError("does_not_exist", f"Site {site_id} does not exist.", field="site_id")
    now = timezone.now()
    recorded_at = min(recorded_at or now, now)
    is_superseded = UserPosition.objects.filter(user=user, recorded_at__gt=recorded_at).exists()
    if is_superseded or recorded_at <= now - POSITION_LIFETIME:
        return
    values = {"site_id": site_id, "x": x, "y": y, "recorded_at": recorded_at}
    UserPosition.objects.update_or_create(user=user, organization_id=user.organization_id, defaults=values)
    _emit_to_viewers("position:update", {"user_id": user.id, "name": user.display_name, **values}, user)


def remove_position(*, user: User) -> None:
    deleted_count, _ = UserPosition.objects.filter(user=user).delete()
    if deleted_count:
        _emit_to_viewers("position:remove", {"user_id": user.id}, user)


def _emit_to_viewers(event: str, payload: object, user: User) -> None:
    emit_to_roles(event, payload, organization_id=user.organization_id, roles=EMPLOYEE_ROLES)
    if user.role not in EMPLOYEE_ROLES:
        emit_to_users(event, payload, user_ids=[user.id])
