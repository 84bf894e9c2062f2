from functools import partial
from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from gaugewalk.media import storage
from gaugewalk.media.models import Media


@receiver(post_delete, sender=Media)
def delete_stored_file(instance: Media, **kwargs: Any) -> None:
    transaction.on_commit(partial(storage.delete_parts, storage.list_part_names(instance)), robust=True)
