from django.urls import path

from gaugewalk.common.routers import create_router
from gaugewalk.profiles import views

router = create_router()
router.register("profile-photos", views.ProfilePhotoViewSet)

urlpatterns = [path("me/photo", views.OwnPhotoView.as_view()), *router.urls]
