import pytest

from gaugewalk.procedures.tests.factories import PRESSURE_STEP
from gaugewalk.work_orders.signals import work_order_completed
from gaugewalk.work_orders.tests.factories import WorkOrderFactory


@pytest.fixture
def work_order(organization, tech):
    """Assigned to `tech`, with one required data step from 0 to 10 bar."""
    return WorkOrderFactory(organization=organization, assignees=[tech], procedure__steps=[PRESSURE_STEP])


@pytest.fixture
def completion_signals():
    """The ids of the work orders that `work_order_completed` was sent with."""
    work_order_ids = []

    def record_signal(sender, work_order, **kwargs):
        work_order_ids.append(work_order.id)

    work_order_completed.connect(record_signal)
    yield work_order_ids
    work_order_completed.disconnect(record_signal)
