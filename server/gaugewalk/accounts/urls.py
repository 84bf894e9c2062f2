from django.urls import path

from gaugewalk.accounts import auth_views, views
from gaugewalk.common.routers import create_router

router = create_router()
router.register("users", views.UserViewSet)
router.register("invites", views.InviteViewSet)
router.register("groups", views.GroupViewSet)

urlpatterns = [
    path("auth/register", auth_views.RegisterView.as_view()),
    path("auth/join", auth_views.JoinView.as_view()),
    path("auth/login", auth_views.LoginView.as_view()),
    path("auth/refresh", auth_views.RefreshView.as_view()),
    path("auth/logout", auth_views.LogoutView.as_view()),
    path("auth/password-reset", auth_views.PasswordResetRequestView.as_view()),
    path("auth/password-reset/confirm", auth_views.PasswordResetConfirmView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    *router.urls,
]
