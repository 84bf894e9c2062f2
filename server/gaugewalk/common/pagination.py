from typing import Any

from rest_framework import pagination
from rest_framework.response import Response

MAX_PAGE_SIZE = 500


class CursorPagination(pagination.CursorPagination):
    """Pages as `{results, next}` in the order of the view's `ordering` attribute."""

    page_size = 50
    page_size_query_param = "page_size"
    max_page_size = MAX_PAGE_SIZE

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return tuple(view.ordering)

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        next_schema = {"type": "string", "format": "uri", "nullable": True}
        return {"type": "object", "properties": {"results": schema, "next": next_schema}}
