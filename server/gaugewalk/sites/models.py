from datetime import timedelta

from django.db import models
from django.utils import timezone

from gaugewalk.accounts.models import ArchivableModel, ScopedModel, User
from gaugewalk.accounts.roles import ADMIN_ROLES, ALL_ROLES, EMPLOYEE_ROLES
from gaugewalk.common.search_keys import create_search_indexes, create_search_key_field
from gaugewalk.media.models import Media

POSITION_LIFETIME = timedelta(minutes=30)


class FloorStatus(models.TextChoices):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class ZoneKind(models.TextChoices):
    WALKWAY = "walkway"
    RESTRICTED = "restricted"


class Site(ArchivableModel):
    """One floor, drawn from its scans or from an uploaded plan. docs/sites.md defines its coordinates."""

    reader_roles = ALL_ROLES

    name = models.CharField(max_length=100)
    plan = models.ForeignKey(Media, null=True, on_delete=models.PROTECT, related_name="+")
    plan_width_m = models.FloatField(null=True)

    floor_status = models.CharField(max_length=10, choices=FloorStatus, default=FloorStatus.BUILDING)
    # Set while a build is due or running. A worker claims the build by moving it into the future.
    build_due_at = models.DateTimeField(null=True)
    # Incremented whenever the floor or a zone changes, so that clients can cache the grid by it.
    revision = models.PositiveIntegerField(default=0)

    # The last built floor; null until the first build succeeds.
    floor_image = models.ForeignKey(Media, null=True, on_delete=models.PROTECT, related_name="+")
    dark_floor_image = models.ForeignKey(Media, null=True, on_delete=models.PROTECT, related_name="+")
    scale_m_per_px = models.FloatField(null=True)
    bounds = models.JSONField(null=True)


class SurfaceGrid(models.Model):
    """The built floor at the walkable grid's resolution, before zones are applied."""

    site = models.OneToOneField(Site, primary_key=True, on_delete=models.CASCADE, related_name="+")
    # The fields of a `Raster`.
    raster = models.JSONField()
    # One `Surface` byte for each cell, compressed with zlib.
    surfaces = models.BinaryField()


class SiteScan(ScopedModel):
    reader_roles = ADMIN_ROLES

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="scans")
    # An encoded `Scan` and its marker poses, both as uploaded.
    content = models.BinaryField()
    marker_poses = models.JSONField()
    # The transform into site coordinates; null until a build has processed the scan.
    rotation = models.FloatField(null=True)
    floor_height = models.FloatField(null=True)


class Zone(ScopedModel):
    reader_roles = ALL_ROLES

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="zones")
    kind = models.CharField(max_length=10, choices=ZoneKind)
    name = models.CharField(max_length=100, blank=True)
    # The polygon's corners, as [x, y].
    points = models.JSONField()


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
        indexes = [
            models.Index(fields=["organization", "name", "id"], name="device_by_name"),
            *create_search_indexes("device"),
        ]


class Marker(ArchivableModel):
    """A printed sheet. It is printed before its site is scanned, so `site` and the pose start as null."""

    reader_roles = ALL_ROLES

    number = models.PositiveIntegerField()
    image = models.ForeignKey(Media, on_delete=models.PROTECT, related_name="+")
    device = models.ForeignKey(Device, null=True, on_delete=models.SET_NULL, related_name="markers")
    site = models.ForeignKey(Site, null=True, on_delete=models.SET_NULL, related_name="markers")
    x = models.FloatField(null=True)
    y = models.FloatField(null=True)
    z = models.FloatField(null=True)
    yaw = models.FloatField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "number"], name="unique_marker_number")
        ]


class UserPosition(ScopedModel):
    """A user's last position. No history is kept."""

    reader_roles = ALL_ROLES

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="+")
    x = models.FloatField()
    y = models.FloatField()
    recorded_at = models.DateTimeField()

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        is_current = models.Q(recorded_at__gt=timezone.now() - POSITION_LIFETIME)
        return is_current if user.role in EMPLOYEE_ROLES else is_current & models.Q(user=user)


class DeviceNote(ScopedModel):
    """An entry in a device's log. Like other records, it cannot be changed."""

    reader_roles = EMPLOYEE_ROLES

    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="notes")
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    text = models.TextField(max_length=2000)
