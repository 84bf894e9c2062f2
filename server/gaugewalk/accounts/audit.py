"""Records who changed users, sources, alarms and settings."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from typing import Any, ClassVar

from django.db import models, transaction
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from gaugewalk.accounts.models import AuditAction, AuditEntry, User
from gaugewalk.accounts.scoping import CrudViewSet, ModelT
from gaugewalk.common.encryption import EncryptedTextField
from gaugewalk.common.models import BaseModel

FieldValues = Mapping[str, object]


def record_audit_entry(
    *,
    actor: User,
    action: AuditAction,
    target: BaseModel,
    before: FieldValues | None = None,
    after: FieldValues | None = None,
) -> None:
    """Record `action`, with each key of `after` whose value differs from that in `before`.

    Call it inside the transaction of the change. The values of `target`'s encrypted fields are omitted.
    """
    secret_names = {field.name for field in target._meta.fields if isinstance(field, EncryptedTextField)}
    changes = []
    for name, value in (after or {}).items():
        old_text, new_text = _format_value((before or {}).get(name)), _format_value(value)
        if old_text == new_text:
            continue
        if name in secret_names:
            changes.append({"field": name, "before": None, "after": None, "is_secret": True})
        else:
            changes.append({"field": name, "before": old_text, "after": new_text, "is_secret": False})
    if action == AuditAction.UPDATED and not changes:
        return
    AuditEntry.objects.create(
        organization_id=actor.organization_id,
        actor=actor,
        action=action,
        target_type=str(target._meta.verbose_name).replace(" ", "_"),
        target_id=target.id,
        target_name=_get_row_name(target),
        changes=changes,
    )


@contextmanager
def audit_update(*, actor: User, target: BaseModel, field_names: Sequence[str]) -> Iterator[None]:
    """Run the block in a transaction, and record which of `target`'s stored `field_names` it changed."""
    with transaction.atomic():
        rows = type(target)._default_manager.filter(id=target.id)
        before = read_field_values(rows.select_for_update(no_key=True).get(), field_names)
        yield
        updated_row = rows.get()
        after = read_field_values(updated_row, field_names)
        record_audit_entry(
            actor=actor, action=AuditAction.UPDATED, target=updated_row, before=before, after=after
        )


def read_field_values(row: BaseModel, field_names: Sequence[str]) -> FieldValues:
    values = {name: getattr(row, name) for name in field_names}
    return {
        name: sorted(map(_get_row_name, value.all())) if isinstance(value, models.Manager) else value
        for name, value in values.items()
    }


class AuditedViewSet(CrudViewSet[ModelT]):
    """A `CrudViewSet` that records each create, update and delete."""

    # Names of model fields.
    audited_fields: ClassVar[tuple[str, ...]]

    @transaction.atomic
    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        response = super().create(request, *args, **kwargs)
        if response.status_code == status.HTTP_201_CREATED:
            row = self.get_queryset().get(id=response.data["id"])
            values = read_field_values(row, self.audited_fields)
            record_audit_entry(actor=self.user, action=AuditAction.CREATED, target=row, after=values)
        return response

    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with audit_update(actor=self.user, target=self.get_object(), field_names=self.audited_fields):
            return super().update(request, *args, **kwargs)

    @transaction.atomic
    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        record_audit_entry(actor=self.user, action=AuditAction.DELETED, target=self.get_object())
        return super().destroy(request, *args, **kwargs)


def _get_row_name(row: models.Model) -> str:
    names = (getattr(row, attribute, "") for attribute in ("name", "display_name", "title", "email"))
    return next(filter(None, names), "")


def _format_value(value: object) -> str | None:
    match value:
        case None | "" | []:
            return None
        case bool():
            return str(value).lower()
        case float():
            return str(value).removesuffix(".0")
        case datetime():
            return value.isoformat()
        case models.Model():
            return _get_row_name(value)
        case list():
            return ", ".join(map(str, value))
        case _:
            return str(value)
