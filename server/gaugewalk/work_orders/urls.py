from gaugewalk.common.routers import create_router
from gaugewalk.work_orders import views

router = create_router()
router.register("work-orders", views.WorkOrderViewSet)
router.register("training-runs", views.TrainingRunViewSet, basename="training-run")

urlpatterns = router.urls
