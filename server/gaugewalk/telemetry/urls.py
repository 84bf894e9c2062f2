from gaugewalk.common.routers import create_router
from gaugewalk.telemetry import views

router = create_router()
router.register("datasources", views.DataSourceViewSet)
router.register("tags", views.TagViewSet)

urlpatterns = router.urls
