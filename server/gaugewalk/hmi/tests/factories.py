import factory

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.hmi.configs import build_default_config
from gaugewalk.hmi.models import Hub, Widget


class HubFactory(ScopedFactory):
    class Meta:
        model = Hub

    owner = create_related(UserFactory)
    name = "Pump house"


class WidgetFactory(ScopedFactory):
    class Meta:
        model = Widget

    hub = None
    owner = factory.Maybe("hub", factory.SelfAttribute("hub.owner"), create_related(UserFactory))
    kind = "gauge"
    config = factory.LazyAttribute(lambda widget: build_default_config(widget.kind, None))
