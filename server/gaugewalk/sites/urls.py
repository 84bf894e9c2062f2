from gaugewalk.common.routers import create_router
from gaugewalk.sites import views

router = create_router()
router.register("devices", views.DeviceViewSet)

urlpatterns = router.urls
