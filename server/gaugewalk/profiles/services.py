from django.db import transaction

from gaugewalk.accounts.models import User
from gaugewalk.media.models import Media
from gaugewalk.profiles.models import ProfilePhoto


@transaction.atomic
def set_profile_photo(*, user: User, media: Media | None) -> None:
    """Replace or remove `user`'s photo, and delete the previous file unless another record holds it."""
    User.objects.select_for_update(no_key=True).get(id=user.id)
    previous_photo = ProfilePhoto.objects.filter(user=user).first()
    if previous_photo is not None:
        previous_photo.delete()
    if media is not None:
        ProfilePhoto.objects.create(organization_id=user.organization_id, user=user, media=media)
    if previous_photo is not None and not _is_referenced(previous_photo.media):
        previous_photo.media.delete()


def _is_referenced(media: Media) -> bool:
    relations = (field for field in Media._meta.get_fields(include_hidden=True) if field.one_to_many)
    return any(
        relation.related_model._base_manager.filter(**{relation.remote_field.name: media}).exists()  # type: ignore[union-attr]  # A reverse relation has both.
        for relation in relations
    )
