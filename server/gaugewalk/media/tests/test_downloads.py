import os
import time

import pytest

from gaugewalk.media.storage import PART_SIZE
from gaugewalk.media.tests.factories import SAMPLE_CONTENTS

VIDEO = SAMPLE_CONTENTS["video"] + os.urandom(PART_SIZE + 1000)


@pytest.fixture
def video_url(upload_file):
    return upload_file("video", VIDEO).json()["url"]


@pytest.fixture
def pdf_url(upload_file):
    return upload_file("pdf", SAMPLE_CONTENTS["pdf"]).json()["url"]


def test_download_returns_the_uploaded_bytes(anonymous_client, video_url):
    assert anonymous_client.get(video_url, headers={"Accept": "video/*"}).getvalue() == VIDEO


@pytest.mark.parametrize(
    ("header", "start", "stop"),
    [
        ("bytes=0-1", 0, 2),
        (f"bytes={PART_SIZE - 5}-{PART_SIZE + 5}", PART_SIZE - 5, PART_SIZE + 6),
        (f"bytes={PART_SIZE}-", PART_SIZE, len(VIDEO)),
        ("bytes=-10", len(VIDEO) - 10, len(VIDEO)),
        ("bytes=5-999999999", 5, len(VIDEO)),
    ],
)
def test_range_request_returns_its_bytes(anonymous_client, video_url, header, start, stop):
    response = anonymous_client.get(video_url, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (
        206,
        f"bytes {start}-{stop - 1}/{len(VIDEO)}",
    )
    assert response.getvalue() == VIDEO[start:stop]


def test_range_beyond_the_end_is_refused(anonymous_client, pdf_url):
    assert anonymous_client.get(pdf_url, headers={"Range": "bytes=5000-"}).status_code == 416


def test_download_needs_a_token(anonymous_client, pdf_url):
    assert anonymous_client.get(pdf_url.partition("?")[0]).status_code == 403


def test_token_opens_only_its_own_file(anonymous_client, pdf_url, video_url):
    url = f"{video_url.partition('?')[0]}?{pdf_url.partition('?')[2]}"

    assert anonymous_client.get(url).status_code == 403


def test_url_expires_within_an_hour(anonymous_client, pdf_url, time_machine):
    time_machine.move_to(time.time() + 3601)

    assert anonymous_client.get(pdf_url).json()["code"] == "link_expired"


def test_deactivation_revokes_the_url(anonymous_client, pdf_url, tech):
    tech.is_active = False
    tech.save()

    assert anonymous_client.get(pdf_url).status_code == 403
