from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from gaugewalk.accounts.models import Organization, User
from gaugewalk.media.models import Media, MediaKind
from gaugewalk.media.services import store_generated_file
from gaugewalk.sites.events import emit_site_change
from gaugewalk.sites.marker_printing import MARKER_SIZE_PX, draw_marker, render_marker_sheets
from gaugewalk.sites.models import Marker


@transaction.atomic
def create_marker(*, organization_id: UUID, id: UUID | None = None, **values: Any) -> Marker:
    """Numbers are never reused: a deleted marker's sheet may still hang on a wall."""
    Organization.objects.select_for_update(no_key=True).get(id=organization_id)
    markers = Marker.objects.filter(organization_id=organization_id)
    number = markers.aggregate(last_number=Max("number", default=0))["last_number"] + 1
    marker_id = id or uuid4()
    image = store_generated_file(
        organization_id=organization_id,
        kind=MediaKind.IMAGE,
        name=f"marker-{number}.png",
        content_type="image/png",
        content=draw_marker(marker_id),
        width=MARKER_SIZE_PX,
        height=MARKER_SIZE_PX,
    )
    marker = Marker.objects.create(
        id=marker_id, organization_id=organization_id, number=number, image=image, **values
    )
    emit_site_change(organization_id)
    return marker


def archive_marker(*, marker: Marker) -> None:
    marker.archived_at = timezone.now()
    marker.save(update_fields=["archived_at"])
    emit_site_change(marker.organization_id)


def create_marker_sheets(*, actor: User, markers: list[Marker]) -> Media:
    return store_generated_file(
        organization_id=actor.organization_id,
        kind=MediaKind.PDF,
        name="gaugewalk-markers.pdf",
        content_type="application/pdf",
        content=render_marker_sheets(markers, actor.language),
    )
