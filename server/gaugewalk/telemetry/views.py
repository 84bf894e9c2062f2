from typing import Any

from django.db import transaction
from django_filters import rest_framework as filters
from rest_framework import mixins
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.audit import record_audit_entry
from gaugewalk.accounts.models import AuditAction
from gaugewalk.accounts.roles import MANAGEMENT_ROLES
from gaugewalk.accounts.scoping import ReadMixin
from gaugewalk.telemetry import serializers
from gaugewalk.telemetry.models import Tag
from gaugewalk.telemetry.selectors import build_tag_search
from gaugewalk.telemetry.services import sources


class TagFilter(filters.FilterSet):
    source_id = filters.UUIDFilter()
    device_id = filters.UUIDFilter()
    is_unreadable = filters.BooleanFilter(field_name="error_code", lookup_expr="isnull", exclude=True)
    q = filters.CharFilter(method="filter_by_text")

    def filter_by_text(self, queryset: Any, name: str, text: str) -> Any:
        return queryset.filter(build_tag_search(text, self.request.user.organization_id))


class TagViewSet(mixins.UpdateModelMixin, mixins.DestroyModelMixin, ReadMixin[Tag]):
    queryset = Tag.objects.select_related("device", "source")
    serializer_class = serializers.TagSerializer
    filterset_class = TagFilter
    writer_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")

    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        tag = self.get_object()
        sources.update_tag(actor=self.user, tag=tag, changes=serializer.validated_data)
        serializer.instance = tag

    @transaction.atomic
    def perform_destroy(self, instance: Tag) -> None:
        record_audit_entry(actor=self.user, action=AuditAction.DELETED, target=instance)
        sources.archive_tags(source_id=instance.source_id, tag_ids=[instance.id])
