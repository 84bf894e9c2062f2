from django.urls import path

from gaugewalk.overview.home import HomeView
from gaugewalk.overview.search import SearchView
from gaugewalk.overview.site_map import SiteMapViewSet
from gaugewalk.overview.staffing_gaps import StaffingGapsView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("search", SearchView.as_view()),
    path("sites/<uuid:pk>/map", SiteMapViewSet.as_view({"get": "retrieve"}, detail=True)),
    path("staffing-gaps", StaffingGapsView.as_view()),
]
