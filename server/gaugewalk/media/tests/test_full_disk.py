import errno
from pathlib import Path

from django.core.files.storage import FileSystemStorage

from gaugewalk.media.models import Media
from gaugewalk.media.tests.factories import SAMPLE_CONTENTS


def test_upload_to_a_full_disk_answers_503_and_leaves_nothing(upload_file, monkeypatch, settings):
    save_file = FileSystemStorage.save

    def save_then_fail(storage, name, content):
        save_file(storage, name, content)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(FileSystemStorage, "save", save_then_fail)

    response = upload_file("pdf", SAMPLE_CONTENTS["pdf"])

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
    assert [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()] == []
    assert not Media.objects.exists()
