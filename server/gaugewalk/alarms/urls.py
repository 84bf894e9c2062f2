from gaugewalk.alarms import views
from gaugewalk.common.routers import create_router

router = create_router()
router.register("alarms", views.AlarmViewSet)
router.register("alarm-events", views.AlarmEventViewSet)

urlpatterns = router.urls
