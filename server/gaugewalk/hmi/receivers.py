from typing import Any
from uuid import UUID

from django.db.models.signals import m2m_changed, pre_delete
from django.dispatch import receiver

from gaugewalk.accounts.models import Group, User
from gaugewalk.hmi.events import emit_hub_change
from gaugewalk.hmi.models import Widget
from gaugewalk.sites.anchors import rescale_anchors
from gaugewalk.sites.models import Site
from gaugewalk.sites.signals import site_archived, site_rescaled


@receiver(m2m_changed, sender=Group.members.through)
def announce_membership_change(instance: Group | User, action: str, pk_set: set[UUID], **kwargs: Any) -> None:
    if action in {"post_add", "post_remove"}:
        emit_hub_change(pk_set if isinstance(instance, Group) else [instance.id])


@receiver(pre_delete, sender=Group)
def announce_group_deletion(instance: Group, **kwargs: Any) -> None:
    emit_hub_change(instance.members.values_list("id", flat=True))


@receiver(site_rescaled)
def rescale_widget_anchors(site: Site, factor: float, **kwargs: Any) -> None:
    rescale_anchors(Widget.objects.all(), site, factor)


@receiver(site_archived)
def remove_widget_anchors(site: Site, **kwargs: Any) -> None:
    Widget.objects.filter(site=site, hub=None).delete()
    Widget.objects.filter(site=site).update(site=None)
