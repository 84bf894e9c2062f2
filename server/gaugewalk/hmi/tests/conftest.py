import pytest

from gaugewalk.hmi.tests.factories import HubFactory
from gaugewalk.sites.tests.factories import SiteFactory
from gaugewalk.telemetry.tests.factories import TagFactory


@pytest.fixture
def tag(organization):
    return TagFactory(organization=organization)


@pytest.fixture
def site(organization):
    return SiteFactory(organization=organization)


@pytest.fixture
def hub(organization, tech):
    return HubFactory(organization=organization, owner=tech)


@pytest.fixture
def tech_client(create_client, tech):
    return create_client(tech)
