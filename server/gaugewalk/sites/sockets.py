"""`position:update` from a phone."""

from typing import Any

from rest_framework import serializers

from gaugewalk.common.errors import ApiError
from gaugewalk.common.serializers import Serializer
from gaugewalk.common.threads import run_in_database_thread
from gaugewalk.notifications.sockets import get_socket_user, socket_server
from gaugewalk.sites.fields import CoordinateField
from gaugewalk.sites.services.positions import record_position


class PositionUpdateSerializer(Serializer):
    """A `user_id` in the payload is ignored: a socket reports only its own user."""

    site_id = serializers.UUIDField()
    x = CoordinateField()
    y = CoordinateField()
    recorded_at = serializers.DateTimeField(required=False)


@socket_server.on("position:update")
async def receive_position(socket_id: str, data: object = None) -> dict[str, Any]:
    serializer = PositionUpdateSerializer(data=data)
    if not serializer.is_valid():
        message = "A position needs a site_id, finite x and y, and optionally an ISO 8601 recorded_at."
        return {"code": "invalid", "message": message, "field": None}
    try:
        user = get_socket_user(socket_id)
        await run_in_database_thread(record_position, user=user, **serializer.validated_data)
    except ApiError as error:
        return {"code": error.code, "message": error.message, "field": error.field}
    return {}
