from gaugewalk.sites.tests.factories import DeviceFactory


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
