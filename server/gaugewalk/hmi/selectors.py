from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import F, Func, IntegerField, OuterRef, Q, QuerySet, Subquery, UUIDField, Value
from django.db.models.functions import Cast, Coalesce, Power
from django.db.models.lookups import LessThanOrEqual

from gaugewalk.accounts.models import User
from gaugewalk.alarms.models import ACTIVE_EVENT_FILTER, AlarmEvent
from gaugewalk.hmi.models import Hub, HubOrder, Widget
from gaugewalk.sites.models import Device

DEVICE_RADIUS_M = 3


def get_widgets() -> QuerySet[Widget]:
    """Return widgets with everything that their serializers read."""
    events = AlarmEvent.objects.filter(ACTIVE_EVENT_FILTER, alarm__tag=OuterRef("tag"))
    return Widget.objects.select_related("tag__device", "media").annotate(
        alarm_priority=Subquery(events.order_by("priority").values("priority")[:1])
    )


def filter_by_device(widgets: QuerySet[Widget], device: Device) -> QuerySet[Widget]:
    """Keep the anchored widgets that show a tag of `device` or stand within `DEVICE_RADIUS_M` of it."""
    is_related = Q(tag__device=device)
    if device.x is not None and device.y is not None:
        squared_distance = Power(F("x") - device.x, 2) + Power(F("y") - device.y, 2)
        is_related |= Q(LessThanOrEqual(squared_distance, DEVICE_RADIUS_M**2), site=device.site_id)
    return widgets.filter(is_related, site__isnull=False)


def annotate_list_index(hubs: QuerySet[Hub], user: User) -> QuerySet[Hub]:
    hub_ids = HubOrder.objects.filter(user=user).values_list("hub_ids", flat=True).first() or []
    id_array = Cast(Value([str(hub_id) for hub_id in hub_ids]), ArrayField(UUIDField()))
    index = Func(id_array, "id", function="array_position", output_field=IntegerField())
    return hubs.annotate(list_index=Coalesce(index, len(hub_ids) + 1))


def get_viewer_ids(hub: Hub) -> set[UUID]:
    is_viewer = Q(id__in=hub.shared_users.values("id")) | Q(id__in=hub.shared_groups.values("members"))
    return {hub.owner_id, *User.objects.filter(is_viewer).values_list("id", flat=True)}
