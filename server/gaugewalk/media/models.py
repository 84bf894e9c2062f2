import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import ALL_ROLES
from gaugewalk.common.encryption import EncryptedTextField


class MediaKind(models.TextChoices):
    IMAGE = "image"
    VIDEO = "video"
    PDF = "pdf"
    MODEL = "model"


class Variant(models.TextChoices):
    CONTENT = "content"
    THUMBNAIL = "thumbnail"


class Media(ScopedModel):
    """An immutable stored file.

    Only its uploader sees the row. Everyone else reaches the file through the object that refers to it,
    whose serializer issues a signed URL.
    """

    reader_roles = ALL_ROLES

    kind = models.CharField(max_length=10, choices=MediaKind)
    name = EncryptedTextField()
    content_type = models.CharField(max_length=100)
    size_bytes = models.PositiveIntegerField()
    thumbnail_size_bytes = models.PositiveIntegerField(null=True)
    # Not the id, which the client chooses: concurrent replays of one upload must not share a file.
    storage_key = models.UUIDField(default=uuid.uuid4)
    # The file's own Tink keyset. Re-encrypting this column rotates the key without rewriting the file.
    keyset = EncryptedTextField()
    # Null for a file that the server generated.
    uploaded_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    width = models.PositiveIntegerField(null=True, help_text="Pixels of an image.")
    height = models.PositiveIntegerField(null=True)
    model_size = ArrayField(
        models.FloatField(), size=3, null=True, help_text="Bounding box of a model, along glTF's x, y and z."
    )
    model_center = ArrayField(models.FloatField(), size=3, null=True, help_text="Center of that box.")

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        return models.Q(uploaded_by=user)

    def get_size_bytes(self, variant: Variant) -> int | None:
        return self.size_bytes if variant == Variant.CONTENT else self.thumbnail_size_bytes
