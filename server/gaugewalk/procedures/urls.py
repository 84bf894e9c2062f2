from gaugewalk.common.routers import create_router
from gaugewalk.procedures import views

router = create_router()
router.register("procedures", views.ProcedureViewSet)

urlpatterns = router.urls
