from django.urls import path

from gaugewalk.overview.home import HomeView
from gaugewalk.overview.staffing_gaps import StaffingGapsView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("staffing-gaps", StaffingGapsView.as_view()),
]
