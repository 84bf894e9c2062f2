from collections.abc import Mapping
from typing import Any

from django.db import transaction
from django.db.models import Count, Max

from gaugewalk.accounts.models import User
from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.accounts.scoping import require_role
from gaugewalk.common.errors import ConflictError, ForbiddenError, InvalidInputError
from gaugewalk.hmi.configs import build_default_config, merge_config
from gaugewalk.hmi.events import emit_anchor_change, emit_hub_change
from gaugewalk.hmi.models import MAX_HUB_WIDGET_COUNT, Hub, Widget, WidgetKind
from gaugewalk.hmi.selectors import get_viewer_ids
from gaugewalk.hmi.services.hubs import require_owner
from gaugewalk.media.models import MediaKind

MEDIA_KINDS: dict[str, MediaKind] = {
    WidgetKind.IMAGE: MediaKind.IMAGE,
    WidgetKind.LINK: MediaKind.PDF,
    WidgetKind.MODEL_3D: MediaKind.MODEL,
}


@transaction.atomic
def create_widget(*, actor: User, values: Mapping[str, Any]) -> Widget:
    config = build_default_config(values["kind"], values.get("tag"))
    widget = Widget(organization_id=actor.organization_id, owner=actor, config=config)
    _apply_changes(widget, actor, values)
    widget.save(force_insert=True)
    _announce_change(widget)
    return widget


@transaction.atomic
def update_widget(*, widget: Widget, actor: User, changes: Mapping[str, Any]) -> None:
    widget.refresh_from_db(from_queryset=Widget.objects.select_for_update())
    _require_editor(widget, actor)
    _announce_change(widget)
    _apply_changes(widget, actor, changes)
    widget.save()
    _announce_change(widget)


@transaction.atomic
def delete_widget(*, widget: Widget, actor: User) -> None:
    _require_editor(widget, actor)
    _announce_change(widget)
    widget.delete()


def _require_editor(widget: Widget, actor: User) -> None:
    if not widget.is_editable_by(actor):
        raise ForbiddenError("hub_view_only", f"Widget {widget.id} belongs to another user.")


def _apply_changes(widget: Widget, actor: User, changes: Mapping[str, Any]) -> None:
    """`config` is merged into the current one; every other value replaces the current one."""
    if changes.get("anchor") is not None:
        require_role(actor, RESPONDER_ROLES)
    if changes.get("hub") not in (None, widget.hub):
        widget.index = _reserve_index(changes["hub"], actor)
        widget.owner = actor
    config = merge_config(widget.config, changes.get("config", {}))
    for name, value in {**changes, "config": config}.items():
        setattr(widget, name, value)
    if widget.media is not None and widget.media.kind != MEDIA_KINDS.get(widget.kind):
        message = f"A widget of kind {widget.kind} cannot show a file of kind {widget.media.kind}."
        raise InvalidInputError("invalid", message, field="media_id")
    if config.get("asset") == "upload" and widget.media is None:
        raise InvalidInputError("required", "asset upload needs the media_id of a model.", field="media_id")


def _reserve_index(hub: Hub, actor: User) -> int:
    require_owner(hub, actor)
    hub.refresh_from_db(from_queryset=Hub.objects.select_for_update(no_key=True))
    totals = hub.widgets.aggregate(widget_count=Count("id"), last_index=Max("index", default=-1))
    if totals["widget_count"] >= MAX_HUB_WIDGET_COUNT:
        message = f"A hub holds at most {MAX_HUB_WIDGET_COUNT} widgets."
        raise ConflictError("hub_full", message, field="hub_id")
    return int(totals["last_index"]) + 1


def _announce_change(widget: Widget) -> None:
    if widget.hub is not None:
        emit_hub_change(get_viewer_ids(widget.hub))
    if widget.site_id is not None:
        emit_anchor_change(widget.organization_id)
