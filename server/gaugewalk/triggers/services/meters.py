from datetime import datetime, timedelta
from typing import cast

from django.utils import timezone

from gaugewalk.telemetry.models import CollectorLease, Tag
from gaugewalk.telemetry.samples import TIMESTAMP_RESOLUTION
from gaugewalk.telemetry.selectors import get_stored_samples, iterate_samples
from gaugewalk.triggers.metering import MeterReading, apply_sample, get_usage_at
from gaugewalk.triggers.models import WorkOrderTrigger
from gaugewalk.triggers.services.orders import create_triggered_order

# Limits the orders from one implausible counter value.
MAX_ORDERS_PER_EVALUATION = 10
# A sample's source timestamp can precede its receipt by this much.
MAX_CLOCK_SKEW = timedelta(minutes=1)


def reset_meter(trigger: WorkOrderTrigger) -> None:
    """Start the first interval at the tag's present state."""
    tag = cast(Tag, trigger.tag)
    reading = MeterReading(ts=timezone.now() - MAX_CLOCK_SKEW, value=None, usage=0)
    if sample := get_stored_samples(Tag.objects.filter(id=tag.id)).get(tag.id):
        reading = apply_sample(reading, sample, trigger.interval_unit)
    _set_reading(trigger, reading, _get_collected_until(tag))
    trigger.interval_start_usage = trigger.current_usage


def advance_meter(trigger: WorkOrderTrigger) -> None:
    """Add the usage in the samples stored since the last call, and create one order per full interval."""
    tag, interval = cast(Tag, trigger.tag), cast(int, trigger.interval)
    collected_until = _get_collected_until(tag)
    reading = MeterReading(cast(datetime, trigger.reading_at), trigger.reading_value, trigger.reading_usage)
    now = timezone.now()
    for sample in iterate_samples(tag, reading.ts + TIMESTAMP_RESOLUTION, now):
        reading = apply_sample(reading, sample, trigger.interval_unit)
    _set_reading(trigger, reading, collected_until)

    interval_count = int(trigger.meter_progress // interval)
    trigger.interval_start_usage += interval_count * interval
    for _ in range(min(interval_count, MAX_ORDERS_PER_EVALUATION)):
        create_triggered_order(trigger=trigger, triggered_at=now)


def _set_reading(trigger: WorkOrderTrigger, reading: MeterReading, collected_until: datetime) -> None:
    trigger.reading_at, trigger.reading_value, trigger.reading_usage = reading
    trigger.current_usage = get_usage_at(reading, collected_until, trigger.interval_unit)


def _get_collected_until(tag: Tag) -> datetime:
    """Return the time until which the last sample of `tag` is known to hold."""
    lease = CollectorLease.objects.filter(source_id=tag.source_id).first()
    return lease.collected_until if lease else timezone.now()
