"""Serializer fields for anything that has a position on a site."""

from typing import Any

from gaugewalk.common.serializers import FiniteFloatField

MAX_COORDINATE_M = 10_000


class CoordinateField(FiniteFloatField):
    """One coordinate, in metres."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_COORDINATE_M, max_value=MAX_COORDINATE_M, **kwargs)
