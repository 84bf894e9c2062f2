import math
from datetime import MAXYEAR, MINYEAR, datetime
from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=models.Model)


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN and infinity, which JSON cannot represent in a response."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class BoundedDateTimeField(serializers.DateTimeField):
    """Rejects the first and the last year, in which a conversion to local time can overflow."""

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MINYEAR < instant.year < MAXYEAR:
            self.fail("overflow")
        return instant


class ModelSerializer(serializers.ModelSerializer[ModelT]):
    """Accepts a client-generated `id` on create, and ignores it on update."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.FloatField: FiniteFloatField,
        models.DateTimeField: BoundedDateTimeField,
    }

    id = serializers.UUIDField(required=False)

    def to_internal_value(self, data: Any) -> Any:
        values = super().to_internal_value(data)
        if self.instance is not None:
            values.pop("id", None)
        return values


class Serializer(serializers.Serializer[Any]):
    """Base of the request and response bodies that map to no model."""


def validate_input(serializer_class: type[serializers.BaseSerializer[Any]], data: Any, **context: Any) -> Any:
    """Return the validated form of `data`, or raise the validation error that answers 400."""
    serializer = serializer_class(data=data, context=context)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
