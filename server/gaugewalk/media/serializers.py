from collections.abc import Callable, Collection
from typing import Any, cast
from uuid import UUID

from django.db.models import Q, QuerySet
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.media.models import Media, MediaKind, Variant
from gaugewalk.media.signing import build_signed_path


def build_media_url(media_id: UUID, context: Any, variant: Variant = Variant.CONTENT) -> str:
    """Return an absolute URL for `context["request"]`, or else a path for `context["user_id"]`."""
    request = context.get("request")
    user_id = context["user_id"] if request is None else request.user.id
    scope = context.get("link_scope", "")
    path = build_signed_path(media_id=media_id, user_id=user_id, variant=variant, scope=scope)
    return path if request is None else str(request.build_absolute_uri(path))


@extend_schema_field(OpenApiTypes.STR)
class MediaUrlField(serializers.ReadOnlyField):
    """The signed URL of the file whose id is at `source`. It needs no join."""

    def to_representation(self, value: UUID) -> str:
        return build_media_url(value, self.context)


class MediaSerializer(ModelSerializer[Media]):
    """Nest it, read-only, in the serializer of an object whose readers may download the file."""

    url = MediaUrlField(source="id", help_text="Valid for at least 30 minutes; needs no other credential.")
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = Media
        fields = (
            "id",
            "kind",
            "name",
            "content_type",
            "size_bytes",
            "width",
            "height",
            "model_size",
            "model_center",
            "url",
            "thumbnail_url",
        )

    def get_thumbnail_url(self, media: Media) -> str | None:
        if media.thumbnail_size_bytes is None:
            return None
        return build_media_url(media.id, self.context, Variant.THUMBNAIL)


class MediaIdField(serializers.PrimaryKeyRelatedField[Media]):
    """The id of a file in a request body: one of `kinds`, uploaded by the requesting user.

    `build_shared_filter` admits other users' files too, such as those already attached to the edited object.
    """

    queryset = Media.objects.all()

    def __init__(
        self,
        *,
        kinds: Collection[MediaKind] = tuple(MediaKind),
        build_shared_filter: Callable[[User], Q] = lambda user: Q(),
        **kwargs: Any,
    ) -> None:
        self.kinds = kinds
        self.build_shared_filter = build_shared_filter
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Media]:
        user = cast(User, self.context["request"].user)
        is_usable = Media.build_visibility_filter(user) | self.build_shared_filter(user)
        return Media.objects.filter(
            is_usable, organization_id=user.organization_id, kind__in=self.kinds
        ).distinct()


class UploadSerializer(Serializer):
    id = serializers.UUIDField(required=False)
    kind = serializers.ChoiceField(MediaKind.choices)
    file = serializers.FileField()
    name = serializers.CharField(required=False, max_length=255, help_text="Defaults to the file's name.")
