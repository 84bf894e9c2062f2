from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from gaugewalk.common.errors import ConflictError
from gaugewalk.telemetry.drivers.base import BrowsedNode, SourceError
from gaugewalk.telemetry.drivers.registry import connect_to_source
from gaugewalk.telemetry.models import DataSource, Tag
from gaugewalk.telemetry.services.source_status import record_source_status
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
def import_tags(*, source: DataSource, definitions: list[Mapping[str, Any]]) -> list[Tag]:
    """Return one tag for each of `definitions`, in order. A node that already has a tag keeps it, with
    its history and the fields that the definition omits; an archived tag is restored."""
    increment_source_revision(source_id=source.id)  # Also locks the source against a concurrent import.
    node_ids = [definition["node_id"] for definition in definitions]
    tags_by_node_id = {tag.node_id: tag for tag in source.tags.filter(node_id__in=node_ids)}
    for definition in definitions:
        new_tag = Tag(
            organization_id=source.organization_id, source=source, data_type=definition["data_type"]
        )
        tag = tags_by_node_id.setdefault(definition["node_id"], new_tag)
        if tag.data_type != definition["data_type"] and tag.archived_at is None:
            message = f"node_id {tag.node_id!r} is already a tag with data_type {tag.data_type}."
            raise ConflictError("data_type_conflict", message, field="tags")
        for field_name, value in {**definition, "archived_at": None}.items():
            setattr(tag, field_name, value)
    Tag.objects.bulk_create(
        tags_by_node_id.values(),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "unit", "data_type", "device", "archived_at"],
    )
    return [tags_by_node_id[node_id] for node_id in node_ids]


def check_source_connection(*, source: DataSource) -> None:
    """Connect once, and record the outcome as the status of `source`."""

    async def try_connection() -> SourceError | None:
        try:
            async with connect_to_source(source):
                return None
        except SourceError as error:
            return error

    record_source_status(source_id=source.id, error=async_to_sync(try_connection)())
    source.refresh_from_db()


def browse_source(*, source: DataSource, parent_node_id: str | None) -> list[BrowsedNode]:
    async def browse_nodes() -> list[BrowsedNode]:
        async with connect_to_source(source) as driver:
            return await driver.browse_nodes(parent_node_id)

    try:
        return async_to_sync(browse_nodes)()
    except SourceError as error:
        raise ConflictError(error.code, error.message) from error
