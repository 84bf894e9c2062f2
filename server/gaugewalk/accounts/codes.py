"""Random codes that people read from one screen and type into another."""

import hashlib
import re

from django.utils.crypto import get_random_string

# Omits 0, 1, I, L and O, which are confused with each other.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return get_random_string(length, CODE_ALPHABET)


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def compute_code_digest(code: str) -> str:
    """Return the value by which an encrypted code is looked up."""
    return hashlib.sha256(normalize_code(code).encode()).hexdigest()
