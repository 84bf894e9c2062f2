from datetime import timedelta
from uuid import UUID, uuid4

from gaugewalk.accounts.models import User
from gaugewalk.common.errors import ConflictError
from gaugewalk.common.mail import queue_email
from gaugewalk.exports.models import CsvDelivery
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.services.changes import require_completed

# The collector stores samples in batches; the last ones of the work must be stored before the export.
SAMPLE_STORAGE_DELAY = timedelta(seconds=3)


def queue_csv_email(
    *, work_order: WorkOrder, actor: User | None = None, id: UUID | None = None
) -> CsvDelivery:
    """Queue the records for the organization's current CSV addresses."""
    require_completed(work_order)
    organization = work_order.organization
    if not organization.csv_emails:
        raise ConflictError("no_csv_emails", "The organization's csv_emails is empty.")
    email = queue_email(
        recipients=organization.csv_emails,
        subject=f"{work_order.reference} completed: {work_order.title}",
        body=_build_body(work_order),
        delay=SAMPLE_STORAGE_DELAY,
    )
    return CsvDelivery.objects.create(
        id=id or uuid4(), organization=organization, work_order=work_order, email=email, requested_by=actor
    )


def _build_body(work_order: WorkOrder) -> str:
    organization = work_order.organization
    started_text, completed_text = (
        time and f"{time.astimezone(organization.get_time_zone()):%Y-%m-%d %H:%M %Z}"
        for time in (work_order.started_at, work_order.completed_at)
    )
    facts = {
        "Organization": organization.name,
        "Work order": f"{work_order.reference}, {work_order.title}",
        "Device": work_order.device and work_order.device.name,
        "Started": started_text,
        "Completed": completed_text,
        "Completed by": work_order.completed_by and work_order.completed_by.display_name,
    }
    lines = [f"{label}: {value}" for label, value in facts.items() if value]
    return "\n".join([*lines, "", "Attached are the step results, the tag samples and the alarm log.", ""])
