from uuid import uuid4

import pytest

from gaugewalk.media.limits import MEGABYTE
from gaugewalk.media.models import Media
from gaugewalk.media.tests.factories import SAMPLE_CONTENTS, MediaFactory


@pytest.mark.parametrize(
    ("kind", "expected_name", "expected_type"),
    [
        ("image", "Pump.jpg", "image/jpeg"),
        ("video", "Pump.mp4", "video/mp4"),
        ("pdf", "Pump.pdf", "application/pdf"),
        ("model", "Pump.glb", "model/gltf-binary"),
    ],
)
def test_type_and_extension_follow_the_content(upload_file, kind, expected_name, expected_type):
    media = upload_file(kind, SAMPLE_CONTENTS[kind], "Pump.html").json()

    assert (media["name"], media["content_type"]) == (expected_name, expected_type)


@pytest.mark.parametrize("kind", SAMPLE_CONTENTS)
def test_content_of_another_type_is_refused(upload_file, kind):
    response = upload_file(kind, b"<html><script></script></html>", "manual.pdf")

    assert (response.status_code, response.json()["code"]) == (400, "unsupported_file")


def test_heic_image_is_not_a_video(upload_file):
    assert upload_file("video", b"\x00\x00\x00\x18ftypheic" + bytes(100)).status_code == 400


def test_file_over_its_limit_is_refused_with_the_limit(upload_file):
    response = upload_file("image", bytes(20 * MEGABYTE + 1))

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


def test_replay_answers_with_the_stored_file(upload_file):
    media_id = str(uuid4())

    responses = [upload_file("pdf", SAMPLE_CONTENTS["pdf"], id=media_id) for _ in range(2)]

    assert [(response.status_code, response.json()["id"]) for response in responses] == [
        (201, media_id),
        (200, media_id),
    ]
    assert Media.objects.count() == 1


def test_id_of_a_colleagues_file_yields_no_url(upload_file, manager):
    media = MediaFactory(uploaded_by=manager)

    assert upload_file("pdf", SAMPLE_CONTENTS["pdf"], id=str(media.id)).status_code == 409


def test_admin_cannot_fetch_a_colleagues_file_by_id(create_client, admin, tech):
    assert create_client(admin).get(f"/media/{MediaFactory(uploaded_by=tech).id}").status_code == 404
