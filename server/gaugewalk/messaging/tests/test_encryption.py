import io
import logging
import random
from pathlib import Path

import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command
from django.db import connection

from gaugewalk.common.management.commands import rotate_encryption_keys
from gaugewalk.media.tests.factories import SAMPLE_CONTENTS, MediaFactory
from gaugewalk.notifications.tasks import push_pending_notifications

SECRET_TEXT = "gate-code-4711"
VIDEO_CONTENT = SAMPLE_CONTENTS["video"] + random.Random(0).randbytes(5000)


@pytest.fixture
def message(send, group_path, tech, caplog):
    caplog.set_level(logging.DEBUG)
    video = MediaFactory(uploaded_by=tech, kind="video", name=SECRET_TEXT, content=VIDEO_CONTENT)
    media_ids = [video.id, MediaFactory(uploaded_by=tech).id]
    return send(tech, group_path, text=SECRET_TEXT, media_ids=media_ids).json()


def dump_database():
    with connection.cursor() as cursor:
        rows = []
        for table_name in connection.introspection.table_names():
            cursor.execute(f'SELECT row_value::text FROM "{table_name}" AS row_value')
            rows += [text for (text,) in cursor.fetchall()]
    return "\n".join(rows)


def download(client, url, **headers):
    return b"".join(client.get(url, headers=headers))


def rotate_to_a_new_key(settings):
    new_key = Fernet.generate_key().decode()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]
    call_command("rotate_encryption_keys", stdout=io.StringIO())
    settings.ENCRYPTION_KEYS = [new_key]


def test_database_holds_no_message_text_or_file_name(message):
    dump = dump_database()

    assert message["id"] in dump
    assert SECRET_TEXT not in dump


def test_media_directory_holds_no_bytes_of_a_video_photo_or_thumbnail(anonymous_client, message, settings):
    video, photo = message["media"]
    contents = [
        download(anonymous_client, url) for url in (video["url"], photo["url"], photo["thumbnail_url"])
    ]

    files = [path.read_bytes() for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]

    assert len(files) == len(contents)
    samples = [content[start : start + 16] for content in contents for start in (0, len(content) // 2, -32)]
    assert [sample for sample in samples for stored_bytes in files if sample in stored_bytes] == []


def test_pushes_and_logs_hold_no_message_text(message, get_pushes, manager, caplog):
    push_pending_notifications()

    [push] = get_pushes(manager)

    assert SECRET_TEXT not in str(push) + caplog.text


def test_text_reads_without_the_old_key_after_rotation(
    send, list_messages, group_path, tech, settings, monkeypatch
):
    monkeypatch.setattr(rotate_encryption_keys, "BATCH_SIZE", 2)
    for text in "ABC":
        send(tech, group_path, text=text)

    rotate_to_a_new_key(settings)

    assert [message["text"] for message in list_messages(tech, group_path)] == ["C", "B", "A"]


def test_video_streams_by_range_without_the_old_key_after_rotation(anonymous_client, message, settings):
    rotate_to_a_new_key(settings)

    content = download(anonymous_client, message["media"][0]["url"], Range="bytes=1000-1999")

    assert content == VIDEO_CONTENT[1000:2000]


def test_rotation_without_the_old_key_stops_and_loses_nothing(
    message, list_messages, group_path, tech, settings
):
    old_keys, settings.ENCRYPTION_KEYS = settings.ENCRYPTION_KEYS, [Fernet.generate_key().decode()]

    with pytest.raises(CommandError, match="none of ENCRYPTION_KEYS decrypts"):
        call_command("rotate_encryption_keys", stdout=io.StringIO())

    settings.ENCRYPTION_KEYS = old_keys
    assert list_messages(tech, group_path)[0]["text"] == SECRET_TEXT
