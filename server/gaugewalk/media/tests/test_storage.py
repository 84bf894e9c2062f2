from pathlib import Path

import pytest
import tink
from cryptography.fernet import Fernet
from django.core.files.storage import default_storage

from gaugewalk.media.models import Media
from gaugewalk.media.storage import PART_SIZE, list_part_names, read_content
from gaugewalk.media.tests.factories import SAMPLE_CONTENTS, MediaFactory

pytestmark = pytest.mark.django_db


def list_part_paths(media):
    return [Path(default_storage.path(part_name)) for part_name in list_part_names(media)]


def test_image_and_thumbnail_are_encrypted():
    paths = list_part_paths(MediaFactory(kind="image"))

    assert [b"JFIF" in path.read_bytes() for path in paths] == [False, False]


def test_exchanged_parts_do_not_decrypt():
    media = MediaFactory(kind="video", content=SAMPLE_CONTENTS["video"] + bytes(PART_SIZE))
    first_path, second_path = list_part_paths(media)

    second_path.replace(first_path)

    with pytest.raises(tink.TinkError):
        read_content(media)


def test_saving_the_row_moves_the_file_to_a_new_key(settings):
    media = MediaFactory(kind="pdf")
    new_key = Fernet.generate_key().decode()

    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]
    Media.objects.get(id=media.id).save()
    settings.ENCRYPTION_KEYS = [new_key]

    assert read_content(Media.objects.get(id=media.id)) == SAMPLE_CONTENTS["pdf"]


def test_deleting_the_row_deletes_the_file(django_capture_on_commit_callbacks):
    media = MediaFactory(kind="image")
    paths = list_part_paths(media)

    with django_capture_on_commit_callbacks(execute=True):
        media.delete()

    assert [path.exists() for path in paths] == [False, False]
