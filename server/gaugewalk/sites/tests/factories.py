from gaugewalk.accounts.tests.factories import ScopedFactory
from gaugewalk.sites.models import Device


class DeviceFactory(ScopedFactory):
    class Meta:
        model = Device

    name = "Feed pump P-101"
