"""Finds devices and tags by name, ignoring case, accents and separators, and forgiving one typo a word."""

import re
from collections.abc import Callable
from typing import Any

from django.db import models
from django.db.models import F, Q, Value
from django.db.models.functions import Length
from django.db.models.lookups import Exact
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
    is_approximate = serializers.BooleanField(help_text="Nothing matched as typed; these differ by a typo.")


class SearchView(APIView):
    @extend_schema(parameters=[SearchQuerySerializer], responses=SearchResponseSerializer)
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        query = validate_input(SearchQuerySerializer, request.query_params)["q"]
        words = [key for word in query.split() if (key := build_search_key(word))][:MAX_WORD_COUNT]
        exact_results = _find_matches(user, words, _match_exactly)
        results = exact_results or _find_matches(user, words, _match_with_typo)
        body = {"results": results, "next": None, "is_approximate": results != exact_results}
        return Response(SearchResponseSerializer(body).data)


def _find_matches(user: User, words: list[str], match_word: Callable[[str], Q]) -> list[Result]:
    """Each word must occur in the name; for a tag, in its own name or its device's."""
    if not words:
        return []
    all_devices = Device.objects.visible_to(user)
    devices, tags = all_devices, Tag.objects.visible_to(user)
    for word in words:
        devices = devices.filter(match_word(word))
        tags = tags.filter(match_word(word) | Q(device__in=all_devices.filter(match_word(word))))
    full_key = "".join(words)
    closest_first = (Exact(F("search_key"), full_key).desc(), Length("search_key"), "name", "id")
    device_rows = devices.order_by(*closest_first).values(
        *("id", "name", "search_key", "site_id", "x", "y"),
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
            *("id", "name", "search_key", "device_id"),
            kind=Value(SearchResultKind.TAG.value),
            device_name=F("device__name"),
            site_id=F("device__site_id"),
            x=F("device__x"),
            y=F("device__y"),
        )
    )
    results: list[Result] = [*map(dict, device_rows[:MAX_RESULT_COUNT_PER_KIND]), *map(dict, tag_rows)]
    return sorted(results, key=lambda result: result["search_key"] != full_key)


def _match_exactly(word: str) -> Q:
    return Q(search_key__contains=word)


def _match_with_typo(word: str) -> Q:
    """Match `word` with one character added, dropped, replaced, or swapped with its neighbour."""
    if not MIN_TYPO_WORD_LENGTH <= len(word) <= MAX_TYPO_WORD_LENGTH:
        return _match_exactly(word)
    variants = []
    for index in range(len(word)):
        head, tail = re.escape(word[:index]), re.escape(word[index + 1 :])
        swapped_word = word[:index] + word[index : index + 2][::-1] + word[index + 2 :]
        variants += [f"{head}.?{tail}", f"{head}.{re.escape(word[index:])}", re.escape(swapped_word)]
    # One edit leaves a half intact, and testing for a half costs far less than the regular expression.
    middle = len(word) // 2
    has_intact_half = _match_exactly(word[:middle]) | _match_exactly(word[middle + 1 :])
    return has_intact_half & Q(search_key__regex="|".join(variants))
