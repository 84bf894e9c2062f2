import io

import pytest
from pypdf import PdfReader

from gaugewalk.sites.tests.factories import DeviceFactory, MarkerFactory

MILLIMETRES_PER_POINT = 25.4 / 72


def print_markers(client, markers):
    pdf = client.post("/markers/sheets", {"marker_ids": [marker["id"] for marker in markers]}).json()
    return PdfReader(io.BytesIO(client.get(pdf["url"]).getvalue()))


def test_number_of_a_deleted_marker_is_not_reused(client):
    client.delete(f"/markers/{client.post('/markers', {}).json()['id']}")

    assert client.post("/markers", {}).json()["number"] == 2


def test_each_marker_has_its_own_picture(client):
    markers = [client.post("/markers", {}).json() for _ in range(2)]

    assert len({client.get(marker["image_url"]).getvalue() for marker in markers}) == 2


def test_pdf_has_one_titled_page_for_each_marker(client, organization):
    device = DeviceFactory(organization=organization, name="Pump <b>P-101")
    markers = [client.post("/markers", body).json() for body in ({}, {"device_id": device.id})]

    first_text, second_text = (page.extract_text() for page in print_markers(client, markers).pages)

    assert "Marker 1" in first_text
    assert "Pump <b>P-101" in second_text


def test_pdf_prints_the_picture_at_the_stated_width(client):
    marker, image_widths = client.post("/markers", {}).json(), []

    def record_image_width(operator, operands, transform, text_transform):
        if operator == b"Do":
            image_widths.append(transform[0] * MILLIMETRES_PER_POINT)

    print_markers(client, [marker]).pages[0].extract_text(visitor_operand_before=record_image_width)

    assert image_widths == [pytest.approx(marker["width_m"] * 1000, abs=0.01)]


def test_contractor_reads_a_marker_without_its_device(create_client, contractor, organization):
    marker = MarkerFactory(organization=organization, device=DeviceFactory(organization=organization))

    body = create_client(contractor).get(f"/markers/{marker.id}").json()

    assert (body["number"], body["device_id"], body["device_name"]) == (marker.number, None, None)
