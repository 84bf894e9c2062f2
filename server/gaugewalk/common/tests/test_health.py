from gaugewalk.common.heartbeats import COLLECTOR, record_heartbeat
from gaugewalk.common.tasks import record_worker_heartbeat
from testing.waiting import get_free_port


def test_health_is_ok_when_postgresql_and_redis_answer(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_fails_when_redis_does_not_answer(anonymous_client, settings):
    location = f"redis://127.0.0.1:{get_free_port()}"
    settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": location}}

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "redis_unavailable")


def test_process_health_names_the_silent_process(anonymous_client):
    record_heartbeat(COLLECTOR)

    response = anonymous_client.get("/health/processes")

    assert (response.status_code, response.json()["message"]) == (503, "No heartbeat from: worker.")


def test_process_health_is_ok_once_collector_and_worker_have_reported(anonymous_client):
    record_heartbeat(COLLECTOR)
    record_worker_heartbeat()

    assert anonymous_client.get("/health/processes").status_code == 204
