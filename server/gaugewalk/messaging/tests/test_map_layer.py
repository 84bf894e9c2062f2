from datetime import timedelta

import pytest
from django.utils import timezone

from gaugewalk.sites.models import Site
from gaugewalk.sites.signals import site_rescaled
from gaugewalk.sites.tests.factories import SiteFactory


@pytest.fixture
def site(send, group_path, organization, tech):
    """A site with one message at (4, 3)."""
    site = SiteFactory(organization=organization)
    send(tech, group_path, text="Private", location={"site_id": site.id, "x": 4, "y": 3, "custom": True})
    return site


@pytest.fixture
def list_markers(create_client, site):
    return lambda user: create_client(user).get(f"/sites/{site.id}/map").json()["messages"]


def test_member_sees_a_marker_without_the_text(list_markers, manager):
    [marker] = list_markers(manager)

    assert (marker["x"], marker["y"]) == (4, 3)
    assert "Private" not in str(marker)


def test_non_member_sees_no_marker(list_markers, non_member):
    assert list_markers(non_member) == []


def test_marker_expires_after_24_hours(list_markers, manager, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=24, minutes=1))

    assert list_markers(manager) == []


def test_marker_follows_a_corrected_scale(list_markers, site, manager):
    site_rescaled.send(sender=Site, site=site, factor=2)

    assert [(marker["x"], marker["y"]) for marker in list_markers(manager)] == [(8, 6)]
