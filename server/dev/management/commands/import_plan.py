import io
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from PIL import Image

from dev.demo.team import get_demo_user
from gaugewalk.accounts.roles import Role
from gaugewalk.media.models import MediaKind
from gaugewalk.media.services import store_upload
from gaugewalk.sites.services.floors import build_due_floors
from gaugewalk.sites.services.sites import create_site


class Command(BaseCommand):
    help = (
        "Add a site to the demo plant from a plan in any format that Pillow reads, such as a ROS map's PGM."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)
        parser.add_argument("--scale", type=float, required=True, help="Metres per pixel.")
        parser.add_argument("--name", default="Imported plan")

    def handle(self, *args: Any, path: Path, scale: float, name: str, **options: Any) -> None:
        admin, image, png = get_demo_user(Role.ADMIN), Image.open(path), io.BytesIO()
        image.save(png, "PNG")
        plan = store_upload(actor=admin, kind=MediaKind.IMAGE, name=path.name, file=png)
        site = create_site(
            organization_id=admin.organization_id, name=name, plan=plan, plan_width_m=image.width * scale
        )
        build_due_floors()
        self.stdout.write(str(site.id))
