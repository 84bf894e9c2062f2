import pytest

from gaugewalk.procedures.tests.factories import ProcedureFactory


@pytest.fixture
def procedure(organization):
    return ProcedureFactory(organization=organization)


@pytest.fixture
def post_trigger(create_client, manager, tech, procedure):
    def post_trigger(user=manager, **fields):
        body = {"procedure_id": procedure.id, "assignee_ids": [tech.id], **fields}
        return create_client(user).post("/work-order-triggers", body, format="json")

    return post_trigger


@pytest.fixture
def patch_trigger(create_client, manager):
    def patch_trigger(trigger, **fields):
        return create_client(manager).patch(f"/work-order-triggers/{trigger['id']}", fields, format="json")

    return patch_trigger
