from django.core.validators import MinValueValidator
from django.db import models

from gaugewalk.accounts.models import ArchivableModel, User
from gaugewalk.accounts.roles import EMPLOYEE_ROLES, Role
from gaugewalk.common.models import BaseModel
from gaugewalk.media.models import Media
from gaugewalk.sites.anchors import AnchoredModel
from gaugewalk.telemetry.models import Tag


class StepType(models.TextChoices):
    INSTRUCTION = "instruction"
    DATA = "data"
    PHOTO = "photo"
    CHECK = "check"
    SIGNATURE = "signature"


class AttachmentKind(models.TextChoices):
    IMAGE = "image"
    VIDEO = "video"
    LINK = "link"
    PDF = "pdf"
    MODEL = "model"


class Procedure(ArchivableModel):
    """The identity that versions share. `title` and `is_training` repeat those of `current_version`."""

    reader_roles = EMPLOYEE_ROLES

    title = models.CharField(max_length=200)
    is_training = models.BooleanField(default=False)
    # Null only inside the transaction that creates the procedure.
    current_version = models.OneToOneField(
        "ProcedureVersion", null=True, on_delete=models.RESTRICT, related_name="+"
    )

    class Meta:
        indexes = [models.Index(fields=["organization", "title", "id"], name="procedure_by_title")]

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        is_unarchived = super().build_visibility_filter(user)
        return is_unarchived & models.Q(is_training=True) if user.role == Role.TRAINEE else is_unarchived


class ProcedureVersion(BaseModel):
    """One save of a procedure. It never changes, except that anchors follow their site."""

    procedure = models.ForeignKey(Procedure, on_delete=models.CASCADE, related_name="versions")
    number = models.PositiveIntegerField()
    title = models.CharField(max_length=200)
    is_training = models.BooleanField(default=False)
    step_count = models.PositiveSmallIntegerField()
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["procedure", "number"], name="one_version_per_number")]


class Step(BaseModel, AnchoredModel):
    version = models.ForeignKey(ProcedureVersion, on_delete=models.CASCADE, related_name="steps")
    index = models.PositiveSmallIntegerField()
    type = models.CharField(max_length=20, choices=StepType)
    text = models.TextField(max_length=4000, help_text="The first line is the step's heading.")
    required = models.BooleanField(default=True)
    min = models.FloatField(null=True)
    max = models.FloatField(null=True)
    unit = models.CharField(max_length=30, blank=True)
    tag = models.ForeignKey(Tag, null=True, on_delete=models.PROTECT, related_name="+")
    tolerance = models.FloatField(
        null=True, validators=[MinValueValidator(0)], help_text="How far a reading may differ from the tag."
    )
    is_gate = models.BooleanField(default=False, help_text="Later steps wait until this one has passed.")

    class Meta:
        ordering = ["index"]

    @property
    def is_numeric(self) -> bool:
        """A data step without limit, unit or tag records free text, such as a serial number."""
        has_limit = self.min is not None or self.max is not None
        return self.type == StepType.DATA and (has_limit or bool(self.unit) or self.tag_id is not None)


class Attachment(BaseModel):
    """A link has `url`; every other kind has `media`."""

    step = models.ForeignKey(Step, on_delete=models.CASCADE, related_name="attachments")
    index = models.PositiveSmallIntegerField()
    kind = models.CharField(max_length=10, choices=AttachmentKind)
    name = models.CharField(max_length=255, blank=True)
    media = models.ForeignKey(Media, null=True, on_delete=models.PROTECT, related_name="step_attachments")
    url = models.CharField(max_length=2000, blank=True)

    class Meta:
        ordering = ["index"]
