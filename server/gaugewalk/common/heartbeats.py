"""Tells a monitor whether the processes without a port are running."""

import logging

from django.core.cache import cache
from redis import RedisError

logger = logging.getLogger(__name__)

COLLECTOR = "collector"
WORKER = "worker"
HEARTBEAT_INTERVAL_SECONDS = 5
HEARTBEAT_LIFETIME_SECONDS = 30


def record_heartbeat(process_name: str) -> None:
    try:
        cache.set(f"heartbeat:{process_name}", True, HEARTBEAT_LIFETIME_SECONDS)
    except RedisError as error:
        logger.warning("Recording the heartbeat of the %s failed: %s", process_name, error)


def get_silent_processes() -> list[str]:
    return [name for name in (COLLECTOR, WORKER) if not cache.get(f"heartbeat:{name}")]
