import factory

from gaugewalk.accounts.tests.factories import ScopedFactory, create_related
from gaugewalk.telemetry.models import DataSource, Tag


class DataSourceFactory(ScopedFactory):
    class Meta:
        model = DataSource

    name = "Pump house PLC"
    kind = "opcua"
    endpoint = "opc.tcp://127.0.0.1:1"


class TagFactory(ScopedFactory):
    class Meta:
        model = Tag

    source = create_related(DataSourceFactory)
    node_id = factory.Sequence(lambda index: f"ns=2;i={index}")
    name = "Bearing temperature"
    unit = "°C"
    data_type = "number"
