from gaugewalk.sites.tests.factories import DeviceFactory, SiteFactory


def test_manager_creates_a_device(create_client, manager):
    client = create_client(manager)

    client.post("/devices", {"name": "Mixer M-3"})

    assert [device["name"] for device in client.get("/devices").json()["results"]] == ["Mixer M-3"]


def test_deleted_device_leaves_the_list_and_keeps_its_row(create_client, organization, manager):
    device, client = DeviceFactory(organization=organization), create_client(manager)

    client.delete(f"/devices/{device.id}")

    device.refresh_from_db()
    assert device.archived_at is not None
    assert client.get("/devices").json()["results"] == []


def test_tech_may_not_create_a_device(create_client, tech):
    assert create_client(tech).post("/devices", {"name": "Mixer M-3"}).status_code == 403


def test_position_needs_a_site(client):
    error = client.post("/devices", {"name": "Mixer M-3", "x": 1, "y": 2}).json()

    assert (error["code"], error["field"]) == ("required", "site_id")


def test_moving_a_device_to_another_site_drops_its_coordinates(client, organization):
    first_site, second_site = SiteFactory.create_batch(2, organization=organization)
    device = DeviceFactory(organization=organization, site=first_site, x=1, y=2)

    moved_device = client.patch(f"/devices/{device.id}", {"site_id": second_site.id}).json()

    assert (moved_device["x"], moved_device["y"]) == (None, None)


def test_deleting_a_site_keeps_its_devices_without_a_position(client, organization):
    site = SiteFactory(organization=organization)
    device = DeviceFactory(organization=organization, site=site, x=1, y=2)

    client.delete(f"/sites/{site.id}")

    kept_device = client.get(f"/devices/{device.id}").json()
    assert (kept_device["site_id"], kept_device["x"]) == (None, None)
