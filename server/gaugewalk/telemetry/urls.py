from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.telemetry import history_views, views

router = create_router()
router.register("datasources", views.DataSourceViewSet)
router.register("tags", views.TagViewSet)
router.register("tags", history_views.TagHistoryViewSet, basename="tag-history")

urlpatterns = [*router.urls, path("history-storage", history_views.HistoryStorageView.as_view())]
