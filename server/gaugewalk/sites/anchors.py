"""An anchor fixes content at a pose on a site. Widgets and procedure steps have one."""

from dataclasses import asdict, dataclass
from typing import Any, cast
from uuid import UUID

from django.db import models
from django.db.models import F, QuerySet
from rest_framework import serializers

from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.common.serializers import FiniteFloatField, Serializer, validate_input
from gaugewalk.sites.fields import CoordinateField
from gaugewalk.sites.models import Site

EYE_HEIGHT_M = 1.5
MIN_SCALE = 0.25
MAX_SCALE = 4


@dataclass(frozen=True)
class Anchor:
    site_id: UUID
    x: float
    y: float
    z: float = EYE_HEIGHT_M
    yaw: float = 0
    scale: float = 1


class AnchoredModel(models.Model):
    """Stores an optional `anchor`. The pose columns are meaningless while `site` is null."""

    site = models.ForeignKey(Site, null=True, on_delete=models.SET_NULL, related_name="+")
    x = models.FloatField(default=0)
    y = models.FloatField(default=0)
    z = models.FloatField(default=0)
    yaw = models.FloatField(default=0)
    scale = models.FloatField(default=1)

    class Meta:
        abstract = True

    @property
    def anchor(self) -> Anchor | None:
        if self.site_id is None:
            return None
        return Anchor(self.site_id, self.x, self.y, self.z, self.yaw, self.scale)

    @anchor.setter
    def anchor(self, anchor: Anchor | None) -> None:
        values = {"site_id": None} if anchor is None else asdict(anchor)
        for name, value in values.items():
            setattr(self, name, value)


def rescale_anchors(rows: QuerySet[Any], site: Site, factor: float) -> None:
    rows.filter(site=site).update(x=F("x") * factor, y=F("y") * factor)


class AnchorSerializer(Serializer):
    site_id = VisibleIdField(queryset=Site.objects.all())
    x = CoordinateField()
    y = CoordinateField()
    z = CoordinateField(default=EYE_HEIGHT_M)
    yaw = FiniteFloatField(
        default=0, help_text="The direction in which the front faces: radians counterclockwise from +x."
    )
    scale = FiniteFloatField(default=1, min_value=MIN_SCALE, max_value=MAX_SCALE)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        """Validate a nested anchor on its own, so that a PATCH cannot send part of a pose."""
        if self.parent is None or not isinstance(data, dict):
            return super().run_validation(data)
        values = validate_input(AnchorSerializer, data, **self.context)
        return Anchor(**{**values, "site_id": values["site_id"].id})

    def to_representation(self, instance: Any) -> dict[str, Any]:
        return asdict(cast(Anchor, instance))
