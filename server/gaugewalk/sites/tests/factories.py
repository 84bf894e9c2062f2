from gaugewalk.accounts.tests.factories import ScopedFactory
from gaugewalk.sites.models import Device, Site


class SiteFactory(ScopedFactory):
    class Meta:
        model = Site

    name = "Pump house"


class DeviceFactory(ScopedFactory):
    class Meta:
        model = Device

    name = "Feed pump P-101"
