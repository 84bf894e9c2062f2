from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from gaugewalk.accounts.models import Session
from gaugewalk.notifications.bus import emit_to_users


class PushService(Protocol):
    """Delivers notifications to phones. `PUSH_SERVICE_CLASS` names the implementation."""

    def register(self, session: Session, token: str) -> None:
        """Record the APNs or FCM `token` of the device that holds `session`."""

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        """Deliver `payload` to every device of `user_id`."""


class SocketPushService:
    """Delivers over open sockets. It stores device tokens for subclasses that add a vendor."""

    def register(self, session: Session, token: str) -> None:
        Session.objects.filter(push_token=token).update(push_token="")
        Session.objects.filter(id=session.id).update(push_token=token)

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        emit_to_users("notification:new", payload, user_ids=[user_id])


def get_push_service() -> PushService:
    service: PushService = import_string(settings.PUSH_SERVICE_CLASS)()
    return service
