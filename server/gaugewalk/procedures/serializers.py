from typing import Any

from django.core.validators import RegexValidator
from django.db.models import Q
from rest_framework import serializers

from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import ModelSerializer
from gaugewalk.media.serializers import MediaIdField, MediaSerializer
from gaugewalk.procedures.models import Attachment, AttachmentKind, Procedure, Step, StepType
from gaugewalk.sites.anchors import AnchorSerializer
from gaugewalk.telemetry.models import DataType, Tag

MAX_STEP_COUNT = 200
MAX_ATTACHMENT_COUNT = 20

# Django's URLValidator refuses a host without a dot, which is common on a plant's intranet.
validate_web_url = RegexValidator(
    r"(?i)^https?://[^\s/]+\S*\Z", "url must be an http or https URL.", code="invalid_url"
)


def build_attached_media_filter(user: User) -> Q:
    """Let an editor keep the files that a colleague attached."""
    return Q(id__in=Attachment.objects.values("media_id"))


class AttachmentSerializer(ModelSerializer[Attachment]):
    id = serializers.UUIDField(read_only=True)
    media_id = MediaIdField(
        source="media",
        build_shared_filter=build_attached_media_filter,
        required=False,
        allow_null=True,
        write_only=True,
    )
    media = MediaSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Attachment
        fields = ("id", "kind", "name", "url", "media_id", "media")
        extra_kwargs = {"url": {"validators": [validate_web_url]}}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kind, media = attrs["kind"], attrs.get("media")
        if kind == AttachmentKind.LINK:
            if not attrs.get("url"):
                raise serializers.ValidationError({"url": "kind link needs a url."}, code="required")
            return {**attrs, "media": None}
        if media is None or media.kind != kind:
            message = f"kind {kind} needs the media_id of a file of that kind."
            raise serializers.ValidationError({"media_id": message}, code="invalid")
        return {**attrs, "url": ""}


class StepSerializer(ModelSerializer[Step]):
    id = serializers.UUIDField(read_only=True)
    tag_id = VisibleIdField(source="tag", queryset=Tag.objects.all(), required=False, allow_null=True)
    anchor = AnchorSerializer(required=False, allow_null=True)
    is_numeric = serializers.BooleanField(read_only=True)
    attachments = serializers.ListSerializer[Any](
        child=AttachmentSerializer(), required=False, max_length=MAX_ATTACHMENT_COUNT
    )

    class Meta:
        model = Step
        fields = (
            "id",
            "type",
            "text",
            "required",
            "min",
            "max",
            "unit",
            "tag_id",
            "tolerance",
            "is_gate",
            "is_numeric",
            "attachments",
            "anchor",
        )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("is_gate"):
            attrs["required"] = True
        if attrs["type"] != StepType.DATA:
            return {**attrs, "min": None, "max": None, "unit": "", "tolerance": None}
        tag = attrs.get("tag")
        if attrs.get("tolerance") is not None and (tag is None or tag.data_type != DataType.NUMBER):
            message = "tolerance needs the tag_id of a tag with data_type number."
            raise serializers.ValidationError({"tag_id": message}, code="tag_not_numeric")
        minimum, maximum = attrs.get("min"), attrs.get("max")
        if minimum is not None and maximum is not None and minimum > maximum:
            message = f"max {maximum} is below min {minimum}."
            raise serializers.ValidationError({"max": message}, code="range_reversed")
        return attrs

    def to_representation(self, instance: Step) -> dict[str, Any]:
        values = super().to_representation(instance)
        if self.context["request"].user.role not in Tag.reader_roles:
            values.update(tag_id=None, tolerance=None)
        return values


class ProcedureSummarySerializer(ModelSerializer[Procedure]):
    version = serializers.IntegerField(source="current_version.number", read_only=True)
    version_id = serializers.UUIDField(source="current_version_id", read_only=True)
    step_count = serializers.IntegerField(source="current_version.step_count", read_only=True)
    updated_at = serializers.DateTimeField(source="current_version.created_at", read_only=True)
    updated_by_name = serializers.CharField(source="current_version.created_by.display_name", read_only=True)

    class Meta:
        model = Procedure
        fields: tuple[str, ...] = (
            *("id", "title", "is_training", "version", "version_id"),
            *("step_count", "updated_at", "updated_by_name"),
        )


class ProcedureSerializer(ProcedureSummarySerializer):
    steps = serializers.ListSerializer[Any](
        child=StepSerializer(), source="current_version.steps", min_length=1, max_length=MAX_STEP_COUNT
    )

    class Meta:
        model = Procedure
        fields: tuple[str, ...] = (*ProcedureSummarySerializer.Meta.fields, "steps")


class ProcedureRevisionSerializer(ProcedureSerializer):
    version = serializers.IntegerField(help_text="The version that the edit is based on.")

    class Meta:
        model = Procedure
        fields = ("version", "title", "is_training", "steps")
