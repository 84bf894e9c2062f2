from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.common.errors import UnavailableError
from gaugewalk.common.heartbeats import get_silent_processes
from gaugewalk.common.serializers import Serializer


class PublicView(APIView):
    """A view that needs no session."""

    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(Serializer):
    product = serializers.CharField(help_text="Always `gaugewalk`; the app checks a server address by it.")


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        connection.ensure_connection()
        cache.get("health")
        return Response({"product": "gaugewalk"})


class ProcessHealthView(PublicView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Answers 503 unless a collector, and a worker driven by beat, have reported within 30 s."""
        if silent_processes := get_silent_processes():
            raise UnavailableError("process_down", f"No heartbeat from: {', '.join(silent_processes)}.")
        return Response(status=204)
