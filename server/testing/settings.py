import os
import tempfile
from pathlib import Path

from dev.settings import *  # noqa: F403
from dev.settings import CACHES, CHANNEL_LAYERS

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# Parallel test processes share one Redis.
REDIS_KEY_PREFIX = f"gaugewalk_test_{os.getpid()}"
CACHES["default"]["KEY_PREFIX"] = REDIS_KEY_PREFIX
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = REDIS_KEY_PREFIX
# Tests call task functions directly; no worker consumes the queue.
CELERY_BROKER_URL = "memory://"

DEV_OUTPUT_DIRECTORY = Path(tempfile.gettempdir()) / REDIS_KEY_PREFIX
MEDIA_ROOT = str(DEV_OUTPUT_DIRECTORY / "media")
