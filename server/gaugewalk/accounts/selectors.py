from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet

from gaugewalk.accounts.models import Organization, User
from gaugewalk.accounts.roles import Role


def is_registration_open() -> bool:
    return settings.ALLOW_REGISTRATION or not Organization.objects.exists()


def get_active_admins(organization_id: UUID) -> QuerySet[User]:
    return User.objects.filter(organization_id=organization_id, role=Role.ADMIN, is_active=True)
