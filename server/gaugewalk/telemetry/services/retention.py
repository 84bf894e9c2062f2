"""Measures the stored history, and deletes what is older than an organization keeps."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Min, OuterRef, Q, Subquery, Sum
from django.db.models.functions import JSONArray
from django.utils import timezone

from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.models import AuditAction, User
from gaugewalk.telemetry.models import DataSource, RetentionPolicy, Rollup, SampleVolume, StoredSample, Tag
from gaugewalk.telemetry.partitions import create_partitions, drop_partitions, get_partition_sizes
from gaugewalk.telemetry.periods import HOUR, QUARTER_HOUR, WEEK, floor_time
from gaugewalk.telemetry.rollups import write_rollups

DAY = timedelta(days=1)


@dataclass(frozen=True)
class StorageUsage:
    size_bytes: int
    growth_bytes_per_day: int
    sample_count: int
    oldest_sample_at: datetime | None
    retention_days: int | None


def get_storage_usage(organization_id: UUID) -> StorageUsage:
    """Organizations share the partitions, so each is attributed their size in proportion to its samples."""
    volumes = SampleVolume.objects.filter(source__organization_id=organization_id)
    is_recent = Q(ts__gte=timezone.now() - WEEK)
    totals = volumes.aggregate(
        sample_count=Sum("row_count", default=0),
        oldest_ts=Min("ts"),
        recent_count=Sum("row_count", filter=is_recent, default=0),
        recent_ts=Min("ts", filter=is_recent, default=timezone.now()),
    )
    server_sample_count = SampleVolume.objects.aggregate(count=Sum("row_count", default=1))["count"]
    bytes_per_sample = sum(get_partition_sizes().values()) / server_sample_count
    recent_days = max(timezone.now() - totals["recent_ts"], QUARTER_HOUR) / DAY
    policy = RetentionPolicy.objects.filter(organization_id=organization_id).first()
    return StorageUsage(
        size_bytes=round(totals["sample_count"] * bytes_per_sample),
        growth_bytes_per_day=round(totals["recent_count"] * bytes_per_sample / recent_days),
        sample_count=totals["sample_count"],
        oldest_sample_at=totals["oldest_ts"],
        retention_days=policy.retention_days if policy else None,
    )


@transaction.atomic
def set_retention(*, actor: User, retention_days: int | None) -> None:
    policy, _ = RetentionPolicy.objects.get_or_create(organization_id=actor.organization_id)
    record_audit_entry(
        actor=actor,
        action=AuditAction.UPDATED,
        target=actor.organization,
        before={"retention_days": policy.retention_days},
        after={"retention_days": retention_days},
    )
    policy.retention_days = retention_days
    policy.save(update_fields=["retention_days"])


def delete_expired_history() -> None:
    """Delete whole weeks: by dropping the partitions that no organization keeps, then row by row."""
    cutoffs = {
        policy: floor_time(timezone.now() - DAY * policy.retention_days, WEEK)
        for policy in RetentionPolicy.objects.all()
        if policy.retention_days
    }
    due_cutoffs = {policy: cutoff for policy, cutoff in cutoffs.items() if policy.deleted_until != cutoff}
    if not due_cutoffs:
        return
    for policy, cutoff in due_cutoffs.items():
        _carry_values_forward(policy.organization_id, cutoff)
    if not DataSource.objects.exclude(organization_id__in=[policy.pk for policy in cutoffs]).exists():
        drop_partitions(end_time=min(cutoffs.values()))
    for policy, cutoff in due_cutoffs.items():
        _delete_rows(policy.organization_id, cutoff)
        policy.deleted_until = cutoff
        policy.save(update_fields=["deleted_until"])


def _carry_values_forward(organization_id: UUID, cutoff: datetime) -> None:
    """Repeat each tag's value at `cutoff`: a steady tag's only sample can be older than that."""
    create_partitions(cutoff, cutoff)
    earlier_samples = StoredSample.objects.filter(tag_id=OuterRef("id"), ts__lt=cutoff).order_by("-ts")
    last_row = Subquery(earlier_samples.values_list(JSONArray("number_value", "text_value", "quality"))[:1])
    for source in DataSource.objects.filter(organization_id=organization_id):
        samples = [
            StoredSample(tag_id=tag_id, ts=cutoff, number_value=row[0], text_value=row[1], quality=row[2])
            for tag_id, row in source.tags.values_list("id", last_row)
            if row is not None
        ]
        with transaction.atomic():
            StoredSample.objects.bulk_create(samples, ignore_conflicts=True, batch_size=5000)
            write_rollups(source_id=source.id, start_time=cutoff, end_time=cutoff + HOUR)


def _delete_rows(organization_id: UUID, cutoff: datetime) -> None:
    # One statement a tag keeps each transaction short.
    for tag_id in Tag.objects.filter(organization_id=organization_id).values_list("id", flat=True):
        StoredSample.objects.filter(tag_id=tag_id, ts__lt=cutoff).delete()
        Rollup.objects.filter(tag_id=tag_id, ts__lt=cutoff).delete()
    SampleVolume.objects.filter(source__organization_id=organization_id, ts__lt=cutoff).delete()
