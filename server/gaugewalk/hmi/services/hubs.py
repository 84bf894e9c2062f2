from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction

from gaugewalk.accounts.models import Group, User
from gaugewalk.common.errors import ForbiddenError
from gaugewalk.hmi.configs import build_default_config
from gaugewalk.hmi.events import emit_hub_change
from gaugewalk.hmi.models import MAX_HUB_WIDGET_COUNT, Hub, HubOrder, Widget, WidgetKind
from gaugewalk.hmi.selectors import get_viewer_ids
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import DataType, Tag


def require_owner(hub: Hub, actor: User) -> None:
    if hub.owner_id != actor.id:
        raise ForbiddenError("hub_view_only", f"Only the owner may change hub {hub.id}.")


@transaction.atomic
def create_hub(
    *,
    actor: User,
    name: str,
    id: UUID | None = None,
    shared_users: Sequence[User] = (),
    shared_groups: Sequence[Group] = (),
    device: Device | None = None,
) -> Hub:
    """With `device`, the hub starts with a widget for each of its first `MAX_HUB_WIDGET_COUNT` tags."""
    hub = Hub.objects.create(id=id or uuid4(), organization_id=actor.organization_id, owner=actor, name=name)
    if device is not None:
        tags = Tag.objects.visible_to(actor).filter(device=device).order_by("created_at", "id")
        Widget.objects.bulk_create(
            _build_tag_widget(hub, index, tag) for index, tag in enumerate(tags[:MAX_HUB_WIDGET_COUNT])
        )
    update_hub(hub=hub, actor=actor, shared_users=shared_users, shared_groups=shared_groups)
    return hub


@transaction.atomic
def update_hub(
    *,
    hub: Hub,
    actor: User,
    name: str | None = None,
    shared_users: Sequence[User] | None = None,
    shared_groups: Sequence[Group] | None = None,
    widget_ids: Sequence[UUID] | None = None,
) -> None:
    require_owner(hub, actor)
    previous_viewer_ids = get_viewer_ids(hub)
    if name is not None:
        hub.name = name
        hub.save(update_fields=["name"])
    if shared_users is not None:
        hub.shared_users.set(shared_users)
    if shared_groups is not None:
        hub.shared_groups.set(shared_groups)
    if widget_ids is not None:
        _reorder_widgets(hub, widget_ids)
    emit_hub_change(previous_viewer_ids | get_viewer_ids(hub))


@transaction.atomic
def delete_hub(*, hub: Hub, actor: User) -> None:
    """Its anchored widgets remain on their sites."""
    require_owner(hub, actor)
    emit_hub_change(get_viewer_ids(hub))
    hub.widgets.filter(site=None).delete()
    hub.delete()


def reorder_hubs(*, actor: User, hub_ids: Sequence[UUID]) -> None:
    HubOrder.objects.update_or_create(user=actor, defaults={"hub_ids": hub_ids})
    emit_hub_change([actor.id])


def _reorder_widgets(hub: Hub, widget_ids: Sequence[UUID]) -> None:
    """A widget that `widget_ids` omits, such as one just added on another phone, goes last."""
    indexes = {widget_id: index for index, widget_id in enumerate(widget_ids)}
    widgets = list(Widget.objects.filter(hub=hub).order_by("id").select_for_update())
    for widget in widgets:
        widget.index = indexes.get(widget.id, len(widget_ids))
    Widget.objects.bulk_update(widgets, ["index"])


def _build_tag_widget(hub: Hub, index: int, tag: Tag) -> Widget:
    kind, overrides = WidgetKind.GAUGE, {}
    if tag.data_type == DataType.BOOL:
        kind, overrides = WidgetKind.MODEL_3D, {"asset": "lamp", "binding": "color"}
    elif tag.data_type == DataType.STRING or tag.unit == "%":
        kind = WidgetKind.METER
    return Widget(
        organization_id=hub.organization_id,
        owner_id=hub.owner_id,
        hub=hub,
        index=index,
        kind=kind,
        tag=tag,
        config={**build_default_config(kind, tag), **overrides},
    )
