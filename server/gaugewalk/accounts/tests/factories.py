from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from gaugewalk.accounts.codes import compute_code_digest, generate_code
from gaugewalk.accounts.models import AuditEntry, Group, Invite, Organization, User

PASSWORD = "valve-seat-torque"


def create_related(factory_class, **values):
    """Declare a related row in the same organization."""
    return factory.SubFactory(factory_class, organization=factory.SelfAttribute("..organization"), **values)


class OrganizationFactory(DjangoModelFactory):
    class Meta:
        model = Organization

    name = "Riverside"


class ScopedFactory(DjangoModelFactory):
    organization = factory.SubFactory(OrganizationFactory)


class UserFactory(ScopedFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@plant.example")
    display_name = factory.Sequence(lambda index: f"User {index}")
    password = Password(PASSWORD)
    role = "tech"


class InviteFactory(ScopedFactory):
    class Meta:
        model = Invite

    code = factory.LazyFunction(lambda: generate_code(12))
    code_digest = factory.LazyAttribute(lambda invite: compute_code_digest(invite.code))
    role = "tech"
    created_by = create_related(UserFactory, role="admin")
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))


class GroupFactory(ScopedFactory):
    class Meta:
        model = Group

    name = "Night shift"


class AuditEntryFactory(ScopedFactory):
    class Meta:
        model = AuditEntry

    actor = create_related(UserFactory, role="admin")
    action = "joined"
    target_type = "user"
    target_id = factory.SelfAttribute("actor.id")
