import math
from typing import Any

from dev.demo.plant_data import get_demo_tag
from dev.demo.sites import get_demo_site
from dev.demo.team import get_demo_user
from gaugewalk.accounts.models import Organization, User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES, Role
from gaugewalk.hmi.services.hubs import create_hub
from gaugewalk.hmi.services.widgets import create_widget
from gaugewalk.media.models import Media
from gaugewalk.procedures.models import Attachment, Step
from gaugewalk.sites.anchors import Anchor

SOUTH = -math.pi / 2

# Kind, signal and config of each widget.
HUBS: dict[str, list[tuple[str, str, dict[str, Any]]]] = {
    "Pump house": [
        ("gauge", "P101.BearingTemperature", {"title": "Bearing temp.", "normal_min": 30}),
        (
            "gauge",
            "P101.DischargePressure",
            {"title": "Discharge", "max": 10, "normal_min": 4, "normal_max": 8},
        ),
        ("gauge", "P101.MotorCurrent", {"normal_min": 30, "normal_max": 48}),
        ("meter", "T2.Level", {"title": "Tank level", "precision": 0}),
        ("trend", "P101.Flow", {}),
    ],
    "Utilities": [
        ("model3d", "T2.Level", {"title": "Buffer tank", "asset": "tank", "binding": "fill"}),
        ("model3d", "M3.Speed", {"title": "Mixer", "asset": "fan", "binding": "rotation"}),
        ("model3d", "P101.Flow", {"title": "Feed valve", "asset": "valve", "binding": "rotation"}),
        ("model3d", "P101.Running", {"title": "P-101 running", "asset": "lamp", "binding": "color"}),
        ("gauge", "B1.SteamPressure", {"normal_min": 8, "normal_max": 11}),
        ("meter", "M3.Mode", {"title": "Mixer mode"}),
    ],
}

# Kind, signal, x and y.
ANCHORED_WIDGETS = (
    ("gauge", "P101.BearingTemperature", 16.4, 22.3),
    ("gauge", "P101.DischargePressure", 17.6, 22.3),
    ("model3d", "T2.Level", 2.6, 22.2),
    ("meter", "B1.SteamPressure", 14.5, 13.3),
)

# The start of a step's text, x and y.
ANCHORED_STEPS = (
    ("Listen to the pump", 12.3, 22.3),
    ("Read the discharge pressure", 13.3, 22.3),
    ("Put on your protection", 8, 3),
    ("Find the emergency stop", 5, 17.8),
    ("Practise a reading", 3.6, 22.3),
)


def seed_hmi(organization: Organization) -> None:
    owner = get_demo_user(Role.ADMIN)
    colleagues = [get_demo_user(role) for role in EMPLOYEE_ROLES - {Role.ADMIN}]
    hubs = [create_hub(actor=owner, name=name, shared_users=colleagues) for name in HUBS]
    for hub in hubs:
        for kind, signal_name, config in HUBS[hub.name]:
            _add_widget(owner, kind, hub=hub, tag=get_demo_tag(organization, signal_name), config=config)
    manual = {"media": _get_attached_file(organization, "pdf"), "config": {"title": "Pump manual"}}
    picture = {"media": _get_attached_file(organization, "image"), "config": {"title": "Outlet gauge"}}
    _add_widget(owner, "link", hub=hubs[0], **manual)
    _add_widget(owner, "image", hub=hubs[1], **picture)

    site_id = get_demo_site(organization).id
    for kind, signal_name, x, y in ANCHORED_WIDGETS:
        tag = get_demo_tag(organization, signal_name)
        _add_widget(owner, kind, tag=tag, anchor=Anchor(site_id, x, y, yaw=SOUTH))
    _add_widget(owner, "link", anchor=Anchor(site_id, 17, 22.3, yaw=SOUTH), **manual)
    for text, x, y in ANCHORED_STEPS:
        for step in Step.objects.filter(version__procedure__organization=organization, text__startswith=text):
            step.anchor = Anchor(site_id, x, y, yaw=SOUTH)
            step.save()


def _add_widget(owner: User, kind: str, **values: Any) -> None:
    create_widget(actor=owner, values={"kind": kind, **values})


def _get_attached_file(organization: Organization, kind: str) -> Media | None:
    return Attachment.objects.filter(media__organization=organization, kind=kind)[0].media
