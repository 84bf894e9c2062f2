import pytest

from dev.simulator.scanning import build_scan_body, simulate_scan
from gaugewalk.sites.services.floors import build_due_floors
from gaugewalk.sites.tests.scans import ROOM, read_grid_cell


@pytest.fixture
def client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def room_scan():
    return build_scan_body(simulate_scan(ROOM))


@pytest.fixture
def build_site(client):
    """Return a function that creates a site from a request body and returns it built."""

    def build_site(**body):
        response = client.post("/sites", {"name": "Hall", **body})
        assert response.status_code == 201, response.json()
        build_due_floors()
        return client.get(f"/sites/{response.json()['id']}").json()

    return build_site


@pytest.fixture
def get_access(client):
    """Return a function that reads a site's walkable grid at a point."""
    return lambda site, x, y: read_grid_cell(client.get(f"/sites/{site['id']}/grid").json(), x, y)
