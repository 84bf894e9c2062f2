from gaugewalk.common.routers import create_router
from gaugewalk.triggers import views

router = create_router()
router.register("work-order-triggers", views.WorkOrderTriggerViewSet)

urlpatterns = router.urls
