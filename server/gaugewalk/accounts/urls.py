from django.urls import path

from gaugewalk.accounts import auth_views, organization_views, profile_views, team_views
from gaugewalk.common.routers import create_router

router = create_router()
router.register("users", team_views.UserViewSet)
router.register("invites", team_views.InviteViewSet)
router.register("groups", team_views.GroupViewSet)
router.register("audit-entries", team_views.AuditEntryViewSet)

urlpatterns = [
    path("auth/register", auth_views.RegisterView.as_view()),
    path("auth/join", auth_views.JoinView.as_view()),
    path("auth/login", auth_views.LoginView.as_view()),
    path("auth/refresh", auth_views.RefreshView.as_view()),
    path("auth/logout", auth_views.LogoutView.as_view()),
    path("auth/password-reset", auth_views.PasswordResetRequestView.as_view()),
    path("auth/password-reset/confirm", auth_views.PasswordResetConfirmView.as_view()),
    path("me", profile_views.CurrentUserView.as_view()),
    path("me/password", profile_views.PasswordChangeView.as_view()),
    path("me/deletion", profile_views.AccountDeletionView.as_view()),
    path("organization", organization_views.OrganizationView.as_view()),
    path("time-zones", organization_views.TimeZonesView.as_view()),
    *router.urls,
]
