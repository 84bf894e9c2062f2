from django.core.cache import cache
from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.common.errors import ApiError
from gaugewalk.common.serializers import Serializer


class PublicView(APIView):
    """A view that needs no session."""

    authentication_classes = ()
    permission_classes = ()


class UnavailableError(ApiError):
    status_code = 503


class HealthSerializer(Serializer):
    product = serializers.CharField(help_text="Always `gaugewalk`; the app checks a server address by it.")


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        try:
            connection.ensure_connection()
            cache.get("health")
        except DatabaseError as error:
            raise UnavailableError("database_unavailable", "PostgreSQL does not answer.") from error
        except RedisError as error:
            raise UnavailableError("redis_unavailable", "Redis does not answer.") from error
        return Response({"product": "gaugewalk"})
