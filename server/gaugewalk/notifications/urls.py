from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.notifications import views

router = create_router()
router.register("notifications", views.NotificationViewSet)

urlpatterns = [path("push-registration", views.PushRegistrationView.as_view()), *router.urls]
