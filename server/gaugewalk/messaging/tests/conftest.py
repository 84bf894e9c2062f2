from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from gaugewalk.accounts.tests.factories import GroupFactory, UserFactory


@pytest.fixture
def night_shift(organization, manager, tech):
    group = GroupFactory(organization=organization)
    group.members.set([manager, tech])
    return group


@pytest.fixture
def open_conversation(create_client):
    """Return a function that opens a conversation as a user and returns its path."""

    def open_conversation(user, **body):
        return f"/conversations/{create_client(user).post('/conversations', body).json()['id']}"

    return open_conversation


@pytest.fixture
def group_path(open_conversation, night_shift, tech):
    """The path of the conversation of `manager` and `tech`'s group."""
    return open_conversation(tech, group_id=night_shift.id)


@pytest.fixture
def send(create_client):
    return lambda user, path, **body: create_client(user).post(f"{path}/messages", {"id": uuid4(), **body})


@pytest.fixture
def list_messages(create_client):
    return lambda user, path: create_client(user).get(f"{path}/messages").json()["results"]


@pytest.fixture(params=["colleague", "admin", "removed member"])
def non_member(request, create_client, send, group_path, night_shift, organization, tech, manager):
    user = UserFactory(organization=organization, role="admin" if request.param == "admin" else "tech")
    if request.param == "removed member":
        night_shift.members.add(user)
        send(user, group_path, text="Last shift")
        create_client(manager).patch(f"/groups/{night_shift.id}", {"member_ids": [tech.id, manager.id]})
    return user


@pytest.fixture
def count_queries(create_client):
    def count_queries(user, url):
        client = create_client(user)
        with CaptureQueriesContext(connection) as queries:
            client.get(url)
        return len(queries)

    return count_queries
