from typing import Any

from cryptography.fernet import InvalidToken
from django.apps import apps
from django.core.management.base import BaseCommand, CommandError
from django.db import models, transaction

from gaugewalk.common.encryption import EncryptedTextField

BATCH_SIZE = 500


class Command(BaseCommand):
    help = (
        "Re-encrypt every encrypted column, the keys of stored files included, under the first of "
        "ENCRYPTION_KEYS. It can run beside the server, and again after an interruption."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            names = [field.name for field in model._meta.fields if isinstance(field, EncryptedTextField)]
            if not names:
                continue
            try:
                row_count = _reencrypt_rows(model, names)
            except InvalidToken as error:
                message = f"{model._meta.label} holds a value that none of ENCRYPTION_KEYS decrypts."
                raise CommandError(message) from error
            self.stdout.write(f"{model._meta.label}: {row_count} rows")
        self.stdout.write("Done. Only the first key is needed from now on.")


def _reencrypt_rows(model: type[models.Model], field_names: list[str]) -> int:
    """Read and write back each row under a lock, so that no concurrent update is lost."""
    all_rows = model._base_manager.only(*field_names).order_by("pk").select_for_update(no_key=True)
    remaining_rows, row_count = all_rows, 0
    while True:
        with transaction.atomic():
            batch = list(remaining_rows[:BATCH_SIZE])
            if not batch:
                return row_count
            model._base_manager.bulk_update(batch, field_names)
        row_count += len(batch)
        remaining_rows = all_rows.filter(pk__gt=batch[-1].pk)
