import io
import json
import struct

import factory
from PIL import Image

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.media.models import Media, MediaKind
from gaugewalk.media.services import store_upload


def build_image(size=(64, 48), image_format="JPEG", **options):
    buffer = io.BytesIO()
    Image.new("RGB", size, "steelblue").save(buffer, image_format, **options)
    return buffer.getvalue()


def build_glb(maximum=(1, 1, 1), **overrides):
    """Return a model whose one mesh spans from the origin to `maximum`."""
    document = {
        "asset": {"version": "2.0"},
        "scenes": [{"nodes": [0]}],
        "nodes": [{"mesh": 0}],
        "meshes": [{"primitives": [{"attributes": {"POSITION": 0}}]}],
        "accessors": [{"componentType": 5126, "count": 3, "type": "VEC3", "min": [0, 0, 0], "max": maximum}],
        **overrides,
    }
    chunk = json.dumps(document).encode()
    return struct.pack("<4sIII4s", b"glTF", 2, 20 + len(chunk), len(chunk), b"JSON") + chunk


SAMPLE_CONTENTS = {
    "image": build_image(),
    "video": b"\x00\x00\x00\x18ftypmp42" + bytes(100),
    "pdf": b"%PDF-1.7\n%%EOF\n",
    "model": build_glb(),
}


class MediaFactory(ScopedFactory):
    """Stores a real file. Pass `uploaded_by`, `kind` and optionally `content`."""

    class Meta:
        model = Media

    organization = None
    uploaded_by = factory.Maybe("organization", create_related(UserFactory), factory.SubFactory(UserFactory))
    kind = "image"
    name = "sample"
    content = factory.LazyAttribute(lambda media: SAMPLE_CONTENTS[media.kind])

    @classmethod
    def _create(cls, model_class, *, uploaded_by, kind, name, content, organization):
        return store_upload(actor=uploaded_by, kind=MediaKind(kind), name=name, file=io.BytesIO(content))
