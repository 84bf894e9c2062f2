import pytest

from testing.waiting import wait_until


@pytest.fixture
def proxy(plc, start_proxy):
    return start_proxy(plc.port)


@pytest.fixture
def endpoint(proxy):
    return f"opc.tcp://127.0.0.1:{proxy.port}"


@pytest.fixture(params=["server restart", "silent proxy"])
def outage(request, plc, proxy):
    """Return the functions that begin and end an outage."""
    if request.param == "server restart":
        return plc.stop, plc.start
    return lambda: setattr(proxy, "is_forwarding", False), lambda: setattr(proxy, "is_forwarding", True)


def wait_for_status(source, status):
    wait_until(lambda: type(source).objects.filter(id=source.id, status=status).exists())


def test_outage_is_reported_once_and_alarms_resume(
    admin, tech, alarm, collector, outage, write_values, wait_for_value, get_pushes
):
    begin_outage, end_outage = outage
    write_values(60)

    begin_outage()
    wait_for_status(alarm.tag.source, "error")
    wait_for_value(None)
    end_outage()
    wait_for_status(alarm.tag.source, "ok")
    write_values(85)

    assert wait_until(alarm.events.first).value == 85
    assert [push["title"] for push in get_pushes(admin)] == [
        "Pump house PLC is offline",
        "Pump house PLC is back online",
    ]
    assert [push["title"] for push in get_pushes(tech)[:2]] == [push["title"] for push in get_pushes(admin)]
