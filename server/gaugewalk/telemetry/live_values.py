"""The wire form of live values, on the bus and in `tag:update`."""

from collections.abc import Iterable

import orjson

from gaugewalk.notifications.bus import BusMessage, publish_message
from gaugewalk.telemetry.samples import Sample, SampleValue

BUS_MESSAGE_TYPE = "live_values"

# tag_id, ts, value, quality; the first two as strings.
EncodedSample = tuple[str, str, SampleValue, str]


async def publish_samples(samples: Iterable[Sample]) -> None:
    await publish_message(build_bus_message(samples))


def build_bus_message(samples: Iterable[Sample]) -> BusMessage:
    return {"type": BUS_MESSAGE_TYPE, "samples": orjson.dumps(list(map(tuple, samples)))}


def parse_bus_message(message: BusMessage) -> list[EncodedSample]:
    samples: list[EncodedSample] = orjson.loads(message["samples"])
    return samples


def build_tag_update(sample: EncodedSample) -> dict[str, SampleValue]:
    tag_id, ts, value, quality = sample
    return {"tag_id": tag_id, "ts": ts, "value": value, "quality": quality}
