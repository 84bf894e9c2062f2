"""The wire form of live values, on the bus and in `tag:update`."""

from collections.abc import Iterable

import orjson

from gaugewalk.notifications.bus import BusMessage, publish_message
from gaugewalk.telemetry.samples import BAD, Sample, SampleValue

BUS_MESSAGE_TYPE = "live_values"
# The quality of an encoded `StaleSample`. Clients receive it as bad, with `is_stale`.
STALE = "stale"

# tag_id, ts, value, quality; the first two as strings.
EncodedSample = tuple[str, str, SampleValue, str]


async def publish_samples(samples: Iterable[Sample]) -> None:
    await publish_message({"type": BUS_MESSAGE_TYPE, "samples": orjson.dumps(list(map(tuple, samples)))})


def parse_bus_message(message: BusMessage) -> list[EncodedSample]:
    return list(map(tuple, orjson.loads(message["samples"])))


def encode_sample(sample: Sample) -> EncodedSample:
    return (
        str(sample.tag_id),
        sample.ts.isoformat(),
        sample.value,
        STALE if sample.is_stale else sample.quality,
    )


def build_tag_update(sample: EncodedSample) -> dict[str, SampleValue]:
    tag_id, ts, value, quality = sample
    if quality == STALE:
        return {"tag_id": tag_id, "ts": ts, "value": None, "quality": BAD, "is_stale": True}
    return {"tag_id": tag_id, "ts": ts, "value": value, "quality": quality}
