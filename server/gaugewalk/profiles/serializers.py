from rest_framework import serializers

from gaugewalk.common.serializers import Serializer
from gaugewalk.media.models import MediaKind, Variant
from gaugewalk.media.serializers import MediaIdField, build_media_url
from gaugewalk.profiles.models import ProfilePhoto


class ProfilePhotoSerializer(Serializer):
    user_id = serializers.UUIDField()
    media_id = serializers.UUIDField()
    url = serializers.SerializerMethodField()

    def get_url(self, photo: ProfilePhoto) -> str:
        return build_media_url(photo.media_id, self.context, Variant.THUMBNAIL)


class OwnPhotoSerializer(Serializer):
    media_id = MediaIdField(source="media", kinds=[MediaKind.IMAGE], allow_null=True)
