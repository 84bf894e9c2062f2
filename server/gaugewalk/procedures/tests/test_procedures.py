import pytest

from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.procedures.tests.factories import PHOTO_STEP, PRESSURE_STEP, ProcedureFactory
from gaugewalk.telemetry.tests.factories import TagFactory


def post_procedure(client, *steps):
    return client.post("/procedures", {"title": "Pump check", "steps": list(steps)})


def post_version(client, procedure_id, **values):
    body = {"version": 1, "title": "Revised", "steps": [PHOTO_STEP], **values}
    return client.post(f"/procedures/{procedure_id}/versions", body)


def get_error(response):
    return response.status_code, response.json()["code"], response.json()["field"]


def test_new_procedure_is_version_1_with_its_steps_in_order(create_client, manager):
    procedure = post_procedure(create_client(manager), PRESSURE_STEP, PHOTO_STEP).json()

    assert (procedure["version"], [step["type"] for step in procedure["steps"]]) == (1, ["data", "photo"])


def test_step_keeps_its_tag(create_client, organization, manager):
    tag_id = str(TagFactory(organization=organization).id)

    procedure = post_procedure(create_client(manager), {**PRESSURE_STEP, "tag_id": tag_id}).json()

    assert procedure["steps"][0]["tag_id"] == tag_id


def test_procedure_needs_a_step(create_client, manager):
    assert get_error(post_procedure(create_client(manager))) == (400, "min_length", "steps")


def test_max_below_min_is_refused(create_client, manager):
    response = post_procedure(create_client(manager), PHOTO_STEP, {**PRESSURE_STEP, "min": 11})

    assert get_error(response) == (400, "range_reversed", "steps.1.max")


def test_tech_cannot_write_a_procedure(create_client, tech):
    assert post_procedure(create_client(tech), PHOTO_STEP).status_code == 403


def test_saving_adds_a_version_and_keeps_the_previous_steps(create_client, organization, manager):
    procedure = ProcedureFactory(organization=organization, steps=[PRESSURE_STEP])

    revised = post_version(create_client(manager), procedure.id).json()

    assert (revised["version"], revised["title"], revised["steps"][0]["type"]) == (2, "Revised", "photo")
    assert procedure.versions.get(number=1).steps.get().type == "data"


def test_second_editor_of_one_version_gets_a_conflict(create_client, organization, manager, admin):
    procedure = ProcedureFactory(organization=organization)
    post_version(create_client(admin), procedure.id)

    assert get_error(post_version(create_client(manager), procedure.id)) == (
        409,
        "version_conflict",
        "version",
    )


def test_archived_procedure_leaves_the_list(create_client, organization, manager):
    client = create_client(manager)

    client.delete(f"/procedures/{ProcedureFactory(organization=organization).id}")

    assert client.get("/procedures").json()["results"] == []


@pytest.mark.parametrize(
    ("role", "expected_titles"),
    [("tech", ["Induction", "Overhaul"]), ("trainee", ["Induction"]), ("contractor", [])],
)
def test_role_decides_which_procedures_are_listed(
    create_client, organization, request, role, expected_titles
):
    ProcedureFactory(organization=organization, title="Overhaul")
    ProcedureFactory(organization=organization, title="Induction", is_training=True)

    procedures = create_client(request.getfixturevalue(role)).get("/procedures").json()["results"]

    assert [procedure["title"] for procedure in procedures] == expected_titles


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "ftp://plant.example/manual", "file:///etc/hosts", ""]
)
def test_link_must_be_http_or_https(create_client, manager, url):
    response = post_procedure(
        create_client(manager), {**PHOTO_STEP, "attachments": [{"kind": "link", "url": url}]}
    )

    assert (response.status_code, response.json()["field"]) == (400, "steps.0.attachments.0.url")


def test_link_may_name_an_intranet_host(create_client, manager):
    link = {"kind": "link", "url": "http://plantdocs/pumps/p-101"}

    response = post_procedure(create_client(manager), {**PHOTO_STEP, "attachments": [link]})

    assert response.json()["steps"][0]["attachments"][0]["url"] == link["url"]


def test_attachment_kind_must_match_its_file(create_client, manager):
    attachment = {"kind": "pdf", "media_id": MediaFactory(uploaded_by=manager, kind="image").id}

    response = post_procedure(create_client(manager), {**PHOTO_STEP, "attachments": [attachment]})

    assert get_error(response) == (400, "invalid", "steps.0.attachments.0.media_id")


def test_editor_keeps_a_file_that_a_colleague_attached(create_client, manager, admin):
    manual = MediaFactory(uploaded_by=admin, kind="pdf")
    step = {**PHOTO_STEP, "attachments": [{"kind": "pdf", "media_id": manual.id}]}
    procedure_id = post_procedure(create_client(admin), step).json()["id"]

    revised = post_version(create_client(manager), procedure_id, steps=[step]).json()

    assert revised["steps"][0]["attachments"][0]["media"]["id"] == str(manual.id)


def test_private_file_of_a_colleague_cannot_be_attached(create_client, manager, tech):
    attachment = {"kind": "image", "media_id": MediaFactory(uploaded_by=tech).id}

    response = post_procedure(create_client(manager), {**PHOTO_STEP, "attachments": [attachment]})

    assert get_error(response) == (400, "does_not_exist", "steps.0.attachments.0.media_id")
