import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


@pytest.fixture
def upload_file(create_client, tech):
    def upload_file(kind, content, file_name="file", user=tech, **fields):
        body = {"kind": kind, "file": SimpleUploadedFile(file_name, content), **fields}
        return create_client(user).post("/media", body, format="multipart")

    return upload_file
