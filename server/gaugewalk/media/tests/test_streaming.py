"""These run against a real ASGI server, because Django's test client speaks WSGI."""

import warnings

import requests

from gaugewalk.media import body_limit
from gaugewalk.media.signing import build_signed_path
from gaugewalk.media.tests.factories import SAMPLE_CONTENTS, MediaFactory


def test_download_is_not_buffered(web_url, tech):
    media = MediaFactory(uploaded_by=tech, kind="video")

    with warnings.catch_warnings():
        # Django issues this warning when it reads a synchronous iterator into memory.
        warnings.filterwarnings("error", message="StreamingHttpResponse must consume")
        response = requests.get(web_url + build_signed_path(media_id=media.id, user_id=tech.id))

    assert response.content == SAMPLE_CONTENTS["video"]


def test_declared_length_over_the_limit_is_refused(web_url, monkeypatch):
    monkeypatch.setattr(body_limit, "MAX_BODY_SIZE", 1000)

    response = requests.post(f"{web_url}/media", data=bytes(1001))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_chunked_body_over_the_limit_is_refused(web_url, monkeypatch):
    monkeypatch.setattr(body_limit, "MAX_BODY_SIZE", 1000)

    response = requests.post(f"{web_url}/media", data=iter([bytes(600), bytes(600)]))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
