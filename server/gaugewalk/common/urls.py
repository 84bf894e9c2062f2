from django.urls import path

from gaugewalk.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
