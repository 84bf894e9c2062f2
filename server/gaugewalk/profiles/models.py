from django.db import models

from gaugewalk.accounts.models import ScopedModel, User
from gaugewalk.accounts.roles import ALL_ROLES
from gaugewalk.media.models import Media


class ProfilePhoto(ScopedModel):
    """Apart from `User`, because `accounts` is below `media` in the import order."""

    reader_roles = ALL_ROLES

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    media = models.ForeignKey(Media, on_delete=models.PROTECT, related_name="profile_photos")

    @classmethod
    def build_visibility_filter(cls, user: User) -> models.Q:
        return models.Q(user__in=User.objects.visible_to(user))
