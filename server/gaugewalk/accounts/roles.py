from django.db import models


class Role(models.TextChoices):
    ADMIN = "admin"
    MANAGER = "manager"
    TECH = "tech"
    TRAINEE = "trainee"
    CONTRACTOR = "contractor"


RoleSet = frozenset[Role]

ADMIN_ROLES: RoleSet = frozenset({Role.ADMIN})
MANAGEMENT_ROLES: RoleSet = ADMIN_ROLES | {Role.MANAGER}
# The roles that receive and acknowledge alarms.
RESPONDER_ROLES: RoleSet = MANAGEMENT_ROLES | {Role.TECH}
EMPLOYEE_ROLES: RoleSet = RESPONDER_ROLES | {Role.TRAINEE}
ALL_ROLES: RoleSet = frozenset(Role)
