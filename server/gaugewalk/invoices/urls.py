from gaugewalk.common.routers import create_router
from gaugewalk.invoices import views

router = create_router()
router.register("invoices", views.InvoiceViewSet)
router.register("work-orders", views.WorkOrderInvoiceViewSet, basename="work-order-invoice")

urlpatterns = router.urls
