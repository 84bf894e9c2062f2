"""Records that a collector reads a source, so that its absence shows as stale values and a gap."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.models import CollectorLease, DataSource, Tag
from gaugewalk.telemetry.sample_storage import store_samples
from gaugewalk.telemetry.samples import BAD, TIMESTAMP_RESOLUTION, Sample
from gaugewalk.telemetry.selectors import get_stored_samples
from gaugewalk.telemetry.services.source_status import record_source_status

LEASE_DURATION = timedelta(seconds=15)
# A restart or a deployment that ends within this time after the lease notifies nobody.
NOTIFICATION_DELAY = timedelta(seconds=30)
COLLECTOR_DOWN_CODE = "collector_down"


def acquire_lease(*, source_id: UUID) -> None:
    """End each tag's history with a bad sample where the previous collector stopped, then take the lease."""
    previous_lease = CollectorLease.objects.filter(source_id=source_id).first()
    if previous_lease is not None:
        stop_time = previous_lease.collected_until
        store_samples(
            [
                Sample(sample.tag_id, max(stop_time, sample.ts + TIMESTAMP_RESOLUTION), None, BAD)
                for sample in get_stored_samples(Tag.objects.filter(source_id=source_id)).values()
                if sample.quality != BAD
            ]
        )
    now = timezone.now()
    CollectorLease.objects.update_or_create(
        source_id=source_id, defaults={"collected_until": now, "expires_at": now + LEASE_DURATION}
    )


def renew_leases(
    *, source_ids: Collection[UUID], collected_until: datetime, duration: timedelta = LEASE_DURATION
) -> None:
    CollectorLease.objects.filter(source_id__in=source_ids).update(
        collected_until=collected_until, expires_at=timezone.now() + duration
    )


def report_uncollected_sources() -> None:
    """Set the status of each source that no collector reads to error, which notifies once an outage."""
    deadline = timezone.now() - NOTIFICATION_DELAY
    is_uncollected = Q(lease__expires_at__lt=deadline) | Q(
        lease=None, created_at__lt=deadline - LEASE_DURATION
    )
    sources = DataSource.objects.filter(is_uncollected, archived_at=None)
    error = SourceError(COLLECTOR_DOWN_CODE, "No collector process reads this source. Start run_collector.")
    for source_id in sources.exclude(last_error_code=COLLECTOR_DOWN_CODE).values_list("id", flat=True):
        record_source_status(source_id=source_id, error=error)
