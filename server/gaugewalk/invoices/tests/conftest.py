import pytest

from gaugewalk.work_orders.tests.factories import CompletedWorkOrderFactory


@pytest.fixture
def work_order(organization):
    """One hour of work at a rate of 80."""
    return CompletedWorkOrderFactory(organization=organization, rate_per_hour="80.00")


@pytest.fixture
def post_invoice(create_client, manager, work_order):
    def post_invoice(work_order=work_order, user=manager, **body):
        return create_client(user).post(f"/work-orders/{work_order.id}/invoice", body)

    return post_invoice
