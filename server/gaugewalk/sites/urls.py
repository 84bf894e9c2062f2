from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.sites import views
from gaugewalk.sites.notes import DeviceNoteViewSet

router = create_router()
router.register("sites", views.SiteViewSet)
router.register("zones", views.ZoneViewSet)
router.register("devices", views.DeviceViewSet)
router.register("device-notes", DeviceNoteViewSet)
router.register("markers", views.MarkerViewSet)

urlpatterns = [*router.urls, path("position", views.OwnPositionView.as_view())]
