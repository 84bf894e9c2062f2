from typing import Any
from uuid import UUID, uuid4

import numpy as np
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from gaugewalk.common.errors import ConflictError, InvalidInputError
from gaugewalk.media.models import Media
from gaugewalk.sites.events import emit_site_change
from gaugewalk.sites.floor.raster import MAX_SITE_EXTENT_M
from gaugewalk.sites.floor.scan import Scan
from gaugewalk.sites.models import FloorStatus, Site, SiteScan, UserPosition
from gaugewalk.sites.signals import site_archived, site_rescaled
from gaugewalk.sites.tasks import build_floors_now

MAX_SCAN_COUNT = 50


@transaction.atomic
def create_site(
    *,
    organization_id: UUID,
    name: str,
    id: UUID | None = None,
    scan: dict[str, Any] | None = None,
    plan: Media | None = None,
    plan_width_m: float | None = None,
) -> Site:
    site = Site.objects.create(
        id=id or uuid4(), organization_id=organization_id, name=name, plan=plan, plan_width_m=plan_width_m
    )
    if scan is None:
        _request_build(site)
    else:
        add_scan(site=site, **scan)
    return site


@transaction.atomic
def add_scan(
    *, site: Site, content: Scan, marker_poses: list[dict[str, Any]], id: UUID | None = None
) -> None:
    """Store a scan and queue the build. Repeating an `id` changes nothing."""
    site.refresh_from_db(from_queryset=Site.objects.select_for_update())
    id = id or uuid4()
    if site.scans.filter(id=id).exists():
        return
    if SiteScan.objects.filter(id=id).exists():
        raise ConflictError("id_taken", f"id {id} belongs to another object.", field="id")
    if site.scans.count() >= MAX_SCAN_COUNT:
        raise ConflictError("too_many_scans", f"A site holds at most {MAX_SCAN_COUNT} scans.")
    _check_extent(site, content)
    SiteScan.objects.create(
        id=id,
        organization_id=site.organization_id,
        site=site,
        content=content.encode(),
        marker_poses=marker_poses,
    )
    _request_build(site)


@transaction.atomic
def update_site(
    *, site: Site, name: str | None = None, plan: Media | None = None, plan_width_m: float | None = None
) -> None:
    """A new `plan` keeps every position in metres. A new width alone moves them with the drawing."""
    site.refresh_from_db(from_queryset=Site.objects.select_for_update())
    if (plan or plan_width_m) and site.plan_id is None:
        raise ConflictError("site_has_no_plan", "A scanned site takes no plan_id or plan_width_m.")
    if plan_width_m and site.plan_width_m and plan is None:
        _rescale_positions(site, plan_width_m / site.plan_width_m)
    site.name = name or site.name
    site.plan = plan or site.plan
    site.plan_width_m = plan_width_m or site.plan_width_m
    site.save(update_fields=["name", "plan", "plan_width_m"])
    if plan or plan_width_m:
        _request_build(site)
    else:
        emit_site_change(site.organization_id)


@transaction.atomic
def archive_site(*, site: Site) -> None:
    """Its devices and markers remain, without a position."""
    site.archived_at = timezone.now()
    site.save(update_fields=["archived_at"])
    site.devices.update(site=None, x=None, y=None, pinned=False)
    site.markers.update(site=None, x=None, y=None, z=None, yaw=None)
    site.zones.all().delete()
    UserPosition.objects.filter(site=site).delete()
    site_archived.send(sender=Site, site=site)
    emit_site_change(site.organization_id)


def record_zone_change(*, site: Site) -> None:
    Site.objects.filter(id=site.id).update(revision=F("revision") + 1)
    emit_site_change(site.organization_id)


def _request_build(site: Site) -> None:
    site.floor_status, site.build_due_at = FloorStatus.BUILDING, timezone.now()
    site.save(update_fields=["floor_status", "build_due_at"])
    transaction.on_commit(build_floors_now.delay, robust=True)
    emit_site_change(site.organization_id)


def _check_extent(site: Site, scan: Scan) -> None:
    parts = [part[:, :2] for part in (scan.trajectory, *scan.planes)]
    if bounds := site.bounds:
        parts.append(np.array([[bounds["min_x"], bounds["min_y"]], [bounds["max_x"], bounds["max_y"]]]))
    extent = np.ptp(np.concatenate(parts), axis=0).max()
    if extent > MAX_SITE_EXTENT_M:
        message = f"The site would span {extent:.0f} m; the limit is {MAX_SITE_EXTENT_M} m."
        raise InvalidInputError("site_too_large", message, field="scan")


def _rescale_positions(site: Site, factor: float) -> None:
    for rows in (site.devices, site.markers, UserPosition.objects.filter(site=site)):
        rows.update(x=F("x") * factor, y=F("y") * factor)
    for zone in site.zones.all():
        zone.points = (np.array(zone.points) * factor).tolist()
        zone.save(update_fields=["points"])
    site_rescaled.send(sender=Site, site=site, factor=factor)
