from typing import Any

from django.dispatch import receiver

from gaugewalk.accounts.models import User
from gaugewalk.accounts.signals import account_deleted
from gaugewalk.profiles.services import set_profile_photo


@receiver(account_deleted)
def delete_profile_photo(user: User, **kwargs: Any) -> None:
    set_profile_photo(user=user, media=None)
