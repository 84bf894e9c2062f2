from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import ModelSerializer
from gaugewalk.sites.fields import CoordinateField
from gaugewalk.sites.models import Device, Site


class DeviceSerializer(ModelSerializer[Device]):
    site_id = VisibleIdField(source="site", queryset=Site.objects.all(), allow_null=True, required=False)
    x = CoordinateField(allow_null=True, required=False)
    y = CoordinateField(allow_null=True, required=False)

    class Meta:
        model = Device
        fields = ("id", "name", "description", "site_id", "x", "y", "pinned")
