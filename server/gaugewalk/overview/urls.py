from django.urls import path

from gaugewalk.overview.home import HomeView

urlpatterns = [path("home", HomeView.as_view())]
