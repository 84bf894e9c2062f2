"""The `config` of each widget kind. A request may send any subset; a response holds every field."""

from dataclasses import asdict
from typing import Any

from rest_framework import serializers

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.common.serializers import FiniteFloatField, Serializer
from gaugewalk.hmi.models import WidgetKind
from gaugewalk.hmi.scales import MAX_MAGNITUDE, MAX_PRECISION, Scale, compute_default_scale
from gaugewalk.procedures.serializers import validate_web_url
from gaugewalk.telemetry.models import Tag

Config = dict[str, Any]

MAX_TITLE_LENGTH = 100
SCALED_KINDS = (WidgetKind.GAUGE, WidgetKind.METER, WidgetKind.TREND, WidgetKind.MODEL_3D)

# What a tag can drive on each asset. The first is the default.
ASSET_BINDINGS = {
    "tank": ("fill", "color"),
    "fan": ("rotation", "color"),
    "valve": ("rotation", "color"),
    "lamp": ("color",),
    "upload": ("fill", "rotation", "color"),
}

KIND_DEFAULTS: dict[str, Config] = {
    WidgetKind.TREND: {"duration_hours": 24},
    WidgetKind.MODEL_3D: {"asset": "tank", "binding": "fill"},
    WidgetKind.LINK: {"url": ""},
}


class LimitField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, min_value=-MAX_MAGNITUDE, max_value=MAX_MAGNITUDE, **kwargs)


class ScaleSerializer(Serializer):
    min = LimitField()
    max = LimitField()
    normal_min = LimitField(allow_null=True)
    normal_max = LimitField(allow_null=True)
    unit = serializers.CharField(required=False, allow_blank=True, max_length=30)
    precision = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_PRECISION, help_text="Digits after the decimal point."
    )


class TitleConfigSerializer(Serializer):
    title = serializers.CharField(required=False, allow_blank=True, max_length=MAX_TITLE_LENGTH)


class ScaleConfigSerializer(TitleConfigSerializer, ScaleSerializer):
    pass


class TrendConfigSerializer(ScaleConfigSerializer):
    duration_hours = serializers.IntegerField(required=False, min_value=1, max_value=30 * 24)


class ModelConfigSerializer(ScaleConfigSerializer):
    asset = serializers.ChoiceField(
        tuple(ASSET_BINDINGS),
        required=False,
        help_text="`upload` shows the widget's `media`.",
    )
    binding = serializers.ChoiceField(
        ("fill", "rotation", "color"), required=False, help_text="What the tag's value drives."
    )


class LinkConfigSerializer(TitleConfigSerializer):
    url = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=2000,
        validators=[validate_web_url],
        help_text="Blank when the widget's `media` is a PDF.",
    )


def build_default_config(kind: str, tag: Tag | None) -> Config:
    config = {"title": tag.name[:MAX_TITLE_LENGTH] if tag else "", **KIND_DEFAULTS.get(kind, {})}
    if kind in SCALED_KINDS:
        config.update(asdict(compute_default_scale(tag) if tag else Scale()))
    return config


def merge_config(current: Config, changes: Config) -> Config:
    """Return `current` with `changes`. Raise if the result contradicts itself."""
    config = {**current, **changes}
    _check_ranges(config)
    bindings = ASSET_BINDINGS.get(config.get("asset", ""))
    if bindings and config["binding"] not in bindings:
        if "binding" in changes:
            message = f"binding must be one of {', '.join(bindings)} for asset {config['asset']}."
            raise InvalidInputError("invalid_choice", message, field="config.binding")
        config["binding"] = bindings[0]
    return config


def _check_ranges(config: Config) -> None:
    for low_name, high_name in (("min", "max"), ("normal_min", "normal_max")):
        low, high = config.get(low_name), config.get(high_name)
        if low is not None and high is not None and low >= high:
            message = f"{high_name} {high} must be above {low_name} {low}."
            raise InvalidInputError("range_reversed", message, field=f"config.{high_name}")
