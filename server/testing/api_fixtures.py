"""One organization with a user of each role, an outsider, and API clients for them."""

import json
from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from gaugewalk.accounts.services.sessions import start_session
from gaugewalk.accounts.tests.factories import OrganizationFactory, UserFactory


@pytest.fixture(autouse=True)
def isolate_state(settings, tmp_path):
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": f"gaugewalk_test_{uuid4()}"}}
    settings.DEV_OUTPUT_DIRECTORY = tmp_path
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture
def organization(db):
    return OrganizationFactory()


@pytest.fixture
def admin(organization):
    return UserFactory(organization=organization, role="admin")


@pytest.fixture
def manager(organization):
    return UserFactory(organization=organization, role="manager")


@pytest.fixture
def tech(organization):
    return UserFactory(organization=organization, role="tech")


@pytest.fixture
def trainee(organization):
    return UserFactory(organization=organization, role="trainee")


@pytest.fixture
def contractor(organization):
    return UserFactory(organization=organization, role="contractor")


@pytest.fixture
def outsider(db):
    """The admin of another organization."""
    return UserFactory(role="admin")


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_client():
    """Return a function that signs a user in and returns their API client."""

    def create_client(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user).access}")
        return client

    return create_client


@pytest.fixture
def get_pushes(tmp_path):
    """Return a function that lists what the recording push service has sent to a user."""

    def get_pushes(user):
        path = tmp_path / "pushes.jsonl"
        pushes = map(json.loads, path.read_text().splitlines()) if path.exists() else []
        return [push for push in pushes if push["user_id"] == str(user.id)]

    return get_pushes
