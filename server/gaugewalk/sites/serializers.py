from gaugewalk.common.serializers import ModelSerializer
from gaugewalk.sites.models import Device


class DeviceSerializer(ModelSerializer[Device]):
    class Meta:
        model = Device
        fields = ("id", "name", "description")
