"""Renders every failure as `{code, message, field}`."""

import errno
import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions, serializers
from rest_framework.response import Response
from rest_framework.views import exception_handler

from gaugewalk.common.errors import ApiError, UnavailableError

logger = logging.getLogger(__name__)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    field = serializers.CharField(allow_null=True, help_text="Dotted path of the input at fault.")


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if outage_error := _describe_outage(exception):
        logger.warning("%s: %s", outage_error.code, exception)
        exception = outage_error
    if isinstance(exception, ApiError):
        body = _build_body(exception.code, exception.message, exception.field)
        return Response(body, status=exception.status_code)
    if isinstance(exception, Http404):
        exception = exceptions.NotFound()
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        path, detail = _find_first_error(exception.detail, [])
        response.data = _build_body(detail.code or "invalid", str(detail), ".".join(path) or None)
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body("bad_request", "The request is malformed or too large."), status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body("not_found", "No route matches the request path."), status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(_build_body("server_error", "The server failed to handle the request."), status=500)


def _describe_outage(exception: Exception) -> UnavailableError | None:
    """Return the 503 for a failure that a client should retry later, unchanged."""
    if isinstance(exception, OperationalError | InterfaceError):
        return UnavailableError("database_unavailable", "PostgreSQL does not answer.")
    if isinstance(exception, RedisError):
        return UnavailableError("redis_unavailable", "Redis does not answer.")
    if isinstance(exception, OSError) and exception.errno in (errno.ENOSPC, errno.EDQUOT):
        return UnavailableError("storage_full", "The server's disk is full.")
    return None


def _build_body(code: str, message: str, field: str | None = None) -> dict[str, str | None]:
    return {"code": code, "message": message, "field": field}


def _find_first_error(detail: Any, path: list[str]) -> tuple[list[str], exceptions.ErrorDetail]:
    """Descend DRF's nested error structure to the first leaf; return its field path and the leaf."""
    if isinstance(detail, exceptions.ErrorDetail):
        return path, detail
    entries = detail.items() if isinstance(detail, dict) else enumerate(detail)
    key, child = next((key, child) for key, child in entries if child)
    is_message_index = isinstance(detail, list) and isinstance(child, exceptions.ErrorDetail)
    if is_message_index or key == "non_field_errors":
        return _find_first_error(child, path)
    return _find_first_error(child, [*path, str(key)])
