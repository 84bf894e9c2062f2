from django.db import models

from gaugewalk.accounts.models import ArchivableModel
from gaugewalk.accounts.roles import EMPLOYEE_ROLES


class Device(ArchivableModel):
    """A piece of plant equipment."""

    reader_roles = EMPLOYEE_ROLES

    name = models.CharField(max_length=100)
    description = models.CharField(max_length=500, blank=True)

    class Meta:
        indexes = [models.Index(fields=["organization", "name", "id"], name="device_by_name")]
