from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.hmi import views

router = create_router()
router.register("hubs", views.HubViewSet)
router.register("widgets", views.WidgetViewSet)

urlpatterns = [
    *router.urls,
    path("tags/<uuid:pk>/default-scale", views.DefaultScaleViewSet.as_view({"get": "retrieve"})),
]
