import pytest


def test_admin_changes_the_settings(create_client, admin):
    settings = {"invoice_prefix": "RW-", "time_zone": "Asia/Riyadh", "currency": "SAR", "tax_rate": "15.000"}

    create_client(admin).patch("/organization", settings)

    assert create_client(admin).get("/organization").json().items() >= settings.items()


def test_csv_addresses_are_normalized_and_deduplicated(create_client, admin):
    body = {"csv_emails": [" Records@Plant.example", "records@plant.example"]}

    assert create_client(admin).patch("/organization", body).json()["csv_emails"] == ["records@plant.example"]


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"csv_emails": ["ok@plant.example", "records"]}, "csv_emails.1"),
        ({"time_zone": "Mars/Olympus"}, "time_zone"),
        ({"currency": "$"}, "currency"),
        ({"tax_rate": "101"}, "tax_rate"),
    ],
)
def test_invalid_setting_is_refused(create_client, admin, body, expected_field):
    response = create_client(admin).patch("/organization", body)

    assert (response.status_code, response.json()["field"]) == (400, expected_field)


def test_manager_cannot_change_the_settings(create_client, manager):
    assert create_client(manager).patch("/organization", {"invoice_prefix": "X"}).status_code == 403


def test_technician_cannot_read_the_settings(create_client, tech):
    assert create_client(tech).get("/organization").status_code == 403


def test_time_zones_are_listed(create_client, admin):
    assert {"UTC", "Asia/Riyadh"} <= set(create_client(admin).get("/time-zones").json()["names"])
