from typing import Any

from django.dispatch import receiver

from gaugewalk.accounts.models import User
from gaugewalk.accounts.signals import user_deactivated
from gaugewalk.sites.services.positions import remove_position


@receiver(user_deactivated)
def remove_deactivated_user_position(user: User, **kwargs: Any) -> None:
    remove_position(user=user)
