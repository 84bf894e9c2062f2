from datetime import UTC, datetime, timedelta
from typing import Any

from rest_framework import serializers

from gaugewalk.common.serializers import Serializer
from gaugewalk.telemetry.serializers import SampleSerializer

MAX_BUCKET_COUNT = 2000
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(3000, 1, 1, tzinfo=UTC)
# The alarm editor replays 7 days.
MIN_RETENTION_DAYS = 7
MAX_RETENTION_DAYS = 36_500


class TimeRangeSerializer(Serializer):
    start_time = serializers.DateTimeField()
    end_time = serializers.DateTimeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for name in ("start_time", "end_time"):
            if not MIN_TIME <= attrs[name] <= MAX_TIME:
                raise serializers.ValidationError(
                    {name: f"{name} must be in {MIN_TIME.year}-{MAX_TIME.year}."}
                )
        if attrs["end_time"] - attrs["start_time"] < timedelta(seconds=1):
            raise serializers.ValidationError({"end_time": "end_time must be 1 s or more after start_time."})
        return attrs


class HistoryQuerySerializer(TimeRangeSerializer):
    bucket_count = serializers.IntegerField(min_value=1, max_value=MAX_BUCKET_COUNT, default=200)


class BucketSerializer(Serializer):
    ts = serializers.DateTimeField()
    min = serializers.FloatField()
    max = serializers.FloatField()
    mean = serializers.FloatField()
    sample_count = serializers.IntegerField()
    has_gap = serializers.BooleanField(help_text="The value was unknown for part of the bucket.")


class HistorySerializer(Serializer):
    bucket_seconds = serializers.FloatField()
    buckets = BucketSerializer(many=True)


class SamplePageSerializer(Serializer):
    results = SampleSerializer(many=True)
    next = serializers.URLField(allow_null=True)


class RetentionSerializer(Serializer):
    retention_days = serializers.IntegerField(
        min_value=MIN_RETENTION_DAYS,
        max_value=MAX_RETENTION_DAYS,
        allow_null=True,
        help_text="Null keeps everything.",
    )


class StorageUsageSerializer(RetentionSerializer):
    size_bytes = serializers.IntegerField()
    growth_bytes_per_day = serializers.IntegerField()
    sample_count = serializers.IntegerField()
    oldest_sample_at = serializers.DateTimeField(allow_null=True)
