import io
import random
from datetime import timedelta
from uuid import uuid4
from zipfile import ZipFile

import pytest
from django.utils import timezone

from gaugewalk.common.mail import send_due_emails
from gaugewalk.common.models import EmailDelivery
from gaugewalk.exports import attachments
from gaugewalk.exports.tests.factories import CsvDeliveryFactory
from gaugewalk.procedures.tests.factories import StepFactory
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import Sample
from gaugewalk.telemetry.tests.factories import TagFactory
from gaugewalk.work_orders.tests.factories import WorkOrderFactory
from testing.smtp_server import SmtpServer

ADDRESSES = ["records@plant.example", "quality@plant.example"]


@pytest.fixture
def smtp_server(settings):
    server = SmtpServer()
    server.controller.start()
    settings.EMAIL_BACKEND = "gaugewalk.common.smtp.EmailBackend"
    settings.EMAIL_PORT = server.controller.port
    yield server
    server.controller.stop()


@pytest.fixture
def work_order(organization, tech):
    organization.csv_emails = ADDRESSES
    organization.save()
    started_at = timezone.now() - timedelta(hours=1)
    return WorkOrderFactory(
        organization=organization, number=7, assignees=[tech], state="in_progress", started_at=started_at
    )


@pytest.fixture
def complete_work_order(create_client, tech, work_order):
    body = {"id": str(uuid4()), "completed_at": timezone.now().isoformat()}

    def complete_work_order():
        assert create_client(tech).post(f"/work-orders/{work_order.id}/complete", body).status_code == 200

    return complete_work_order


@pytest.fixture
def get_log(create_client, manager, work_order):
    return lambda: (
        create_client(manager).get(f"/email-deliveries?work_order_id={work_order.id}").json()["results"]
    )


def run_next_attempt():
    EmailDelivery.objects.update(next_attempt_at=timezone.now())
    send_due_emails()


def store_step_samples(work_order, sample_count):
    tag = TagFactory(organization=work_order.organization)
    StepFactory(version=work_order.procedure_version, tag=tag, required=False)
    values = random.Random(1)
    times = (work_order.started_at + timedelta(milliseconds=index) for index in range(sample_count))
    store_samples([Sample(tag.id, time, values.random(), "good") for time in times])


def get_attachments(message):
    return {part.get_filename(): part.get_payload(decode=True) for part in message.iter_attachments()}


def test_completion_sends_three_files(smtp_server, complete_work_order):
    complete_work_order()

    run_next_attempt()

    assert list(get_attachments(smtp_server.messages[0])) == [
        "WO-7-step-results.csv",
        "WO-7-tag-samples.csv",
        "WO-7-alarm-log.csv",
    ]


def test_attachment_arrives_byte_for_byte(
    smtp_server, create_client, manager, work_order, complete_work_order
):
    StepFactory(version=work_order.procedure_version, text="Kühlwasser\n" + "Süd " * 300, required=False)
    complete_work_order()

    run_next_attempt()

    download = create_client(manager).get(f"/work-orders/{work_order.id}/csv?table=step-results")
    assert get_attachments(smtp_server.messages[0])["WO-7-step-results.csv"] == download.getvalue()


def test_sent_email_is_logged(smtp_server, complete_work_order, get_log):
    complete_work_order()

    run_next_attempt()

    [entry] = get_log()
    assert (entry["state"], entry["recipients"], entry["attempt_count"]) == ("sent", ADDRESSES, 1)


def test_replayed_completion_sends_no_second_email(smtp_server, complete_work_order):
    complete_work_order()
    complete_work_order()

    run_next_attempt()

    assert smtp_server.envelope_recipients == [ADDRESSES]


def test_completion_succeeds_without_csv_addresses(organization, complete_work_order, get_log):
    organization.csv_emails = []
    organization.save()

    complete_work_order()

    assert get_log() == []


def test_refused_email_fails_after_three_retries(smtp_server, complete_work_order, get_log):
    smtp_server.refused_addresses = set(ADDRESSES)
    complete_work_order()

    for _ in range(6):
        run_next_attempt()

    [entry] = get_log()
    assert (entry["state"], entry["attempt_count"]) == ("failed", 4)
    assert "records@plant.example: 550 No such mailbox" in entry["last_error"]


def test_retry_goes_only_to_the_refused_address(smtp_server, complete_work_order):
    smtp_server.refused_addresses = {ADDRESSES[1]}
    complete_work_order()
    run_next_attempt()
    smtp_server.refused_addresses = set()

    run_next_attempt()

    assert smtp_server.envelope_recipients == [[ADDRESSES[0]], [ADDRESSES[1]]]


def test_resend_uses_the_current_addresses(
    smtp_server, create_client, admin, work_order, complete_work_order
):
    complete_work_order()
    run_next_attempt()
    create_client(admin).patch("/organization", {"csv_emails": ["new@plant.example"]})

    create_client(admin).post("/email-deliveries", {"work_order_id": work_order.id})
    run_next_attempt()

    assert smtp_server.envelope_recipients == [ADDRESSES, ["new@plant.example"]]


def test_large_records_are_zipped(smtp_server, work_order, complete_work_order):
    store_step_samples(work_order, 25_000)
    complete_work_order()

    run_next_attempt()

    archive = ZipFile(io.BytesIO(get_attachments(smtp_server.messages[0])["WO-7-records.zip"]))
    assert len(archive.read("WO-7-tag-samples.csv").splitlines()) == 25_001


def test_table_is_split_at_excels_row_limit(smtp_server, monkeypatch, work_order, complete_work_order):
    monkeypatch.setattr(attachments, "MAX_ROWS_PER_FILE", 3)
    store_step_samples(work_order, 5)
    complete_work_order()

    run_next_attempt()

    files = get_attachments(smtp_server.messages[0])
    line_counts = {name: len(content.splitlines()) for name, content in files.items() if "samples" in name}
    assert line_counts == {"WO-7-tag-samples.csv": 4, "WO-7-tag-samples-2.csv": 3}


def test_oversized_samples_are_omitted_with_a_notice(
    smtp_server, monkeypatch, work_order, complete_work_order
):
    monkeypatch.setattr(attachments, "MAX_ARCHIVE_SIZE", 10_000)
    store_step_samples(work_order, 5000)
    complete_work_order()

    run_next_attempt()

    [message] = smtp_server.messages
    assert list(get_attachments(message)) == ["WO-7-step-results.csv", "WO-7-alarm-log.csv"]
    assert "too large for e-mail" in message.get_body().get_content()


def test_technician_sees_no_delivery(create_client, organization, tech):
    CsvDeliveryFactory(organization=organization)

    assert create_client(tech).get("/email-deliveries").json()["results"] == []


def test_log_query_count_does_not_grow(create_client, organization, manager, django_assert_max_num_queries):
    CsvDeliveryFactory.create_batch(5, organization=organization, requested_by=manager)
    client = create_client(manager)

    with django_assert_max_num_queries(2):
        client.get("/email-deliveries")
