from django.contrib.postgres.fields import ArrayField
from django.db import models

from gaugewalk.accounts.models import Group, ScopedModel, User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES, MANAGEMENT_ROLES
from gaugewalk.media.models import Media
from gaugewalk.sites.anchors import AnchoredModel
from gaugewalk.telemetry.models import Tag

MAX_HUB_WIDGET_COUNT = 100


class WidgetKind(models.TextChoices):
    GAUGE = "gauge"
    METER = "meter"
    TREND = "trend"
    MODEL_3D = "model3d"
    IMAGE = "image"
    LINK = "link"


class Hub(ScopedModel):
    """A user's own collection of widgets. Those it is shared with can only view it."""

    reader_roles = EMPLOYEE_ROLES

    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    name = models.CharField(max_length=100)
    shared_users = models.ManyToManyField(User, related_name="shared_hubs")
    shared_groups = models.ManyToManyField(Group, related_name="shared_hubs")

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        is_shared_with_user = models.Q(id__in=user.shared_hubs.values("id"))
        is_shared_with_group = models.Q(id__in=Hub.objects.filter(shared_groups__members=user).values("id"))
        is_shared = (is_shared_with_user | is_shared_with_group) & models.Q(owner__deleted_at=None)
        return models.Q(owner=user) | is_shared


class HubOrder(models.Model):
    """The order in which `user` lists hubs, shared ones included. An unlisted hub comes last."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    hub_ids = ArrayField(models.UUIDField())


class Widget(ScopedModel, AnchoredModel):
    """Shown in its hub, at its anchor, or both. Every employee sees an anchored widget."""

    reader_roles = EMPLOYEE_ROLES

    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    hub = models.ForeignKey(Hub, null=True, on_delete=models.SET_NULL, related_name="widgets")
    index = models.PositiveIntegerField(default=0)
    kind = models.CharField(max_length=10, choices=WidgetKind)
    tag = models.ForeignKey(Tag, null=True, on_delete=models.SET_NULL, related_name="+")
    media = models.ForeignKey(Media, null=True, on_delete=models.PROTECT, related_name="+")
    # Every field of the kind's serializer in `configs.py`.
    config = models.JSONField()

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        is_in_visible_hub = models.Q(hub__in=Hub.objects.visible_to(user))
        return models.Q(owner=user) | models.Q(site__isnull=False) | is_in_visible_hub

    def is_editable_by(self, user: User) -> bool:
        return self.owner_id == user.id or (self.site_id is not None and user.role in MANAGEMENT_ROLES)
