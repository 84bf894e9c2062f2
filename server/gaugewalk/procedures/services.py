from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from gaugewalk.accounts.models import User
from gaugewalk.common.errors import ConflictError
from gaugewalk.procedures.models import Attachment, Procedure, ProcedureVersion, Step

# The fields of a `Step`, with those of its `Attachment` rows under "attachments".
StepValues = Mapping[str, Any]


@transaction.atomic
def create_procedure(
    *, actor: User, title: str, steps: Sequence[StepValues], is_training: bool = False, id: UUID | None = None
) -> Procedure:
    procedure = Procedure.objects.create(
        id=id or uuid4(), organization_id=actor.organization_id, title=title, is_training=is_training
    )
    _add_version(procedure, actor=actor, number=1, steps=steps)
    return procedure


@transaction.atomic
def revise_procedure(
    *,
    procedure_id: UUID,
    actor: User,
    version: int,
    title: str,
    steps: Sequence[StepValues],
    is_training: bool | None = None,
) -> None:
    """Store a new version, provided that `version`, which the editor started from, is still current."""
    procedure = Procedure.objects.select_for_update(no_key=True).get(id=procedure_id)
    current_number = procedure.versions.latest("number").number
    if version != current_number:
        message = f"The edit is based on version {version}, but the current version is {current_number}."
        raise ConflictError("version_conflict", message, field="version")
    procedure.title = title
    if is_training is not None:
        procedure.is_training = is_training
    _add_version(procedure, actor=actor, number=current_number + 1, steps=steps)


def archive_procedure(*, procedure: Procedure) -> None:
    procedure.archived_at = timezone.now()
    procedure.save(update_fields=["archived_at"])


def _add_version(procedure: Procedure, *, actor: User, number: int, steps: Sequence[StepValues]) -> None:
    version = ProcedureVersion.objects.create(
        procedure=procedure,
        number=number,
        title=procedure.title,
        is_training=procedure.is_training,
        step_count=len(steps),
        created_by=actor,
    )
    step_rows, attachment_rows = [], []
    for step_index, step_values in enumerate(steps):
        fields = {name: value for name, value in step_values.items() if name != "attachments"}
        step = Step(version=version, index=step_index, **fields)
        step_rows.append(step)
        for index, attachment_values in enumerate(step_values.get("attachments", [])):
            attachment_rows.append(Attachment(step=step, index=index, **attachment_values))
    Step.objects.bulk_create(step_rows)
    Attachment.objects.bulk_create(attachment_rows)
    procedure.current_version = version
    procedure.save(update_fields=["title", "is_training", "current_version"])
