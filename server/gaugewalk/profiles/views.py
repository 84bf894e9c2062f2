from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gaugewalk.accounts.scoping import ScopedViewSet, get_request_user
from gaugewalk.common.serializers import validate_input
from gaugewalk.profiles.models import ProfilePhoto
from gaugewalk.profiles.serializers import OwnPhotoSerializer, ProfilePhotoSerializer
from gaugewalk.profiles.services import set_profile_photo


class ProfilePhotoViewSet(mixins.ListModelMixin, ScopedViewSet[ProfilePhoto]):
    queryset = ProfilePhoto.objects.all()
    serializer_class = ProfilePhotoSerializer


class OwnPhotoView(APIView):
    @extend_schema(request=OwnPhotoSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Set the user's photo, or remove it with a null `media_id`."""
        values = validate_input(OwnPhotoSerializer, request.data, request=request)
        set_profile_photo(user=get_request_user(request), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
