from django.db import models

from gaugewalk.accounts.models import ArchivableModel
from gaugewalk.accounts.roles import ALL_ROLES, EMPLOYEE_ROLES
from gaugewalk.common.search_keys import create_search_key_field


class Site(ArchivableModel):
    """One floor. Its coordinates are metres: x and y on the floor, z up."""

    reader_roles = ALL_ROLES

    name = models.CharField(max_length=100)


class Device(ArchivableModel):
    """A piece of plant equipment. `x` and `y` are both null until it is placed on its site."""

    reader_roles = EMPLOYEE_ROLES

    name = models.CharField(max_length=100)
    search_key = create_search_key_field("name")
    description = models.CharField(max_length=500, blank=True)
    site = models.ForeignKey(Site, null=True, on_delete=models.SET_NULL, related_name="devices")
    x = models.FloatField(null=True)
    y = models.FloatField(null=True)
    pinned = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["organization", "name", "id"], name="device_by_name")]
