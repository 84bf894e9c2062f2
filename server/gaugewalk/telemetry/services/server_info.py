"""Stores what a driver has learned about a server and its tags."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db import transaction

from gaugewalk.telemetry.drivers.base import ServerInfo
from gaugewalk.telemetry.drivers.opcua.node_ids import convert_to_index_form, convert_to_uri_form
from gaugewalk.telemetry.models import DataSource, Tag


@transaction.atomic
def record_server_info(*, source_id: UUID, server_info: ServerInfo) -> None:
    source = DataSource.objects.select_for_update(no_key=True).get(id=source_id)
    namespace_uris = list(server_info.namespace_uris)
    if namespace_uris != source.namespace_uris:
        _renumber_tags(source, namespace_uris)
        source.namespace_uris = namespace_uris
        source.revision += 1
    source.clock_skew_seconds = server_info.clock_skew_seconds
    source.save(update_fields=["namespace_uris", "revision", "clock_skew_seconds"])


def _renumber_tags(source: DataSource, namespace_uris: Sequence[str]) -> None:
    """Give each tag the node id that its node has now. One whose namespace is gone keeps the URI form."""
    tags = list(source.tags.only("node_id", "source_id").order_by("created_at"))
    uri_forms = [convert_to_uri_form(tag.node_id, source.namespace_uris) for tag in tags]
    # Before the first connection, one node can have been imported in both forms.
    taken_node_ids = set(uri_forms)
    changed_tags = []
    for tag, uri_form in zip(tags, uri_forms, strict=True):
        index_form = convert_to_index_form(uri_form, namespace_uris)
        node_id = uri_form if index_form in taken_node_ids else index_form
        if node_id != tag.node_id:
            tag.node_id = node_id
            changed_tags.append(tag)
    Tag.objects.bulk_update(changed_tags, ["node_id"], batch_size=500)


@transaction.atomic
def record_tag_errors(*, source_id: UUID, error_codes: Mapping[UUID, str]) -> None:
    """Make `error_codes` the only errors on the tags of the source."""
    # Every writer of several tags locks their source first, which rules out a deadlock.
    source = DataSource.objects.select_for_update(no_key=True).get(id=source_id)
    stored_codes = dict(source.tags.exclude(error_code=None).values_list("id", "error_code"))
    tag_ids_by_code = defaultdict(list)
    for tag_id in stored_codes.keys() | error_codes.keys():
        if stored_codes.get(tag_id) != error_codes.get(tag_id):
            tag_ids_by_code[error_codes.get(tag_id)].append(tag_id)
    for error_code, tag_ids in tag_ids_by_code.items():
        Tag.objects.filter(id__in=tag_ids).update(error_code=error_code)
