from uuid import UUID

from django.utils import timezone

from dev.demo.team import get_demo_user
from dev.simulator.scanning import load_demo_geometry, simulate_scan
from gaugewalk.accounts.models import Organization
from gaugewalk.accounts.roles import Role
from gaugewalk.sites.models import Device, Site, UserPosition, Zone
from gaugewalk.sites.services.floors import build_due_floors
from gaugewalk.sites.services.markers import create_marker
from gaugewalk.sites.services.sites import create_site

USER_POSITIONS = {Role.MANAGER: (13, 10.5), Role.TRAINEE: (4.5, 20.2)}


def get_demo_site(organization: Organization) -> Site:
    return Site.objects.get(organization=organization, name=load_demo_geometry()["name"])


def seed_sites(organization: Organization) -> None:
    """Build the demo plant from a simulated scan of plant_geometry.json, and place its devices."""
    geometry = load_demo_geometry()
    scan = {"content": simulate_scan(geometry), "marker_poses": []}
    site = create_site(organization_id=organization.id, name=geometry["name"], scan=scan)
    build_due_floors()

    devices = {}
    for equipment in geometry["equipment"]:
        x, y = ((low + high) / 2 for low, high in zip(equipment["min"], equipment["max"], strict=True))
        devices[equipment["name"]], _ = Device.objects.update_or_create(
            organization=organization,
            name=equipment["name"],
            defaults={"site": site, "x": x, "y": y, "pinned": equipment["pinned"]},
        )
    for marker in geometry["markers"]:
        pose = {name: marker[name] for name in ("x", "y", "z", "yaw")}
        device = devices.get(marker["device"])
        create_marker(
            organization_id=organization.id, id=UUID(marker["id"]), site=site, device=device, **pose
        )
    for zone in geometry["zones"]:
        Zone.objects.create(organization=organization, site=site, **zone)
    for role, (x, y) in USER_POSITIONS.items():
        UserPosition.objects.create(
            organization=organization,
            user=get_demo_user(role),
            site=site,
            x=x,
            y=y,
            recorded_at=timezone.now(),
        )
