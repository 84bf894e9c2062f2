import factory

from gaugewalk.accounts.tests.factories import ScopedFactory, create_related
from gaugewalk.common.models import EmailDelivery
from gaugewalk.exports.models import CsvDelivery
from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory


class CsvDeliveryFactory(ScopedFactory):
    class Meta:
        model = CsvDelivery

    work_order = create_related(CompletedWorkOrderFactory)
    email = factory.LazyFunction(
        lambda: EmailDelivery.objects.create(recipients=["records@plant.example"], subject="Records", body="")
    )
