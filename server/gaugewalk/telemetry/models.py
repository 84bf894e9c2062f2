from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator
from django.db import models

from gaugewalk.accounts.models import ArchivableModel, Organization
from gaugewalk.accounts.roles import EMPLOYEE_ROLES, MANAGEMENT_ROLES
from gaugewalk.common.encryption import EncryptedTextField
from gaugewalk.common.models import BaseModel
from gaugewalk.common.search_keys import create_search_indexes, create_search_key_field
from gaugewalk.sites.models import Device

MAX_STALE_AFTER_SECONDS = 31 * 24 * 3600


class SourceKind(models.TextChoices):
    OPCUA = "opcua"
    MQTT = "mqtt"
    MODBUS = "modbus"


class SecurityMode(models.TextChoices):
    NONE = "none"
    SIGN = "sign"
    SIGN_AND_ENCRYPT = "sign_and_encrypt"


class SourceStatus(models.TextChoices):
    UNKNOWN = "unknown"
    OK = "ok"
    ERROR = "error"


class DataType(models.TextChoices):
    NUMBER = "number"
    BOOL = "bool"
    STRING = "string"


class DataSource(ArchivableModel):
    # Managers read sources to import tags from them; only admins change them.
    reader_roles = MANAGEMENT_ROLES

    name = models.CharField(max_length=100)
    kind = models.CharField(max_length=10, choices=SourceKind)
    endpoint = models.CharField(max_length=500)
    security_mode = models.CharField(max_length=20, choices=SecurityMode, default=SecurityMode.NONE)
    sampling_interval_ms = models.PositiveIntegerField(default=250, validators=[MaxValueValidator(3_600_000)])
    username = models.CharField(max_length=200, blank=True)
    password = EncryptedTextField(blank=True, default="")
    # SHA-256 of the server certificate that an admin has confirmed, in lowercase hex.
    server_fingerprint = models.CharField(max_length=64, blank=True)
    # The certificate that the server presented instead, while it awaits confirmation.
    offered_certificate = models.JSONField(null=True)
    # MQTT: what browsing listens to. Empty means every topic.
    topic_filters = ArrayField(models.CharField(max_length=500), size=20, default=list, blank=True)
    # Modbus: the unit of every tag that names none.
    unit_id = models.PositiveSmallIntegerField(default=1, validators=[MaxValueValidator(255)])
    # OPC UA: the namespace table that the indexes in the node ids of the tags refer to.
    namespace_uris = ArrayField(models.TextField(), default=list)
    # OPC UA: the server's clock minus ours, at the last connection.
    clock_skew_seconds = models.BigIntegerField(null=True)
    status = models.CharField(max_length=10, choices=SourceStatus, default=SourceStatus.UNKNOWN)
    status_changed_at = models.DateTimeField(null=True)
    last_error_code = models.CharField(max_length=40, null=True)  # noqa: DJ001  # The API contract uses null.
    last_error = models.TextField(null=True)  # noqa: DJ001
    # Incremented with every change to the source, its tags or their alarms. The collector polls it.
    revision = models.PositiveIntegerField(default=0)


class ClientCertificate(BaseModel):
    """The identity that an organization presents to OPC UA servers. Every process reads it from here."""

    organization = models.OneToOneField(Organization, on_delete=models.CASCADE)
    certificate_pem = models.TextField()
    private_key_pem = EncryptedTextField()


class Tag(ArchivableModel):
    reader_roles = EMPLOYEE_ROLES

    source = models.ForeignKey(DataSource, on_delete=models.CASCADE, related_name="tags")
    node_id = models.CharField(max_length=1000)
    name = models.CharField(max_length=200)
    search_key = create_search_key_field("name")
    unit = models.CharField(max_length=30, blank=True)
    data_type = models.CharField(max_length=10, choices=DataType)
    device = models.ForeignKey(Device, null=True, on_delete=models.SET_NULL, related_name="tags")
    # MQTT: the tag turns bad after this long without a value. 0 disables the timeout.
    stale_after_seconds = models.PositiveIntegerField(
        default=300, validators=[MaxValueValidator(MAX_STALE_AFTER_SECONDS)]
    )
    # Why the driver cannot read the tag while its source is connected.
    error_code = models.CharField(max_length=40, null=True)  # noqa: DJ001

    class Meta:
        constraints = [
            # Deferred, so that two namespaces can swap indexes in one transaction.
            models.UniqueConstraint(
                fields=["source", "node_id"], name="one_tag_per_node", deferrable=models.Deferrable.DEFERRED
            )
        ]
        indexes = [
            models.Index(fields=["organization", "name", "id"], name="tag_by_name"),
            *create_search_indexes("tag", included_fields=("device",)),
        ]


class StoredSample(models.Model):
    """A row of the partitioned sample table. A boolean is stored as 0 or 1 in `number_value`."""

    pk = models.CompositePrimaryKey("tag_id", "ts")
    tag_id = models.UUIDField()
    ts = models.DateTimeField()
    number_value = models.FloatField(null=True)
    text_value = models.TextField(null=True)  # noqa: DJ001  # An empty string is a value.
    quality = models.TextField()

    class Meta:
        managed = False
        db_table = "telemetry_sample"


class Rollup(models.Model):
    """A row of the partitioned rollup table: one tag's samples in the period that starts at `ts`."""

    pk = models.CompositePrimaryKey("tag_id", "period_seconds", "ts")
    tag_id = models.UUIDField()
    ts = models.DateTimeField()
    min_value = models.FloatField(null=True)
    max_value = models.FloatField(null=True)
    value_sum = models.FloatField(null=True)
    # Null if the period's last sample is bad or is a string.
    last_value = models.FloatField(null=True)
    period_seconds = models.IntegerField()
    row_count = models.IntegerField()
    value_count = models.IntegerField()
    bad_count = models.IntegerField()
    uncertain_count = models.IntegerField()

    class Meta:
        managed = False
        db_table = "telemetry_rollup"


class RollupProgress(models.Model):
    """Rollups cover every sample of `source` before `rolled_up_until`."""

    source = models.OneToOneField(
        DataSource, primary_key=True, on_delete=models.CASCADE, related_name="rollup_progress"
    )
    rolled_up_until = models.DateTimeField()


class SampleVolume(models.Model):
    """How many samples `source` stored in the quarter of an hour that starts at `ts`."""

    pk = models.CompositePrimaryKey("source_id", "ts")
    source = models.ForeignKey(DataSource, on_delete=models.CASCADE, related_name="+", db_index=False)
    ts = models.DateTimeField()
    row_count = models.BigIntegerField()


class RetentionPolicy(models.Model):
    """An organization without a row, or with null `retention_days`, keeps its samples indefinitely."""

    organization = models.OneToOneField(
        Organization, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    retention_days = models.PositiveIntegerField(null=True)
    deleted_until = models.DateTimeField(null=True)


class CollectorLease(models.Model):
    """Renewed by the collector that reads `source`. After `expires_at` the source's values are stale."""

    source = models.OneToOneField(
        DataSource, primary_key=True, on_delete=models.CASCADE, related_name="lease"
    )
    # Every sample that the collector received before this time is stored.
    collected_until = models.DateTimeField()
    expires_at = models.DateTimeField()
