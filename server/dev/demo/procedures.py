import io
from typing import Any

from PIL import Image, ImageDraw, ImageFont
from weasyprint import HTML

from dev.demo.plant_data import get_demo_tag
from gaugewalk.accounts.models import User
from gaugewalk.media.models import Media, MediaKind
from gaugewalk.media.services import store_upload
from gaugewalk.procedures.models import Procedure
from gaugewalk.procedures.services import create_procedure

MANUAL_HTML = """
<body style="font-family: sans-serif">
<h1>Pump manual: routine checks</h1>
<p>Run the pump at its duty point for ten minutes before taking readings.</p>
<ul><li>Discharge pressure: at most 10 bar</li><li>Bearing temperature: at most 80 °C</li>
<li>Mechanical seal: no visible drip</li></ul>
"""


def store_gauge_picture(actor: User) -> Media:
    image = Image.new("RGB", (960, 640), "#3f4650")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 540, 960, 640), fill="#7b8794")
    draw.rectangle((450, 480, 510, 560), fill="#b08d3c")
    draw.ellipse((250, 40, 710, 500), fill="white", outline="#c9ced6", width=22)
    draw.arc((300, 90, 660, 450), 135, 405, fill="#27272a", width=8)
    draw.arc((300, 90, 660, 450), 360, 405, fill="#d92d20", width=20)
    draw.line((480, 270, 560, 140), fill="#27272a", width=12)
    draw.ellipse((458, 248, 502, 292), fill="#27272a")
    draw.text((480, 390), "bar", fill="#27272a", anchor="mm", font=ImageFont.load_default(48))
    file = io.BytesIO()
    image.save(file, "JPEG")
    return store_upload(actor=actor, kind=MediaKind.IMAGE, name="Outlet gauge.jpg", file=file)


def seed_pump_check(author: User) -> Procedure:
    manual_file = io.BytesIO(HTML(string=MANUAL_HTML).write_pdf())
    manual = store_upload(actor=author, kind=MediaKind.PDF, name="Pump manual.pdf", file=manual_file)
    manual_attachment = {"kind": "pdf", "name": "Manual", "media": manual}
    gauge_attachment = {"kind": "image", "name": "Outlet gauge", "media": store_gauge_picture(author)}
    steps = [
        _build_step("Check the guards\nThe coupling guard must be in place and tight before you go closer."),
        _build_step(
            "Listen to the pump\nA sound like gravel means cavitation. The gauge is on the outlet flange.",
            attachments=[gauge_attachment, manual_attachment],
        ),
        _build_data_step("Read the bearing temperature\nAim the thermometer at the drive end.", 20, 80, "°C"),
        _build_data_step(
            "Read the discharge pressure\nUse the dial on the outlet flange, with the pump running.",
            0,
            10,
            "bar",
            tag=get_demo_tag(author.organization, "P102.DischargePressure"),
            tolerance=0.5,
            attachments=[manual_attachment, gauge_attachment],
        ),
        _build_data_step("Read the motor current\nThe ammeter is on the starter panel.", 30, 48, "A"),
        _build_step("Photograph the shaft seal\nShow the gland and the floor below it.", type="photo"),
        _build_step("Top up the oiler\nOnly if the level is below half.", required=False),
    ]
    return create_procedure(actor=author, title="Weekly pump check", steps=steps)


def seed_seal_replacement(author: User) -> Procedure:
    steps = [
        _build_step("Lock out the drive\nFit your own lock and tag, then try the start button."),
        _build_step("Drain the casing\nClose both valves first."),
        _build_step("Photograph the old seal\nShow both faces.", type="photo"),
        _build_step("Record the new seal's serial number", type="data"),
        _build_data_step("Tighten the gland nuts\nWork crosswise, in three passes.", 22, 26, "N·m"),
        _build_step("Remove your lock and run for five minutes"),
    ]
    return create_procedure(actor=author, title="Replace shaft seal", steps=steps)


def seed_coupling_inspection(author: User) -> Procedure:
    steps = [
        _build_step(
            "Prove the isolation\nFit your lock and tag, then press start. The drive must stay still.",
            type="check",
            is_gate=True,
        ),
        _build_step(
            "Sign the lockout permit\nI have isolated the drive and hold the key.",
            type="signature",
            is_gate=True,
        ),
        _build_step("Inspect the coupling insert\nIt fails if it is cracked or sheds dust.", type="check"),
        _build_step("Refit the guard, remove your lock and restart"),
        _build_data_step(
            "Read the bearing temperature\nAim the thermometer at the drive end.",
            20,
            80,
            "°C",
            tag=get_demo_tag(author.organization, "P102.BearingTemperature"),
            tolerance=5,
        ),
    ]
    return create_procedure(actor=author, title="Coupling inspection under lockout", steps=steps)


def seed_boiler_round(author: User) -> Procedure:
    steps = [
        _build_step("Blow down the level glass\nThe level must return at once."),
        _build_data_step("Read the steam pressure", 8, 11, "bar"),
        _build_data_step("Read the flue temperature", 150, 210, "°C"),
        _build_step("Look for leaks at the safety valve"),
    ]
    return create_procedure(actor=author, title="Boiler walk-round", steps=steps)


def seed_induction(author: User) -> Procedure:
    link = {"kind": "link", "name": "Site rules", "url": "https://intranet.plant.example/site-rules"}
    steps = [
        _build_step("Put on your protection\nHelmet, glasses and ear defenders.", attachments=[link]),
        _build_step("Find the emergency stop\nIt is the red button beside the north door."),
        _build_data_step("Practise a reading\nRead the level of buffer tank T-2.", 0, 100, "%"),
        _build_step("Photograph the eyewash station", type="photo", required=False),
    ]
    return create_procedure(actor=author, title="Pump house induction", steps=steps, is_training=True)


def _build_step(text: str, **fields: Any) -> dict[str, Any]:
    return {"type": "instruction", "text": text, **fields}


def _build_data_step(text: str, minimum: float, maximum: float, unit: str, **fields: Any) -> dict[str, Any]:
    return _build_step(text, type="data", min=minimum, max=maximum, unit=unit, **fields)
