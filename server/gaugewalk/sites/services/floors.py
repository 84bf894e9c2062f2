"""Builds a site's floor images and surface grid. Runs in the worker."""

import io
import logging
import math
import zlib
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta

import numpy as np
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from PIL import Image

from gaugewalk.media.models import Media, MediaKind
from gaugewalk.media.services import store_generated_file
from gaugewalk.media.storage import read_content
from gaugewalk.sites.events import emit_site_change
from gaugewalk.sites.floor.classification import classify_scans
from gaugewalk.sites.floor.frame import estimate_floor_height, estimate_rotation
from gaugewalk.sites.floor.grid import resample_surfaces
from gaugewalk.sites.floor.plans import classify_plan, prepare_plan_images
from gaugewalk.sites.floor.raster import Cells, Raster
from gaugewalk.sites.floor.rendering import render_surfaces
from gaugewalk.sites.floor.scan import Scan, transform_points
from gaugewalk.sites.models import FloorStatus, Marker, Site, SiteScan, SurfaceGrid

logger = logging.getLogger(__name__)

BUILD_TIMEOUT = timedelta(minutes=5)


@dataclass(frozen=True)
class Floor:
    raster: Raster
    surfaces: Cells
    light_image: Image.Image
    dark_image: Image.Image


def build_due_floors() -> None:
    for site in Site.objects.filter(build_due_at__lte=timezone.now(), archived_at=None):
        deadline = timezone.now() + BUILD_TIMEOUT
        if not Site.objects.filter(id=site.id, build_due_at=site.build_due_at).update(build_due_at=deadline):
            continue
        try:
            _save_floor(site, _build_floor(site), deadline)
        except Exception:
            logger.exception("The floor build of site %s failed", site.id)
            claimed_site = Site.objects.filter(id=site.id, build_due_at=deadline)
            claimed_site.update(floor_status=FloorStatus.FAILED, build_due_at=None)
        emit_site_change(site.organization_id)


def _build_floor(site: Site) -> Floor:
    scans = [
        _load_scan(row, defines_frame=index == 0 and site.plan is None)
        for index, row in enumerate(site.scans.order_by("created_at"))
    ]
    if site.plan and site.plan_width_m:
        light_image, dark_image = prepare_plan_images(Image.open(io.BytesIO(read_content(site.plan))))
        return Floor(*classify_plan(light_image, site.plan_width_m), light_image, dark_image)
    raster, surfaces = classify_scans(scans)
    return Floor(raster, surfaces, *render_surfaces(surfaces))


def _load_scan(row: SiteScan, *, defines_frame: bool) -> Scan:
    """Return the scan in site coordinates. The first time, find its transform and place its markers."""
    scan = Scan.decode(bytes(row.content)).remove_distant_points()
    if row.rotation is None or row.floor_height is None:
        row.floor_height = estimate_floor_height(scan)
        row.rotation = estimate_rotation(scan, row.floor_height) if defines_frame else 0
        _place_markers(row, row.rotation, row.floor_height)
        row.save(update_fields=["rotation", "floor_height"])
    return scan.transform(row.rotation, row.floor_height)


def _place_markers(row: SiteScan, rotation: float, floor_height: float) -> None:
    for pose in row.marker_poses:
        ((x, y, z),) = transform_points(np.array([[pose["x"], pose["y"], pose["z"]]]), rotation, floor_height)
        Marker.objects.filter(id=pose["id"], organization_id=row.organization_id).update(
            site_id=row.site_id, x=x, y=y, z=z, yaw=math.remainder(pose["yaw"] + rotation, math.tau)
        )


@transaction.atomic
def _save_floor(site: Site, floor: Floor, deadline: datetime) -> None:
    claimed_site = Site.objects.filter(id=site.id, build_due_at=deadline)
    if not claimed_site.select_for_update().exists():
        return  # The site changed during the build, and a newer build is due.
    raster = floor.raster
    claimed_site.update(
        floor_status=FloorStatus.READY,
        build_due_at=None,
        revision=F("revision") + 1,
        floor_image=_store_image(site, floor.light_image),
        dark_floor_image=_store_image(site, floor.dark_image),
        scale_m_per_px=raster.width / floor.light_image.width,
        bounds={
            "min_x": raster.min_x,
            "min_y": raster.min_y,
            "max_x": round(raster.min_x + raster.width, 6),
            "max_y": round(raster.min_y + raster.height, 6),
        },
    )
    grid_raster, grid_surfaces = resample_surfaces(raster, floor.surfaces)
    SurfaceGrid(site=site, raster=asdict(grid_raster), surfaces=zlib.compress(grid_surfaces.tobytes())).save()
    for replaced_image in filter(None, (site.floor_image, site.dark_floor_image)):
        replaced_image.delete()


def _store_image(site: Site, image: Image.Image) -> Media:
    content = io.BytesIO()
    image.save(content, "PNG", compress_level=3)
    return store_generated_file(
        organization_id=site.organization_id,
        kind=MediaKind.IMAGE,
        name="floor.png",
        content_type="image/png",
        content=content.getvalue(),
        width=image.width,
        height=image.height,
    )
