"""Renders an invoice. Pango draws each character with an installed font that has it, and embeds the font."""

import threading
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple

from django.template.loader import render_to_string

from gaugewalk.common.localization import Language, LocalizedText
from gaugewalk.invoices.models import Invoice, InvoiceLine
from gaugewalk.invoices.money import format_price

LABELS = {
    "invoice": LocalizedText(en="Invoice", ar="فاتورة"),
    "issued": LocalizedText(en="Date of issue", ar="تاريخ الإصدار"),
    "bill_to": LocalizedText(en="Bill to", ar="فاتورة إلى"),
    "work_order": LocalizedText(en="Work order", ar="أمر العمل"),
    "started": LocalizedText(en="Started", ar="البدء"),
    "completed": LocalizedText(en="Completed", ar="الإكمال"),
    "description": LocalizedText(en="Description", ar="الوصف"),
    "quantity": LocalizedText(en="Quantity", ar="الكمية"),
    "price": LocalizedText(en="Unit price", ar="سعر الوحدة"),
    "amount": LocalizedText(en="Amount", ar="المبلغ"),
    "labour": LocalizedText(en="Labour", ar="أجور العمل"),
    "hour": LocalizedText(en="h", ar="ساعة"),
    "subtotal": LocalizedText(en="Subtotal", ar="المجموع الفرعي"),
    "tax": LocalizedText(en="Tax", ar="الضريبة"),
    "total": LocalizedText(en="Total", ar="الإجمالي"),
    "note": LocalizedText(en="Note", ar="ملاحظة"),
}

# WeasyPrint does not support rendering from several threads at once.
_render_lock = threading.Lock()


class PrintedLine(NamedTuple):
    description: str
    quantity: str
    price: str
    amount: str


def render_pdf(invoice: Invoice, lines: Sequence[InvoiceLine], *, language: str) -> bytes:
    from weasyprint import HTML  # Slow to import, and most processes never render.

    html = render_to_string("invoices/invoice.html", _build_context(invoice, lines, language))
    with _render_lock:
        return bytes(HTML(string=html).write_pdf())


def _build_context(invoice: Invoice, lines: Sequence[InvoiceLine], language: str) -> dict[str, Any]:
    labels = {name: text.format(language) for name, text in LABELS.items()}
    work_order = invoice.work_order

    def format_money(amount: Decimal) -> str:
        return format_price(amount, invoice.currency)

    def format_time(time: datetime | None) -> str:
        return (
            time.astimezone(invoice.organization.get_time_zone()).strftime("%Y-%m-%d %H:%M") if time else ""
        )

    labour_line = PrintedLine(
        labels["labour"],
        f"{invoice.labour_hours:,.2f} {labels['hour']}",
        format_money(invoice.rate_per_hour),
        format_money(invoice.labour_amount),
    )
    item_lines = [
        PrintedLine(
            line.description,
            f"{line.quantity.normalize():,f} {line.unit}",
            format_money(line.price),
            format_money(line.amount),
        )
        for line in lines
    ]
    return {
        "language": language,
        "is_right_to_left": language == Language.ARABIC,
        "labels": labels,
        "invoice": invoice,
        "organization": invoice.organization,
        "work_order": work_order,
        "issue_date": invoice.issue_date.isoformat(),
        "start_time": format_time(work_order.started_at),
        "completion_time": format_time(work_order.completed_at),
        "lines": [labour_line, *item_lines],
        "subtotal": format_money(invoice.subtotal),
        "tax_rate": f"{invoice.tax_rate.normalize():f}",
        "tax_amount": format_money(invoice.tax_amount),
        "total": format_money(invoice.total),
    }
