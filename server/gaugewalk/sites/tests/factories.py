import factory
from django.utils import timezone

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.sites.models import Device, DeviceNote, Marker, Site, UserPosition, Zone


class SiteFactory(ScopedFactory):
    class Meta:
        model = Site

    name = "Pump house"


class DeviceFactory(ScopedFactory):
    class Meta:
        model = Device

    name = "Feed pump P-101"


class ZoneFactory(ScopedFactory):
    class Meta:
        model = Zone

    site = create_related(SiteFactory)
    kind = "restricted"
    points = [[0, 0], [2, 0], [2, 2], [0, 2]]


class MarkerFactory(ScopedFactory):
    class Meta:
        model = Marker

    number = factory.Sequence(lambda index: index + 1)
    image = create_related(MediaFactory)


class UserPositionFactory(ScopedFactory):
    class Meta:
        model = UserPosition

    user = create_related(UserFactory)
    site = create_related(SiteFactory)
    x = 3
    y = 4
    recorded_at = factory.LazyFunction(timezone.now)


class DeviceNoteFactory(ScopedFactory):
    class Meta:
        model = DeviceNote

    device = create_related(DeviceFactory)
    author = create_related(UserFactory)
    text = "The seal weeps."
