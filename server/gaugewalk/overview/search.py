"""Finds devices and tags by name, ignoring case, accents and separators, and forgiving one typo a word."""

import re
from typing import Any

from django.db import models
from django.db.models import F, Q, Value
from django.db.models.functions import Length
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.models import User
from gaugewalk.accounts.scoping import get_request_user
from gaugewalk.common.search_keys import build_search_key
from gaugewalk.common.serializers import Serializer, validate_input
from gaugewalk.sites.models import Device
from gaugewalk.telemetry.models import Tag

MAX_RESULT_COUNT_PER_KIND = 25
MAX_WORD_COUNT = 6
# One edit in a shorter word matches almost everything.
MIN_TYPO_WORD_LENGTH = 4
MAX_TYPO_WORD_LENGTH = 30
MAX_TYPO_SAMPLE_COUNT = 200
MAX_LISTED_DEVICE_COUNT = 100

Result = dict[str, Any]


class SearchResultKind(models.TextChoices):
    DEVICE = "device"
    TAG = "tag"


class SearchQuerySerializer(Serializer):
    q = serializers.CharField(max_length=200, allow_blank=True, default="")


class SearchResultSerializer(Serializer):
    """A tag has its device's position. `x` and `y` are null when there is none."""

    kind = serializers.ChoiceField(SearchResultKind.choices)
    id = serializers.UUIDField()
    name = serializers.CharField()
    device_id = serializers.UUIDField(allow_null=True)
    device_name = serializers.CharField(allow_null=True)
    site_id = serializers.UUIDField(allow_null=True)
    x = serializers.FloatField(allow_null=True)
    y = serializers.FloatField(allow_null=True)


class SearchResponseSerializer(Serializer):
    results = SearchResultSerializer(many=True)
    next = serializers.CharField(
        allow_null=True, help_text="Always null: only the best matches are returned."
    )
    is_approximate = serializers.BooleanField(help_text="A word matched nothing as typed and was corrected.")


class SearchView(APIView):
    @extend_schema(parameters=[SearchQuerySerializer], responses=SearchResponseSerializer)
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        query = validate_input(SearchQuerySerializer, request.query_params)["q"]
        words = [key for word in query.split() if (key := build_search_key(word))][:MAX_WORD_COUNT]
        spellings = [_find_spellings(user, word) for word in words]
        results = _find_matches(user, spellings) if words and all(spellings) else []
        is_approximate = bool(results) and spellings != [{word} for word in words]
        body = {"results": results, "next": None, "is_approximate": is_approximate}
        return Response(SearchResponseSerializer(body).data)


def _find_spellings(user: User, word: str) -> set[str]:
    """Return `word` if any name contains it; otherwise what names contain that is one typo away."""
    all_keys = [
        model.objects.visible_to(user).values_list("search_key", flat=True) for model in (Device, Tag)
    ]
    if any(keys.filter(search_key__contains=word).exists() for keys in all_keys):
        return {word}
    if not MIN_TYPO_WORD_LENGTH <= len(word) <= MAX_TYPO_WORD_LENGTH:
        return set()
    pattern = _build_typo_pattern(word)
    return {
        match
        for keys in all_keys
        for key in keys.filter(search_key__regex=pattern)[:MAX_TYPO_SAMPLE_COUNT]
        for match in re.findall(pattern, key)
    }


def _build_typo_pattern(word: str) -> str:
    """Match `word` with one character added, dropped, replaced, or swapped with its neighbour."""
    variants = []
    for index in range(len(word)):
        head, tail = re.escape(word[:index]), re.escape(word[index + 1 :])
        swapped_word = word[:index] + word[index : index + 2][::-1] + word[index + 2 :]
        variants += [re.escape(swapped_word), f"{head}.{re.escape(word[index:])}", f"{head}.?{tail}"]
    return "|".join(variants)


def _find_matches(user: User, spellings: list[set[str]]) -> list[Result]:
    """One spelling of each word must occur in the name; for a tag, in its own name or its device's."""
    all_devices = Device.objects.visible_to(user)
    devices, tags = all_devices, Tag.objects.visible_to(user)
    for word_spellings in spellings:
        has_word = Q(*(("search_key__contains", spelling) for spelling in word_spellings), _connector=Q.OR)
        devices = devices.filter(has_word)
        # PostgreSQL combines indexes for a list of ids, but scans the whole table for a subquery.
        device_ids = all_devices.filter(has_word).values_list("id", flat=True)
        listed_ids = list(device_ids[: MAX_LISTED_DEVICE_COUNT + 1])
        is_listed = len(listed_ids) <= MAX_LISTED_DEVICE_COUNT
        tags = tags.filter(has_word | Q(device__in=listed_ids if is_listed else device_ids))
    # The shorter the name, the more of it the query covers.
    closest_first = (Length("search_key"), "name", "id")
    device_rows = devices.order_by(*closest_first).values(
        *("id", "name", "site_id", "x", "y"),
        kind=Value(SearchResultKind.DEVICE.value),
        device_id=F("id"),
        device_name=F("name"),
    )
    # The device is joined after the limit, so that a common word does not join thousands of rows.
    best_tag_ids = tags.order_by(*closest_first).values("id")[:MAX_RESULT_COUNT_PER_KIND]
    tag_rows = (
        Tag.objects.filter(id__in=best_tag_ids)
        .order_by(*closest_first)
        .values(
            *("id", "name", "device_id"),
            kind=Value(SearchResultKind.TAG.value),
            device_name=F("device__name"),
            site_id=F("device__site_id"),
            x=F("device__x"),
            y=F("device__y"),
        )
    )
    return [*map(dict, device_rows[:MAX_RESULT_COUNT_PER_KIND]), *map(dict, tag_rows)]
