from typing import Any

from rest_framework import serializers

from gaugewalk.accounts.roles import RESPONDER_ROLES
from gaugewalk.accounts.scoping import CreateMixin, VisibleIdField
from gaugewalk.common.serializers import ModelSerializer
from gaugewalk.sites.models import Device, DeviceNote


class DeviceNoteSerializer(ModelSerializer[DeviceNote]):
    device_id = VisibleIdField(source="device", queryset=Device.objects.all())
    device_name = serializers.CharField(source="device.name", read_only=True)
    author_name = serializers.CharField(source="author.display_name", read_only=True)

    class Meta:
        model = DeviceNote
        fields = ("id", "device_id", "device_name", "author_name", "text", "created_at")


class DeviceNoteViewSet(CreateMixin[DeviceNote]):
    queryset = DeviceNote.objects.select_related("device", "author")
    serializer_class = DeviceNoteSerializer
    writer_roles = RESPONDER_ROLES

    def perform_create(self, serializer: serializers.BaseSerializer[Any]) -> None:
        serializer.save(organization_id=self.user.organization_id, author=self.user)
