"""The form in which names are compared in a search: no case, accents or separators."""

import re
import unicodedata

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Func, Value
from django.db.models.functions import Length, Lower

# Whitespace, punctuation, dashes, direction marks, and Latin and Arabic diacritics. Valid in both
# Python and PostgreSQL.
IGNORED_CHARACTERS = r"[\s_.,:;/()#\u002d\u200b-\u2015\u2212\u0300-\u036f\u0640\u064b-\u065f]"
ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
ASCII_DIGITS = "0123456789"


def build_search_key(text: str) -> str:
    folded_text = unicodedata.normalize("NFKD", text).lower()
    return re.sub(IGNORED_CHARACTERS, "", folded_text).translate(
        str.maketrans(ARABIC_INDIC_DIGITS, ASCII_DIGITS)
    )


def create_search_key_field(source_field_name: str) -> models.GeneratedField:
    """Return a column in which PostgreSQL maintains `build_search_key` of `source_field_name`."""
    folded_text = Lower(Func(source_field_name, template="normalize(%(expressions)s, NFKD)"))
    compact_text = Func(
        folded_text, Value(IGNORED_CHARACTERS), Value(""), Value("g"), function="regexp_replace"
    )
    return models.GeneratedField(
        expression=Func(compact_text, Value(ARABIC_INDIC_DIGITS), Value(ASCII_DIGITS), function="translate"),
        output_field=models.TextField(),
        db_persist=True,
    )


def create_search_indexes(name_prefix: str, *, included_fields: tuple[str, ...] = ()) -> list[models.Index]:
    """Return an index that finds a rare word, and one in ranking order that ends a common word's scan."""
    return [
        GinIndex(fields=["search_key"], opclasses=["gin_trgm_ops"], name=f"{name_prefix}_search_trigrams"),
        models.Index(
            *("organization", Length("search_key"), "name", "id"),
            include=("search_key", *included_fields),
            condition=models.Q(archived_at=None),
            name=f"{name_prefix}_search_ranking",
        ),
    ]
