from gaugewalk.common.routers import create_router
from gaugewalk.exports import views

router = create_router()
router.register("email-deliveries", views.EmailDeliveryViewSet)
router.register("work-orders", views.WorkOrderCsvViewSet, basename="work-order-csv")

urlpatterns = router.urls
