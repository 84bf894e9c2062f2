from pathlib import Path
from typing import Any

import numpy as np
from django.core.management.base import BaseCommand, CommandParser

from dev.demo.team import get_demo_user
from gaugewalk.accounts.roles import Role
from gaugewalk.sites.floor.scan import Points, Scan
from gaugewalk.sites.services.floors import build_due_floors
from gaugewalk.sites.services.sites import create_site

# A pose row is a timestamp and a row-major 3x4 matrix, whose last column is the translation.
TRANSLATION_COLUMNS = (4, 8, 12)


class Command(BaseCommand):
    help = "Add a site to the demo plant from the pose and point cloud files of ARKit-Data-Logger."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)
        parser.add_argument("--name", default="ARKit capture")

    def handle(self, *args: Any, directory: Path, name: str, **options: Any) -> None:
        trajectory = np.loadtxt(directory / "ARKit_camera_pose.txt", usecols=TRANSLATION_COLUMNS)
        points = np.loadtxt(directory / "ARKit_point_cloud.txt", usecols=(0, 1, 2))
        scan = Scan(_convert_to_z_up(trajectory), _convert_to_z_up(points), planes=[])
        site = create_site(
            organization_id=get_demo_user(Role.ADMIN).organization_id,
            name=name,
            scan={"content": scan, "marker_poses": []},
        )
        build_due_floors()
        self.stdout.write(str(site.id))


def _convert_to_z_up(points: Points) -> Points:
    x, y, z = points.T
    return np.column_stack([x, -z, y])
