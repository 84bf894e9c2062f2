from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONArray

from gaugewalk.telemetry.models import DataType, StoredSample, Tag
from gaugewalk.telemetry.samples import Sample, SampleValue


def get_latest_samples(tags: QuerySet[Tag]) -> dict[UUID, Sample]:
    """Return the newest stored sample of each of `tags` that has one, in one query."""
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


def get_latest_samples_by_id(tag_ids: Iterable[UUID]) -> dict[UUID, Sample]:
    return get_latest_samples(Tag.objects.filter(id__in=tag_ids))


def decode_stored_value(data_type: str, number_value: float | None, text_value: str | None) -> SampleValue:
    if number_value is None:
        return text_value
    return bool(number_value) if data_type == DataType.BOOL else float(number_value)
