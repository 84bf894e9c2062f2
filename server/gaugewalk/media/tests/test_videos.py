import struct

import pytest

from gaugewalk.media.models import Media, Variant
from gaugewalk.media.storage import read_range

POSITION = b"+24.7136+046.6753/"


def build_box(box_type, content):
    return struct.pack(">I4s", 8 + len(content), box_type) + content


def build_video(metadata_box):
    frames = build_box(b"mdat", b"frames" * 500_000)
    return build_box(b"ftyp", b"mp42") + frames + build_box(b"moov", metadata_box)


@pytest.fixture
def upload_and_read(upload_file):
    def upload_and_read(content):
        media = Media.objects.get(id=upload_file("video", content).json()["id"])
        return b"".join(read_range(media, Variant.CONTENT, range(media.size_bytes)))

    return upload_and_read


@pytest.mark.parametrize(
    ("box_type", "content"),
    [
        (b"udta", build_box(b"\xa9xyz", POSITION)),
        (b"meta", build_box(b"keys", b"com.apple.quicktime.location.ISO6709") + build_box(b"ilst", POSITION)),
    ],
    ids=["android", "ios"],
)
def test_recording_position_becomes_padding(upload_and_read, box_type, content):
    stored_content = upload_and_read(build_video(build_box(box_type, content)))

    assert stored_content == build_video(build_box(b"free", bytes(len(content))))


def test_video_without_a_position_is_stored_unchanged(upload_and_read):
    content = build_video(build_box(b"udta", build_box(b"\xa9nam", b"Pump 3")))

    assert upload_and_read(content) == content
