from collections.abc import Iterable, Iterator
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import JSONArray
from django.utils import timezone

from gaugewalk.common.querysets import select_ids
from gaugewalk.common.search_keys import build_search_key
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import CollectorLease, DataType, StoredSample, Tag
from gaugewalk.telemetry.samples import BAD, GOOD, TIMESTAMP_RESOLUTION, Sample, SampleValue, StaleSample

READ_BATCH_SIZE = 10_000


def build_tag_search(text: str, organization_id: UUID) -> Q:
    """Match the tags whose name, or whose device's name, contains `text`."""
    key = build_search_key(text)
    devices = Device.objects.filter(organization_id=organization_id, search_key__contains=key)
    return Q(search_key__contains=key) | Q(device_id__in=select_ids(devices))


def get_latest_samples(tags: QuerySet[Tag]) -> dict[UUID, Sample]:
    """Return the current sample of each of `tags` that has one. It is stale if no collector reads the tag."""
    samples = get_stored_samples(tags)
    uncollected_tags = tags.filter(source__lease__expires_at__lte=timezone.now())
    for tag_id, stop_time in uncollected_tags.values_list("id", "source__lease__collected_until"):
        if tag_id in samples:
            samples[tag_id] = StaleSample(tag_id, max(stop_time, samples[tag_id].ts), None, BAD)
    return samples


def get_latest_samples_by_id(tag_ids: Iterable[UUID]) -> dict[UUID, Sample]:
    return get_latest_samples(Tag.objects.filter(id__in=list(tag_ids)))


def get_stored_samples(tags: QuerySet[Tag]) -> dict[UUID, Sample]:
    """Return the newest stored sample of each of `tags` that has one, however old, in one query."""
    newest_row = (
        StoredSample.objects.filter(tag_id=OuterRef("id"))
        .order_by("-ts")
        .values_list(JSONArray("ts", "number_value", "text_value", "quality"))[:1]
    )
    samples = {}
    for tag_id, data_type, row in tags.values_list("id", "data_type", Subquery(newest_row)):
        if row is not None:
            ts, number_value, text_value, quality = row
            value = decode_stored_value(data_type, number_value, text_value)
            samples[tag_id] = Sample(tag_id, datetime.fromisoformat(ts), value, quality)
    return samples


def get_number_at(tag: Tag, instant: datetime) -> float | None:
    """Return the value that `tag` held at `instant`, or None unless it was good and being collected."""
    expired_leases = CollectorLease.objects.filter(source_id=tag.source_id, expires_at__lte=timezone.now())
    if expired_leases.filter(collected_until__lt=instant).exists():
        return None
    if tag.archived_at and tag.archived_at <= instant:
        return None
    sample = StoredSample.objects.filter(tag_id=tag.id, ts__lte=instant).order_by("-ts").first()
    return sample.number_value if sample and sample.quality == GOOD else None


def iterate_samples(tag: Tag, start_time: datetime, end_time: datetime) -> Iterator[Sample]:
    """Yield the samples from `start_time` up to but excluding `end_time`, oldest first.

    Each batch is its own query, so a slow consumer holds no lock on the partitions.
    """
    while True:
        rows = list(
            StoredSample.objects.filter(tag_id=tag.id, ts__gte=start_time, ts__lt=end_time)
            .order_by("ts")
            .values_list("ts", "number_value", "text_value", "quality")[:READ_BATCH_SIZE]
        )
        for ts, number_value, text_value, quality in rows:
            yield Sample(tag.id, ts, decode_stored_value(tag.data_type, number_value, text_value), quality)
        if len(rows) < READ_BATCH_SIZE:
            return
        start_time = rows[-1][0] + TIMESTAMP_RESOLUTION


def decode_stored_value(data_type: str, number_value: float | None, text_value: str | None) -> SampleValue:
    if number_value is None:
        return text_value
    return bool(number_value) if data_type == DataType.BOOL else float(number_value)
