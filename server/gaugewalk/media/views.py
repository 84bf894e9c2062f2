from typing import Any
from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework import mixins
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer

from gaugewalk.accounts.roles import ALL_ROLES
from gaugewalk.accounts.scoping import CreateMixin
from gaugewalk.common.streaming import ChunkedResponse
from gaugewalk.common.views import PublicView
from gaugewalk.media.byte_ranges import parse_range_header
from gaugewalk.media.models import Media, MediaKind, Variant
from gaugewalk.media.serializers import MediaSerializer, UploadSerializer
from gaugewalk.media.services import store_upload
from gaugewalk.media.signing import PERIOD_SECONDS, verify_token
from gaugewalk.media.storage import read_range


@extend_schema_view(create=extend_schema(request=UploadSerializer, responses={201: MediaSerializer}))
class MediaViewSet(CreateMixin[Media], mixins.RetrieveModelMixin):
    queryset = Media.objects.all()
    serializer_class = MediaSerializer
    parser_classes = (MultiPartParser,)
    writer_roles = ALL_ROLES

    def get_serializer(self, *args: Any, **kwargs: Any) -> BaseSerializer[Any]:
        return UploadSerializer(**kwargs) if "data" in kwargs else super().get_serializer(*args, **kwargs)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        values = serializer.validated_data
        serializer.instance = store_upload(
            actor=self.user,
            kind=MediaKind(values["kind"]),
            name=values.get("name") or values["file"].name,
            file=values["file"],
            id=values.get("id"),
        )


class DownloadView(PublicView):
    """Authorized by the URL's token, because image views and video players send no session header."""

    variant = Variant.CONTENT

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        return super().perform_content_negotiation(request, force=True)  # Players do not accept JSON.

    @extend_schema(
        parameters=[OpenApiParameter("token", str, required=True)],
        responses={(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> ChunkedResponse:
        verify_token(media_id=id, token=request.query_params.get("token", ""))
        media = get_object_or_404(Media, id=id)
        size_bytes = media.get_size_bytes(self.variant)
        if size_bytes is None:
            raise Http404
        requested_range = parse_range_header(request.headers.get("Range", ""), size_bytes)
        byte_range = requested_range or range(size_bytes)
        response = ChunkedResponse(
            read_range(media, self.variant, byte_range) if request.method == "GET" else [],
            content_type=media.content_type,
            headers={
                "Accept-Ranges": "bytes",
                "Cache-Control": f"private, max-age={PERIOD_SECONDS}",
                "Content-Disposition": content_disposition_header(False, " ".join(media.name.split())),
                "Content-Length": len(byte_range),
                "ETag": f'"{media.id}-{self.variant}"',
            },
        )
        if requested_range:
            response.status_code = 206
            response["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{size_bytes}"
        return response
