"""Serializer fields for anything that has a position on a site."""

from typing import Any

import numpy as np
from rest_framework import serializers

from gaugewalk.common.serializers import FiniteFloatField

MAX_COORDINATE_M = 10_000


class CoordinateField(FiniteFloatField):
    """One coordinate, in metres."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_COORDINATE_M, max_value=MAX_COORDINATE_M, **kwargs)


class PointListField(serializers.ListField):
    """A list of [x, y] or [x, y, z]. NumPy validates it: a field for each number would take seconds."""

    def __init__(self, *, dimension_count: int, max_length: int, **kwargs: Any) -> None:
        self.dimension_count = dimension_count
        point_field = serializers.ListField(
            child=serializers.FloatField(), min_length=dimension_count, max_length=dimension_count
        )
        super().__init__(child=point_field, max_length=max_length, **kwargs)

    def run_child_validation(self, data: Any) -> Any:
        """Return an array of shape (point count, `dimension_count`)."""
        if len(data) == 0:
            return np.empty((0, self.dimension_count))
        message = f"Each point must be {self.dimension_count} numbers within ±{MAX_COORDINATE_M} m."
        try:
            points = np.array(data)
        except ValueError as error:
            raise serializers.ValidationError(message) from error
        is_well_formed = points.dtype.kind in "if" and points.shape[1:] == (self.dimension_count,)
        if not is_well_formed or not (np.abs(points) <= MAX_COORDINATE_M).all():
            raise serializers.ValidationError(message)
        return points.astype(float)

    def run_validators(self, value: Any) -> None:
        super().run_validators(range(len(value)))  # The length validators cannot test an array's truth.
