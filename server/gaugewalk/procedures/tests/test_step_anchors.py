import pytest

from gaugewalk.procedures.tests.factories import PHOTO_STEP, ProcedureFactory
from gaugewalk.sites.anchors import Anchor
from gaugewalk.sites.models import Site
from gaugewalk.sites.services.sites import archive_site
from gaugewalk.sites.signals import site_rescaled
from gaugewalk.sites.tests.factories import SiteFactory


@pytest.fixture
def site(organization):
    return SiteFactory(organization=organization)


@pytest.fixture
def step(organization, site):
    steps = [{**PHOTO_STEP, "anchor": Anchor(site.id, x=3, y=4, z=1)}]
    return ProcedureFactory(organization=organization, steps=steps).current_version.steps.get()


def post_procedure(client, anchor):
    return client.post("/procedures", {"title": "Seal check", "steps": [{**PHOTO_STEP, "anchor": anchor}]})


def test_step_keeps_its_anchor(create_client, manager, site):
    anchor = {"site_id": str(site.id), "x": 3, "y": 4, "z": 1.2, "yaw": 1.5, "scale": 2}

    assert post_procedure(create_client(manager), anchor).json()["steps"][0]["anchor"] == anchor


def test_anchor_on_a_site_of_another_organization_is_refused(create_client, manager):
    response = post_procedure(create_client(manager), {"site_id": str(SiteFactory().id), "x": 3, "y": 4})

    assert (response.status_code, response.json()["field"]) == (400, "steps.0.anchor.site_id")


def test_anchor_follows_a_rescaled_plan(site, step):
    site_rescaled.send(sender=Site, site=site, factor=2)

    step.refresh_from_db()
    assert step.anchor == Anchor(site.id, x=6, y=8, z=1)


def test_deleting_the_site_removes_the_anchor(site, step):
    archive_site(site=site)

    step.refresh_from_db()
    assert step.anchor is None
