"""The calls that a phone's queue makes, with defaults for what a test does not care about."""

from uuid import uuid4

from django.utils import timezone


def post_start(client, work_order, **values):
    body = {"id": uuid4(), "started_at": timezone.now(), **values}
    return client.post(f"/work-orders/{work_order.id}/start", body)


def post_result(client, work_order, **values):
    step_id = work_order.procedure_version.steps.first().id
    body = {"id": uuid4(), "step_id": step_id, "recorded_at": timezone.now(), "value": "5", **values}
    return client.post(f"/work-orders/{work_order.id}/results", body)


def post_completion(client, work_order, **values):
    body = {"id": uuid4(), "completed_at": timezone.now(), **values}
    return client.post(f"/work-orders/{work_order.id}/complete", body)


def get_error(response):
    return response.status_code, response.json()["code"]
