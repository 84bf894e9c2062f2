import re
from typing import Any

from rest_framework import serializers

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.pagination import MAX_PAGE_SIZE
from gaugewalk.common.serializers import ModelSerializer, Serializer
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.drivers.base import NodeIdError, SourceError
from gaugewalk.telemetry.drivers.endpoints import TLS_SCHEMES, parse_endpoint, resolve_host
from gaugewalk.telemetry.drivers.mqtt.node_ids import validate_topic_filter
from gaugewalk.telemetry.drivers.registry import normalize_node_id
from gaugewalk.telemetry.models import DataSource, DataType, SecurityMode, SourceKind, Tag
from gaugewalk.telemetry.serializers import SampleValueField, TagSerializer

MAX_IMPORTED_TAG_COUNT = 10_000
DEFAULT_BROWSE_PAGE_SIZE = 100
SECURITY_MODES_BY_KIND: dict[str, tuple[str, ...]] = {
    SourceKind.OPCUA: tuple(SecurityMode.values),
    SourceKind.MQTT: (SecurityMode.NONE, SecurityMode.SIGN_AND_ENCRYPT),
    SourceKind.MODBUS: (SecurityMode.NONE,),
}


class CertificateSerializer(Serializer):
    subject = serializers.CharField()
    fingerprint = serializers.CharField(help_text="SHA-256, in lowercase hex.")
    thumbprint = serializers.CharField(help_text="SHA-1, which most PLC engineering tools display.")
    expires_at = serializers.DateTimeField()


class DataSourceSerializer(ModelSerializer[DataSource]):
    password = serializers.CharField(
        max_length=500, write_only=True, required=False, allow_blank=True, trim_whitespace=False
    )
    server_fingerprint = serializers.CharField(max_length=100, required=False, allow_blank=True)
    has_password = serializers.SerializerMethodField()
    offered_certificate = CertificateSerializer(read_only=True, allow_null=True)
    tag_count = serializers.IntegerField(read_only=True)
    unreadable_tag_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = DataSource
        read_only_fields = (
            "status",
            "status_changed_at",
            "last_error_code",
            "last_error",
            "clock_skew_seconds",
        )
        fields = (
            "id",
            "name",
            "kind",
            "endpoint",
            "security_mode",
            "sampling_interval_ms",
            "username",
            "password",
            "has_password",
            "server_fingerprint",
            "offered_certificate",
            "topic_filters",
            "unit_id",
            "tag_count",
            "unreadable_tag_count",
            *read_only_fields,
        )

    def get_has_password(self, source: DataSource) -> bool:
        return bool(source.password)

    def validate_kind(self, kind: str) -> str:
        if self.instance is not None and kind != self.instance.kind:
            raise serializers.ValidationError(
                "kind cannot change. Add another source.", code="kind_immutable"
            )
        return kind

    def validate_server_fingerprint(self, text: str) -> str:
        fingerprint = re.sub(r"[\s:]", "", text).lower()
        if not re.fullmatch(r"([0-9a-f]{64})?", fingerprint):
            raise serializers.ValidationError("server_fingerprint must be a SHA-256 digest in hex.")
        return fingerprint

    def validate_topic_filters(self, topic_filters: list[str]) -> list[str]:
        try:
            for topic_filter in topic_filters:
                validate_topic_filter(topic_filter)
        except NodeIdError as error:
            raise serializers.ValidationError(str(error), code=error.code) from error
        return topic_filters

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        stored = self.instance or DataSource()
        kind = attrs.get("kind", stored.kind)
        try:
            endpoint = parse_endpoint(kind, attrs.get("endpoint", stored.endpoint))
            if attrs.get("endpoint", stored.endpoint) != stored.endpoint:
                resolve_host(endpoint.host)
        except SourceError as error:
            raise InvalidInputError(error.code, error.message, field="endpoint") from error
        if endpoint.scheme in TLS_SCHEMES:
            attrs["security_mode"] = SecurityMode.SIGN_AND_ENCRYPT
        elif self.instance is None and kind == SourceKind.OPCUA:
            attrs.setdefault("security_mode", SecurityMode.SIGN_AND_ENCRYPT)
        security_mode = attrs.get("security_mode", stored.security_mode)
        if security_mode not in SECURITY_MODES_BY_KIND[kind]:
            message = f"A {kind} source has security_mode {' or '.join(SECURITY_MODES_BY_KIND[kind])}."
            raise InvalidInputError("security_mode_unsupported", message, field="security_mode")
        if attrs.get("username") == "":
            attrs.setdefault("password", "")
        _validate_credentials(stored, attrs, kind, security_mode)
        return attrs


def _validate_credentials(stored: DataSource, attrs: dict[str, Any], kind: str, security_mode: str) -> None:
    username, password = attrs.get("username", stored.username), attrs.get("password", stored.password)
    if username and kind == SourceKind.MODBUS:
        raise InvalidInputError("login_unsupported", "Modbus has no login.", field="username")
    if password and not username:
        raise InvalidInputError("required", "password needs a username.", field="username")
    if password and kind == SourceKind.OPCUA and security_mode == SecurityMode.NONE:
        message = "The password would travel unprotected. Set security_mode to sign_and_encrypt."
        raise InvalidInputError("password_unprotected", message, field="security_mode")
    # Otherwise a stored password could be read by pointing the source at a server of one's own.
    is_redirected = (attrs.get("endpoint", stored.endpoint), security_mode) != (
        stored.endpoint,
        stored.security_mode,
    )
    if stored.password and is_redirected and "password" not in attrs:
        message = "Send password again when endpoint or security_mode changes."
        raise InvalidInputError("password_required", message, field="password")


class TagDefinitionSerializer(serializers.ModelSerializer[Tag]):
    device_id = serializers.UUIDField(allow_null=True, required=False)

    class Meta:
        model = Tag
        fields = ("node_id", "name", "data_type", "unit", "device_id", "stale_after_seconds")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            attrs["node_id"] = normalize_node_id(self.context["source"], attrs["node_id"], attrs["data_type"])
        except NodeIdError as error:
            raise serializers.ValidationError({"node_id": str(error)}, code=error.code) from error
        return attrs


class TagImportSerializer(Serializer):
    tags = serializers.ListField(
        child=TagDefinitionSerializer(), min_length=1, max_length=MAX_IMPORTED_TAG_COUNT
    )
    is_update_allowed = serializers.BooleanField(
        default=True, help_text="If false, a node that already has a tag answers 409."
    )

    def validate_tags(self, definitions: list[dict[str, Any]]) -> list[dict[str, Any]]:
        """Replace each `device_id` with its device, in one query."""
        device_ids = {definition.get("device_id") for definition in definitions} - {None}
        devices = Device.objects.visible_to(self.context["request"].user).in_bulk(device_ids)
        for index, definition in enumerate(definitions):
            if "device_id" in definition:
                device_id = definition.pop("device_id")
                if device_id is not None and device_id not in devices:
                    message = f"Device {device_id} does not exist."
                    raise InvalidInputError("does_not_exist", message, field=f"tags.{index}.device_id")
                definition["device"] = devices.get(device_id)
        return definitions


class ImportedTagsSerializer(Serializer):
    tags = TagSerializer(many=True)


class BrowseQuerySerializer(Serializer):
    node_id = serializers.CharField(max_length=1000, required=False)
    cursor = serializers.CharField(max_length=1000, default="", allow_blank=True, trim_whitespace=False)
    page_size = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_BROWSE_PAGE_SIZE
    )


class BrowsedNodeSerializer(Serializer):
    node_id = serializers.CharField()
    name = serializers.CharField()
    data_type = serializers.ChoiceField(DataType.choices, allow_null=True)
    has_children = serializers.BooleanField()
    unit = serializers.CharField()
    value = SampleValueField(allow_null=True)
    unsupported_reason = serializers.CharField(allow_null=True)
    tag_id = serializers.UUIDField(allow_null=True, help_text="The tag that reads this node, if one does.")


class BrowsePageSerializer(Serializer):
    results = BrowsedNodeSerializer(many=True)
    next = serializers.URLField(allow_null=True)
