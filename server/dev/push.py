from collections.abc import Mapping
from uuid import UUID

import orjson
from django.conf import settings

from gaugewalk.notifications.push import SocketPushService


class RecordingPushService(SocketPushService):
    """Appends each send to pushes.jsonl in the development output directory, then passes it on."""

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        settings.DEV_OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
        with (settings.DEV_OUTPUT_DIRECTORY / "pushes.jsonl").open("ab") as file:
            file.write(orjson.dumps({"user_id": user_id, **payload}) + b"\n")
        super().send(user_id, payload)
