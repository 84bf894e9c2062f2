from django_filters import rest_framework as filters

from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import CrudViewSet
from gaugewalk.sites.models import Device
from gaugewalk.sites.serializers import DeviceSerializer
from gaugewalk.sites.services import archive_device


class DeviceFilter(filters.FilterSet):
    q = filters.CharFilter(field_name="name", lookup_expr="icontains")


class DeviceViewSet(CrudViewSet[Device]):
    queryset = Device.objects.all()
    serializer_class = DeviceSerializer
    filterset_class = DeviceFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")

    def perform_destroy(self, instance: Device) -> None:
        archive_device(device=instance)
