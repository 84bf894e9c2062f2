from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.media import views
from gaugewalk.media.models import Variant

router = create_router()
router.register("media", views.MediaViewSet)

urlpatterns = [
    *router.urls,
    *(path(f"media/<uuid:id>/{variant}", views.DownloadView.as_view(variant=variant)) for variant in Variant),
]
