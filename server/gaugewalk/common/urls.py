from django.urls import path

from gaugewalk.common.views import HealthView, ProcessHealthView

urlpatterns = [path("health", HealthView.as_view()), path("health/processes", ProcessHealthView.as_view())]
