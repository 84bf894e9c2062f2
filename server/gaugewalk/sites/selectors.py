import zlib
from dataclasses import asdict
from typing import Any

import numpy as np
import shapely

from gaugewalk.common.errors import ConflictError
from gaugewalk.sites.floor.grid import compute_access, encode_runs
from gaugewalk.sites.floor.raster import Raster
from gaugewalk.sites.models import Site, SurfaceGrid, ZoneKind


def get_walkable_grid(site: Site) -> dict[str, Any]:
    """Zones are applied here, not in the build, so a new restricted zone holds from the next request."""
    grid = SurfaceGrid.objects.filter(site=site).first()
    if grid is None:
        raise ConflictError("floor_not_built", f"Site {site.id} has no built floor yet.")
    raster = Raster(**grid.raster)
    zones = [(zone.kind, shapely.Polygon(zone.points)) for zone in site.zones.all()]
    access = compute_access(
        raster,
        np.frombuffer(zlib.decompress(grid.surfaces), dtype=np.uint8).reshape(raster.shape),
        walkways=[polygon for kind, polygon in zones if kind == ZoneKind.WALKWAY],
        restricted_zones=[polygon for kind, polygon in zones if kind == ZoneKind.RESTRICTED],
    )
    run_values, run_lengths = encode_runs(access)
    return {**asdict(raster), "revision": site.revision, "run_values": run_values, "run_lengths": run_lengths}
