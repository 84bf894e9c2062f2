from rest_framework import serializers

from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.notifications.models import Notification


class NotificationSerializer(ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = (
            "id",
            "kind",
            "title",
            "body",
            "target_id",
            "is_urgent",
            "created_at",
            "received_at",
            "read_at",
        )


class PushRegistrationSerializer(Serializer):
    token = serializers.CharField(max_length=1000)
