from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from gaugewalk.accounts.audit import audit_update, record_audit_entry
from gaugewalk.accounts.models import AuditAction, User
from gaugewalk.common.errors import ConflictError, InvalidInputError
from gaugewalk.telemetry.drivers.base import NodeIdError
from gaugewalk.telemetry.drivers.registry import normalize_node_id
from gaugewalk.telemetry.models import DataSource, Tag
from gaugewalk.telemetry.signals import tags_archived


def increment_source_revision(*, source_id: UUID) -> None:
    """Make the collector reload the source, its tags and their alarms."""
    DataSource.objects.filter(id=source_id).update(revision=F("revision") + 1)


@transaction.atomic
def update_source(*, source: DataSource, changes: Mapping[str, Any]) -> None:
    DataSource.objects.filter(id=source.id).update(**changes)
    increment_source_revision(source_id=source.id)
    source.refresh_from_db()


@transaction.atomic
def archive_source(*, source: DataSource) -> None:
    update_source(source=source, changes={"archived_at": timezone.now()})
    archive_tags(source_id=source.id, tag_ids=list(source.tags.values_list("id", flat=True)))


@transaction.atomic
def archive_tags(*, source_id: UUID, tag_ids: list[UUID]) -> None:
    increment_source_revision(source_id=source_id)
    Tag.objects.filter(id__in=tag_ids, archived_at=None).update(archived_at=timezone.now())
    tags_archived.send(sender=Tag, tag_ids=tag_ids)


@transaction.atomic
def update_tag(*, actor: User, tag: Tag, changes: Mapping[str, Any]) -> None:
    """A new `node_id` keeps the tag's history and alarms, so an address or a scale can be corrected."""
    increment_source_revision(source_id=tag.source_id)
    if "node_id" in changes:
        source = DataSource.objects.get(id=tag.source_id)
        try:
            node_id = normalize_node_id(source, changes["node_id"], tag.data_type)
        except NodeIdError as error:
            raise InvalidInputError(error.code, str(error), field="node_id") from error
        _release_node_id(source.tags.filter(node_id=node_id).exclude(id=tag.id).first())
        changes = {**changes, "node_id": node_id}
    with audit_update(actor=actor, target=tag, field_names=list(changes)):
        Tag.objects.filter(id=tag.id).update(**changes)
    tag.refresh_from_db()


def _release_node_id(holder: Tag | None) -> None:
    if holder is None:
        return
    if holder.archived_at is None:
        raise ConflictError("node_id_taken", f"Tag {holder.name!r} has this node_id.", field="node_id")
    # A deleted tag keeps its history under an id that no node has.
    Tag.objects.filter(id=holder.id).update(node_id=f"s={holder.id}")


@transaction.atomic
def import_tags(
    *,
    actor: User,
    source: DataSource,
    definitions: Sequence[Mapping[str, Any]],
    is_update_allowed: bool = True,
) -> list[Tag]:
    """Return one tag for each of `definitions`, in order. A node that already has a tag keeps it, with
    its history and the fields that the definition omits; an archived tag is restored."""
    increment_source_revision(source_id=source.id)  # Also locks the source against a concurrent import.
    node_ids = [definition["node_id"] for definition in definitions]
    tags_by_node_id = {
        tag.node_id: tag for tag in source.tags.filter(node_id__in=node_ids).select_related("device")
    }
    if not is_update_allowed and any(tag.archived_at is None for tag in tags_by_node_id.values()):
        raise ConflictError("node_id_taken", "A node_id in tags already has a tag.", field="tags")
    for definition in definitions:
        tag = tags_by_node_id.get(definition["node_id"]) or Tag(
            organization_id=source.organization_id, source=source, data_type=definition["data_type"]
        )
        tags_by_node_id[definition["node_id"]] = tag
        if tag.data_type != definition["data_type"] and tag.archived_at is None:
            message = f"node_id {tag.node_id!r} is already a tag with data_type {tag.data_type}."
            raise ConflictError("data_type_conflict", message, field="tags")
        for field_name, value in {**definition, "archived_at": None}.items():
            setattr(tag, field_name, value)
    Tag.objects.bulk_create(
        tags_by_node_id.values(),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "unit", "data_type", "device", "stale_after_seconds", "archived_at"],
        batch_size=2000,
    )
    record_audit_entry(
        actor=actor,
        action=AuditAction.TAGS_IMPORTED,
        target=source,
        after={"tag_count": len(tags_by_node_id)},
    )
    return [tags_by_node_id[node_id] for node_id in node_ids]
