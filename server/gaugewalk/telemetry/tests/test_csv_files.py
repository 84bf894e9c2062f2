import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from gaugewalk.sites.models import Device
from gaugewalk.sites.tests.factories import DeviceFactory, SiteFactory
from gaugewalk.telemetry.models import Tag
from gaugewalk.telemetry.tests.factories import DataSourceFactory, TagFactory

CLEAN_TAG_FILE = "source,node_id,name,unit,device,scale\nMeter,40001,Kühlwasser,°C,Pump 1,0.1\n"


@pytest.fixture
def meter(organization):
    return DataSourceFactory(organization=organization, name="Meter", kind="modbus")


@pytest.fixture
def site(organization):
    return SiteFactory(organization=organization, name="Hall")


@pytest.fixture
def upload(create_client, manager):
    def upload(resource, content, **values):
        file = SimpleUploadedFile("rows.csv", content if isinstance(content, bytes) else content.encode())
        return (
            create_client(manager).post(f"/{resource}/import", {"file": file, **values}, "multipart").json()
        )

    return upload


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_TAG_FILE,
        "\ufeff" + CLEAN_TAG_FILE.replace("\n", "\r\n"),
        CLEAN_TAG_FILE.replace("\n", "\r"),
        CLEAN_TAG_FILE.replace(",", "\t"),
        CLEAN_TAG_FILE.replace(",", ";").replace("0.1", "0,1"),
        "Tags, March\n\n" + CLEAN_TAG_FILE + ",,,,,\n-----\n",
        ' SOURCE ;Node ID;Tag name;Unit;Device;Scale;Note\n\nmeter ; 40001;"Kühlwasser";°C;Pump 1;0,1;x\n',
    ],
    ids=["clean", "BOM", "CR", "tabs", "decimal comma", "title and empty rows", "typed header"],
)
def test_file_as_people_save_it_gives_the_same_tag(upload, meter, content):
    upload("tags", content)

    assert list(Tag.objects.values_list("node_id", "name", "unit", "data_type", "device__name")) == [
        ("holding:0?scale=0.1", "Kühlwasser", "°C", "number", "Pump 1")
    ]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (CLEAN_TAG_FILE.encode("cp1252"), "file_encoding"),
        (CLEAN_TAG_FILE.encode("utf-16"), "file_encoding"),
        ("", "header_missing"),
        ("name,unit\nA,B\n", "header_missing"),
        ("node_id,name\n", "rows_missing"),
        ("node_id,name,Tag\n1,2,3\n", "column_duplicated"),
    ],
)
def test_unreadable_file_names_the_cause(upload, content, expected_code):
    assert upload("tags", content)["code"] == expected_code


def test_preview_reports_changes_and_makes_none(upload, meter):
    report = upload("tags", CLEAN_TAG_FILE.replace("scale", "factor"), is_preview=True)

    assert (report["created_count"], report["new_device_names"]) == (1, ["Pump 1"])
    assert (report["ignored_columns"], Tag.objects.count(), Device.objects.count()) == (["factor"], 0, 0)


def test_preview_lists_the_error_of_each_row(upload, meter):
    rows = [
        "Meter,40001,A",
        "Meter,holding:0,B",
        "Meter,7,C",
        "Other,40002,D",
        "Meter,40003,",
        "Meter,40004,F,G",
        'Meter,40005,"H',
    ]

    report = upload("tags", "\n".join(["source,node_id,name", *rows]), is_preview=True)

    assert [(error["row_number"], error["column"], error["code"]) for error in report["row_errors"]] == [
        (3, "node_id", "row_duplicated"),
        (4, "node_id", "node_id_invalid"),
        (5, "source", "name_not_found"),
        (6, "name", "required"),
        (7, None, "row_too_long"),
        (8, None, "quote_unbalanced"),
    ]


def test_one_bad_row_imports_nothing(upload, meter):
    body = upload("tags", CLEAN_TAG_FILE + "Meter,7,Flow,,,\n")

    assert (body["code"], Tag.objects.count(), Device.objects.count()) == ("rows_invalid", 0, 0)


def test_absent_column_keeps_the_stored_value(upload, meter):
    tag = TagFactory(organization=meter.organization, source=meter, node_id="holding:0", unit="bar")

    upload("tags", "node_id,name\n40001,Pressure\n", source_id=meter.id)

    tag.refresh_from_db()
    assert (tag.name, tag.unit) == ("Pressure", "bar")


def test_source_of_another_organization_is_not_found(upload):
    DataSourceFactory(name="Meter", kind="modbus")

    assert upload("tags", CLEAN_TAG_FILE, is_preview=True)["row_errors"][0]["code"] == "name_not_found"


@pytest.mark.parametrize("resource", ["tags", "devices"])
def test_exported_file_imports_without_a_change(create_client, manager, upload, site, resource):
    devices = DeviceFactory.create_batch(
        2, organization=site.organization, name="-Pump", site=site, x=1.234, y=-2
    )
    for device in devices:
        source = DataSourceFactory(organization=site.organization, name=f"PLC {device.id}")
        TagFactory(organization=site.organization, source=source, device=device, name='=Süd, "A"\nB')

    report = upload(resource, create_client(manager).get(f"/{resource}/export").getvalue())

    assert (report["unchanged_count"], report["created_count"], report["updated_count"]) == (2, 0, 0)


@pytest.mark.parametrize(
    ("content", "expected_position"),
    [
        ("name,site,x,y\nPump,Hall,1.234,-2\n", (1.234, -2)),
        ("name;site;x;y\nPump;Hall;1,234;−2\n", (1.234, -2)),
        ("name;site;x;y\nPump;Hall;1.234;2.5\n", (1.234, 2.5)),
        ("name;site;X (m);Y (m)\nPump;Hall;1.234,5;١٢\n", (1234.5, 12)),
    ],
)
def test_coordinates_follow_the_files_decimal_mark(upload, site, content, expected_position):
    upload("devices", content)

    assert Device.objects.values_list("x", "y").get() == expected_position


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ('Pump,Hall,"1,234",2', "number_ambiguous"),
        ("Pump,Hall,1 m,2", "number_invalid"),
        ("Pump,Hall,1e9,2", "number_out_of_range"),
        ("Pump,Hall,1,", "required"),
        ("Pump,,1,2", "site_required"),
    ],
)
def test_doubtful_position_is_an_error(upload, site, row, expected_code):
    report = upload("devices", f"name,site,x,y\n{row}\n", is_preview=True)

    assert report["row_errors"][0]["code"] == expected_code


def test_row_updates_the_device_of_its_name(upload, organization):
    DeviceFactory(organization=organization, name="Pump 1")

    upload("devices", "name,description,pinned\npump  1,Feed,yes\n")

    assert Device.objects.values_list("description", "pinned").get() == ("Feed", True)


@pytest.mark.parametrize("resource", ["tags", "devices"])
def test_technician_may_not_import_or_export(create_client, tech, resource):
    client = create_client(tech)

    assert (
        client.post(f"/{resource}/import").status_code,
        client.get(f"/{resource}/export").status_code,
    ) == (403, 403)
