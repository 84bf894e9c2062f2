from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.telemetry import history_views, source_views, views
from gaugewalk.telemetry.csv_files import views as csv_views

router = create_router()
router.register("datasources", source_views.DataSourceViewSet)
router.register("tags", views.TagViewSet)
router.register("tags", history_views.TagHistoryViewSet, basename="tag-history")
router.register("tags", csv_views.TagFileViewSet, basename="tag-file")
router.register("devices", csv_views.DeviceFileViewSet, basename="device-file")

urlpatterns = [*router.urls, path("history-storage", history_views.HistoryStorageView.as_view())]
