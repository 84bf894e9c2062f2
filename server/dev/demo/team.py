from django.contrib.auth.hashers import make_password

from gaugewalk.accounts.models import Group, Organization, User
from gaugewalk.accounts.roles import RESPONDER_ROLES, Role

DEMO_ORGANIZATION_NAME = "Riverside Water Works"
DEMO_PASSWORD = "gaugewalk-demo"
DISPLAY_NAMES = {
    Role.ADMIN: "Rana Khalil",
    Role.MANAGER: "Dana Whitfield",
    Role.TECH: "Musa Okafor",
    Role.TRAINEE: "Lena Fischer",
    Role.CONTRACTOR: "Carlos Vega",
}


def get_demo_user(role: Role) -> User:
    return User.objects.get(email=f"{role}@plant.example")


def seed_team() -> Organization:
    organization = Organization.objects.create(name=DEMO_ORGANIZATION_NAME)
    password_hash = make_password(DEMO_PASSWORD)
    for role, display_name in DISPLAY_NAMES.items():
        User.objects.create(
            organization=organization,
            email=f"{role}@plant.example",
            display_name=display_name,
            role=role,
            password=password_hash,
            invited_by=None if role == Role.ADMIN else get_demo_user(Role.ADMIN),
        )
    night_shift = Group.objects.create(organization=organization, name="Night shift")
    night_shift.members.set(get_demo_user(role) for role in RESPONDER_ROLES)
    return organization
