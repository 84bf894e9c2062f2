from typing import Any
from uuid import UUID

from django.dispatch import receiver

from gaugewalk.accounts.signals import user_access_changed
from gaugewalk.notifications.bus import publish_on_commit


@receiver(user_access_changed)
def request_socket_revalidation(user_id: UUID, **kwargs: Any) -> None:
    publish_on_commit({"type": "revalidate_sockets", "user_id": str(user_id)})
