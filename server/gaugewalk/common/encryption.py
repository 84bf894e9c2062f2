from functools import cache
from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


def get_cipher() -> MultiFernet:
    return _build_cipher(tuple(settings.ENCRYPTION_KEYS))


@cache
def _build_cipher(keys: tuple[str, ...]) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


class EncryptedTextField(models.TextField[str, str]):
    """Text stored as a Fernet token. The column cannot be filtered or ordered."""

    def get_prep_value(self, value: Any) -> str | None:
        return None if value is None else get_cipher().encrypt(value.encode()).decode()

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        return None if value is None else get_cipher().decrypt(value).decode()
