import pytest

from dev.simulator.opcua_server import get_node_id
from gaugewalk.alarms.services.definitions import create_alarm
from gaugewalk.telemetry.selectors import get_latest_samples_by_id
from gaugewalk.telemetry.tests.factories import TagFactory
from testing.waiting import wait_until

SIGNAL_NAME = "P101.BearingTemperature"


@pytest.fixture
def endpoint(plc):
    return plc.endpoint


@pytest.fixture
def tag(transactional_db, organization, endpoint):
    return TagFactory(organization=organization, source__endpoint=endpoint, node_id=get_node_id(SIGNAL_NAME))


@pytest.fixture
def add_alarm(tag, tech):
    def add_alarm(**values):
        rule = {"condition": "gt", "threshold": 80, "deadband": 2, "priority": 1, **values}
        return create_alarm(
            organization_id=tag.organization_id,
            values={"name": "Hot", "tag": tag, "recipients": [tech], **rule},
        )

    return add_alarm


@pytest.fixture
def alarm(add_alarm):
    return add_alarm()


@pytest.fixture
def wait_for_value(tag):
    def wait_for_value(value):
        wait_until(
            lambda: [sample.value for sample in get_latest_samples_by_id([tag.id]).values()] == [value]
        )

    return wait_for_value


@pytest.fixture
def write_values(plc, wait_for_value):
    """Return a function that writes values to the PLC and waits until the last is stored."""

    def write_values(*values):
        for value in values:
            plc.write_value(SIGNAL_NAME, float(value))
        wait_for_value(values[-1])

    return write_values
